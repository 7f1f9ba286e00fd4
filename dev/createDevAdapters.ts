import type { Adapters } from '@/lib/ports/adapters';

import { createFakeCamera } from './fakes/camera.fake';
import { createFakeConnectivity } from './fakes/connectivity.fake';
import { createFakeDocuments } from './fakes/document.fake';
import type { FakeControls } from './fakes/fakeAdapters';
import { createFakeKeyboard } from './fakes/keyboard.fake';
import { createFakeReader } from './fakes/reader.fake';
import { createFakeFeedback } from './fakes/feedback.fake';
import { createFakeNfc } from './fakes/nfc.fake';

export type DevControls = Omit<FakeControls, 'device' | 'photos'>;

/** Replaces the scanning hardware of `platformAdapters` with fakes, and records its output. */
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
    },
    controls: {
      connectivity: connectivity.controls,
      feedback: feedback.controls,
      documents: documents.controls,
      camera: camera.controls,
      nfc: nfc.controls,
      reader: reader.controls,
      keyboard: keyboard.controls,
    },
  };
}
