import { createFakeStorage } from '../../../dev/fakes/storage.fake';
import { OperationQueue } from './operationQueue';
import { QueueStorage } from './queueStorage';
import { RecordStore } from './recordStore';

const VERSION_1_RECORD =
  '{"version":1,"value":{"sequence":1,"operation":{"type":"move","id":"a","at":"2027-01-10T10:00:00.000Z","asset_id":"a","status":"lost"}}}';

function createMove(id) {
  return { type: 'move', id, at: '2027-01-10T10:00:00.000Z', asset_id: 'a', status: 'lost' };
}

async function openQueue(storage) {
  const queue = new OperationQueue(new QueueStorage(new RecordStore(storage, '')));
  await queue.load();
  return queue;
}

function listPendingIds(queue) {
  return [...queue.iteratePending()].map(operation => operation.id);
}

test('pending operations keep their order after a restart', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  ['c', 'a', 'b'].forEach(id => queue.append(createMove(id)));
  await queue.flush();

  expect(listPendingIds(await openQueue(storage))).toEqual(['c', 'a', 'b']);
});

test('a record of format version 1 loads', async () => {
  const storage = createFakeStorage();
  await storage.setItem('queue/a', VERSION_1_RECORD);

  expect([...(await openQueue(storage)).iteratePending()]).toEqual([createMove('a')]);
});

test('a record of format version 1 stays ahead of later operations', async () => {
  const storage = createFakeStorage();
  await storage.setItem('queue/a', VERSION_1_RECORD);
  const queue = await openQueue(storage);

  queue.append(createMove('0'));
  await queue.flush();

  expect(listPendingIds(await openQueue(storage))).toEqual(['a', '0']);
});

test('remove deletes a record of format version 1', async () => {
  const storage = createFakeStorage();
  await storage.setItem('queue/a', VERSION_1_RECORD);
  const queue = await openQueue(storage);

  queue.remove(['a']);
  await queue.flush();

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a batch of format version 2 loads', async () => {
  const storage = createFakeStorage();
  await storage.setItem(
    'queue/a',
    '{"version":2,"value":{"id":"a","records":[{"sequence":2,"operation":{"type":"move","id":"b","at":"2027-01-10T10:00:00.000Z","asset_id":"a","status":"lost"}}]}}'
  );

  expect([...(await openQueue(storage)).iteratePending()]).toEqual([createMove('b')]);
});

test('a record of a newer format is skipped and kept', async () => {
  const storage = createFakeStorage();
  await storage.setItem('queue/a', '{"version":3,"value":{}}');

  const queue = await openQueue(storage);

  expect(queue.pendingCount).toBe(0);
  expect(await storage.getAllKeys()).toEqual(['queue/a']);
});

test('append to a long queue writes one record', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  Array.from({ length: 2000 }, (_, index) => queue.append(createMove(String(index))));
  await queue.flush();
  const setMany = jest.spyOn(storage, 'setMany');

  queue.append(createMove('last'));
  await queue.flush();

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual(['queue/last']);
});

test('the operations of one task share a record', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);

  ['a', 'b', 'c'].forEach(id => queue.append(createMove(id)));
  await queue.flush();

  expect(await storage.getAllKeys()).toEqual(['queue/a']);
});

test('remove keeps the other operations of its record', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  ['a', 'b', 'c'].forEach(id => queue.append(createMove(id)));
  await queue.flush();

  queue.remove(['a']);
  await queue.flush();

  expect(listPendingIds(await openQueue(storage))).toEqual(['b', 'c']);
});

test('a removed operation stays stored until its replacement is', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  queue.append(createMove('old'));
  await queue.flush();
  jest.spyOn(storage, 'setMany').mockReturnValueOnce(new Promise(() => undefined));

  queue.append(createMove('replacement'));
  queue.remove(['old']);
  await new Promise(resolve => setTimeout(resolve, 0));

  expect(listPendingIds(await openQueue(storage))).toEqual(['old']);
});

test('append does not wait for a slow earlier write', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  jest.spyOn(storage, 'setMany').mockReturnValueOnce(new Promise(() => undefined));
  queue.append(createMove('slow'));
  await Promise.resolve();

  queue.append(createMove('next'));
  await Promise.resolve();

  expect(await storage.getAllKeys()).toEqual(['queue/next']);
});

test('two windows on one storage keep the operations of both', async () => {
  const storage = createFakeStorage();
  const [first, second] = [await openQueue(storage), await openQueue(storage)];

  first.append(createMove('a'));
  second.append(createMove('b'));
  await Promise.all([first.flush(), second.flush()]);

  expect(listPendingIds(await openQueue(storage))).toEqual(['a', 'b']);
});

test('load adopts the operations of a closed window once', async () => {
  const storage = createFakeStorage();
  const [closed, open] = [await openQueue(storage), await openQueue(storage)];
  closed.append(createMove('a'));
  await closed.flush();

  await open.load();
  await open.load();

  expect(listPendingIds(open)).toEqual(['a']);
});

test('concurrent loads add an operation once', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  await storage.setItem('queue/a', VERSION_1_RECORD);
  const onAdded = jest.fn();
  queue.added$.subscribe(onAdded);

  await Promise.all([queue.load(), queue.load()]);

  expect(onAdded).toHaveBeenCalledTimes(1);
});

test('an acknowledged operation stays overlaid until its revision is stored', async () => {
  const queue = await openQueue(createFakeStorage());
  queue.append(createMove('a'));
  queue.acknowledge(['a'], 7);

  queue.retire((_, revision) => revision <= 6);
  expect([...queue.iterateActive()]).toHaveLength(1);

  queue.retire((_, revision) => revision <= 7);
  expect([...queue.iterateActive()]).toHaveLength(0);
});

test('a rejected operation is still rejected after a restart', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  queue.append(createMove('a'));
  queue.reject([['a', { code: 'forbidden', message: null }]]);
  await queue.flush();

  expect(await openQueue(storage)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

test('a failed write is reported and retried', async () => {
  jest.useFakeTimers();
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  const setMany = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));

  queue.append(createMove('a'));
  await queue.flush();
  expect(queue.isStorageFailing).toBe(true);

  setMany.mockRestore();
  await jest.runAllTimersAsync();
  expect(await storage.getAllKeys()).toEqual(['queue/a']);
  jest.useRealTimers();
});
