import {
  AsyncSubject,
  BehaviorSubject,
  concat,
  EMPTY,
  from,
  merge,
  mergeMap,
  NEVER,
  of,
  Subject,
  switchMap,
  timer,
} from 'rxjs';

import type { BluetoothAccess } from '@/lib/ports/bluetooth.port';
import {
  type ReaderConnection,
  type ReaderModel,
  type ReaderPort,
  TagAccessError,
  type TagRead,
} from '@/lib/ports/reader.port';
import { createReaderConnection } from '@/lib/rfid/readerConnection';
import type { DriverSession } from '@/lib/rfid/readerDriver';

import type { Fake } from './fake';
import { createFakeTid, createTagPopulation, type FakeTag } from './tagPopulation';

/** Each model's id is also its device id. */
export const FAKE_HANDHELD: ReaderModel = {
  id: 'simulated-handheld',
  name: 'Simulated handheld',
  hasTrigger: true,
};
const FAKE_DESK_READER: ReaderModel = {
  id: 'simulated-desk-reader',
  name: 'Simulated desk reader',
  hasTrigger: false,
};

const MODELS = [FAKE_HANDHELD, FAKE_DESK_READER];
const ROUND_INTERVAL_MS = 100;
const BATTERY_PERCENT = 82;

/**
 * `error` rejects the write. `not_stored` resolves it and leaves the tag unchanged.
 * `tid_mismatch` stores it, and the read-back returns another chip's TID.
 */
export type ReaderWriteFailure = 'error' | 'not_stored' | 'tid_mismatch';

export interface FakeReaderControls {
  setAccess(access: BluetoothAccess): void;
  /** While `false`, discovery finds nothing and every connection attempt fails. */
  setReachable(isReachable: boolean): void;
  dropLink(): void;
  isConnected(): boolean;
  isReading(): boolean;
  /** Returns `null` while disconnected. */
  getPowerDbm(): number | null;
  setTriggerPressed(isPressed: boolean): void;
  /** Replaces the tags in range. While reading, each is reported ten times a second. */
  setTags(tags: FakeTag[]): void;
  /** Returns the tags in range, with the EPCs that were written to them. */
  getTags(): Required<FakeTag>[];
  /** Reports each of `reads` once. They are lost unless the reader is reading. */
  emitReads(reads: TagRead[]): void;
  failNextWrite(failure?: ReaderWriteFailure): void;
}

export function createFakeReader(): Fake<ReaderPort, FakeReaderControls> {
  const population = createTagPopulation();
  const isTriggerPressed$ = new Subject<boolean>();
  const scriptedReads$ = new Subject<TagRead>();
  const isReading$ = new BehaviorSubject(false);
  let connection: ReaderConnection | null = null;
  let access: BluetoothAccess = 'granted';
  let isReachable = true;
  let nextWriteFailure: ReaderWriteFailure | null = null;
  let isNextTidWrong = false;

  function createSession({ hasTrigger }: ReaderModel): DriverSession {
    const rounds$ = isReading$.pipe(
      switchMap(isReading => (isReading ? timer(0, ROUND_INTERVAL_MS) : EMPTY))
    );
    return {
      powerRange: hasTrigger ? { minDbm: 0, maxDbm: 30 } : { minDbm: 15, maxDbm: 26 },
      isTriggerPressed$: hasTrigger ? isTriggerPressed$ : EMPTY,
      batteryPercent$: hasTrigger ? of(BATTERY_PERCENT) : EMPTY,
      reads$: merge(scriptedReads$, rounds$.pipe(mergeMap(() => population.runInventory()))),
      startReading: async () => isReading$.next(true),
      stopReading: async () => isReading$.next(false),
      setPower: async () => undefined,
      playBeep: null,
      async readMemory(selector, address, wordCount) {
        if (isNextTidWrong && address.bank === 'tid') {
          isNextTidWrong = false;
          return createFakeTid('FFFFFFFFFFFFFFFFFFFFFFFF');
        }
        return population.readMemory(selector, address, wordCount);
      },
      async writeMemory(selector, address, data) {
        const failure = nextWriteFailure;
        nextWriteFailure = null;
        if (failure === 'error') {
          throw new TagAccessError('failed');
        }
        if (failure !== 'not_stored') {
          population.writeMemory(selector, address, data);
        }
        isNextTidWrong = failure === 'tid_mismatch';
      },
    };
  }

  async function connect(deviceId: string): Promise<ReaderConnection> {
    const model = MODELS.find(({ id }) => id === deviceId);
    if (model === undefined || !isReachable || access !== 'granted') {
      throw new Error(`Reader ${deviceId} is unreachable`);
    }
    await connection?.disconnect();
    const closed$ = new AsyncSubject<void>();
    closed$.subscribe(() => {
      connection = null;
      isReading$.next(false);
    });
    connection = createReaderConnection(model, createSession(model), {
      closed$,
      async close() {
        closed$.next();
        closed$.complete();
      },
    });
    return connection;
  }

  return {
    port: {
      requestAccess: async () => access,
      discoverReaders() {
        const devices = MODELS.map(({ id, name }) => ({ id, name, serviceUuids: [] }));
        return concat(from(isReachable ? devices : []), NEVER);
      },
      connect,
    },
    controls: {
      setAccess(value) {
        access = value;
      },
      setReachable(value) {
        isReachable = value;
      },
      dropLink() {
        void connection?.disconnect();
      },
      isConnected: () => connection !== null,
      isReading: () => isReading$.value,
      getPowerDbm: () => connection?.getPowerDbm() ?? null,
      setTriggerPressed: isPressed => isTriggerPressed$.next(isPressed),
      setTags: population.setTags,
      getTags: population.getTags,
      emitReads: reads => reads.forEach(read => scriptedReads$.next(read)),
      failNextWrite(failure = 'error') {
        nextWriteFailure = failure;
      },
    },
  };
}
