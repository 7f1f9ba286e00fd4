/** The protocol of the MagicRF M100 family of reader modules. Integers are big-endian. */
import { createView, decodeHex, encodeBigEndian, encodeHex } from '@/lib/bytes';
import type {
  MemoryAddress,
  TagAccessFailure,
  TagRead,
  TagSelector,
} from '@/lib/ports/reader.port';

import type { ParseResult } from '../frameDecoder';
import { BANK_CODES, createSelectMask, decodeCheckedEpc, decodeTagError } from '../gen2';

/** The M100 and the R200 differ only in these two bytes. */
export interface Delimiters {
  start: number;
  end: number;
}

export const M100_DELIMITERS: Delimiters = { start: 0xbb, end: 0x7e };
export const R200_DELIMITERS: Delimiters = { start: 0xaa, end: 0xdd };

export const COMMAND = {
  getInformation: 0x03,
  setSelect: 0x0c,
  setSelectMode: 0x12,
  singleInventory: 0x22,
  repeatedInventory: 0x27,
  stopInventory: 0x28,
  read: 0x39,
  write: 0x49,
  setPower: 0xb6,
  getPower: 0xb7,
} as const;
export const SELECT_MODE = { always: 0x00, never: 0x01 } as const;
export const ERROR_REPLY = 0xff;

const TYPE = { command: 0, reply: 1, notification: 2 };
const ERROR = { readNoTag: 0x09, writeNoTag: 0x10, emptyRound: 0x15, password: 0x16, busy: 0x20 };
/** The high nibbles of the errors whose low nibble is the tag's own error code. */
const TAG_ERROR_PREFIXES = [0xa0, 0xb0];
const HEADER_SIZE = 5;
const TRAILER_SIZE = 2;
/** The longest reply is a read of 32 words from a tag with the longest EPC. */
const MAX_PARAMETER_SIZE = 130;

export interface M100Frame {
  isNotification: boolean;
  code: number;
  parameters: Uint8Array;
}

export function computeChecksum(bytes: Iterable<number>): number {
  return [...bytes].reduce((sum, byte) => sum + byte, 0) & 0xff;
}

export function encodeFrame(
  { start, end }: Delimiters,
  code: number,
  parameters: number[] = []
): Uint8Array {
  const body = [TYPE.command, code, ...encodeBigEndian(parameters.length, 2), ...parameters];
  return Uint8Array.from([start, ...body, computeChecksum(body), end]);
}

export function parseFrame({ start, end }: Delimiters, bytes: Uint8Array): ParseResult<M100Frame> {
  if (bytes[0] !== start) {
    return 'invalid';
  }
  if (bytes.length < HEADER_SIZE) {
    return 'incomplete';
  }
  const view = createView(bytes);
  const type = view.getUint8(1);
  const parameterSize = view.getUint16(3);
  if ((type !== TYPE.reply && type !== TYPE.notification) || parameterSize > MAX_PARAMETER_SIZE) {
    return 'invalid';
  }
  const checksumOffset = HEADER_SIZE + parameterSize;
  const byteCount = checksumOffset + TRAILER_SIZE;
  if (bytes.length < byteCount) {
    return 'incomplete';
  }
  const checksum = computeChecksum(bytes.subarray(1, checksumOffset));
  if (bytes[checksumOffset] !== checksum || bytes[checksumOffset + 1] !== end) {
    return 'invalid';
  }
  const frame = {
    isNotification: type === TYPE.notification,
    code: view.getUint8(2),
    parameters: bytes.subarray(HEADER_SIZE, checksumOffset),
  };
  return { frame, byteCount };
}

export function encodePower(powerDbm: number): number[] {
  return encodeBigEndian(powerDbm * 100, 2);
}

export function decodePower(parameters: Uint8Array): number {
  return createView(parameters).getUint16(0) / 100;
}

export function encodeRepeatedInventory(roundCount: number): number[] {
  return [COMMAND.singleInventory, ...encodeBigEndian(roundCount, 2)];
}

export function encodeSelect(selector: TagSelector): number[] {
  const { bankCode, bitOffset, bitCount, bytes } = createSelectMask(selector);
  const truncation = 0;
  return [bankCode, ...encodeBigEndian(bitOffset, 4), bitCount, truncation, ...bytes];
}

export function encodeRead({ bank, wordOffset }: MemoryAddress, wordCount: number): number[] {
  const password = encodeBigEndian(0, 4);
  return [
    ...password,
    BANK_CODES[bank],
    ...encodeBigEndian(wordOffset, 2),
    ...encodeBigEndian(wordCount, 2),
  ];
}

export function encodeWrite(address: MemoryAddress, data: string): number[] {
  const bytes = decodeHex(data);
  return [...encodeRead(address, bytes.length / 2), ...bytes];
}

/** The data follows the tag's PC and EPC, whose size is the first parameter. */
export function decodeReadData(parameters: Uint8Array): string {
  return encodeHex(parameters.subarray(1 + createView(parameters).getUint8(0)));
}

/** The frame's 8-bit checksum is weak, so the tag's own CRC is verified as well. */
export function decodeTagRead({ isNotification, code, parameters }: M100Frame): TagRead | null {
  const isInventory = code === COMMAND.singleInventory || code === COMMAND.repeatedInventory;
  const epc = isNotification && isInventory ? decodeCheckedEpc(parameters.subarray(1)) : null;
  return epc === null ? null : { epc, rssiDbm: createView(parameters).getInt8(0) };
}

export function isReplyTo(command: number, frame: M100Frame): boolean {
  if (frame.isNotification) {
    return false;
  }
  if (frame.code === ERROR_REPLY) {
    // A running inventory sends these errors for its rounds, also while a stop is pending.
    const [error] = frame.parameters;
    return error !== ERROR.emptyRound && error !== ERROR.busy;
  }
  // The manuals show the reply to `setSelectMode` with the code of `setSelect`.
  const isSelectModeReply = command === COMMAND.setSelectMode && frame.code === COMMAND.setSelect;
  return frame.code === command || isSelectModeReply;
}

/** Returns `null` unless `error` reports a fault of the tag. */
export function decodeAccessFailure(error: number): TagAccessFailure | null {
  if (error === ERROR.readNoTag || error === ERROR.writeNoTag) {
    return 'no_tag';
  }
  if (error === ERROR.password) {
    return 'locked';
  }
  return TAG_ERROR_PREFIXES.includes(error & 0xf0) ? decodeTagError(error & 0x0f) : null;
}
