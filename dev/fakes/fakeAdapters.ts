import type { Adapters } from '@/lib/ports/adapters';

import { createDevAdapters, type DevControls } from '../createDevAdapters';
import { fakeDatePicker } from './datePicker.fake';
import { createFakeDevice, type FakeDeviceControls } from './device.fake';
import { createFakeKeystore } from './keystore.fake';
import { fakePhotos } from './photo.fake';
import { fakeRasterizer } from './rasterizer.fake';
import { openSilentSocket } from './socket.fake';
import { createFakeStorage } from './storage.fake';

interface FakeControls extends DevControls {
  device: FakeDeviceControls;
}

/** Creates adapters that need neither a DOM nor a device library. */
export function createFakeAdapters(): { adapters: Adapters; controls: FakeControls } {
  const device = createFakeDevice();
  const { adapters, controls } = createDevAdapters({
    serverUrl: 'https://gearcall.example.com',
    storage: createFakeStorage(),
    keystore: createFakeKeystore(),
    openSocket: openSilentSocket,
    device: device.port,
    rasterizer: fakeRasterizer,
    photos: fakePhotos,
    datePicker: fakeDatePicker,
  });
  return { adapters, controls: { ...controls, device: device.controls } };
}
