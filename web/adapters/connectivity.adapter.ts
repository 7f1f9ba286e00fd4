import { fromEvent, map, merge, startWith } from 'rxjs';

import type { ConnectivityPort } from '@/lib/ports/connectivity.port';

export const browserConnectivity: ConnectivityPort = {
  isConnected$: merge(fromEvent(window, 'online'), fromEvent(window, 'offline')).pipe(
    startWith(null),
    map(() => navigator.onLine)
  ),
};
