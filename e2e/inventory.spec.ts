import { getAsset, moveAssets } from './support/assets';
import { runCheck } from './support/checkRecords';
import { expectProgress, scanLabels, startSimulatedDevice } from './support/checks';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets } from './support/records';

test('acceptance 8: an inventory of a folder of 5 with 4 scanned lists 1 not found', async ({
  admin,
  openDevice,
}) => {
  const folder = await admin.api.post('/folders', { body: { name: 'Lighting' } });
  const assets = await createAssets(admin, 5, { folderId: folder.id });
  await createAssets(admin, 2, { model: 'Hazer 1500', codePrefix: 'HZ-' });
  const page = await openDevice(admin, 'checks');
  await pressButton(page, 'Start an inventory');
  await pressButton(page, /^Lighting/);
  await pressButton(page, 'Start inventory');
  await expectProgress(page, 0, 5);

  await scanLabels(page, assets.slice(0, 4));
  await expectProgress(page, 4, 5);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish inventory');

  await expect(getVisibleText(page, '1 item was not found')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find: MH-0005' })).toBeVisible();
});

test('a second operator joins the open inventory', async ({ admin, openDevice }) => {
  await createAssets(admin, 2);
  const check = await admin.api.post('/checks', { body: { kind: 'inventory' } });
  const page = await openDevice(admin, 'inventory');

  await pressButton(page, 'Join the open inventory');

  await expect(page).toHaveURL(new RegExp(check.id));
});

test('marking all as lost leaves out an item that moved', async ({ admin, openDevice }) => {
  const [absent, repaired] = await createAssets(admin, 2);
  await moveAssets(admin, [repaired], 'maintenance');
  await admin.api.post('/checks', { body: { kind: 'inventory' } });
  await moveAssets(admin, [repaired], 'warehouse');
  const check = await runCheck(admin, { kind: 'inventory' }, []);
  const page = await openDevice(admin, `checks/${check.id}/report`);
  await expect(page.getByRole('heading', { name: 'Moved during the inventory' })).toBeVisible();

  await pressButton(page, 'Mark as lost');
  await pressButton(page, 'Mark as lost');

  await expect(getVisibleText(page, '1 item marked as lost')).toBeVisible();
  expect((await getAsset(admin, absent)).status).toBe('lost');
  expect((await getAsset(admin, repaired)).status).toBe('warehouse');
});

test('a lost item that was read is marked as found in the report', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 1);
  await moveAssets(admin, [assets[0]], 'lost');
  const check = await runCheck(admin, { kind: 'inventory' }, assets);
  const page = await openDevice(admin, `checks/${check.id}/report`);

  await pressButton(page, 'Found: MH-0001');

  await expect(page.getByRole('heading', { name: 'Turned up' })).toBeVisible();
  expect((await getAsset(admin, assets[0])).status).toBe('warehouse');
});

test('offline, Checks lists the open inventory from the device', async ({ admin, openDevice }) => {
  await createAssets(admin, 1);
  await admin.api.post('/checks', { body: { kind: 'inventory' } });
  const page = await openDevice(admin);
  await expect(page.getByRole('button', { name: /^Join/ })).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline — 0 pending')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Checks');
  await pressButton(page, /^Join/);

  await expectProgress(page, 0, 1);
});

test('offline, a device that never opened Assets offers the folders to count', async ({
  admin,
  openDevice,
}) => {
  const folder = await admin.api.post('/folders', { body: { name: 'Lighting' } });
  await createAssets(admin, 2, { folderId: folder.id });
  await admin.api.post('/checks', { body: { kind: 'inventory' } });
  const page = await openDevice(admin);
  await expect(page.getByRole('button', { name: /^Join/ })).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline — 0 pending')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /inventory/i);

  await expect(page.getByRole('button', { name: /^Lighting/ })).toBeVisible();
});

test('a bulk count in an inventory that was started offline reaches the server', async ({
  admin,
}) => {
  const model = await admin.api.post('/models', { body: { name: 'XLR 10 m', bulk_quantity: 100 } });
  const device = await startSimulatedDevice(admin);
  const { checkActions, checks } = device.engine;
  device.setOffline(true);
  const id = checkActions.startCheck({ kind: 'inventory' });
  checkActions.addBulkCount(id, model.id, 96);
  const offlineLines = checks.find(id).listBulkLines();

  await device.reconnect();
  await device.stop();

  const { bulk_lines } = await admin.api.get('/checks/{id}', { path: { id } });
  expect(bulk_lines).toMatchObject([{ expected_quantity: 100, counted_quantity: 96 }]);
  expect(offlineLines).toEqual(bulk_lines);
});
