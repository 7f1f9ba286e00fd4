import type NetInfo from '@react-native-community/netinfo';
import { distinctUntilChanged, Observable } from 'rxjs';

import type { ConnectivityPort } from '../ports/connectivity.port';

export function createNativeConnectivity(netInfo: typeof NetInfo): ConnectivityPort {
  // The default probe calls a third party, and fails on a network that reaches only the server.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected$: new Observable<boolean>(subscriber =>
      // `null` means unknown, which must not hold requests back.
      netInfo.addEventListener(({ isConnected }) => subscriber.next(isConnected !== false))
    ).pipe(distinctUntilChanged()),
  };
}
