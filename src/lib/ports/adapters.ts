import { createContext, useContext } from 'react';

import type { CameraPort } from './camera.port';
import type { ConnectivityPort } from './connectivity.port';
import type { DatePickerPort } from './datePicker.port';
import type { DevicePort } from './device.port';
import type { DocumentPort } from './document.port';
import type { FeedbackPort } from './feedback.port';
import type { KeyboardPort } from './keyboard.port';
import type { KeystorePort } from './keystore.port';
import type { LabelPrinterPort } from './labelPrinter.port';
import type { NfcPort } from './nfc.port';
import type { PhotoPort } from './photo.port';
import type { RasterizerPort } from './rasterizer.port';
import type { ReaderPort } from './reader.port';
import type { SocketPort } from './socket.port';
import type { StoragePort } from './storage.port';

/** The platform services that an entry point passes to `App`. */
export interface Adapters {
  /** The server's address. `null` makes the sign-in screen ask for it. */
  serverUrl: string | null;
  storage: StoragePort;
  /** `null` in a browser, where the server keeps the refresh token in an HttpOnly cookie. */
  keystore: KeystorePort | null;
  connectivity: ConnectivityPort;
  openSocket: SocketPort;
  device: DevicePort;
  feedback: FeedbackPort;
  camera: CameraPort;
  nfc: NfcPort;
  reader: ReaderPort;
  keyboard: KeyboardPort;
  printer: LabelPrinterPort;
  rasterizer: RasterizerPort;
  photos: PhotoPort;
  documents: DocumentPort;
  datePicker: DatePickerPort;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters requires an AdaptersContext ancestor');
  }
  return adapters;
}
