import type { Page } from '@playwright/test';

import { addMember, queryDatabase } from './support/accounts';
import { expectProgress, scanLabels, startDispatch, startSimulatedDevice } from './support/checks';
import { expect, getVisibleText, pressButton, signIn, test } from './support/fixtures';
import { createAssets } from './support/records';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The page still loads, as an installed app does, but it reaches neither the API nor the socket. */
async function createServerSwitch(page: Page) {
  let isReachable = true;
  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => (isReachable ? route.continue() : route.abort())
  );
  await page.routeWebSocket(/\/ws/, socket =>
    isReachable ? socket.connectToServer() : socket.close()
  );
  return (value: boolean) => {
    isReachable = value;
  };
}

/** Keeps a transaction open until the page unloads, so that no later write can commit. */
function blockStorageWrites(page: Page) {
  return page.evaluate(async () => {
    const request = indexedDB.open('gearcall');
    await new Promise(resolve => (request.onsuccess = resolve));
    const [storeName] = request.result.objectStoreNames;
    const store = request.result.transaction(storeName, 'readwrite').objectStore(storeName);
    const keepAlive = () => (store.count().onsuccess = keepAlive);
    keepAlive();
  });
}

function countScans(checkId: string) {
  return queryDatabase('SELECT FROM check_scans WHERE check_id = $1', [checkId]).then(
    rows => rows.length
  );
}

test('acceptance 9: 3 offline scans reach the other device after reconnecting', async ({
  admin,
  openDevice,
}) => {
  const { assets, check } = await startDispatch(admin, 5);
  const page = await openDevice(admin, `checks/${check.id}`);
  const other = await openDevice(await addMember(admin, 'warehouse'), `checks/${check.id}`);
  await expectProgress(page, 0, 5);

  await page.context().setOffline(true);
  await scanLabels(page, assets.slice(0, 3));
  await expect(getVisibleText(page, 'Offline — 3 pending')).toBeVisible();
  await expectProgress(other, 0, 5);
  await pressButton(page, 'Offline — 3 pending');
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  await expect(getVisibleText(page, /Offline —/)).toBeHidden();
  await expectProgress(other, 3, 5);
});

test('acceptance 9: offline scans survive a restart, and scanning continues', async ({
  admin,
  openDevice,
}) => {
  const { assets, check } = await startDispatch(admin, 5);
  const page = await openDevice(admin, `checks/${check.id}`);
  const other = await openDevice(admin, `checks/${check.id}`);
  await expectProgress(page, 0, 5);
  const setServerReachable = await createServerSwitch(page);
  setServerReachable(false);
  await scanLabels(page, assets.slice(0, 2));
  await expect(getVisibleText(page, 'Offline — 2 pending')).toBeVisible();

  await page.reload();
  await expectProgress(page, 2, 5);
  await scanLabels(page, [assets[2]]);
  await pressButton(page, 'Offline — 3 pending');
  setServerReachable(true);
  await pressButton(page, 'Sync now');

  await expectProgress(other, 3, 5);
});

test('a scan survives a reload that comes before its storage write commits', async ({
  admin,
  openDevice,
}) => {
  const { assets, check } = await startDispatch(admin, 2);
  const page = await openDevice(admin, `checks/${check.id}`);
  await expectProgress(page, 0, 2);
  await scanLabels(page, [assets[0]]);
  await expect.poll(() => countScans(check.id)).toBe(1);
  await page.route('**/scans', route => route.abort());
  await blockStorageWrites(page);

  await scanLabels(page, [assets[1]]);
  await page.reload();

  await expectProgress(page, 2, 2);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a second user on the same phone neither sends nor loses the queue of the first', async ({
  admin,
  openDevice,
}) => {
  const { assets, check } = await startDispatch(admin, 5);
  const operator = await addMember(admin, 'field');
  const page = await openDevice(operator, `checks/${check.id}`);
  await page.route('**/scans', route => route.abort());
  await scanLabels(page, assets.slice(0, 3));
  await expectProgress(page, 3, 5);
  async function switchUser(user) {
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'More', exact: true }).click();
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Sign out');
    await expect(page.locator('input[autocomplete=email]')).toBeVisible();
    await page.unroute('**/scans');
    await page.goto(`checks/${check.id}`);
    await signIn(page, user);
  }

  await switchUser(admin);
  await expectProgress(page, 0, 5);
  expect(await countScans(check.id)).toBe(0);

  await switchUser(operator);
  await expect.poll(() => countScans(check.id)).toBe(3);
});

test('a 403 reverts the scan and says why', async ({ admin, openDevice }) => {
  const { assets, check } = await startDispatch(admin, 2);
  const operator = await addMember(admin, 'field');
  const page = await openDevice(operator, `checks/${check.id}`);
  await expectProgress(page, 0, 2);
  await page.context().setOffline(true);
  await scanLabels(page, [assets[0]]);
  await expectProgress(page, 1, 2);
  await queryDatabase(`UPDATE memberships SET role = 'finance' WHERE user_id = $1`, [
    operator.user.id,
  ]);

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Your change was reverted')).toBeVisible();
  await expectProgress(page, 0, 2);
  await pressButton(page, '1 change was not accepted');
  await expect(getVisibleText(page, 'MH-0001 · Spot 700 Profile')).toBeVisible();
});

test('a device whose clock is a day ahead cannot undo a later change made on another', async ({
  admin,
}) => {
  const [asset] = await createAssets(admin, 1);
  const ahead = await startSimulatedDevice(admin, { clockOffsetMs: DAY_MS });
  ahead.setOffline(true);
  await ahead.restart();
  ahead.engine.moveAssets([asset.id], { status: 'lost' });
  const other = await startSimulatedDevice(admin);
  other.engine.moveAssets([asset.id], { status: 'maintenance' });
  await other.reconnect();

  await ahead.reconnect();

  expect(ahead.engine.assets.getAsset(asset.id).status).toBe('maintenance');
  await Promise.all([ahead.stop(), other.stop()]);
});

test('scans that arrive after another device finished are late and take effect', async ({
  admin,
}) => {
  const { assets, check } = await startDispatch(admin, 10);
  const [first, second] = [await startSimulatedDevice(admin), await startSimulatedDevice(admin)];
  first.setOffline(true);
  assets.slice(0, 6).forEach(({ code }) => first.scanTag(check.id, code));
  assets.slice(4).forEach(({ code }) => second.scanTag(check.id, code));
  await second.engine.checkActions.finishCheck(check.id);

  await first.reconnect();

  expect(first.engine.assets.listAssetsAtEvent(check.event_id)).toHaveLength(10);
  const lateScans = `SELECT FROM check_scans WHERE check_id = $1 AND outcome = 'late'`;
  expect(await queryDatabase(lateScans, [check.id])).toHaveLength(4);
  await Promise.all([first.stop(), second.stop()]);
});
