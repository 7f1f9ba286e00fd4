import { decodeHex, encodeHex } from '@/lib/bytes';

import {
  createNurSimulator,
  encodeNurNotification,
} from '../../../../dev/testing/readers/nurSimulator';
import { connectSimulatedReader, settle } from '../../../../dev/testing/readers/readerHarness';
import {
  COMMAND,
  decodeAccessFailure,
  decodeBatteryPercent,
  decodeStream,
  decodeTagEntries,
  decodeTrigger,
  encodeFrame,
  encodeInventorySetup,
  encodeRead,
  encodeTransmitLevel,
  encodeWrite,
  NOTIFICATION,
  parseFrame,
} from './nur.codec';

const decodeFrame = hex => parseFrame(decodeHex(hex)).frame;

test.each([
  ['ping', COMMAND.ping, [], 'A5 03 00 00 00 59 01 D1 F1'],
  [
    'inventory setup',
    COMMAND.setSetup,
    encodeInventorySetup(6, 1, 2),
    'A5 0A 00 00 00 50 22 E0 00 00 00 06 01 02 C0 7C',
  ],
  [
    'full power',
    COMMAND.setSetup,
    encodeTransmitLevel(0),
    'A5 08 00 00 00 52 22 04 00 00 00 00 5E 39',
  ],
  ['stream stop', COMMAND.inventoryStream, [], 'A5 03 00 00 00 59 39 8A 46'],
  [
    'TID read',
    COMMAND.readTag,
    encodeRead(
      { bank: 'epc', value: 'CCDD44303132333400000000' },
      { bank: 'tid', wordOffset: 0 },
      4
    ),
    'A5 23 00 00 00 79 33 02 00 00 00 00 13 01 20 00 00 00 60 00 CC DD 44 30 31 32 33 34 00 00 00 00 06 02 00 00 00 00 04 CC 46',
  ],
  [
    'EPC write',
    COMMAND.writeTag,
    encodeWrite(
      { bank: 'tid', value: 'E2801170200014CD9B5A08EC' },
      { bank: 'epc', wordOffset: 2 },
      '350007AB70425D4000000586'
    ),
    'A5 2F 00 00 00 75 34 02 00 00 00 00 13 02 00 00 00 00 60 00 E2 80 11 70 20 00 14 CD 9B 5A 08 EC 12 01 02 00 00 00 06 35 00 07 AB 70 42 5D 40 00 00 05 86 75 81',
  ],
])('encodeFrame matches the documented %s frame', (_, code, parameters, expected) => {
  expect(encodeFrame(code, parameters)).toEqual(decodeHex(expected));
});

test("encodeWrite ends with the write block of the vendor's example", () => {
  const address = { bank: 'epc', wordOffset: 2 };

  const parameters = encodeWrite(
    { bank: 'tid', value: 'E280' },
    address,
    '234502010100000001020304'
  );

  expect(encodeHex(parameters)).toMatch(/12010200000006234502010100000001020304$/);
});

test.each([
  ['ping', 'A5 06 00 00 00 5C 01 00 4F 4B 29 16', COMMAND.ping, '4F4B'],
  [
    'read',
    'A5 0C 00 00 00 56 33 00 E2 80 68 10 20 00 00 01 64 D8',
    COMMAND.readTag,
    'E280681020000001',
  ],
  ['write', 'A5 05 00 00 00 5F 34 00 04 7D 95', COMMAND.writeTag, '04'],
])("parseFrame decodes the vendor's %s reply", (_, hex, code, data) => {
  expect(decodeFrame(hex)).toEqual({
    isNotification: false,
    code,
    status: 0,
    data: decodeHex(data),
  });
});

test("decodeAccessFailure reads no_tag from the vendor's error reply", () => {
  expect(decodeAccessFailure(decodeFrame('A5 04 00 00 00 5E 06 20 CB 93'))).toBe('no_tag');
});

test("decodeTagEntries decodes the vendor's tag buffer", () => {
  const { data } = decodeFrame(
    'A5 36 00 00 00 6C 07 00 18 C4 4C 1B 00 54 3A 0D 00 00 30 02 00 30 00 00 00 07 89 00 40 00 00 00 02 18 CC 64 0C 00 54 3A 0D 00 00 30 02 00 30 38 E5 11 C7 35 D2 C0 D9 C8 2A 25 6B 74'
  );

  expect(decodeTagEntries(data)).toEqual([
    { epc: '300000000789004000000002', rssiDbm: -60 },
    { epc: '3038E511C735D2C0D9C82A25', rssiDbm: -52 },
  ]);
});

test('decodeStream decodes a running stream', () => {
  const { data } = decodeFrame(
    'A5 22 00 01 00 79 82 00 00 01 00 00 04 18 C4 4C 1B 00 54 3A 0D 00 00 30 02 00 30 00 00 00 07 89 00 40 00 00 00 02 96 02'
  );

  expect(decodeStream(data)).toEqual({
    hasStopped: false,
    reads: [{ epc: '300000000789004000000002', rssiDbm: -60 }],
  });
});

test.each([
  ['A5 06 00 01 00 5D 81 00 64 01 83 F8', true],
  ['A5 06 00 01 00 5D 81 00 64 00 A2 E8', false],
])('decodeTrigger of %s returns %s', (hex, expected) => {
  expect(decodeTrigger(decodeFrame(hex).data)).toBe(expected);
});

test('decodeTrigger ignores the power button', () => {
  expect(decodeTrigger(decodeHex('65 01'))).toBeNull();
});

test('decodeBatteryPercent decodes a battery reply', () => {
  const { data } = decodeFrame('A5 0D 00 00 00 57 55 00 00 00 50 3C 0F 88 FF D0 07 B0 15');

  expect(decodeBatteryPercent(data)).toBe(80);
});

describe('driver', () => {
  beforeEach(() => jest.useFakeTimers());

  test('a boot notification closes the link', async () => {
    const device = await connectSimulatedReader(createNurSimulator);

    device.send(encodeNurNotification(NOTIFICATION.boot, decodeHex('415050')));

    expect(device.isClosed()).toBe(true);
  });

  test('playBeep sends the accessory beep with its duration', async () => {
    const { connection, writtenFrames } = await connectSimulatedReader(createNurSimulator);

    await settle(connection.playBeep());

    expect(writtenFrames).toContainEqual(expect.stringMatching(/^A5060000005C55083C00/));
  });
});
