import { buildStoredPickList } from './storedPickList';

const EVENT_ID = 'festival';
const SPOT = {
  id: 'spot',
  code: 'MH-0001',
  model_id: 'spots',
  model: 'Spot 700',
  status: 'warehouse',
};

function build({ assets = [], reservedIds = assets.map(asset => asset.id), bulkModels = [] }) {
  const index = {
    getAsset: id => assets.find(asset => asset.id === id),
    listAssetsAtEvent: id => assets.filter(asset => asset.current_event_id === id),
  };
  return buildStoredPickList(
    EVENT_ID,
    { reserved_asset_ids: reservedIds, bulk_models: bulkModels },
    index
  );
}

test.each([
  ['warehouse', null, 'to_dispatch'],
  ['event', EVENT_ID, 'out'],
  ['event', 'gala', 'at_other_event'],
  ['maintenance', null, 'maintenance'],
])('a reserved asset with status %s and event %s has the state %s', (status, eventId, expected) => {
  const { items } = build({ assets: [{ ...SPOT, status, current_event_id: eventId }] });

  expect(items).toMatchObject([{ state: expected }]);
});

test('an asset that was moved to the event counts as out and not as picked', () => {
  const assets = [{ ...SPOT, status: 'event', current_event_id: EVENT_ID }];

  expect(build({ assets, reservedIds: [] }).pickList.models).toMatchObject([
    { picked_count: 0, out_count: 1 },
  ]);
});

test('a reserved asset that is not in the index is omitted', () => {
  expect(build({ reservedIds: ['deleted'] }).items).toEqual([]);
});

test('bulk and tagged models are listed together by name', () => {
  const bulkModels = [
    { model_id: 'cables', name: 'DMX cable', to_dispatch_count: 30, out_count: 10 },
  ];

  expect(build({ assets: [SPOT], bulkModels }).pickList.models).toMatchObject([
    { name: 'DMX cable', picked_count: 40 },
    { name: 'Spot 700', picked_count: 1 },
  ]);
});
