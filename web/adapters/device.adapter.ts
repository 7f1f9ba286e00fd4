import { filter, fromEvent, Observable, startWith, switchMap } from 'rxjs';
import { v4 as createUuid } from 'uuid';

import type { DevicePort } from '@/lib/ports/device.port';

const DEVICE_ID_KEY = 'gearcall.deviceId';

/** Uses `sessionStorage`, so that each window takes part in a shared check as its own device. */
async function getId(): Promise<string> {
  const deviceId = sessionStorage.getItem(DEVICE_ID_KEY) ?? createUuid();
  sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

const wakeLock$ = new Observable<never>(() => {
  // The browser refuses the lock in battery saver mode. The screen then dims as usual.
  const sentinel = navigator.wakeLock.request('screen').catch(() => null);
  return () => sentinel.then(lock => lock?.release());
});

function keepScreenAwake(): () => void {
  // The browser releases the lock whenever the page is hidden.
  const subscription = fromEvent(document, 'visibilitychange')
    .pipe(
      startWith(null),
      filter(() => 'wakeLock' in navigator && !document.hidden),
      switchMap(() => wakeLock$)
    )
    .subscribe();
  return () => subscription.unsubscribe();
}

export const browserDevice: DevicePort = {
  getId,
  getLocales: () => [...navigator.languages],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getCurrency: () => null,
  keepScreenAwake,
  openSettings: null,
};
