/** The outer frames of the CSL CS108. RFID data inside them is decoded in `cs108.packets.ts`. */
import { createView, encodeBigEndian } from '@/lib/bytes';

import { computeKermitCrc } from '../crc';
import type { ParseResult } from '../frameDecoder';

export const EVENT = {
  rfidPowerOn: 0x8000,
  rfidCommand: 0x8002,
  rfidData: 0x8100,
  batteryVoltage: 0xa000,
  triggerState: 0xa001,
  startBatteryReports: 0xa002,
  setAbortOnRelease: 0xa004,
  triggerPressed: 0xa102,
  triggerReleased: 0xa103,
} as const;

const PREFIX = 0xa7;
const BLUETOOTH_CONNECTION = 0xb3;
const RFID_MODULE = 0xc2;
const NOTIFICATION_MODULE = 0xd9;
const RESERVED = 0x82;
const TO_READER = 0x37;
const FROM_READER = 0x9e;
const HEADER_SIZE = 8;
const EVENT_CODE_SIZE = 2;
const MAX_PAYLOAD_SIZE = 120;
const BATTERY_FAULT = 0xffff;

type BatteryCurve = { millivolts: number; percent: number }[];

const IDLE_CURVE: BatteryCurve = [
  { millivolts: 2982, percent: 0 },
  { millivolts: 3436, percent: 9 },
  { millivolts: 3542, percent: 20 },
  { millivolts: 3642, percent: 35 },
  { millivolts: 3747, percent: 49 },
  { millivolts: 3821, percent: 64 },
  { millivolts: 3990, percent: 82 },
  { millivolts: 4212, percent: 100 },
];
const READING_CURVE: BatteryCurve = [
  { millivolts: 3135, percent: 0 },
  { millivolts: 3320, percent: 7 },
  { millivolts: 3431, percent: 19 },
  { millivolts: 3584, percent: 39 },
  { millivolts: 3679, percent: 59 },
  { millivolts: 3853, percent: 80 },
  { millivolts: 4106, percent: 100 },
];

export interface Cs108Frame {
  event: number;
  /** Counts only in `rfidData` frames. */
  sequenceNumber: number;
  data: Uint8Array;
}

/** A zero CRC tells the reader to skip its check. */
export function encodeFrame(event: number, data: Iterable<number> = []): Uint8Array {
  const payload = [...encodeBigEndian(event, 2), ...data];
  const module = event >= EVENT.batteryVoltage ? NOTIFICATION_MODULE : RFID_MODULE;
  const header = [PREFIX, BLUETOOTH_CONNECTION, payload.length, module, RESERVED, TO_READER, 0, 0];
  return Uint8Array.from([...header, ...payload]);
}

export function parseFrame(bytes: Uint8Array): ParseResult<Cs108Frame> {
  if (bytes[0] !== PREFIX) {
    return 'invalid';
  }
  if (bytes.length < HEADER_SIZE) {
    return 'incomplete';
  }
  const view = createView(bytes);
  const payloadSize = view.getUint8(2);
  const isSizeValid = payloadSize >= EVENT_CODE_SIZE && payloadSize <= MAX_PAYLOAD_SIZE;
  if (bytes[1] !== BLUETOOTH_CONNECTION || bytes[5] !== FROM_READER || !isSizeValid) {
    return 'invalid';
  }
  const byteCount = HEADER_SIZE + payloadSize;
  if (bytes.length < byteCount) {
    return 'incomplete';
  }
  const payload = bytes.subarray(HEADER_SIZE, byteCount);
  if (computeKermitCrc([...bytes.subarray(0, 6), ...payload]) !== view.getUint16(6)) {
    return 'invalid';
  }
  const frame = {
    event: view.getUint16(HEADER_SIZE),
    sequenceNumber: view.getUint8(4),
    data: payload.subarray(EVENT_CODE_SIZE),
  };
  return { frame, byteCount };
}

/** The voltage sags while reading, so each state has its own curve. `null` means a fault. */
export function decodeBatteryPercent(data: Uint8Array, isReading: boolean): number | null {
  const millivolts = data.length < 2 ? BATTERY_FAULT : createView(data).getUint16(0);
  if (millivolts === BATTERY_FAULT) {
    return null;
  }
  const curve = isReading ? READING_CURVE : IDLE_CURVE;
  const upperIndex = curve.findIndex(point => point.millivolts > millivolts);
  const upper = curve[upperIndex];
  const lower = curve[upperIndex - 1];
  if (upper === undefined) {
    return 100;
  }
  if (lower === undefined) {
    return 0;
  }
  const fraction = (millivolts - lower.millivolts) / (upper.millivolts - lower.millivolts);
  return Math.round(lower.percent + fraction * (upper.percent - lower.percent));
}
