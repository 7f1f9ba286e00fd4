import type { Adapters } from '@/lib/ports/adapters';

import { createFakeCamera } from './fakes/camera.fake';
import { createFakeConnectivity } from './fakes/connectivity.fake';
import { createFakeDocuments } from './fakes/document.fake';
import type { FakeControls } from './fakes/fakeAdapters';
import { createFakeFeedback } from './fakes/feedback.fake';
import { createFakeKeyboard } from './fakes/keyboard.fake';
import { createFakePrinter } from './fakes/labelPrinter.fake';
import { createFakeNfc } from './fakes/nfc.fake';
import { createFakeReader } from './fakes/reader.fake';

export type DevControls = Omit<FakeControls, 'device' | 'photos'>;

/** Replaces the scanning and printing hardware of `platformAdapters` with fakes, and records its output. */
export function createDevAdapters(platformAdapters: Adapters): {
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
