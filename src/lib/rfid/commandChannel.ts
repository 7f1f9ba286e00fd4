import {
  defer,
  firstValueFrom,
  forkJoin,
  type Observable,
  Subject,
  take,
  throwIfEmpty,
  timeout,
  TimeoutError,
} from 'rxjs';

import type { ByteTransport } from '@/lib/ports/bluetooth.port';
import { createTaskQueue } from '@/lib/taskQueue';

import { decodeFrames, type FrameParser } from './frameDecoder';

const COMMAND_TIMEOUT_MS = 2000;
const PROBE_TIMEOUT_MS = 750;

export interface CommandChannel<Frame> {
  frames$: Observable<Frame>;
  /** Sends `command` once the previous one has ended, and resolves to the next of `replies$`. */
  request<Reply>(command: Uint8Array, replies$: Observable<Reply>): Promise<Reply>;
  /** Like `request`, but resolves to whether the device answered. */
  probe(command: Uint8Array, replies$: Observable<unknown>): Promise<boolean>;
}

export function createCommandChannel<Frame>(
  transport: ByteTransport,
  parseFrame: FrameParser<Frame>
): CommandChannel<Frame> {
  const frames$ = new Subject<Frame>();
  const enqueue = createTaskQueue();
  transport.received$.pipe(decodeFrames(parseFrame)).subscribe(frames$);

  function send<Reply>(
    command: Uint8Array,
    replies$: Observable<Reply>,
    timeoutMs: number
  ): Promise<Reply> {
    // The reply is subscribed first, because it can arrive before the write resolves.
    const exchange$ = forkJoin([
      replies$.pipe(
        take(1),
        throwIfEmpty(() => new Error('The link closed before the reader replied'))
      ),
      defer(() => transport.write(command)),
    ]);
    return enqueue(async () => {
      const [reply] = await firstValueFrom(exchange$.pipe(timeout(timeoutMs)));
      return reply;
    });
  }

  return {
    frames$,
    request: (command, replies$) => send(command, replies$, COMMAND_TIMEOUT_MS),
    async probe(command, replies$) {
      // A sleeping module loses the first byte that it receives, so one attempt is not enough.
      for (let attempt = 0; attempt < 2; attempt++) {
        try {
          await send(command, replies$, PROBE_TIMEOUT_MS);
          return true;
        } catch (error) {
          if (!(error instanceof TimeoutError)) {
            throw error;
          }
        }
      }
      return false;
    },
  };
}
