import { ApiError } from '@/lib/api/ApiError';
import { RecordStore } from '@/sync/engine/recordStore';

import { createFakeStorage } from '../../../dev/fakes/storage.fake';
import { isPending, TagOutbox } from './tagOutbox';

const ASSIGNMENT = {
  assetId: 'asset-1',
  method: 'nfc',
  tag: { value: '04A1', tid: null },
  isTakeOver: false,
};
const TAG_IN_USE = new ApiError(409, { code: 'tag_in_use', message: 'MH-0002 has this tag.' });

/** Starts an outbox on `storage`, adds `assignments`, and stops it after one upload. */
async function runOutbox(storage, save, assignments = []) {
  const outbox = new TagOutbox(new RecordStore(storage, 'tag_writes/'), save);
  outbox.uploadTask.resume();
  await outbox.uploadTask.waitUntilIdle();
  for (const assignment of assignments) {
    await outbox.add(assignment);
  }
  await outbox.uploadTask.waitUntilIdle();
  outbox.uploadTask.pause();
  return outbox;
}

const saveSuccessfully = async () => ({ revision: 7 });

test('a saved write is removed from storage', async () => {
  const storage = createFakeStorage();

  await runOutbox(storage, saveSuccessfully, [ASSIGNMENT]);

  expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
  ['no response', new ApiError(null, null)],
  ['an expired login', new ApiError(401, { code: 'unauthorized', message: 'Sign in.' })],
])('writes that met %s are saved in order after a restart', async (_, error) => {
  const storage = createFakeStorage();
  const assignments = [ASSIGNMENT, { ...ASSIGNMENT, assetId: 'asset-2' }];
  await runOutbox(storage, () => Promise.reject(error), assignments);
  const save = jest.fn(saveSuccessfully);

  await runOutbox(storage, save);

  expect(save.mock.calls.flat()).toMatchObject(assignments);
});

test('a rejected write keeps its reason across a restart and is not sent again', async () => {
  const storage = createFakeStorage();
  await runOutbox(storage, () => Promise.reject(TAG_IN_USE), [ASSIGNMENT]);

  const outbox = await runOutbox(storage, saveSuccessfully);

  expect(outbox.listEntries()).toMatchObject([{ rejection: { code: 'tag_in_use' } }]);
  expect(outbox.listEntries()[0].savedRevision).toBeUndefined();
});

test('a rejected write does not block the next one', async () => {
  const save = jest.fn(saveSuccessfully).mockRejectedValueOnce(TAG_IN_USE);

  const outbox = await runOutbox(createFakeStorage(), save, [
    ASSIGNMENT,
    { ...ASSIGNMENT, assetId: 'asset-2' },
  ]);

  expect(outbox.listEntries().filter(isPending)).toEqual([]);
});

test('a new write for the asset replaces its rejected one', async () => {
  const storage = createFakeStorage();
  await runOutbox(storage, () => Promise.reject(TAG_IN_USE), [ASSIGNMENT]);

  const outbox = await runOutbox(storage, saveSuccessfully, [{ ...ASSIGNMENT, isTakeOver: true }]);

  expect(outbox.listEntries()).toMatchObject([{ isTakeOver: true, savedRevision: 7 }]);
});
