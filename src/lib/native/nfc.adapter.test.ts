import { BUSY_RETRY_DELAY_MS, createNativeNfc, TAG_REMOVAL_DELAY_MS } from './nfc.adapter';

const LABEL_URL = 'https://gearcall.example.com/a/1';

class UserCancel extends Error {}
class Timeout extends Error {}
class SystemBusy extends Error {}

const Ndef = {
  isType: record => record.type === 'U',
  uriRecord: url => ({ type: 'U', payload: [...Buffer.from(url)] }),
  encodeMessage: records => records,
  uri: { decodePayload: payload => Buffer.from(payload).toString() },
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Models the library's rule that one technology request is open at a time. */
function createFixture(os) {
  const radio = {
    isReaderMode: false,
    isSessionOpen: false,
    request: null,
    tag: null,
    listener: null,
  };
  const waitForTag = () => new Promise((resolve, reject) => (radio.request = { resolve, reject }));
  const manager = {
    start: jest.fn(async () => undefined),
    isSupported: jest.fn(async () => true),
    isEnabled: jest.fn(async () => true),
    setEventListener: (_name, listener) => (radio.listener = listener),
    registerTagEvent: jest.fn(async () => (radio.isReaderMode = true)),
    unregisterTagEvent: async () => (radio.isReaderMode = false),
    async requestTechnology() {
      if (radio.isSessionOpen) {
        throw new Error('Duplicated registration');
      }
      radio.isSessionOpen = true;
      return waitForTag();
    },
    restartTechnologyRequestIOS: waitForTag,
    isTagSessionAvailableIOS: async () => radio.isSessionOpen,
    async cancelTechnologyRequest() {
      await Promise.resolve();
      endSession(new UserCancel());
    },
    getTag: async () => radio.tag,
    ndefHandler: {
      writeNdefMessage: async ndefMessage => (radio.tag.ndefMessage = ndefMessage),
      getNdefMessage: async () => radio.tag,
    },
  };
  function endSession(error) {
    radio.isSessionOpen = false;
    radio.request?.reject(error);
  }
  async function presentTag(tag) {
    await flushPromises();
    radio.tag = tag;
    radio.listener?.(tag);
    radio.request?.resolve('Ndef');
    await flushPromises();
  }
  const nfc = createNativeNfc(
    {
      default: manager,
      Ndef,
      NfcError: { UserCancel, Timeout, SystemBusy },
      NfcAdapter: {},
      NfcEvents: {},
      NfcTech: {},
    },
    os
  );
  async function connectTag(tag) {
    const connection = nfc.connectTag('Hold a tag', new AbortController().signal);
    await presentTag(tag);
    return connection;
  }
  return { nfc, manager, radio, presentTag, connectTag, endSession };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [false, false, 'unsupported'],
  [true, false, 'disabled'],
  [true, true, 'available'],
])(
  'getAvailability with supported=%s and enabled=%s is %s',
  async (isSupported, isEnabled, expected) => {
    const { nfc, manager } = createFixture('android');
    manager.isSupported.mockResolvedValue(isSupported);
    manager.isEnabled.mockResolvedValue(isEnabled);

    expect(await nfc.getAvailability()).toBe(expected);
  }
);

describe.each(['android', 'ios'])('on %s', os => {
  test('readTags emits the UID and URL of consecutive tags', async () => {
    const { nfc, presentTag } = createFixture(os);
    const tags = [];
    nfc.readTags('Hold a tag').subscribe(tag => tags.push(tag));

    await presentTag({ id: '04a1', ndefMessage: [{ type: 'T' }, Ndef.uriRecord(LABEL_URL)] });
    await jest.advanceTimersByTimeAsync(TAG_REMOVAL_DELAY_MS);
    await presentTag({ id: '04b2' });

    expect(tags).toEqual([
      { uid: '04A1', url: LABEL_URL },
      { uid: '04B2', url: null },
    ]);
  });

  test('readTags skips a tag without a UID', async () => {
    const { nfc, presentTag } = createFixture(os);
    const tags = [];
    nfc.readTags('Hold a tag').subscribe(tag => tags.push(tag));

    await presentTag({});
    await jest.advanceTimersByTimeAsync(TAG_REMOVAL_DELAY_MS);
    await presentTag({ id: '04B2' });

    expect(tags).toEqual([{ uid: '04B2', url: null }]);
  });

  test('readTags releases the radio when unsubscribed', async () => {
    const { nfc, radio } = createFixture(os);
    const subscription = nfc.readTags('Hold a tag').subscribe();
    await flushPromises();

    subscription.unsubscribe();
    await jest.advanceTimersByTimeAsync(TAG_REMOVAL_DELAY_MS);

    expect(radio).toMatchObject({ isReaderMode: false, isSessionOpen: false, listener: null });
  });

  test('readUrl returns the URL that writeUrl wrote', async () => {
    const connection = await createFixture(os).connectTag({ id: '04A1' });

    await connection.writeUrl(LABEL_URL);

    expect(await connection.readUrl()).toBe(LABEL_URL);
  });

  test('connectTag resolves to null and closes the session when its signal aborts', async () => {
    const { nfc, radio } = createFixture(os);
    const controller = new AbortController();
    const connection = nfc.connectTag('Hold a tag', controller.signal);
    await flushPromises();

    controller.abort();

    expect(await connection).toBeNull();
    expect(radio.isSessionOpen).toBe(false);
  });

  test('connectTag succeeds while readTags is subscribed', async () => {
    const { nfc, connectTag } = createFixture(os);
    nfc.readTags('Hold a tag').subscribe();
    await flushPromises();

    const connection = await connectTag({ id: '04A1' });

    expect(connection.tag.uid).toBe('04A1');
  });
});

test('consecutive writes on Android stay in one reader mode registration', async () => {
  const { manager, connectTag } = createFixture('android');

  await (await connectTag({ id: '04A1' })).close();
  await connectTag({ id: '04B2' });

  expect(manager.registerTagEvent).toHaveBeenCalledTimes(1);
});

test.each([UserCancel, Timeout])('readTags on iOS completes on %p', async ErrorClass => {
  const { nfc, endSession } = createFixture('ios');
  const complete = jest.fn();
  nfc.readTags('Hold a tag').subscribe({ complete });
  await flushPromises();

  endSession(new ErrorClass());
  await flushPromises();

  expect(complete).toHaveBeenCalled();
});

test('connectTag rejects when the radio fails', async () => {
  const { nfc, endSession } = createFixture('ios');
  const connection = nfc.connectTag('Hold a tag', new AbortController().signal);
  await flushPromises();

  endSession(new Error('Radio disabled'));

  await expect(connection).rejects.toThrow('Radio disabled');
});

test('connectTag opens a new session when iOS is still busy with the previous one', async () => {
  const { nfc, endSession, presentTag } = createFixture('ios');
  const connection = nfc.connectTag('Hold a tag', new AbortController().signal);
  await flushPromises();

  endSession(new SystemBusy());
  await jest.advanceTimersByTimeAsync(BUSY_RETRY_DELAY_MS);
  await presentTag({ id: '04A1' });

  expect((await connection).tag.uid).toBe('04A1');
});

test('connectTag succeeds after the manager once failed to start', async () => {
  const { nfc, manager, connectTag } = createFixture('android');
  manager.start.mockRejectedValueOnce(new Error('fail to get current activity'));
  await nfc.connectTag('Hold a tag', new AbortController().signal).catch(() => undefined);

  const connection = await connectTag({ id: '04A1' });

  expect(connection.tag.uid).toBe('04A1');
});
