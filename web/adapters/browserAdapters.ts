import type { Adapters } from '@/lib/ports/adapters';
import { createBluetoothPrinter } from '@/lib/printing/bluetoothPrinter';
import { createBluetoothReader } from '@/lib/rfid/bluetoothReader';

import { createBrowserBluetooth } from './bluetooth.adapter';
import { browserCamera } from './camera.adapter';
import { browserConnectivity } from './connectivity.adapter';
import { browserDatePicker } from './datePicker.adapter';
import { browserDevice } from './device.adapter';
import { browserDocuments } from './document.adapter';
import { createBrowserFeedback } from './feedback.adapter';
import { browserKeyboard } from './keyboard.adapter';
import { browserNfc } from './nfc.adapter';
import { browserPhotos } from './photo.adapter';
import { browserRasterizer } from './rasterizer.adapter';
import { createBrowserStorage } from './storage.adapter';

export function createBrowserAdapters(): Adapters {
  const bluetooth = createBrowserBluetooth();
  return {
    serverUrl: window.location.origin,
    storage: createBrowserStorage(),
    keystore: null,
    connectivity: browserConnectivity,
    openSocket: url => new WebSocket(url),
    device: browserDevice,
    feedback: createBrowserFeedback(),
    camera: browserCamera,
    nfc: browserNfc,
    reader: createBluetoothReader(bluetooth),
    keyboard: browserKeyboard,
    printer: createBluetoothPrinter(bluetooth),
    rasterizer: browserRasterizer,
    photos: browserPhotos,
    documents: browserDocuments,
    datePicker: browserDatePicker,
  };
}
