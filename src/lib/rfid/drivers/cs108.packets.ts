/** The packets of the CS108's RFID module, which form a second byte stream inside its frames. */
import { defer, filter, mergeMap, type Observable } from 'rxjs';

import { concatBytes, createView, encodeHex } from '@/lib/bytes';
import type { TagAccessFailure, TagRead } from '@/lib/ports/reader.port';

import { extractFrames, type ParseResult } from '../frameDecoder';
import { decodeCheckedEpc, decodeEpc, decodeTagError, getReplyByteCount } from '../gen2';
import { type Cs108Frame, EVENT } from './cs108.codec';

export type Cs108Packet =
  | { kind: 'inventory'; reads: TagRead[] }
  | { kind: 'access'; failure: TagAccessFailure | null; data: string }
  | { kind: 'command_end'; status: number }
  | { kind: 'abort_reply' }
  | { kind: 'ignored' };

const ABORT_REPLY = '4003BFFCBFFCBFFC';
const HEADER_SIZE = 8;
/** Inventory and access packets carry tag data from this offset. */
const DATA_OFFSET = 20;
const MAX_PACKET_SIZE = 1024;
const COMPACT_VERSION = 4;
const TYPE = { commandEnd: 1, inventory: 5, access: 6, last: 0x0e };
const FLAG = { failed: 0x01, tagError: 0x02, tagTimeout: 0x04 };
const DBUV_TO_DBM = -106.98;

function decodeRssi(byte: number): number {
  const amplitude = 2 ** (byte >> 3) * (1 + (byte & 7) / 8);
  return Math.round((20 * Math.log10(amplitude) + DBUV_TO_DBM) * 10) / 10;
}

/** Returns no reads unless the entries fill `body` exactly. */
function decodeCompactReads(body: Uint8Array): TagRead[] {
  const view = createView(body);
  const reads: TagRead[] = [];
  let offset = 0;
  while (offset + 2 < body.length) {
    const rssiOffset = offset + getReplyByteCount(view.getUint16(offset));
    if (rssiOffset >= body.length) {
      return [];
    }
    const epc = decodeEpc(body.subarray(offset, rssiOffset));
    reads.push({ epc, rssiDbm: decodeRssi(view.getUint8(rssiOffset)) });
    offset = rssiOffset + 1;
  }
  return offset === body.length ? reads : [];
}

function decodeAccessFailure(flags: number, tagErrorCode: number): TagAccessFailure | null {
  if (flags & FLAG.tagError) {
    return decodeTagError(tagErrorCode);
  }
  if (flags & FLAG.tagTimeout) {
    return 'no_tag';
  }
  return flags & FLAG.failed ? 'failed' : null;
}

function decodePacket(type: number, bytes: Uint8Array): Cs108Packet {
  const view = createView(bytes);
  const flags = view.getUint8(1);
  if (type === TYPE.commandEnd && bytes.length >= 14) {
    return { kind: 'command_end', status: view.getUint16(12, true) };
  }
  if (type === TYPE.inventory && flags & FLAG.failed) {
    return { kind: 'ignored' };
  }
  if (type === TYPE.inventory && bytes[0] === COMPACT_VERSION) {
    return { kind: 'inventory', reads: decodeCompactReads(bytes.subarray(HEADER_SIZE)) };
  }
  if (bytes.length < DATA_OFFSET) {
    return { kind: 'ignored' };
  }
  const paddingSize = flags >> 6;
  const data = bytes.subarray(DATA_OFFSET, bytes.length - paddingSize);
  if (type === TYPE.inventory) {
    const epc = decodeCheckedEpc(data);
    const rssiDbm = decodeRssi(view.getUint8(13));
    return { kind: 'inventory', reads: epc === null ? [] : [{ epc, rssiDbm }] };
  }
  if (type === TYPE.access) {
    const failure = decodeAccessFailure(flags, view.getUint8(13));
    return { kind: 'access', failure, data: encodeHex(data) };
  }
  return { kind: 'ignored' };
}

export function parsePacket(bytes: Uint8Array): ParseResult<Cs108Packet> {
  const view = createView(bytes);
  const version = view.getUint8(0);
  const isVersionKnown = version >= 1 && version <= COMPACT_VERSION;
  if (!isVersionKnown && !ABORT_REPLY.startsWith(encodeHex(bytes.subarray(0, HEADER_SIZE)))) {
    return 'invalid';
  }
  if (bytes.length < HEADER_SIZE) {
    return 'incomplete';
  }
  if (!isVersionKnown) {
    return { frame: { kind: 'abort_reply' }, byteCount: HEADER_SIZE };
  }
  // A reader setting decides whether bit 15 of the type is set.
  const type = view.getUint16(2, true) & 0x7fff;
  const byteCount = HEADER_SIZE + view.getUint16(4, true) * (version === COMPACT_VERSION ? 1 : 4);
  if (type > TYPE.last || byteCount > MAX_PACKET_SIZE) {
    return 'invalid';
  }
  if (bytes.length < byteCount) {
    return 'incomplete';
  }
  return { frame: decodePacket(type, bytes.subarray(0, byteCount)), byteCount };
}

/**
 * Packets have no checksum, so searching for the next header could mistake tag data for one.
 * After a lost frame or an invalid header, the whole buffer is discarded instead.
 */
export function decodePackets(frames$: Observable<Cs108Frame>): Observable<Cs108Packet> {
  return defer(() => {
    let buffer: Uint8Array = new Uint8Array();
    let expectedSequenceNumber = 0;

    function appendFrame({ sequenceNumber, data }: Cs108Frame): Cs108Packet[] {
      const bytes = sequenceNumber === expectedSequenceNumber ? concatBytes(buffer, data) : data;
      const { frames: packets, remainder } = extractFrames(bytes, parsePacket, 'discard_all');
      buffer = remainder;
      expectedSequenceNumber = (sequenceNumber + 1) & 0xff;
      return packets;
    }

    return frames$.pipe(
      filter(frame => frame.event === EVENT.rfidData),
      mergeMap(appendFrame)
    );
  });
}
