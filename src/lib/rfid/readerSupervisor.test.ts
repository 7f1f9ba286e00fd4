import { createFakeReader, FAKE_HANDHELD } from '../../../dev/fakes/reader.fake';
import { collectValues, settle } from '../../../dev/testing/readers/readerHarness';
import { ReaderSupervisor } from './readerSupervisor';

const EPC = '3074257BF7194E4000001A85';
const OTHER_EPC = '3474257BF40000000000162E';

let port;
let reader;
let supervisor;

beforeEach(() => {
  jest.useFakeTimers();
  ({ port, controls: reader } = createFakeReader());
  supervisor = new ReaderSupervisor(port);
  reader.setTags([{ epc: EPC }, { epc: OTHER_EPC }]);
});
afterEach(() => jest.clearAllTimers());

const connect = () => supervisor.connect(FAKE_HANDHELD.id);
const advance = (durationMs = 50) => jest.advanceTimersByTimeAsync(durationMs);

async function setTriggerPressed(isPressed) {
  reader.setTriggerPressed(isPressed);
  await advance();
}

describe('connect', () => {
  test('reports the model, maximum power and battery', async () => {
    await connect();

    expect(supervisor.getState()).toMatchObject({
      status: 'connected',
      model: FAKE_HANDHELD,
      powerDbm: 30,
      batteryPercent: 82,
    });
  });

  test('without permission fails as denied', async () => {
    reader.setAccess('denied');

    await connect();

    expect(supervisor.getState()).toMatchObject({ status: 'failed', reason: 'denied' });
  });

  test('to a reader out of range fails as unreachable', async () => {
    reader.setReachable(false);

    await connect();

    expect(supervisor.getState()).toMatchObject({ status: 'failed', reason: 'unreachable' });
  });

  test('closes a link that opens after disconnect', async () => {
    const openLink = port.connect;
    port.connect = deviceId => {
      supervisor.disconnect();
      return openLink(deviceId);
    };

    await connect();

    expect([supervisor.getState().status, reader.isConnected()]).toEqual(['disconnected', false]);
  });
});

describe('link loss', () => {
  beforeEach(connect);

  test('tries three times and then fails', async () => {
    reader.setReachable(false);
    reader.dropLink();
    const states = collectValues(supervisor.state$);

    await advance(60_000);

    expect(states).toMatchObject([
      { status: 'reconnecting', attempt: 1 },
      { status: 'reconnecting', attempt: 2 },
      { status: 'reconnecting', attempt: 3 },
      { status: 'failed', reason: 'link_lost' },
    ]);
  });

  test('retry after the last attempt connects', async () => {
    reader.setReachable(false);
    reader.dropLink();
    await advance(60_000);
    reader.setReachable(true);

    await supervisor.retry();

    expect(supervisor.getState().status).toBe('connected');
  });

  test('reconnection applies the chosen power', async () => {
    await supervisor.setPower(12);

    reader.dropLink();
    await advance(1000);

    expect(reader.getPowerDbm()).toBe(12);
  });

  test('a listener receives reads after reconnection', async () => {
    const reads = collectValues(supervisor.observeReads());
    reader.dropLink();
    await advance(1000);

    await setTriggerPressed(true);

    expect(reads).toMatchObject([{ epc: EPC }, { epc: OTHER_EPC }]);
  });

  test('a trigger held at the drop does not restart reading', async () => {
    supervisor.observeReads().subscribe();
    await setTriggerPressed(true);

    reader.dropLink();
    await advance(1000);

    expect(reader.isReading()).toBe(false);
  });

  test('disconnect cancels the reconnection', async () => {
    reader.dropLink();

    supervisor.disconnect();
    await advance(60_000);

    expect([supervisor.getState().status, reader.isConnected()]).toEqual(['disconnected', false]);
  });
});

describe('reading', () => {
  beforeEach(connect);

  test('the trigger starts and stops reading while a screen listens', async () => {
    supervisor.observeReads().subscribe();

    await setTriggerPressed(true);
    expect([reader.isReading(), supervisor.getState().isReading]).toEqual([true, true]);
    await setTriggerPressed(false);
    expect([reader.isReading(), supervisor.getState().isReading]).toEqual([false, false]);
  });

  test('the trigger starts no reading without a listener', async () => {
    await setTriggerPressed(true);

    expect(reader.isReading()).toBe(false);
  });

  test('setReadingRequested starts reading without the trigger', async () => {
    supervisor.observeReads().subscribe();

    supervisor.setReadingRequested(true);
    await advance();

    expect(reader.isReading()).toBe(true);
  });

  test('a reading request ends with the last listener', async () => {
    const subscription = supervisor.observeReads().subscribe();
    supervisor.setReadingRequested(true);
    await advance();

    subscription.unsubscribe();
    supervisor.observeReads().subscribe();
    await advance();

    expect(reader.isReading()).toBe(false);
  });

  test('observeReads with an EPC emits only that tag', async () => {
    const reads = collectValues(supervisor.observeReads(OTHER_EPC));

    await setTriggerPressed(true);

    expect(reads).toMatchObject([{ epc: OTHER_EPC }]);
  });

  test('setPower resumes reading', async () => {
    supervisor.observeReads().subscribe();
    await setTriggerPressed(true);

    await supervisor.setPower(20);
    await advance();

    expect([reader.getPowerDbm(), reader.isReading()]).toEqual([20, true]);
  });

  test('the inventory of identifyTag reaches no listener', async () => {
    const reads = collectValues(supervisor.observeReads());

    await settle(supervisor.identifyTag());

    expect(reads).toEqual([]);
  });

  test('a trigger release does not interrupt a write', async () => {
    reader.setTags([{ epc: EPC }]);
    await setTriggerPressed(true);
    setTimeout(() => reader.setTriggerPressed(false), 1);

    const outcome = await settle(supervisor.writeTag({ epc: OTHER_EPC, canOverwrite: () => true }));

    expect(outcome.status).toBe('written');
  });
});

test('writeTag without a reader fails as reader_error', async () => {
  const outcome = await supervisor.writeTag({ epc: EPC, canOverwrite: () => true });

  expect(outcome).toEqual({ status: 'failed', reason: 'reader_error' });
});
