import { prepareDispatch } from '../../../dev/memoryServer/contractTests';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { SimulatedDevice } from '../../../dev/simulation/SimulatedDevice';

const SCANS_ROUTE = 'POST /checks/{id}/scans';
const CHANGES_ROUTE = 'GET /checks/{id}/changes';
const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let devices;
let dispatch;
let assetIds;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  devices = [];
  const prepared = await prepareDispatch(server.api, 3);
  dispatch = { kind: 'dispatch', event_id: prepared.eventId };
  assetIds = prepared.assetIds;
});

afterEach(async () => {
  await Promise.all(devices.map(device => device.stop()));
  jest.useRealTimers();
});

async function startDevice(options = {}) {
  const { api, openSocket } = server;
  const identity = { userId: 'user-1', companyId: 'company-1' };
  const device = await SimulatedDevice.start({ ...identity, api, openSocket, ...options });
  devices.push(device);
  return device;
}

async function startOfflineDevice(options = {}) {
  const device = await startDevice(options);
  device.setOffline(true);
  return device;
}

async function startCheckOnServer() {
  return (await server.api.post('/checks', { body: dispatch })).id;
}

function getProgress(device, checkId) {
  return device.engine.checks.find(checkId).getProgress();
}

function countRequests(route) {
  return server.requests.filter(request => request === route).length;
}

test('a scan is counted before any request is sent', async () => {
  const checkId = await startCheckOnServer();
  const device = await startDevice();

  const classification = device.scanTag(checkId, 'MH-0001');

  expect(classification).toEqual({ outcome: 'counted', duplicate: false });
  expect(getProgress(device, checkId).checkedCount).toBe(1);
  expect(countRequests(SCANS_ROUTE)).toBe(0);
});

test('a scan reaches another device through the socket', async () => {
  const checkId = await startCheckOnServer();
  const [scanner, observer] = [await startDevice(), await startDevice()];

  scanner.scanTag(checkId, 'MH-0001');
  await jest.advanceTimersByTimeAsync(0);

  expect(getProgress(observer, checkId).checkedCount).toBe(1);
});

test('consecutive scans leave in one request', async () => {
  const checkId = await startCheckOnServer();
  const device = await startOfflineDevice();
  ['MH-0001', 'MH-0002', 'MH-0003'].forEach(code => device.scanTag(checkId, code));

  await device.reconnect();

  expect(countRequests(SCANS_ROUTE)).toBe(1);
});

test('scans within 200 ms of an upload share the next request', async () => {
  const checkId = await startCheckOnServer();
  const device = await startDevice();

  for (const code of ['MH-0001', 'MH-0002', 'MH-0003']) {
    device.scanTag(checkId, code);
    await jest.advanceTimersByTimeAsync(80);
  }

  expect(countRequests(SCANS_ROUTE)).toBe(2);
  expect(device.engine.getStatus().pendingCount).toBe(0);
});

test('a scan that its answer and the socket both announce is fetched once', async () => {
  const checkId = await startCheckOnServer();
  const device = await startDevice();
  const initialCount = countRequests(CHANGES_ROUTE);

  device.scanTag(checkId, 'MH-0001');
  await jest.advanceTimersByTimeAsync(1000);

  expect(countRequests(CHANGES_ROUTE)).toBe(initialCount + 1);
});

test('a repeated read replaces its pending scan', async () => {
  const checkId = await startCheckOnServer();
  const device = await startOfflineDevice();
  device.scanTag(checkId, 'MH-0001');
  jest.advanceTimersByTime(5000);

  device.scanTag(checkId, 'MH-0001');

  expect([...device.engine.queue.iteratePending()]).toMatchObject([
    { at: new Date().toISOString() },
  ]);
});

test('an undo while offline takes the item out of the count', async () => {
  const checkId = await startCheckOnServer();
  const device = await startOfflineDevice();
  device.scanTag(checkId, 'MH-0001');

  device.engine.checkActions.undoScan(checkId, { assetId: assetIds[0], tagValue: 'MH-0001' });

  expect(getProgress(device, checkId)).toEqual({ checkedCount: 0, expectedCount: 3 });
});

test('a cold start while offline restores the open check and its scans', async () => {
  const checkId = await startCheckOnServer();
  const device = await startOfflineDevice();
  device.scanTag(checkId, 'MH-0001');

  await device.restart();

  expect(getProgress(device, checkId)).toEqual({ checkedCount: 1, expectedCount: 3 });
});

test('a dispatch started offline expects a pick list that nobody opened', async () => {
  const device = await startOfflineDevice();

  const checkId = device.engine.checkActions.startCheck(dispatch);
  await device.restart();

  expect(getProgress(device, checkId).expectedCount).toBe(3);
  expect(device.scanTag(checkId, 'WS-0001').outcome).toBe('not_on_list');
});

test('an inventory started offline expects the bulk stock in the warehouse', async () => {
  server.company.bulkModels.push({ id: 'cable', name: 'XLR cable', counts: { warehouse: 40 } });
  const device = await startOfflineDevice();
  await device.restart();

  const checkId = device.engine.checkActions.startCheck({ kind: 'inventory' });

  expect(device.engine.checks.find(checkId).listBulkLines()).toMatchObject([
    { model: 'XLR cable', expected_quantity: 40 },
  ]);
});

test('an inventory of a folder started offline expects no bulk stock', async () => {
  server.company.bulkModels.push({ id: 'cable', name: 'XLR cable', counts: { warehouse: 40 } });
  const device = await startOfflineDevice();

  const checkId = device.engine.checkActions.startCheck({ kind: 'inventory', folder_id: 'audio' });

  expect(device.engine.checks.find(checkId).listBulkLines()).toEqual([]);
});

test('a dispatch that two devices started offline becomes one check', async () => {
  const [first, second] = [await startOfflineDevice(), await startOfflineDevice()];
  first.scanTag(first.engine.checkActions.startCheck(dispatch), 'MH-0001');
  const secondId = second.engine.checkActions.startCheck(dispatch);
  second.scanTag(secondId, 'MH-0002');

  await first.reconnect();
  await second.reconnect();

  expect(second.engine.checks.listOpen()).toHaveLength(1);
  expect(getProgress(second, secondId)).toEqual({ checkedCount: 2, expectedCount: 3 });
});

test('an acknowledged scan stays counted while the catch-up fails', async () => {
  const checkId = await startCheckOnServer();
  const device = await startDevice();
  server.failNextRequest(CHANGES_ROUTE, 503, { code: 'unavailable', message: '' });

  device.scanTag(checkId, 'MH-0001');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.engine.getStatus().pendingCount).toBe(0);
  expect(getProgress(device, checkId).checkedCount).toBe(1);
});

test('a 503 is retried after a delay', async () => {
  const checkId = await startCheckOnServer();
  const device = await startDevice();
  server.failNextRequest(SCANS_ROUTE, 503, { code: 'unavailable', message: '' });

  device.scanTag(checkId, 'MH-0001');
  await jest.advanceTimersByTimeAsync(200);
  expect(device.engine.getStatus().pendingCount).toBe(1);

  await jest.advanceTimersByTimeAsync(300);
  expect(device.engine.getStatus().pendingCount).toBe(0);
});

test('a failed download is reported until one succeeds', async () => {
  const device = await startDevice();
  server.failNextRequest('GET /sync/state', 500, { code: 'internal_error', message: '' });

  await device.engine.synchronize();
  expect(device.engine.getStatus().downloadError).toMatchObject({ status: 500 });

  await device.engine.synchronize();
  expect(device.engine.getStatus().downloadError).toBeNull();
});

test('a 403 reverts the move and keeps the message of the server', async () => {
  const device = await startDevice();
  const problem = { code: 'forbidden', message: 'Your role does not allow this.' };
  server.failNextRequest('POST /assets/moves', 403, problem);

  device.engine.moveAssets([assetIds[0]], { status: 'maintenance' });
  await device.reconnect();

  expect(device.engine.assets.getAsset(assetIds[0]).status).toBe('warehouse');
  expect(device.engine.queue.listRejected()).toMatchObject([{ rejection: problem }]);
});

test('a rejected operation does not block the next one', async () => {
  const device = await startDevice();

  device.engine.moveAssets(['deleted-asset', assetIds[0]], { status: 'maintenance' });
  await device.reconnect();

  expect(server.company.assets.get(assetIds[0]).status).toBe('maintenance');
  expect(device.engine.getStatus().rejectedCount).toBe(1);
});

test('an ended login keeps its operations pending', async () => {
  const device = await startDevice();
  server.failNextRequest('POST /assets/moves', 401, { code: 'login_ended', message: '' });

  device.engine.moveAssets([assetIds[0]], { status: 'maintenance' });
  await jest.advanceTimersByTimeAsync(0);

  expect(device.engine.getStatus()).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
});

test('a clock that is a day ahead is corrected after an offline restart', async () => {
  const device = await startOfflineDevice({ clockOffsetMs: DAY_MS });
  await device.restart();

  device.engine.moveAssets([assetIds[0]], { status: 'maintenance' });

  expect([...device.engine.queue.iteratePending()]).toMatchObject([
    { at: new Date().toISOString() },
  ]);
});

test('a changed sync_epoch reloads the index', async () => {
  const device = await startOfflineDevice();
  server.company.assets.delete(assetIds[0]);
  server.company.epoch = 'restored';

  await device.reconnect();
  await device.restart();

  expect(device.engine.assets.resolveTag('MH-0001')).toBeUndefined();
  expect(device.engine.assets.resolveTag('MH-0002')).toBeDefined();
});

test('a reconnected socket catches up with what it missed', async () => {
  const device = await startDevice();
  device.dropSocket();
  await jest.advanceTimersByTimeAsync(0);
  const body = { model: 'Hazer', quantity: 1, code_prefix: 'HZ-' };
  await server.api.post('/assets/batch', { body });

  await jest.advanceTimersByTimeAsync(500);

  expect(device.engine.assets.resolveTag('HZ-0001')).toBeDefined();
});

test('an unchanged pick list is fetched once', async () => {
  const device = await startDevice();

  await device.restart();
  await device.reconnect();

  expect(countRequests('GET /sync/pick-lists/{id}')).toBe(1);
});

test('finishCheck fails while a scan cannot be sent', async () => {
  const checkId = await startCheckOnServer();
  const device = await startOfflineDevice();
  device.scanTag(checkId, 'MH-0001');

  await expect(device.engine.checkActions.finishCheck(checkId)).rejects.toThrow();
  expect(countRequests('POST /checks/{id}/finish')).toBe(0);
});

test('a finished check is removed from the storage', async () => {
  const checkId = await startCheckOnServer();
  const device = await startDevice();

  await device.engine.checkActions.finishCheck(checkId);

  expect((await device.storage.getAllKeys()).filter(key => key.includes(checkId))).toEqual([]);
});
