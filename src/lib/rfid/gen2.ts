import { createView, decodeHex, encodeHex } from '@/lib/bytes';
import type { MemoryBank, TagAccessFailure, TagSelector } from '@/lib/ports/reader.port';

import { computeCcittCrc } from './crc';

export const BANK_CODES: Record<MemoryBank, number> = { epc: 1, tid: 2 };
export const HEX_DIGITS_PER_WORD = 4;
/** The EPC bank holds a CRC word, the protocol control (PC) word and then the EPC. */
export const PC_WORD_OFFSET = 1;
export const EPC_WORD_OFFSET = 2;

const PC_XPC_FLAG = 0x0200;
/** Readers take the mask length in bits as one byte. */
const MAX_MASK_BYTE_COUNT = 30;

export interface SelectMask {
  bankCode: number;
  bitOffset: number;
  bitCount: number;
  bytes: Uint8Array;
}

export function createSelectMask({ bank, value }: TagSelector): SelectMask {
  const bytes = decodeHex(value).subarray(0, MAX_MASK_BYTE_COUNT);
  return {
    bankCode: BANK_CODES[bank],
    bitOffset: bank === 'epc' ? EPC_WORD_OFFSET * 16 : 0,
    bitCount: bytes.length * 8,
    bytes,
  };
}

/** Returns the size of the tag reply that starts with the PC word `pc`, without its CRC. */
export function getReplyByteCount(pc: number): number {
  return 2 + (pc >> 11) * 2;
}

/** Returns the EPC of a tag reply, which is a PC word, an optional XPC word and the EPC. */
export function decodeEpc(reply: Uint8Array): string {
  const hasXpcWord = (createView(reply).getUint16(0) & PC_XPC_FLAG) !== 0;
  return encodeHex(reply.subarray(hasXpcWord ? 4 : 2));
}

export function computeTagCrc(reply: Uint8Array): number {
  return computeCcittCrc(reply) ^ 0xffff;
}

/** Decodes a tag reply that is followed by its CRC. Returns `null` when the CRC is wrong. */
export function decodeCheckedEpc(bytes: Uint8Array): string | null {
  if (bytes.length < 4) {
    return null;
  }
  const reply = bytes.subarray(0, -2);
  const isValid = computeTagCrc(reply) === createView(bytes).getUint16(reply.length);
  return isValid ? decodeEpc(reply) : null;
}

/** Returns the PC word `pc` with its length field set to `epcWordCount`. */
export function setEpcLength(pc: string, epcWordCount: number): string {
  const value = (parseInt(pc, 16) & 0x07ff) | (epcWordCount << 11);
  return encodeHex([value >> 8, value & 0xff]);
}

export function decodeTagError(code: number | undefined): TagAccessFailure {
  switch (code) {
    case 0x03:
      return 'memory_overrun';
    case 0x04:
      return 'locked';
    default:
      return 'failed';
  }
}

/**
 * Returns the length in words of the unique TID, given its first six words, or `null` when the
 * chip has no serial number. The first two words only name the chip model.
 */
export function getTidWordCount(tid: string): number | null {
  const view = createView(decodeHex(tid));
  const hasExtendedTid = (view.getUint8(1) & 0x80) !== 0;
  if (!hasExtendedTid) {
    // Older chips keep a maker-specific serial number in words 2 to 5.
    return view.getUint32(4) === 0 && view.getUint32(8) === 0 ? null : 6;
  }
  const serialLengthCode = view.getUint8(4) >> 5;
  return serialLengthCode === 0 ? null : 5 + serialLengthCode;
}
