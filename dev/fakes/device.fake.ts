import { v4 as createUuid } from 'uuid';

import type { DevicePort } from '@/lib/ports/device.port';

import type { Fake } from './fake';

export interface FakeDeviceControls {
  isScreenKeptAwake(): boolean;
  getSettingsOpenCount(): number;
}

export function createFakeDevice(): Fake<DevicePort, FakeDeviceControls> {
  const deviceId = createUuid();
  let wakeLockCount = 0;
  let settingsOpenCount = 0;
  return {
    port: {
      getId: async () => deviceId,
      getLocales: () => ['en-US'],
      getTimeZone: () => 'UTC',
      getCurrency: () => 'USD',
      keepScreenAwake() {
        wakeLockCount += 1;
        return () => {
          wakeLockCount -= 1;
        };
      },
      async openSettings() {
        settingsOpenCount += 1;
      },
    },
    controls: {
      isScreenKeptAwake: () => wakeLockCount > 0,
      getSettingsOpenCount: () => settingsOpenCount,
    },
  };
}
