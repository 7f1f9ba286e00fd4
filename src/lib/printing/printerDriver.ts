import type { GattProfile } from '@/lib/ports/bluetooth.port';
import type { PrinterFault, RasterLabel } from '@/lib/ports/labelPrinter.port';

export type PrinterStatus = PrinterFault | 'ready';

/** One printer language. */
export interface PrinterDriver {
  /** The services whose printers usually speak this language. */
  profiles: GattProfile[];
  encodeLabel(label: RasterLabel): Uint8Array;
  statusRequest: Uint8Array;
  /** Returns `null` while `reply` is incomplete. */
  decodeStatus(reply: Uint8Array): PrinterStatus | null;
  /** What an unanswered status request means. */
  statusOnTimeout: PrinterStatus;
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}
