import { prepareDispatch } from '../../../dev/memoryServer/contractTests';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { SimulatedDevice } from '../../../dev/simulation/SimulatedDevice';

let server;
let device;
let checkId;
let assetIds;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  const { api, openSocket } = server;
  const prepared = await prepareDispatch(api, 3);
  assetIds = prepared.assetIds;
  const body = { kind: 'dispatch', event_id: prepared.eventId };
  checkId = (await api.post('/checks', { body })).id;
  device = await SimulatedDevice.start({ userId: 'user', companyId: 'company', api, openSocket });
});

afterEach(async () => {
  await device.stop();
  jest.useRealTimers();
});

/** Restarts offline, and holds the main copy of the assets back. Returns a function that ends that. */
async function restartWithSlowIndex() {
  const { storage } = device;
  const { getItem } = storage;
  let releaseReads;
  const readsReleased = new Promise(resolve => (releaseReads = resolve));
  storage.getItem = key =>
    key.includes('sync/assets/') ? readsReleased.then(() => getItem(key)) : getItem(key);
  device.setOffline(true);
  const restart = device.restart();
  await jest.advanceTimersByTimeAsync(0);
  return () => {
    releaseReads();
    return restart;
  };
}

function changeAsset(id, fields) {
  const { company } = server;
  company.write('asset.updated', [id], () =>
    company.assets.set(id, { ...company.assets.get(id), ...fields, revision: company.revision })
  );
  return device.engine.synchronize();
}

function canScan(tagValue) {
  return device.engine.canScanWhileLoading(checkId, tagValue);
}

test('an open check counts its own item before the index has loaded', async () => {
  await restartWithSlowIndex();

  expect(device.engine.getStatus().phase).toBe('loading');
  expect(canScan('MH-0001')).toBe(true);
  expect(device.scanTag(checkId, 'MH-0001').outcome).toBe('counted');
});

test('a tag outside the open check waits for the index', async () => {
  await restartWithSlowIndex();

  expect(canScan('WS-0001')).toBe(false);
});

test('an item has its latest status although the download of its check failed', async () => {
  server.failNextRequest('GET /checks/{id}/changes', 503, { code: 'unavailable', message: '' });
  await changeAsset(assetIds[0], { status: 'maintenance' });

  await restartWithSlowIndex();

  expect(device.scanTag(checkId, 'MH-0001').outcome).toBe('in_maintenance');
});

test('the former code of an item waits for the index', async () => {
  await changeAsset(assetIds[0], { code: 'MH-0099' });

  await restartWithSlowIndex();

  expect(canScan('MH-0001')).toBe(false);
});

test('a packed item waits for the index while a move is queued', async () => {
  const caseId = device.engine.assets.resolveTag('WS-0001').id;
  await changeAsset(assetIds[0], { parent_case_id: caseId });
  device.setOffline(true);
  device.engine.moveAssets([caseId], { status: 'maintenance' });

  await restartWithSlowIndex();

  expect(canScan('MH-0001')).toBe(false);
});

test('a queued scan of an asset that is still loading is listed once it has loaded', async () => {
  device.setOffline(true);
  device.scanTag(checkId, 'WS-0001');
  const finishLoading = await restartWithSlowIndex();
  const { uncounted } = device.engine.checks.find(checkId).tally;
  expect(uncounted.size).toBe(0);

  await finishLoading();

  expect([...uncounted.values()]).toMatchObject([{ outcome: 'not_on_list' }]);
});

test('storage without pinned assets opens whole', async () => {
  const keys = await device.storage.getAllKeys();
  await device.storage.removeMany(keys.filter(key => key.includes('pinned-assets/')));
  const finishLoading = await restartWithSlowIndex();
  expect(canScan('MH-0001')).toBe(false);

  await finishLoading();

  const { models } = device.engine.checks.find(checkId).tally;
  expect(models.get('Spot 700 Profile').missingIds.size).toBe(3);
});

test('finishing the last check removes its pinned assets', async () => {
  await device.engine.checkActions.finishCheck(checkId);

  const keys = await device.storage.getAllKeys();

  expect(keys.filter(key => key.includes('pinned-assets/'))).toEqual([]);
});
