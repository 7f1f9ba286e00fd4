import { from } from 'rxjs';

import { decodeHex, encodeHex } from '@/lib/bytes';

import {
  createCs108Simulator,
  encodeCs108Data,
} from '../../../../dev/testing/readers/cs108Simulator';
import {
  collectValues,
  connectSimulatedReader,
  settle,
} from '../../../../dev/testing/readers/readerHarness';
import { decodeFrames } from '../frameDecoder';
import { decodeBatteryPercent, encodeFrame, EVENT, parseFrame } from './cs108.codec';
import { encodePower, encodeRegisterWrite, encodeWriteSetup, REGISTER } from './cs108.commands';
import { decodePackets, parsePacket } from './cs108.packets';

const SELECTED_TAG =
  '02 00 05 80 07 00 00 00 EC 8B 00 00 00 00 00 00 00 00 00 00 30 00 11 11 22 22 33 33 44 44 55 55 66 66 18 35';
const START_INVENTORY = 'A7B30AC2823700008002700100F00F000000';

function decodeStream(frames) {
  const chunks$ = from(frames.map(frame => Uint8Array.from(frame)));
  return collectValues(decodePackets(chunks$.pipe(decodeFrames(parseFrame))));
}

describe('encodeFrame', () => {
  test.each([
    ['power on', EVENT.rfidPowerOn, [], 'A7B302C2823700008000'],
    ['30 dBm', EVENT.rfidCommand, encodePower(30), 'A7B30AC2823700008002700106072C010000'],
    ['inventory', EVENT.rfidCommand, encodeRegisterWrite(REGISTER.HST_CMD, 0x0f), START_INVENTORY],
  ])('matches the published frame for %s', (_, event, data, expected) => {
    expect(encodeHex(encodeFrame(event, data))).toBe(expected);
  });
});

test("encodeWriteSetup contains the vendor's mask and data commands", () => {
  const epc = '111122223333444455556666';

  const commands = encodeWriteSetup(
    { bank: 'epc', value: epc },
    { bank: 'epc', wordOffset: 2 },
    epc
  );

  expect(commands.map(encodeHex)).toEqual(
    expect.arrayContaining(['7001050811112222', '70010A0A22220300'])
  );
});

describe('parseFrame', () => {
  test.each([
    ['A7 B3 03 C2 82 9E 01 41 80 00 00', EVENT.rfidPowerOn, '00'],
    ['A7 B3 04 D9 82 9E B0 F1 A0 00 0F E5', EVENT.batteryVoltage, '0FE5'],
    ['A7 B3 03 D9 82 9E 74 37 A0 01 00', EVENT.triggerState, '00'],
    ['A7 B3 03 C2 82 9E 32 F1 80 02 00', EVENT.rfidCommand, '00'],
    ['A7 B3 02 D9 82 9E A7 6F A1 02', EVENT.triggerPressed, ''],
    ['A7 B3 02 D9 82 9E B6 E6 A1 03', EVENT.triggerReleased, ''],
  ])('decodes %s', (hex, event, data) => {
    expect(parseFrame(decodeHex(hex)).frame).toMatchObject({ event, data: decodeHex(data) });
  });

  test('rejects a wrong CRC', () => {
    expect(parseFrame(decodeHex('A7 B3 04 D9 82 9E B0 F1 A0 00 0F E6'))).toBe('invalid');
  });
});

test.each([
  ['0FE5', false, 88],
  ['0FE5', true, 97],
  ['1100', false, 100],
  ['0A00', false, 0],
  ['FFFF', false, null],
])('decodeBatteryPercent(%s) with isReading %s returns %s', (hex, isReading, expected) => {
  expect(decodeBatteryPercent(decodeHex(hex), isReading)).toBe(expected);
});

test.each([
  ['command begin', '02 00 00 80 02 00 00 00 10 00 00 00 D6 8B 00 00', { kind: 'ignored' }],
  ['inventory', SELECTED_TAG, { reads: [{ epc: '111122223333444455556666' }] }],
  [
    'read',
    '01 00 06 00 04 00 00 00 F0 8B 00 00 C2 00 00 00 00 00 00 00 E2 00 10 50',
    { kind: 'access', failure: null, data: 'E2001050' },
  ],
  [
    'write',
    '01 00 06 00 03 00 00 00 10 76 01 00 C3 00 00 00 00 00 00 00',
    { kind: 'access', failure: null },
  ],
  [
    'command end',
    '02 00 01 80 02 00 00 00 F5 8B 00 00 00 00 00 00',
    { kind: 'command_end', status: 0 },
  ],
  ['abort', '40 03 BF FC BF FC BF FC', { kind: 'abort_reply' }],
])("parsePacket decodes the vendor's %s packet", (_, hex, expected) => {
  expect(parsePacket(decodeHex(hex)).frame).toMatchObject(expected);
});

describe('decodePackets', () => {
  test('decodes a compact inventory with its RSSI', () => {
    const frame = decodeHex(
      'A7 B3 19 C2 05 9E E6 05 81 00 04 00 05 80 0F 00 00 00 30 00 30 74 25 7B F7 19 4E 40 00 00 1A 85 48'
    );

    expect(decodeStream([frame])).toEqual([
      { kind: 'inventory', reads: [{ epc: '3074257BF7194E4000001A85', rssiDbm: -52.8 }] },
    ]);
  });

  test('discards a partial packet after a gap in the sequence numbers', () => {
    const [partialFrame] = encodeCs108Data(decodeHex(SELECTED_TAG), 0, 24);
    const [abortFrame] = encodeCs108Data(decodeHex('40 03 BF FC BF FC BF FC'), 2);

    expect(decodeStream([partialFrame, abortFrame])).toEqual([{ kind: 'abort_reply' }]);
  });
});

test('startReading waits 2 s after an abort', async () => {
  jest.useFakeTimers();
  const { connection, writtenFrames } = await connectSimulatedReader(createCs108Simulator);
  await settle(connection.startReading());
  await settle(connection.stopReading());
  writtenFrames.length = 0;

  void connection.startReading();

  await jest.advanceTimersByTimeAsync(1900);
  expect(writtenFrames).toEqual([]);
  await jest.advanceTimersByTimeAsync(200);
  expect(writtenFrames).toEqual([START_INVENTORY]);
});

test('readMemory on an overheated reader rejects with the status, not as a missing tag', async () => {
  jest.useFakeTimers();
  const { connection, simulator } = await connectSimulatedReader(createCs108Simulator);
  simulator.setCommandStatus(0x0305);

  const result = connection.readMemory(
    { bank: 'tid', value: 'E280' },
    { bank: 'tid', wordOffset: 0 },
    6
  );

  await expect(settle(result)).rejects.toThrow('status 0x305');
});
