import type NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { distinctUntilChanged, Observable } from 'rxjs';

import type { ConnectivityPort } from '../ports/connectivity.port';

export function createNativeConnectivity(netInfo: typeof NetInfo): ConnectivityPort {
  // The default probe calls a third party, and fails on a network that reaches only the server.
  netInfo.configure({ reachabilityShouldRun: () => false });

  const isConnected$ = new Observable<boolean>(subscriber => {
    // `null` means unknown, which must not hold requests back.
    const removeNetworkListener = netInfo.addEventListener(({ isConnected }) =>
      subscriber.next(isConnected !== false)
    );
    // iOS sends no event for a change that happens while the app is in the background.
    const appStateListener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void netInfo.refresh();
      }
    });
    return () => {
      removeNetworkListener();
      appStateListener.remove();
    };
  });

  return { isConnected$: isConnected$.pipe(distinctUntilChanged()) };
}
