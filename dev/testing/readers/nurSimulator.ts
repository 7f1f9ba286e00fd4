import { createView, decodeHex, encodeHex, encodeLittleEndian } from '@/lib/bytes';
import type { TagRead } from '@/lib/ports/reader.port';
import { computeCcittCrc } from '@/lib/rfid/crc';
import { computeHeaderChecksum } from '@/lib/rfid/drivers/nur.codec';
import { NORDIC_UART_PROFILE } from '@/lib/rfid/drivers/profiles';

import { attemptAccess, BANKS_BY_CODE, type SimulatorFactory } from './scriptedBluetooth';

const MAX_DBM = 27;
/** 27 dBm at most, 1 dB per level and 20 levels. */
const CAPABILITIES = decodeHex('00000000 00000000 00000000 1B000000 01000000 F401 1400');
const BATTERY = decodeHex('00 00 50 3C 0F 88 FF D0 07');
const ROUNDS_PER_STREAM = 200;
const FAILURE_REPLIES = {
  no_tag: [0x20],
  failed: [0x40],
  memory_overrun: [0x42, 3],
  locked: [0x42, 4],
};

function encodeFrame(flags: number, payload: number[]) {
  const header = [0xa5, ...encodeLittleEndian(payload.length + 2, 2), flags, 0];
  const crc = encodeLittleEndian(computeCcittCrc(payload), 2);
  return [...header, computeHeaderChecksum(header), ...payload, ...crc];
}

export function encodeNurNotification(code: number, data: Iterable<number>) {
  return encodeFrame(1, [code, 0, ...data]);
}

function encodeStream(reads: TagRead[], hasStopped: boolean) {
  const entries = reads.flatMap(({ epc, rssiDbm }) => {
    const entry = [...Uint8Array.of(rssiDbm), ...new Uint8Array(11), ...decodeHex(epc)];
    return [entry.length, ...entry];
  });
  return encodeNurNotification(0x82, [Number(hasStopped), 1, 0, 0, 4, ...entries]);
}

export function encodeNurReads(reads: TagRead[]) {
  return reads.flatMap(read => encodeStream([read], false));
}

export const createNurSimulator: SimulatorFactory = (population, send) => {
  let transmitLevel = 5;
  let remainingRoundCount = 0;

  function accessTag(code: number, parameters: Uint8Array) {
    const selectEnd = 6 + parameters[5];
    const value = encodeHex(parameters.subarray(13, selectEnd));
    const selector = { bank: BANKS_BY_CODE[parameters[6]], value };
    const block = parameters.subarray(selectEnd + 1);
    const wordOffset = createView(block).getUint32(1, true);
    const address = { bank: BANKS_BY_CODE[block[0]], wordOffset };
    const { data, failure } = attemptAccess(() =>
      code === 0x33
        ? population.readMemory(selector, address, block[5])
        : population.writeMemory(selector, address, encodeHex(block.subarray(6)))
    );
    return failure === null ? [0, ...decodeHex(data)] : FAILURE_REPLIES[failure];
  }

  function traceTag(mask: Uint8Array) {
    const [read] = population.runInventory({ bank: 'epc', value: encodeHex(mask) });
    return read
      ? [0, ...Uint8Array.of(read.rssiDbm), 50, 0, ...decodeHex(read.epc)]
      : FAILURE_REPLIES.no_tag;
  }

  /** Returns the status and the result. */
  function runCommand(code: number, parameters: Uint8Array) {
    switch (code) {
      case 0x0b:
        return [0, ...CAPABILITIES];
      case 0x22:
        transmitLevel = parameters[0] === 0x04 ? parameters[4] : transmitLevel;
        return [0, ...parameters];
      case 0x33:
      case 0x34:
        return accessTag(code, parameters);
      case 0x38:
        return traceTag(parameters.subarray(7));
      case 0x39:
        remainingRoundCount = parameters.length > 0 ? ROUNDS_PER_STREAM : 0;
        return [0];
      case 0x55:
        return parameters[0] === 0x09 ? [0, ...BATTERY] : [0];
      default:
        return [0];
    }
  }

  return {
    profile: NORDIC_UART_PROFILE,
    handleCommand(bytes) {
      send(encodeFrame(0, [bytes[6], ...runCommand(bytes[6], bytes.subarray(7, -2))]));
    },
    runRound() {
      if (remainingRoundCount > 0) {
        remainingRoundCount -= 1;
        send(encodeStream(population.runInventory(), remainingRoundCount === 0));
      }
    },
    getPowerDbm: () => MAX_DBM - transmitLevel,
    setTriggerPressed: isPressed => send(encodeNurNotification(0x81, [0x64, Number(isPressed)])),
  };
};
