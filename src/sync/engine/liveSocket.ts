import {
  catchError,
  concat,
  defer,
  EMPTY,
  Observable,
  of,
  repeat,
  tap,
  timeout,
  timer,
} from 'rxjs';

import type { AccessTokenSource } from '@/lib/api/AccessTokenSource';
import type { Schema } from '@/lib/api/types';
import type { Socket } from '@/lib/ports/socket.port';

import { getBackoffDelayMs } from './backoff';

const CONNECT_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 20 seconds. */
const HEARTBEAT_TIMEOUT_MS = 45_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const NO_ACCESS_CLOSE_CODE = 4404;

export interface SocketOptions {
  openSocket(): Socket;
  tokens: AccessTokenSource | undefined;
}

export type SocketEvent =
  | Schema<'SocketMessage'>
  /** The login has ended, or the user is no longer an active member. */
  | { type: 'access_lost' }
  | { type: 'disconnected' };

/** Stays connected while subscribed. Each connection starts with a heartbeat. */
export function observeSocket(options: SocketOptions): Observable<SocketEvent> {
  let failureCount = 0;

  const connection$ = new Observable<SocketEvent>(subscriber => {
    function connect(accessToken: string): void {
      if (subscriber.closed) {
        return;
      }
      const socket = options.openSocket();
      socket.addEventListener('open', () =>
        socket.send(JSON.stringify({ access_token: accessToken }))
      );
      socket.addEventListener('message', ({ data }) => subscriber.next(JSON.parse(String(data))));
      socket.addEventListener('error', () => subscriber.complete());
      socket.addEventListener('close', ({ code }) => {
        if (code === UNAUTHORIZED_CLOSE_CODE) {
          options.tokens?.discardToken(accessToken);
        } else if (code === NO_ACCESS_CLOSE_CODE) {
          subscriber.next({ type: 'access_lost' });
        }
        subscriber.complete();
      });
      subscriber.add(() => socket.close());
    }

    options.tokens
      ?.getToken()
      .then(connect)
      .catch(error => subscriber.error(error));
  }).pipe(
    timeout({ first: CONNECT_TIMEOUT_MS, each: HEARTBEAT_TIMEOUT_MS }),
    tap(event => {
      if (event.type === 'heartbeat') {
        failureCount = 0;
      }
    }),
    // Every failure has the same remedy, and the catch-up that follows reports its own errors.
    catchError(() => EMPTY)
  );

  const backoff$ = defer(() => {
    failureCount += 1;
    return timer(getBackoffDelayMs(failureCount));
  });

  return concat(connection$, of<SocketEvent>({ type: 'disconnected' })).pipe(
    repeat({ delay: () => backoff$ })
  );
}
