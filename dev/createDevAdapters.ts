import type { Adapters } from '@/lib/ports/adapters';

import { createFakeCamera, type FakeCameraControls } from './fakes/camera.fake';
import { createFakeConnectivity, type FakeConnectivityControls } from './fakes/connectivity.fake';
import { createFakeDocuments, type FakeDocumentControls } from './fakes/document.fake';
import { createFakeFeedback, type FakeFeedbackControls } from './fakes/feedback.fake';
import { createFakeKeyboard, type FakeKeyboardControls } from './fakes/keyboard.fake';
import { createFakePrinter, type FakePrinterControls } from './fakes/labelPrinter.fake';
import { createFakeNfc, type FakeNfcControls } from './fakes/nfc.fake';
import { createFakeReader, type FakeReaderControls } from './fakes/reader.fake';

type ReplacedName = 'camera' | 'nfc' | 'printer' | 'reader';
/** The fake of each of these also calls the platform's adapter, when there is one. */
type WrappedName = 'connectivity' | 'documents' | 'feedback' | 'keyboard';

type PlatformAdapters = Omit<Adapters, ReplacedName | WrappedName> &
  Partial<Pick<Adapters, WrappedName>>;

export interface DevControls {
  connectivity: FakeConnectivityControls;
  feedback: FakeFeedbackControls;
  documents: FakeDocumentControls;
  camera: FakeCameraControls;
  nfc: FakeNfcControls;
  reader: FakeReaderControls;
  keyboard: FakeKeyboardControls;
  printer: FakePrinterControls;
}

/** Replaces the scanning and printing hardware of `platformAdapters` with fakes, and records its output. */
export function createDevAdapters(platformAdapters: PlatformAdapters): {
  adapters: Adapters;
  controls: DevControls;
} {
  const connectivity = createFakeConnectivity(platformAdapters.connectivity);
  const feedback = createFakeFeedback(platformAdapters.feedback);
  const documents = createFakeDocuments(platformAdapters.documents);
  const camera = createFakeCamera();
  const nfc = createFakeNfc();
  const reader = createFakeReader();
  const keyboard = createFakeKeyboard(platformAdapters.keyboard);
  const printer = createFakePrinter();
  return {
    adapters: {
      ...platformAdapters,
      connectivity: connectivity.port,
      feedback: feedback.port,
      documents: documents.port,
      camera: camera.port,
      nfc: nfc.port,
      reader: reader.port,
      keyboard: keyboard.port,
      printer: printer.port,
    },
    controls: {
      connectivity: connectivity.controls,
      feedback: feedback.controls,
      documents: documents.controls,
      camera: camera.controls,
      nfc: nfc.controls,
      reader: reader.controls,
      keyboard: keyboard.controls,
      printer: printer.controls,
    },
  };
}
