import { createCs108Simulator } from '../../../../dev/testing/readers/cs108Simulator';
import { createM100Simulator } from '../../../../dev/testing/readers/m100Simulator';
import { createNurSimulator } from '../../../../dev/testing/readers/nurSimulator';
import {
  collectValues,
  connectSimulatedReader,
  settle,
} from '../../../../dev/testing/readers/readerHarness';
import { writeTag } from '../tagWriter';
import { M100_DELIMITERS, R200_DELIMITERS } from './m100.codec';
import { READER_DRIVERS } from './registry';

const EPC = '3074257BF7194E4000001A85';
const OTHER_EPC = '3474257BF40000000000162E';
const NEW_EPC = '350007AB70425D4000000586';
const TID = 'E2801170200014CD9B5A08EC';
const TID_ADDRESS = { bank: 'tid', wordOffset: 0 };
const EPC_ADDRESS = { bank: 'epc', wordOffset: 2 };

const HANDHELDS = [
  { id: 'csl-cs108', simulator: createCs108Simulator, minDbm: 0, maxDbm: 30 },
  { id: 'nordic-id-exa', simulator: createNurSimulator, minDbm: 8, maxDbm: 27 },
];
const READERS = [
  ...HANDHELDS,
  { id: 'm100', simulator: createM100Simulator(M100_DELIMITERS), minDbm: 15, maxDbm: 24 },
  { id: 'r200', simulator: createM100Simulator(R200_DELIMITERS), minDbm: 15, maxDbm: 24 },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function collectEpcs(connection, durationMs = 500) {
  const reads = collectValues(connection.reads$);
  await jest.advanceTimersByTimeAsync(durationMs);
  return [...new Set(reads.map(read => read.epc))];
}

test('the contract covers every registered driver', () => {
  expect(READERS.map(({ id }) => id)).toEqual(READER_DRIVERS.map(({ model }) => model.id));
});

describe.each(READERS)('$id', ({ id, simulator, minDbm, maxDbm }) => {
  let device;
  let connection;

  beforeEach(async () => {
    device = await connectSimulatedReader(simulator);
    connection = device.connection;
    device.population.setTags([{ epc: EPC, tid: TID, rssiDbm: -53 }, { epc: OTHER_EPC }]);
  });

  test('connect detects the model and its power range', () => {
    expect(connection).toMatchObject({ model: { id }, powerRange: { minDbm, maxDbm } });
  });

  test('connect sets the maximum power', () => {
    expect(device.simulator.getPowerDbm()).toBe(maxDbm);
  });

  test.each([
    [20, 20],
    [99, maxDbm],
    [-5, minDbm],
  ])('setPower(%d) sets %d dBm', async (requestedDbm, expectedDbm) => {
    await settle(connection.setPower(requestedDbm));

    expect(device.simulator.getPowerDbm()).toBe(expectedDbm);
  });

  test('startReading reports the EPC and RSSI of a tag in range', async () => {
    const reads = collectValues(connection.reads$);

    await settle(connection.startReading());
    await jest.advanceTimersByTimeAsync(200);

    expect(reads[0]).toEqual({ epc: EPC, rssiDbm: expect.closeTo(-53, 0) });
  });

  test('startReading reports each of 200 tags within two seconds', async () => {
    const epcs = Array.from({ length: 200 }, (_, index) => String(index + 1).padStart(24, '0'));
    device.population.setTags(epcs.map(epc => ({ epc })));

    await settle(connection.startReading());

    expect(await collectEpcs(connection, 2000)).toEqual(epcs);
  });

  test('startReading still reports tags after a minute', async () => {
    await settle(connection.startReading());
    await jest.advanceTimersByTimeAsync(61_000);

    expect(await collectEpcs(connection)).toEqual([EPC, OTHER_EPC]);
  });

  test('startReading with an EPC reports only that tag', async () => {
    await settle(connection.startReading(OTHER_EPC));

    expect(await collectEpcs(connection)).toEqual([OTHER_EPC]);
  });

  test('startReading after a memory access reports every tag again', async () => {
    await settle(connection.startReading());
    await settle(connection.readMemory({ bank: 'epc', value: EPC }, TID_ADDRESS, 6));
    await settle(connection.startReading());

    expect(await collectEpcs(connection)).toEqual([EPC, OTHER_EPC]);
  });

  test('stopReading stops the inventory on the device', async () => {
    await settle(connection.startReading());
    await settle(connection.stopReading());
    const runInventory = jest.spyOn(device.population, 'runInventory');

    await jest.advanceTimersByTimeAsync(30_000);

    expect(runInventory).not.toHaveBeenCalled();
  });

  test('readMemory returns the TID of the selected tag', async () => {
    const tid = await settle(connection.readMemory({ bank: 'epc', value: EPC }, TID_ADDRESS, 6));

    expect(tid).toBe(TID);
  });

  test.each([
    ['no_tag', NEW_EPC, 6],
    ['memory_overrun', EPC, 7],
  ])('readMemory rejects with %s', async (reason, value, wordCount) => {
    const result = connection.readMemory({ bank: 'epc', value }, TID_ADDRESS, wordCount);

    await expect(settle(result)).rejects.toMatchObject({ reason });
  });

  test('writeMemory changes only the selected tag', async () => {
    await settle(connection.writeMemory({ bank: 'tid', value: TID }, EPC_ADDRESS, NEW_EPC));

    expect(device.population.getTags().map(tag => tag.epc)).toEqual([NEW_EPC, OTHER_EPC]);
  });

  test('writeMemory on a locked tag rejects with locked', async () => {
    device.population.setTags([{ epc: EPC, tid: TID, isLocked: true }]);

    const result = connection.writeMemory({ bank: 'tid', value: TID }, EPC_ADDRESS, NEW_EPC);

    await expect(settle(result)).rejects.toMatchObject({ reason: 'locked' });
  });

  test('writeTag replaces a 128-bit EPC and confirms it', async () => {
    device.population.setTags([{ epc: `${EPC}00001111`, tid: TID }]);

    const outcome = await settle(writeTag(connection, { epc: NEW_EPC, canOverwrite: () => true }));

    expect(outcome).toEqual({ status: 'written', tag: { epc: NEW_EPC, tid: TID } });
  });

  test('an unanswered command times out and closes the link', async () => {
    device.stopResponding();

    await expect(settle(connection.setPower(20))).rejects.toThrow('Timeout');

    expect(device.isClosed()).toBe(true);
  });

  test('link loss rejects the pending command', async () => {
    device.stopResponding();
    setTimeout(device.dropLink, 100);

    await expect(settle(connection.setPower(20))).rejects.toThrow('link closed');
  });

  test('link loss emits closed$ once', () => {
    const closures = collectValues(connection.closed$);

    device.dropLink();

    expect(closures).toHaveLength(1);
  });

  test('an operation after disconnect rejects', async () => {
    await connection.disconnect();

    await expect(connection.startReading()).rejects.toThrow('is closed');
  });
});

describe.each(HANDHELDS)('$id handheld', ({ simulator }) => {
  test('isTriggerPressed$ reports a press and a release', async () => {
    const device = await connectSimulatedReader(simulator);
    const triggerStates = collectValues(device.connection.isTriggerPressed$);

    device.simulator.setTriggerPressed(true);
    device.simulator.setTriggerPressed(false);

    expect(triggerStates).toEqual([true, false]);
  });

  test('batteryPercent$ replays the latest level', async () => {
    const { connection } = await connectSimulatedReader(simulator);

    await jest.advanceTimersByTimeAsync(6000);

    expect(collectValues(connection.batteryPercent$)).toEqual([80]);
  });
});
