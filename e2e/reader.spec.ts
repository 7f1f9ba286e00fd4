import type { Page } from '@playwright/test';

import type { TestUser } from './support/accounts';
import { setAssetEpc } from './support/assets';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { pairReader, placeTags, restartWithReader, setTriggerPressed } from './support/hardware';
import { createAssets, createEvent } from './support/records';

function createEpc(index: number) {
  return `3034${String(index).padStart(20, '0')}`;
}

function getPowerDbm(page: Page) {
  return page.evaluate(() => window.gearcallDev.reader.getPowerDbm());
}

function getProgress(page: Page) {
  return page.getByRole('progressbar', { name: 'Items checked' });
}

/** Pairs the reader and opens a dispatch of `quantity` assets with RFID tags. */
async function openTaggedDispatch(page: Page, user: TestUser, quantity: number) {
  const assets = await createAssets(user, quantity);
  for (const [index, asset] of assets.entries()) {
    await setAssetEpc(user, asset, createEpc(index));
  }
  const event = await createEvent(user, assets);
  const check = await user.api.post('/checks', { body: { kind: 'dispatch', event_id: event.id } });
  await pairReader(page);
  await restartWithReader(page, `checks/${check.id}`);
  await expect(getProgress(page)).toHaveAttribute('aria-valuemax', String(quantity));
  return { check, epcs: assets.map((_, index) => createEpc(index)) };
}

test('a paired reader reconnects at start with the chosen power', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'reader');
  await pairReader(page);
  expect(await getPowerDbm(page)).toBe(30);
  await page.getByRole('tab', { name: 'Near' }).click();
  await expect(getVisibleText(page, '10 dBm')).toBeVisible();

  await restartWithReader(page, 'reader');

  await expect.poll(() => getPowerDbm(page)).toBe(10);
});

test('pairing with Bluetooth denied explains why it is needed', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'reader');
  await page.evaluate(() => window.gearcallDev.reader.setAccess('denied'));

  await pressButton(page, 'Pair a reader');

  await expect(page.getByRole('alert')).toContainText('Gearcall needs Bluetooth access');
});

test('200 tags reported five times in two seconds count 200', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'reader');
  const { check, epcs } = await openTaggedDispatch(page, admin, 200);
  await setTriggerPressed(page, true);
  await page.waitForFunction(() => window.gearcallDev.reader.isReading());

  await page.evaluate(async values => {
    for (let round = 0; round < 5; round++) {
      window.gearcallDev.reader.emitReads(values.map(epc => ({ epc, rssiDbm: -55 })));
      await new Promise(resolve => setTimeout(resolve, 400));
    }
  }, epcs);

  await expect(getProgress(page)).toHaveAttribute('aria-valuenow', '200');
  await expect
    .poll(() => admin.api.get('/checks/{id}', { path: { id: check.id } }))
    .toMatchObject({ checked_count: 200 });
});

test('a dropped reader is tried 3 times and then by hand, while the check stays open', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin, 'reader');
  const { epcs } = await openTaggedDispatch(page, admin, 2);

  await page.evaluate(() => {
    window.gearcallDev.reader.setReachable(false);
    window.gearcallDev.reader.dropLink();
  });
  await expect(getVisibleText(page, 'Reconnecting… try 3 of 3')).toBeVisible();
  await expect(getVisibleText(page, 'Can’t reach the reader')).toBeVisible();
  await page.evaluate(() => window.gearcallDev.reader.setReachable(true));
  await pressButton(page, 'Retry');
  await expect(getVisibleText(page, 'Reader connected')).toBeVisible();
  await placeTags(page, [{ epc: epcs[0] }]);
  await setTriggerPressed(page, true);

  await expect(getProgress(page)).toHaveAttribute('aria-valuenow', '1');
});

test('Find item follows the signal of its own tag and beeps', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);
  await setAssetEpc(admin, asset, createEpc(0));
  const page = await openDevice(admin, 'reader');
  await pairReader(page);
  await restartWithReader(page, `find/${asset.id}`);
  await placeTags(page, [
    { epc: createEpc(0), rssiDbm: -72 },
    { epc: createEpc(1), rssiDbm: -35 },
  ]);
  await expect(getVisibleText(page, 'In range')).toBeVisible();

  await placeTags(page, [{ epc: createEpc(0), rssiDbm: -38 }]);

  await expect(getVisibleText(page, 'Very close')).toBeVisible();
  await page.waitForFunction(() => window.gearcallDev.feedback.playedTones.includes('tick'));
});

test('leaving Find item restores the power', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);
  await setAssetEpc(admin, asset, createEpc(0));
  const page = await openDevice(admin, 'reader');
  await pairReader(page);
  await restartWithReader(page, `find/${asset.id}`);
  await page.getByRole('tab', { name: 'Near' }).click();
  await expect.poll(() => getPowerDbm(page)).toBe(10);

  await pressButton(page, 'Found it');

  await expect.poll(() => getPowerDbm(page)).toBe(30);
});
