import {
  BehaviorSubject,
  catchError,
  defer,
  EMPTY,
  exhaustMap,
  filter,
  map,
  merge,
  mergeMap,
  type Observable,
  switchMap,
  timer,
} from 'rxjs';

import { encodeHex, encodeLittleEndian } from '@/lib/bytes';
import type { ByteTransport } from '@/lib/ports/bluetooth.port';
import { TagAccessError, type TagRead } from '@/lib/ports/reader.port';

import { createCommandChannel } from '../commandChannel';
import type { DriverSession, ReaderDriver } from '../readerDriver';
import {
  ACCESSORY,
  COMMAND,
  decodeAccessFailure,
  decodeBatteryPercent,
  decodeCapabilities,
  decodeStream,
  decodeTrace,
  decodeTrigger,
  encodeFrame,
  encodeInventorySetup,
  encodeRead,
  encodeSingleTrace,
  encodeTransmitLevel,
  encodeWrite,
  NOTIFICATION,
  type NurFrame,
  parseFrame,
  STATUS_SUCCESS,
} from './nur.codec';
import { NORDIC_UART_PROFILE } from './profiles';

const BATTERY_INTERVAL_MS = 30_000;
const TRACE_INTERVAL_MS = 100;
const BEEP_DURATION_MS = 60;
/** Any single parameter byte starts the stream, and no parameter stops it. */
const START_STREAM = [0];

async function openSession(transport: ByteTransport): Promise<DriverSession | null> {
  const channel = createCommandChannel(transport, parseFrame);
  const tracedEpc$ = new BehaviorSubject<string | null>(null);
  let isStreaming = false;

  function observeReplies(code: number): Observable<NurFrame> {
    return channel.frames$.pipe(filter(frame => !frame.isNotification && frame.code === code));
  }

  function observeNotifications(code: number): Observable<Uint8Array> {
    return channel.frames$.pipe(
      filter(frame => frame.isNotification && frame.code === code),
      map(frame => frame.data)
    );
  }

  async function sendCommand(code: number, parameters: number[] = []): Promise<Uint8Array> {
    const reply = await channel.request(encodeFrame(code, parameters), observeReplies(code));
    const accessFailure = decodeAccessFailure(reply);
    if (accessFailure !== null) {
      throw new TagAccessError(accessFailure);
    }
    if (reply.status !== STATUS_SUCCESS) {
      throw new Error(`NUR command 0x${code.toString(16)} failed with status ${reply.status}`);
    }
    return reply.data;
  }

  /** Skips a failed poll, such as a trace while the tag is out of range. */
  function poll<Value>(intervalMs: number, getValue: () => Promise<Value>): Observable<Value> {
    return timer(0, intervalMs).pipe(
      exhaustMap(() => defer(getValue).pipe(catchError(() => EMPTY)))
    );
  }

  function traceTag(epc: string): Observable<TagRead> {
    return poll(TRACE_INTERVAL_MS, async () =>
      decodeTrace(await sendCommand(COMMAND.traceTag, encodeSingleTrace(epc)))
    );
  }

  if (!(await channel.probe(encodeFrame(COMMAND.ping), observeReplies(COMMAND.ping)))) {
    return null;
  }
  await sendCommand(COMMAND.stopAll);
  const capabilities = decodeCapabilities(await sendCommand(COMMAND.getCapabilities));
  const { maxDbm, dbPerLevel, levelCount } = capabilities;
  await sendCommand(COMMAND.setSetup, encodeTransmitLevel(0));
  await sendCommand(COMMAND.setSetup, encodeInventorySetup(0, 0, 0));
  await sendCommand(COMMAND.clearTagBuffer);

  // Closing the link makes the caller reconnect, which restores the setup that a reboot erases.
  const closeLink = (): Promise<void> => transport.close();
  observeNotifications(NOTIFICATION.boot).subscribe(closeLink);

  // The reader ends a stream by itself after about 20 s.
  const stream$ = observeNotifications(NOTIFICATION.inventoryStream).pipe(map(decodeStream));
  stream$.pipe(filter(({ hasStopped }) => hasStopped && isStreaming)).subscribe(() => {
    sendCommand(COMMAND.inventoryStream, START_STREAM).catch(closeLink);
  });

  return {
    powerRange: { minDbm: maxDbm - (levelCount - 1) * dbPerLevel, maxDbm },
    isTriggerPressed$: observeNotifications(NOTIFICATION.inputChange).pipe(
      map(decodeTrigger),
      filter(isPressed => isPressed !== null)
    ),
    reads$: merge(
      stream$.pipe(mergeMap(({ reads }) => reads)),
      tracedEpc$.pipe(switchMap(epc => (epc === null ? EMPTY : traceTag(epc))))
    ),
    batteryPercent$: poll(BATTERY_INTERVAL_MS, () =>
      sendCommand(COMMAND.accessory, [ACCESSORY.getBattery])
    ).pipe(
      map(decodeBatteryPercent),
      filter(percent => percent !== null)
    ),
    async startReading(epc) {
      tracedEpc$.next(epc ?? null);
      if (epc === undefined) {
        isStreaming = true;
        await sendCommand(COMMAND.inventoryStream, START_STREAM);
      }
    },
    async stopReading() {
      tracedEpc$.next(null);
      if (isStreaming) {
        isStreaming = false;
        await sendCommand(COMMAND.inventoryStream);
      }
    },
    async setPower(powerDbm) {
      const level = Math.round((maxDbm - powerDbm) / dbPerLevel);
      await sendCommand(COMMAND.setSetup, encodeTransmitLevel(level));
    },
    async playBeep() {
      const duration = encodeLittleEndian(BEEP_DURATION_MS, 2);
      await sendCommand(COMMAND.accessory, [ACCESSORY.beep, ...duration]);
    },
    readMemory: async (selector, address, wordCount) =>
      encodeHex(await sendCommand(COMMAND.readTag, encodeRead(selector, address, wordCount))),
    async writeMemory(selector, address, data) {
      await sendCommand(COMMAND.writeTag, encodeWrite(selector, address, data));
    },
  };
}

export const nurDriver: ReaderDriver = {
  model: { id: 'nordic-id-exa', name: 'Nordic ID EXA', hasTrigger: true },
  profiles: [NORDIC_UART_PROFILE],
  openSession,
};
