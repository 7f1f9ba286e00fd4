import { filter, type Observable, ReplaySubject, Subject, takeUntil, TimeoutError } from 'rxjs';

import type { ReaderConnection, ReaderModel, TagRead } from '@/lib/ports/reader.port';
import { createTaskQueue } from '@/lib/taskQueue';

import { clampPower } from './power';
import type { DriverSession } from './readerDriver';

export interface ReaderLink {
  /** Emits once, also to a late subscriber. */
  closed$: Observable<void>;
  close(): Promise<void>;
}

/** Adds to `session` the rules of `ReaderConnection` that are the same for every model. */
export function createReaderConnection(
  model: ReaderModel,
  session: DriverSession,
  link: ReaderLink
): ReaderConnection {
  const enqueue = createTaskQueue();
  let powerDbm = session.powerRange.maxDbm;
  let isClosed = false;
  let isReading = false;
  let targetEpc: string | undefined;

  function multicast<Value>(source$: Observable<Value>, subject$: Subject<Value>): Subject<Value> {
    source$.pipe(takeUntil(link.closed$)).subscribe({
      next: value => subject$.next(value),
    });
    link.closed$.subscribe(() => subject$.complete());
    return subject$;
  }

  function isExpected({ epc }: TagRead): boolean {
    return isReading && epc !== '' && (targetEpc === undefined || epc === targetEpc);
  }

  function run<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      if (isClosed) {
        throw new Error(`The link to the ${model.name} is closed`);
      }
      try {
        return await operation();
      } catch (error) {
        // The reader's state is unknown, and a late reply could be taken for the next command's.
        if (error instanceof TimeoutError) {
          await link.close();
        }
        throw error;
      }
    });
  }

  async function stopReading(): Promise<void> {
    if (isReading) {
      await session.stopReading();
      isReading = false;
    }
  }

  function runWhileStopped<Result>(operation: () => Promise<Result>): Promise<Result> {
    return run(async () => {
      await stopReading();
      return operation();
    });
  }

  link.closed$.subscribe(() => {
    isClosed = true;
  });
  const { playBeep } = session;

  return {
    model,
    powerRange: session.powerRange,
    isTriggerPressed$: multicast(session.isTriggerPressed$, new Subject()),
    reads$: multicast(session.reads$.pipe(filter(isExpected)), new Subject()),
    batteryPercent$: multicast(session.batteryPercent$, new ReplaySubject(1)),
    closed$: link.closed$,
    startReading: epc =>
      runWhileStopped(() => {
        // Set first, because tags can be reported before the command's reply.
        isReading = true;
        targetEpc = epc;
        return session.startReading(epc);
      }),
    stopReading: () => run(stopReading),
    getPowerDbm: () => powerDbm,
    setPower: requestedDbm =>
      runWhileStopped(async () => {
        const clampedDbm = clampPower(requestedDbm, session.powerRange);
        await session.setPower(clampedDbm);
        powerDbm = clampedDbm;
      }),
    playBeep: playBeep && (() => run(playBeep)),
    readMemory: (selector, address, wordCount) =>
      runWhileStopped(() => session.readMemory(selector, address, wordCount)),
    writeMemory: (selector, address, data) =>
      runWhileStopped(() => session.writeMemory(selector, address, data)),
    disconnect: () => link.close(),
  };
}
