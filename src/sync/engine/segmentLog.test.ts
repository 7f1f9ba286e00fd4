import { createFakeStorage } from '../../../dev/fakes/storage.fake';
import { RecordStore } from './recordStore';
import { NO_REVISION, SegmentLog } from './segmentLog';

async function openLog(storage) {
  const log = new SegmentLog(new RecordStore(storage, 'log/'));
  const rows = [];
  const revision = await log.load(loadedRows => rows.push(...loadedRows));
  return { log, rows, revision };
}

function createRows(count) {
  return Array.from({ length: count }, (_, index) => `row-${index}`);
}

test('small appends share one record', async () => {
  const storage = createFakeStorage();
  const { log } = await openLog(storage);

  await log.append({ fromRevision: NO_REVISION, toRevision: 1, rows: ['a'] });
  await log.append({ fromRevision: 1, toRevision: 2, rows: ['b'] });

  expect(await storage.getAllKeys()).toHaveLength(1);
  expect(await openLog(storage)).toMatchObject({ rows: ['a', 'b'], revision: 2 });
});

test('load stops the revision at a gap between segments', async () => {
  const storage = createFakeStorage();
  const { log } = await openLog(storage);
  await log.append({ fromRevision: NO_REVISION, toRevision: 1, rows: createRows(500) });
  await log.append({ fromRevision: 5, toRevision: 6, rows: ['a'] });

  expect((await openLog(storage)).revision).toBe(1);
});

test('compact keeps one version of each row and the revision', async () => {
  const storage = createFakeStorage();
  const { log } = await openLog(storage);
  const rows = createRows(600);
  for (let revision = 0; revision < 4; revision += 1) {
    await log.append({ fromRevision: revision - 1, toRevision: revision, rows });
  }

  await log.compact(new Map(rows.map(row => [row, row])), 3);

  expect(await openLog(storage)).toMatchObject({ rows, revision: 3 });
});

test('compact in one window keeps what another window appended', async () => {
  const storage = createFakeStorage();
  const [first, second] = [await openLog(storage), await openLog(storage)];
  await first.log.append({ fromRevision: NO_REVISION, toRevision: 1, rows: createRows(600) });
  await second.log.append({ fromRevision: 1, toRevision: 2, rows: ['newer'] });

  await first.log.compact(new Map([['older', 'older']]), 1);

  expect(await openLog(storage)).toMatchObject({ rows: ['newer', 'older'], revision: 2 });
});
