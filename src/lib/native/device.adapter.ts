import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import type DeviceInfo from 'react-native-device-info';
import type * as Localize from 'react-native-localize';
import { Observable, share } from 'rxjs';

import type { DevicePort } from '../ports/device.port';

interface DeviceLibraries {
  deviceInfo: typeof DeviceInfo;
  localize: typeof Localize;
  keepAwake: typeof KeepAwake;
}

export function createNativeDevice({
  deviceInfo,
  localize,
  keepAwake,
}: DeviceLibraries): DevicePort {
  // The library has one global flag, and stacked screens hold the lock at the same time.
  const wakeLock$ = new Observable<never>(() => {
    keepAwake.activateKeepAwake();
    return () => keepAwake.deactivateKeepAwake();
  }).pipe(share());

  return {
    getId: () => deviceInfo.getUniqueId(),
    getLocales: () => localize.getLocales().map(({ languageTag }) => languageTag),
    getTimeZone: () => localize.getTimeZone(),
    getCurrency: () => localize.getCurrencies()[0] ?? null,
    keepScreenAwake() {
      const subscription = wakeLock$.subscribe();
      return () => subscription.unsubscribe();
    },
    openSettings: () => Linking.openSettings(),
  };
}
