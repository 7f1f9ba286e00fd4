import { concatBytes } from '@/lib/bytes';
import type { GattProfile } from '@/lib/ports/bluetooth.port';
import type { RasterLabel } from '@/lib/ports/labelPrinter.port';

import { type Band, splitIntoBands } from '../bitmap';
import { encodeAscii, type PrinterDriver, type PrinterStatus } from '../printerDriver';

const LABEL_GAP_MM = 2;

/** Bit 5, which means that the printer is printing, is no fault. */
const STATUS_BITS: { mask: number; status: PrinterStatus }[] = [
  { mask: 0x41, status: 'head_open' },
  { mask: 0x02, status: 'paper_jam' },
  { mask: 0x04, status: 'paper_out' },
  { mask: 0x08, status: 'ribbon_out' },
  { mask: 0x80, status: 'hardware_error' },
  { mask: 0x10, status: 'paused' },
];

function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

function createProfile(service: string, write: string, notify: string): GattProfile {
  return {
    serviceUuid: expandUuid(service),
    writeCharacteristicUuid: expandUuid(write),
    notifyCharacteristicUuid: expandUuid(notify),
  };
}

function encodeBand({ y, bytesPerRow, rows }: Band): Uint8Array[] {
  // TSPL prints a dot for each 0 bit.
  const data = Uint8Array.from(rows.flatMap(row => Array.from(row, byte => byte ^ 0xff)));
  return [encodeAscii(`BITMAP 0,${y},${bytesPerRow},${rows.length},0,`), data, encodeAscii('\r\n')];
}

function encodeLabel({ bitmap, widthMm, heightMm }: RasterLabel): Uint8Array {
  return [
    encodeAscii(`SIZE ${widthMm} mm,${heightMm} mm\r\nGAP ${LABEL_GAP_MM} mm,0 mm\r\n`),
    encodeAscii('DIRECTION 1\r\nCLS\r\n'),
    ...splitIntoBands(bitmap).flatMap(encodeBand),
    encodeAscii('PRINT 1,1\r\n'),
  ].reduce(concatBytes);
}

function decodeStatus([flags]: Uint8Array): PrinterStatus | null {
  if (flags === undefined) {
    return null;
  }
  return STATUS_BITS.find(({ mask }) => (flags & mask) !== 0)?.status ?? 'ready';
}

export const tsplDriver: PrinterDriver = {
  // TSPL defines no transport, so these are the services of common radio modules.
  profiles: [
    createProfile('18f0', '2af1', '2af0'),
    createProfile(
      '49535343-fe7d-4ae5-8fa9-9fafd205e455',
      '49535343-8841-43f4-a8d4-ecbe34729bb3',
      '49535343-1e4d-4bd9-ba61-23c647249616'
    ),
    createProfile(
      'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
      'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
      'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'
    ),
    createProfile('ff00', 'ff02', 'ff03'),
    createProfile('ffe0', 'ffe1', 'ffe1'),
  ],
  encodeLabel,
  statusRequest: encodeAscii('\x1b!?'),
  decodeStatus,
  // Many compatible printers never answer over Bluetooth LE.
  statusOnTimeout: 'ready',
};
