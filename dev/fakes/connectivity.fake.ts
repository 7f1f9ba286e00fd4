import { BehaviorSubject, combineLatest, distinctUntilChanged, map, of } from 'rxjs';

import type { ConnectivityPort } from '@/lib/ports/connectivity.port';

import type { Fake } from './fake';

export interface FakeConnectivityControls {
  isOffline(): boolean;
  /** Changes what the port reports. It does not block requests. */
  setOffline(isOffline: boolean): void;
}

/** Reports offline while the switch is on, and follows `source` otherwise. */
export function createFakeConnectivity(
  source: ConnectivityPort = { isConnected$: of(true) }
): Fake<ConnectivityPort, FakeConnectivityControls> {
  const isOffline$ = new BehaviorSubject(false);
  return {
    port: {
      isConnected$: combineLatest([source.isConnected$, isOffline$]).pipe(
        map(([isConnected, isOffline]) => isConnected && !isOffline),
        distinctUntilChanged()
      ),
    },
    controls: {
      isOffline: () => isOffline$.value,
      setOffline: isOffline => isOffline$.next(isOffline),
    },
  };
}
