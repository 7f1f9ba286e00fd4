/** The NUR protocol of the Nordic ID EXA handhelds. Integers are little-endian. */
import { createView, decodeHex, encodeHex, encodeLittleEndian } from '@/lib/bytes';
import type {
  MemoryAddress,
  TagAccessFailure,
  TagRead,
  TagSelector,
} from '@/lib/ports/reader.port';

import { computeCcittCrc } from '../crc';
import type { ParseResult } from '../frameDecoder';
import { BANK_CODES, createSelectMask, decodeTagError } from '../gen2';

export const COMMAND = {
  ping: 0x01,
  clearTagBuffer: 0x05,
  getCapabilities: 0x0b,
  stopAll: 0x0e,
  setSetup: 0x22,
  readTag: 0x33,
  writeTag: 0x34,
  traceTag: 0x38,
  inventoryStream: 0x39,
  accessory: 0x55,
} as const;
export const NOTIFICATION = { boot: 0x80, inputChange: 0x81, inventoryStream: 0x82 } as const;
export const ACCESSORY = { beep: 0x08, getBattery: 0x09 } as const;
export const STATUS_SUCCESS = 0;

const START = 0xa5;
const HEADER_SIZE = 6;
const CRC_SIZE = 2;
/** A received body holds at least a code, a status and the CRC. */
const MIN_BODY_SIZE = 4;
const MAX_BODY_SIZE = 8192;
const NOTIFICATION_FLAG = 0x01;
const SETUP_FIELD = { transmitLevel: 0x04, q: 0x20, session: 0x40, rounds: 0x80 };
const SELECT_BLOCK_FLAG = 0x02;
const TRIGGER_SOURCE = 0x64;
const STREAM_HEADER_SIZE = 5;
const ENTRY_EPC_OFFSET = 13;
const BATTERY_UNKNOWN = 0xff;
const STATUS_NO_TAG = 0x20;
const STATUS_TAG_ERROR = 0x42;
/** Air, select, access, read and write errors, including partial reads and writes. */
const ACCESS_FAILURE_STATUSES = [0x21, 0x22, 0x24, 0x30, 0x31, 0x40, 0x41];

export interface NurFrame {
  isNotification: boolean;
  code: number;
  status: number;
  data: Uint8Array;
}

export interface NurCapabilities {
  maxDbm: number;
  dbPerLevel: number;
  levelCount: number;
}

export function computeHeaderChecksum(header: Iterable<number>): number {
  return [...header].reduce((checksum, byte) => checksum ^ byte, 0xff);
}

export function encodeFrame(code: number, parameters: Iterable<number> = []): Uint8Array {
  const payload = [code, ...parameters];
  const header = [START, ...encodeLittleEndian(payload.length + CRC_SIZE, 2), 0, 0];
  const crc = encodeLittleEndian(computeCcittCrc(payload), 2);
  return Uint8Array.from([...header, computeHeaderChecksum(header), ...payload, ...crc]);
}

export function parseFrame(bytes: Uint8Array): ParseResult<NurFrame> {
  if (bytes[0] !== START) {
    return 'invalid';
  }
  if (bytes.length < HEADER_SIZE) {
    return 'incomplete';
  }
  const view = createView(bytes);
  const bodySize = view.getUint16(1, true);
  const isSizeValid = bodySize >= MIN_BODY_SIZE && bodySize <= MAX_BODY_SIZE;
  if (computeHeaderChecksum(bytes.subarray(0, 5)) !== bytes[5] || !isSizeValid) {
    return 'invalid';
  }
  const byteCount = HEADER_SIZE + bodySize;
  if (bytes.length < byteCount) {
    return 'incomplete';
  }
  const payload = bytes.subarray(HEADER_SIZE, byteCount - CRC_SIZE);
  if (computeCcittCrc(payload) !== view.getUint16(byteCount - CRC_SIZE, true)) {
    return 'invalid';
  }
  const frame = {
    isNotification: (view.getUint16(3, true) & NOTIFICATION_FLAG) !== 0,
    code: view.getUint8(HEADER_SIZE),
    status: view.getUint8(HEADER_SIZE + 1),
    data: payload.subarray(2),
  };
  return { frame, byteCount };
}

/** The level is an attenuation, so level 0 is full power. */
export function encodeTransmitLevel(level: number): number[] {
  return [...encodeLittleEndian(SETUP_FIELD.transmitLevel, 4), level];
}

/** 0 lets the reader choose `q` or `roundCount`. */
export function encodeInventorySetup(q: number, session: number, roundCount: number): number[] {
  const fields = SETUP_FIELD.q | SETUP_FIELD.session | SETUP_FIELD.rounds;
  return [...encodeLittleEndian(fields, 4), q, session, roundCount];
}

export function encodeSingleTrace(epc: string): number[] {
  const mask = createSelectMask({ bank: 'epc', value: epc });
  return [0, mask.bankCode, ...encodeLittleEndian(mask.bitOffset, 4), mask.bitCount, ...mask.bytes];
}

function encodeBlock(bytes: number[]): number[] {
  return [bytes.length, ...bytes];
}

function encodeAccess(
  selector: TagSelector,
  { bank, wordOffset }: MemoryAddress,
  operands: number[]
): number[] {
  const mask = createSelectMask(selector);
  const password = encodeLittleEndian(0, 4);
  return [
    SELECT_BLOCK_FLAG,
    ...password,
    ...encodeBlock([
      mask.bankCode,
      ...encodeLittleEndian(mask.bitOffset, 4),
      ...encodeLittleEndian(mask.bitCount, 2),
      ...mask.bytes,
    ]),
    ...encodeBlock([BANK_CODES[bank], ...encodeLittleEndian(wordOffset, 4), ...operands]),
  ];
}

export function encodeRead(
  selector: TagSelector,
  address: MemoryAddress,
  wordCount: number
): number[] {
  return encodeAccess(selector, address, [wordCount]);
}

export function encodeWrite(selector: TagSelector, address: MemoryAddress, data: string): number[] {
  const bytes = decodeHex(data);
  return encodeAccess(selector, address, [bytes.length / 2, ...bytes]);
}

export function decodeCapabilities(data: Uint8Array): NurCapabilities {
  const view = createView(data);
  return {
    maxDbm: view.getInt32(12, true),
    dbPerLevel: view.getInt32(16, true),
    levelCount: view.getUint16(22, true),
  };
}

/** The driver never requests bank data, so each entry ends with its EPC. */
export function decodeTagEntries(data: Uint8Array): TagRead[] {
  const view = createView(data);
  const reads: TagRead[] = [];
  let offset = 0;
  while (offset < data.length) {
    const end = offset + 1 + view.getUint8(offset);
    if (end > data.length || end < offset + ENTRY_EPC_OFFSET) {
      break;
    }
    const epc = encodeHex(data.subarray(offset + ENTRY_EPC_OFFSET, end));
    reads.push({ epc, rssiDbm: view.getInt8(offset + 1) });
    offset = end;
  }
  return reads;
}

export function decodeStream(data: Uint8Array): { hasStopped: boolean; reads: TagRead[] } {
  return { hasStopped: data[0] === 1, reads: decodeTagEntries(data.subarray(STREAM_HEADER_SIZE)) };
}

export function decodeTrace(data: Uint8Array): TagRead {
  return { epc: encodeHex(data.subarray(3)), rssiDbm: createView(data).getInt8(0) };
}

/** Returns whether the trigger is pressed, or `null` when another button changed. */
export function decodeTrigger([source, direction]: Uint8Array): boolean | null {
  return source === TRIGGER_SOURCE ? direction === 1 : null;
}

export function decodeBatteryPercent(data: Uint8Array): number | null {
  const percent = data[2] ?? BATTERY_UNKNOWN;
  return percent === BATTERY_UNKNOWN ? null : percent;
}

/** Returns `null` unless the status reports a fault of the tag. */
export function decodeAccessFailure({ status, data }: NurFrame): TagAccessFailure | null {
  if (status === STATUS_NO_TAG) {
    return 'no_tag';
  }
  if (status === STATUS_TAG_ERROR) {
    return decodeTagError(data[0]);
  }
  return ACCESS_FAILURE_STATUSES.includes(status) ? 'failed' : null;
}
