import type { StoragePort } from '@/lib/ports/storage.port';

import { createFakeReader, FAKE_HANDHELD } from '../../../dev/fakes/reader.fake';
import { createFakeStorage } from '../../../dev/fakes/storage.fake';
import { createReaderStore } from './reader.store';

async function startApp(storage: StoragePort) {
  const reader = createFakeReader();
  const store = createReaderStore({ reader: reader.port, storage });
  await store.getState().restore();
  return { store, controls: reader.controls };
}

async function pairReader() {
  const storage = createFakeStorage();
  const { store } = await startApp(storage);
  await store.getState().supervisor.connect(FAKE_HANDHELD.id);
  return { storage, store };
}

test('restore without a stored configuration beeps and connects to nothing', async () => {
  const { store } = await startApp(createFakeStorage());

  expect(store.getState()).toMatchObject({
    state: { status: 'disconnected' },
    config: { version: 1, deviceId: null, powerDbm: null, beep: true },
  });
});

test('restore connects to the paired reader at the stored power', async () => {
  const { storage, store } = await pairReader();
  await store.getState().setPower(12);

  const { controls } = await startApp(storage);

  expect(controls.getPowerDbm()).toBe(12);
});

test('restore after forgetReader connects to nothing', async () => {
  const { storage, store } = await pairReader();
  await store.getState().forgetReader();

  const { controls } = await startApp(storage);

  expect(controls.isConnected()).toBe(false);
});
