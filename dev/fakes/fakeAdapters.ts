import type { Adapters } from '@/lib/ports/adapters';

import { createFakeCamera, type FakeCameraControls } from './camera.fake';
import { createFakeConnectivity, type FakeConnectivityControls } from './connectivity.fake';
import { fakeDatePicker } from './datePicker.fake';
import { createFakeDevice, type FakeDeviceControls } from './device.fake';
import { createFakeDocuments, type FakeDocumentControls } from './document.fake';
import { createFakeFeedback, type FakeFeedbackControls } from './feedback.fake';
import { createFakeKeyboard, type FakeKeyboardControls } from './keyboard.fake';
import { createFakeKeystore } from './keystore.fake';
import { createFakePrinter, type FakePrinterControls } from './labelPrinter.fake';
import { createFakeNfc, type FakeNfcControls } from './nfc.fake';
import { createFakePhotos, type FakePhotoControls } from './photo.fake';
import { fakeRasterizer } from './rasterizer.fake';
import { createFakeReader, type FakeReaderControls } from './reader.fake';
import { openSilentSocket } from './socket.fake';
import { createFakeStorage } from './storage.fake';

export interface FakeControls {
  connectivity: FakeConnectivityControls;
  device: FakeDeviceControls;
  feedback: FakeFeedbackControls;
  camera: FakeCameraControls;
  nfc: FakeNfcControls;
  reader: FakeReaderControls;
  keyboard: FakeKeyboardControls;
  printer: FakePrinterControls;
  photos: FakePhotoControls;
  documents: FakeDocumentControls;
}

/** Creates adapters that need neither a DOM nor a device library. */
export function createFakeAdapters(): { adapters: Adapters; controls: FakeControls } {
  const connectivity = createFakeConnectivity();
  const device = createFakeDevice();
  const feedback = createFakeFeedback();
  const camera = createFakeCamera();
  const nfc = createFakeNfc();
  const reader = createFakeReader();
  const keyboard = createFakeKeyboard();
  const printer = createFakePrinter();
  const photos = createFakePhotos();
  const documents = createFakeDocuments();
  return {
    adapters: {
      serverUrl: 'https://gearcall.example.com',
      storage: createFakeStorage(),
      keystore: createFakeKeystore(),
      connectivity: connectivity.port,
      openSocket: openSilentSocket,
      device: device.port,
      feedback: feedback.port,
      camera: camera.port,
      nfc: nfc.port,
      reader: reader.port,
      keyboard: keyboard.port,
      printer: printer.port,
      rasterizer: fakeRasterizer,
      photos: photos.port,
      documents: documents.port,
      datePicker: fakeDatePicker,
    },
    controls: {
      connectivity: connectivity.controls,
      device: device.controls,
      feedback: feedback.controls,
      camera: camera.controls,
      nfc: nfc.controls,
      reader: reader.controls,
      keyboard: keyboard.controls,
      printer: printer.controls,
      photos: photos.controls,
      documents: documents.controls,
    },
  };
}
