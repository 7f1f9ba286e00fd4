import { createFakeStorage } from '../../../dev/fakes/storage.fake';
import { AssetIndex } from './assetIndex';
import { OperationQueue } from './operationQueue';
import { QueueStorage } from './queueStorage';
import { RecordStore } from './recordStore';
import { searchAssets } from './searchAssets';

const ASSET_ID = '0194f0aa-7c1e-7000-8000-00000000000a';
const MOVE = { type: 'move', id: 'move', at: '2027-01-10T10:00:00.000Z', status: 'maintenance' };

function createAsset(id, fields = {}) {
  return { id, revision: 1, name: 'Spot', model: 'Spot', code: id, status: 'warehouse', ...fields };
}

function createIndex(assets) {
  const queue = new OperationQueue(new QueueStorage(new RecordStore(createFakeStorage(), '')));
  const index = new AssetIndex(queue);
  index.applyChanges(assets);
  return { index, queue };
}

test.each([
  `https://other.example.com/rental/a/${ASSET_ID}`,
  ' mh-0001 ',
  '3074257bf7194e4000001a85',
  '04:A2:24:B2',
])('resolveTag finds the asset of %s', tagValue => {
  const tags = { code: 'MH-0001', rfid_epc: '3074257BF7194E4000001A85', nfc_uid: '04A224B2' };
  const { index } = createIndex([createAsset(ASSET_ID, tags)]);

  expect(index.resolveTag(tagValue)?.id).toBe(ASSET_ID);
});

test('an older version does not restore a deleted asset', () => {
  const { index } = createIndex([
    createAsset('A', { revision: 2, is_deleted: true }),
    createAsset('A'),
  ]);

  expect(index.resolveTag('A')).toBeUndefined();
});

test('a code that passed to another asset resolves to it in any load order', () => {
  const { index } = createIndex([
    createAsset('B', { code: 'X', revision: 3 }),
    createAsset('A', { code: 'X', revision: 1 }),
    createAsset('A', { code: 'Y', revision: 2 }),
  ]);

  expect(index.resolveTag('X')?.id).toBe('B');
});

test('a queued move of a case includes its nested contents, except a lost item', () => {
  const { index, queue } = createIndex([
    createAsset('outer', { is_case: true }),
    createAsset('inner', { is_case: true, parent_case_id: 'outer' }),
    createAsset('item', { parent_case_id: 'inner' }),
    createAsset('lost', { parent_case_id: 'inner', status: 'lost' }),
  ]);

  queue.append({ ...MOVE, asset_id: 'outer', status: 'event', event_id: 'gala' });

  expect(index.listAssetsAtEvent('gala').map(({ id }) => id)).toEqual(['outer', 'inner', 'item']);
});

test('a queued move yields to a newer observation', () => {
  const { index, queue } = createIndex([createAsset('A')]);
  queue.append({ ...MOVE, asset_id: 'A' });

  index.applyChanges([
    createAsset('A', { revision: 2, status_observed_at: '2027-01-10T11:00:00Z' }),
  ]);

  expect(index.getAsset('A').status).toBe('warehouse');
});

test('a rejected move is reverted', () => {
  const { index, queue } = createIndex([createAsset('A')]);
  queue.append({ ...MOVE, asset_id: 'A' });

  queue.reject([[MOVE.id, { code: 'forbidden', message: null }]]);

  expect(index.getAsset('A').status).toBe('warehouse');
});

test('search ignores case and accents', async () => {
  const { index } = createIndex([createAsset('A', { name: 'Treliça' }), createAsset('B')]);

  expect(await searchAssets(index, { text: 'TRELICA', limit: 10 })).toMatchObject([{ id: 'A' }]);
});

test('search returns the first matches in code order', async () => {
  const { index } = createIndex([...'EBFDACG'].map(code => createAsset(code)));

  const matches = await searchAssets(index, { text: 'spot', limit: 2 });

  expect(matches.map(({ code }) => code)).toEqual(['A', 'B']);
});
