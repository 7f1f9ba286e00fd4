import { decodeHex } from '@/lib/bytes';

import {
  COMMAND,
  decodeAccessFailure,
  decodeReadData,
  decodeTagRead,
  encodeFrame,
  encodePower,
  encodeRead,
  encodeRepeatedInventory,
  encodeSelect,
  encodeWrite,
  isReplyTo,
  M100_DELIMITERS,
  parseFrame,
  R200_DELIMITERS,
} from './m100.codec';

const decodeFrame = hex => parseFrame(M100_DELIMITERS, decodeHex(hex)).frame;

test.each([
  ['version', COMMAND.getInformation, [0], 'BB 00 03 00 01 00 04 7E'],
  ['power', COMMAND.setPower, encodePower(20), 'BB 00 B6 00 02 07 D0 8F 7E'],
  [
    'inventory',
    COMMAND.repeatedInventory,
    encodeRepeatedInventory(10_000),
    'BB 00 27 00 03 22 27 10 83 7E',
  ],
  ['stop', COMMAND.stopInventory, [], 'BB 00 28 00 00 28 7E'],
  [
    'EPC select',
    COMMAND.setSelect,
    encodeSelect({ bank: 'epc', value: '30751FEB705C5904E3D50D70' }),
    'BB 00 0C 00 13 01 00 00 00 20 60 00 30 75 1F EB 70 5C 59 04 E3 D5 0D 70 AD 7E',
  ],
  [
    'TID select',
    COMMAND.setSelect,
    encodeSelect({ bank: 'tid', value: 'E2801170200014CD9B5A08EC' }),
    'BB 00 0C 00 13 02 00 00 00 00 60 00 E2 80 11 70 20 00 14 CD 9B 5A 08 EC 4E 7E',
  ],
  [
    'TID read',
    COMMAND.read,
    encodeRead({ bank: 'tid', wordOffset: 0 }, 6),
    'BB 00 39 00 09 00 00 00 00 02 00 00 00 06 4A 7E',
  ],
  [
    'EPC write',
    COMMAND.write,
    encodeWrite({ bank: 'epc', wordOffset: 2 }, '350007AB70425D4000000586'),
    'BB 00 49 00 15 00 00 00 00 01 00 02 00 06 35 00 07 AB 70 42 5D 40 00 00 05 86 28 7E',
  ],
])('encodeFrame matches the documented %s frame', (_, code, parameters, expected) => {
  expect(encodeFrame(M100_DELIMITERS, code, parameters)).toEqual(decodeHex(expected));
});

test("encodeFrame matches the vendor's R200 frame", () => {
  expect(encodeFrame(R200_DELIMITERS, COMMAND.getInformation, [0])).toEqual(
    decodeHex('AA 00 03 00 01 00 04 DD')
  );
});

test.each([
  ['version', COMMAND.getInformation, 'BB 01 03 00 0B 00 4D 31 30 30 20 56 31 2E 30 30 22 7E'],
  ['power', COMMAND.setPower, 'BB 01 B6 00 01 00 B8 7E'],
  ['stop', COMMAND.stopInventory, 'BB 01 28 00 01 00 2A 7E'],
  ['write', COMMAND.write, 'BB 01 49 00 10 0E 34 00 30 75 1F EB 70 5C 59 04 E3 D5 0D 70 00 A9 7E'],
])("isReplyTo accepts the vendor's %s reply", (_, command, hex) => {
  expect(isReplyTo(command, decodeFrame(hex))).toBe(true);
});

test('isReplyTo does not take an empty round for the reply to a stop', () => {
  expect(isReplyTo(COMMAND.stopInventory, decodeFrame('BB 01 FF 00 01 15 16 7E'))).toBe(false);
});

test("decodeTagRead decodes the vendor's notification", () => {
  const frame = decodeFrame(
    'BB 02 22 00 11 C9 34 00 30 75 1F EB 70 5C 59 04 E3 D5 0D 70 3A 76 EF 7E'
  );

  expect(decodeTagRead(frame)).toEqual({ epc: '30751FEB705C5904E3D50D70', rssiDbm: -55 });
});

test('decodeTagRead rejects swapped EPC bytes, which keep the checksum', () => {
  const frame = decodeFrame(
    'BB 02 22 00 11 C9 34 00 75 30 1F EB 70 5C 59 04 E3 D5 0D 70 3A 76 EF 7E'
  );

  expect(decodeTagRead(frame)).toBeNull();
});

test("decodeReadData decodes the vendor's read reply", () => {
  const { parameters } = decodeFrame(
    'BB 01 39 00 13 0E 34 00 30 75 1F EB 70 5C 59 04 E3 D5 0D 70 12 34 56 78 B0 7E'
  );

  expect(decodeReadData(parameters)).toBe('12345678');
});

test("decodeAccessFailure reads no_tag from the vendor's failed write", () => {
  expect(decodeAccessFailure(decodeFrame('BB 01 FF 00 01 10 11 7E').parameters[0])).toBe('no_tag');
});
