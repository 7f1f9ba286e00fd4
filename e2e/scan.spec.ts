import { randomUUID } from 'node:crypto';

import { getAsset } from './support/assets';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets, createEvent } from './support/records';

const UNKNOWN_EPC = 'E20000172211014418904C19';

async function showCodes(page, ...codes: string[]) {
  await expect.poll(() => page.evaluate(() => window.gearcallDev.camera.isActive())).toBe(true);
  for (const code of codes) {
    await page.evaluate(value => window.gearcallDev.camera.showCode(value), code);
  }
}

const startCollecting = page => page.getByRole('switch', { name: 'Collect several items' }).click();

test('one scanned label opens its asset', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);
  const page = await openDevice(admin, 'scan');

  await showCodes(page, admin.company.asset_link_prefix + asset.id);

  await expect(page.getByRole('heading', { name: 'Spot 700 Profile' })).toBeVisible();
});

test('collected scans move to an event together', async ({ admin, openDevice }) => {
  await createAssets(admin, 3);
  await createEvent(admin);
  const page = await openDevice(admin, 'scan');
  await startCollecting(page);

  await showCodes(page, 'MH-0001', 'MH-0002', 'mh-0001');
  await pressButton(page, 'Move 2 items to…');
  await pressButton(page, 'An event');
  await pressButton(page, 'Harbour Jazz Festival');

  await expect
    .poll(() => admin.api.get('/assets/counts', {}))
    .toMatchObject({ event: 2, warehouse: 1 });
});

test('a scanned lost asset offers Found', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);
  const move = {
    id: randomUUID(),
    asset_id: asset.id,
    status: 'lost',
    at: new Date().toISOString(),
  };
  await admin.api.post('/assets/moves', { body: { moves: [move] } });
  const page = await openDevice(admin, 'scan');
  await startCollecting(page);

  await showCodes(page, asset.code);
  await pressButton(page, 'Found');

  await expect.poll(() => getAsset(admin, asset)).toMatchObject({ status: 'warehouse' });
});

test('an unknown RFID tag is assigned to an asset', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);
  const page = await openDevice(admin, 'scan');
  await showCodes(page);

  await page.evaluate(value => window.gearcallDev.keyboard.typeRecord(value), UNKNOWN_EPC);
  await pressButton(page, 'Assign');
  await pressButton(page, 'MH-0001');

  await expect(page.getByRole('button', { name: 'Move 1 item to…' })).toBeVisible();
  expect(await getAsset(admin, asset)).toMatchObject({ rfid_epc: UNKNOWN_EPC });
});

test('scan to find opens the asset from the list', async ({ admin, openDevice }) => {
  await createAssets(admin, 2);
  const page = await openDevice(admin, 'assets');
  await pressButton(page, 'Scan to find');

  await showCodes(page, 'MH-0002');

  await expect(page.getByRole('img', { name: 'QR code of MH-0002' })).toBeVisible();
});

test('a case is packed and unpacked by scanning', async ({ admin, openDevice }) => {
  const [first, second] = await createAssets(admin, 2);
  const { id } = await admin.api.post('/assets', {
    body: { model: 'Spot case', code: 'CASE-1', is_case: true },
  });
  const page = await openDevice(admin, `assets/${id}/pack`);
  await pressButton(page, 'Scan labels');

  await showCodes(page, first.code, second.code);
  await pressButton(page, 'Pack 2 items');
  await expect(page.getByRole('button', { name: `Unpack ${first.code}` })).toBeVisible();
  await page.getByRole('tab', { name: 'Unpack' }).click();
  await showCodes(page, admin.company.asset_link_prefix + first.id);
  await pressButton(page, 'Unpack 1 item');

  await expect(getVisibleText(page, '1 item unpacked')).toBeVisible();
  expect((await getAsset(admin, first)).parent_case_id).toBeNull();
  expect((await getAsset(admin, second)).parent_case_id).toBe(id);
});

test('an assignment that is repeated after a lost response is in the history once', async ({
  admin,
  openDevice,
}) => {
  const [asset] = await createAssets(admin, 1);
  const page = await openDevice(admin, 'scan');
  await showCodes(page);
  await page.evaluate(value => window.gearcallDev.keyboard.typeRecord(value), UNKNOWN_EPC);
  await pressButton(page, 'Assign');
  await expect(page.getByRole('button', { name: 'MH-0001' })).toBeVisible();
  // The device does not learn of the first assignment in any other way.
  await page.route(/\/assets(\/changes)?\?/, () => undefined);
  await page.route('**/rfid-tag', route => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, 'MH-0001');
  await expect(getVisibleText(page, 'Can’t connect')).toBeVisible();

  await pressButton(page, 'MH-0001');

  await expect(getVisibleText(page, 'Tag assigned to MH-0001')).toBeVisible();
  const { items } = await admin.api.get('/assets/{id}/history', { path: { id: asset.id } });
  expect(items.filter(entry => entry.type === 'tag_written')).toHaveLength(1);
});
