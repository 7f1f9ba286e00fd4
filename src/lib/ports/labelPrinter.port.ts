import type { Observable } from 'rxjs';

import type { BluetoothAccess, BluetoothDevice } from './bluetooth.port';
import type { Bitmap } from './rasterizer.port';

export type PrinterLanguage = 'zpl' | 'tspl';

/** One label as the printer's dots, so the printer needs no font for any script. */
export interface RasterLabel {
  bitmap: Bitmap;
  widthMm: number;
  heightMm: number;
}

export type PrinterFault =
  | Exclude<BluetoothAccess, 'granted'>
  | 'unreachable'
  | 'no_response'
  | 'paper_out'
  | 'paper_jam'
  | 'ribbon_out'
  | 'head_open'
  | 'paused'
  | 'hardware_error';

export class PrinterError extends Error {
  constructor(
    readonly fault: PrinterFault,
    readonly cause?: unknown
  ) {
    super(`Printing failed: ${fault}`);
    this.name = 'PrinterError';
  }
}

export interface PrinterConnection {
  /** Resolves when the printer has the label and reports no fault. Rejects with `PrinterError`. */
  printLabel(label: RasterLabel): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

export interface LabelPrinterPort {
  /** Prompts for permission when the user has not decided yet. */
  requestAccess(): Promise<BluetoothAccess>;
  /** Emits each nearby candidate once, until unsubscribed or the browser's chooser closes. */
  discoverPrinters(): Observable<BluetoothDevice>;
  /** Rejects with `PrinterError` unless the printer is ready. `auto` decides by GATT service. */
  connect(deviceId: string, language: PrinterLanguage | 'auto'): Promise<PrinterConnection>;
}
