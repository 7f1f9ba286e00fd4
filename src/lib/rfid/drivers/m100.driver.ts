import { EMPTY, filter, interval, map, type Observable, Subscription } from 'rxjs';

import { createView } from '@/lib/bytes';
import type { ByteTransport } from '@/lib/ports/bluetooth.port';
import { TagAccessError } from '@/lib/ports/reader.port';

import { createCommandChannel } from '../commandChannel';
import type { DriverSession, ReaderDriver } from '../readerDriver';
import {
  COMMAND,
  decodeAccessFailure,
  decodePower,
  decodeReadData,
  decodeTagRead,
  type Delimiters,
  encodeFrame,
  encodePower,
  encodeRead,
  encodeRepeatedInventory,
  encodeSelect,
  encodeWrite,
  ERROR_REPLY,
  isReplyTo,
  M100_DELIMITERS,
  type M100Frame,
  parseFrame,
  R200_DELIMITERS,
  SELECT_MODE,
} from './m100.codec';
import { HM10_PROFILE, NORDIC_UART_PROFILE } from './profiles';

/** The limits depend on the board, so the maximum is lowered to what the module accepts. */
const NOMINAL_MIN_DBM = 15;
const NOMINAL_MAX_DBM = 26;
const HARDWARE_VERSION = 0;
const ROUND_COUNT = 10_000;
/** The module does not report that its rounds have run out. */
const INVENTORY_RESTART_INTERVAL_MS = 10_000;

async function openSession(
  delimiters: Delimiters,
  transport: ByteTransport
): Promise<DriverSession | null> {
  const channel = createCommandChannel(transport, bytes => parseFrame(delimiters, bytes));
  let inventoryRestarts = Subscription.EMPTY;
  channel.frames$.subscribe({ complete: () => inventoryRestarts.unsubscribe() });

  function observeReplies(code: number): Observable<M100Frame> {
    return channel.frames$.pipe(filter(frame => isReplyTo(code, frame)));
  }

  async function sendCommand(code: number, parameters: number[] = []): Promise<Uint8Array> {
    const command = encodeFrame(delimiters, code, parameters);
    const reply = await channel.request(command, observeReplies(code));
    if (reply.code !== ERROR_REPLY) {
      return reply.parameters;
    }
    const error = createView(reply.parameters).getUint8(0);
    const accessFailure = decodeAccessFailure(error);
    throw accessFailure === null
      ? new Error(`M100 command 0x${code.toString(16)} failed with error 0x${error.toString(16)}`)
      : new TagAccessError(accessFailure);
  }

  /** This command has no reply. */
  function startInventory(): Promise<void> {
    const parameters = encodeRepeatedInventory(ROUND_COUNT);
    return transport.write(encodeFrame(delimiters, COMMAND.repeatedInventory, parameters));
  }

  // A module left reading by a dropped link answers a stop, so the stop is the probe.
  const stop = encodeFrame(delimiters, COMMAND.stopInventory);
  if (!(await channel.probe(stop, observeReplies(COMMAND.stopInventory)))) {
    return null;
  }
  await sendCommand(COMMAND.getInformation, [HARDWARE_VERSION]);
  await sendCommand(COMMAND.setPower, encodePower(NOMINAL_MAX_DBM));
  const maxDbm = Math.floor(decodePower(await sendCommand(COMMAND.getPower)));

  return {
    powerRange: { minDbm: Math.min(NOMINAL_MIN_DBM, maxDbm), maxDbm },
    isTriggerPressed$: EMPTY,
    batteryPercent$: EMPTY,
    reads$: channel.frames$.pipe(
      map(decodeTagRead),
      filter(read => read !== null)
    ),
    async startReading(epc) {
      if (epc !== undefined) {
        await sendCommand(COMMAND.setSelect, encodeSelect({ bank: 'epc', value: epc }));
      }
      const selectMode = epc === undefined ? SELECT_MODE.never : SELECT_MODE.always;
      await sendCommand(COMMAND.setSelectMode, [selectMode]);
      inventoryRestarts = interval(INVENTORY_RESTART_INTERVAL_MS).subscribe(() => {
        startInventory().catch(() => transport.close());
      });
      await startInventory();
    },
    async stopReading() {
      inventoryRestarts.unsubscribe();
      await sendCommand(COMMAND.stopInventory);
    },
    async setPower(powerDbm) {
      await sendCommand(COMMAND.setPower, encodePower(powerDbm));
    },
    playBeep: null,
    async readMemory(selector, address, wordCount) {
      await sendCommand(COMMAND.setSelect, encodeSelect(selector));
      return decodeReadData(await sendCommand(COMMAND.read, encodeRead(address, wordCount)));
    },
    async writeMemory(selector, address, data) {
      await sendCommand(COMMAND.setSelect, encodeSelect(selector));
      await sendCommand(COMMAND.write, encodeWrite(address, data));
    },
  };
}

function createDriver(id: string, name: string, delimiters: Delimiters): ReaderDriver {
  return {
    model: { id, name, hasTrigger: false },
    profiles: [NORDIC_UART_PROFILE, HM10_PROFILE],
    openSession: transport => openSession(delimiters, transport),
  };
}

export const m100Driver = createDriver('m100', 'M100', M100_DELIMITERS);
export const r200Driver = createDriver('r200', 'R200', R200_DELIMITERS);
