import { encodeHex } from '@/lib/bytes';
import type { RasterLabel } from '@/lib/ports/labelPrinter.port';

import { type Band, splitIntoBands } from '../bitmap';
import { encodeAscii, type PrinterDriver, type PrinterStatus } from '../printerDriver';

const MAX_FIELD_BYTE_COUNT = 99_999;
const END_OF_TEXT = '\x03';
const STATUS_LINE_COUNT = 3;

/** The position of each fault's flag in the reply to `~HS`, most specific first. */
const STATUS_FLAGS: { line: number; field: number; status: PrinterStatus }[] = [
  { line: 1, field: 2, status: 'head_open' },
  { line: 0, field: 1, status: 'paper_out' },
  { line: 1, field: 3, status: 'ribbon_out' },
  { line: 0, field: 11, status: 'hardware_error' },
  { line: 0, field: 2, status: 'paused' },
];

/** `G` to `Y` count 1 to 19 repeats of the next digit, and `g` to `z` count 20 to 400. */
function encodeRepeatCount(count: number): string {
  const twenties = 'ghijklmnopqrstuvwxyz'[Math.floor(count / 20) - 1] ?? '';
  return twenties + ('GHIJKLMNOPQRSTUVWXY'[(count % 20) - 1] ?? '');
}

/** A comma fills the rest of the row with white. */
function compressRow(hex: string): string {
  return hex
    .replace(/(00)+$/, ',')
    .replace(/(.)\1{2,399}/g, (run, digit) => encodeRepeatCount(run.length) + digit);
}

function encodeBand({ y, bytesPerRow, rows }: Band): string {
  const byteCount = bytesPerRow * rows.length;
  // A colon repeats the previous row.
  const data = rows
    .map(encodeHex)
    .map((hex, index, hexRows) => (hex === hexRows[index - 1] ? ':' : compressRow(hex)))
    .join('');
  return `^FO0,${y}^GFA,${byteCount},${byteCount},${bytesPerRow},${data}^FS`;
}

function encodeLabel({ bitmap }: RasterLabel): Uint8Array {
  const bands = splitIntoBands(bitmap, Math.floor(MAX_FIELD_BYTE_COUNT / bitmap.bytesPerRow));
  return encodeAscii(
    `^XA^PW${bitmap.width}^LL${bitmap.height}${bands.map(encodeBand).join('')}^XZ`
  );
}

function decodeStatus(reply: Uint8Array): PrinterStatus | null {
  const lines = String.fromCharCode(...reply)
    .split(END_OF_TEXT)
    .slice(0, -1)
    .map(line => line.split(','));
  if (lines.length < STATUS_LINE_COUNT) {
    return null;
  }
  return STATUS_FLAGS.find(({ line, field }) => lines[line]?.[field] === '1')?.status ?? 'ready';
}

export const zplDriver: PrinterDriver = {
  profiles: [
    {
      serviceUuid: '38eb4a80-c570-11e3-9507-0002a5d5c51b',
      writeCharacteristicUuid: '38eb4a82-c570-11e3-9507-0002a5d5c51b',
      notifyCharacteristicUuid: '38eb4a81-c570-11e3-9507-0002a5d5c51b',
    },
  ],
  encodeLabel,
  statusRequest: encodeAscii('~HS'),
  decodeStatus,
  // A Zebra printer can stay silent when it is out of media or its head is open.
  statusOnTimeout: 'no_response',
};
