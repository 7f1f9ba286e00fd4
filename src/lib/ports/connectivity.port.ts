import type { Observable } from 'rxjs';

export interface ConnectivityPort {
  /** Emits the current value on subscription. `true` does not prove that the server is reachable. */
  isConnected$: Observable<boolean>;
}
