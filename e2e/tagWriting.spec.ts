import type { Page } from '@playwright/test';

import { queryDatabase } from './support/accounts';
import { getAsset, setAssetEpc } from './support/assets';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import {
  joinIds,
  pairReader,
  placeTags,
  presentNfcTag,
  restartWithReader,
  setTriggerPressed,
  waitForStorageWrites,
} from './support/hardware';
import { createAssets } from './support/records';

const BLANK_EPC = 'E20000000000000000000001';
const UID = '04A1B2C3D4E501';
const OTHER_UID = '04A1B2C3D4E502';

function getPlacedTag(page: Page) {
  return page.evaluate(() => window.gearcallDev.reader.getTags()[0]);
}

function expectCurrentAsset(page: Page, code: string) {
  return expect(page.getByRole('heading', { name: code })).toBeVisible();
}

/** Opens Write tags on the Reader settings screen's device, with one blank tag on the reader. */
async function startRfidBatch(page: Page, assets: { id: string; code: string }[]) {
  await pairReader(page);
  await restartWithReader(page, `write-tags/${joinIds(assets)}`);
  await expectCurrentAsset(page, assets[0].code);
  await placeTags(page, [{ epc: BLANK_EPC }]);
}

test('acceptance 3: a written NFC tag opens Asset detail, whose history shows the write', async ({
  admin,
  openDevice,
}) => {
  const [asset] = await createAssets(admin, 1);
  const page = await openDevice(admin, `write-tags/${asset.id}`);
  await pressButton(page, 'Write tag');
  await presentNfcTag(page, UID);
  await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
  await pressButton(page, 'Done');

  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('tab', { name: 'NFC' }).click();
  await presentNfcTag(page, UID);

  await expect(page).toHaveURL(new RegExp(`/assets/${asset.id}$`));
  await expect(getVisibleText(page, /tag written/i)).toBeVisible();
});

test('acceptance 4: a read-back with another TID fails the write and saves no TID', async ({
  admin,
  openDevice,
}) => {
  const [asset] = await createAssets(admin, 1);
  const page = await openDevice(admin, 'reader');
  await startRfidBatch(page, [asset]);
  await page.evaluate(() => window.gearcallDev.reader.failNextWrite('tid_mismatch'));

  await setTriggerPressed(page, true);

  await expect(page.getByRole('alert')).toContainText('The write failed');
  expect(await getAsset(admin, asset)).toMatchObject({ rfid_epc: null, rfid_tid: null });
});

test('retrying a failed RFID write saves the EPC and TID and moves on', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  const page = await openDevice(admin, 'reader');
  await startRfidBatch(page, assets);
  await page.evaluate(() => window.gearcallDev.reader.failNextWrite());
  await pressButton(page, 'Write tag');

  await pressButton(page, 'Try again');

  await expectCurrentAsset(page, 'MH-0002');
  const { epc, tid } = await getPlacedTag(page);
  await expect
    .poll(() => getAsset(admin, assets[0]))
    .toMatchObject({ rfid_epc: epc, rfid_tid: tid });
});

test('the tag of another asset is written only after the user takes it over', async ({
  admin,
  openDevice,
}) => {
  const [asset, holder] = await createAssets(admin, 2);
  await setAssetEpc(admin, holder, BLANK_EPC);
  const page = await openDevice(admin, 'reader');
  await startRfidBatch(page, [asset]);
  await pressButton(page, 'Write tag');
  await expect(page.getByRole('alert')).toContainText('This tag belongs to MH-0002');
  expect((await getPlacedTag(page)).epc).toBe(BLANK_EPC);

  await pressButton(page, 'Take over');
  await expect(getVisibleText(page, 'Take the tag from MH-0002?')).toBeVisible();
  await pressButton(page, 'Take over');

  await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
  expect((await getAsset(admin, asset)).rfid_epc).toBe((await getPlacedTag(page)).epc);
  expect((await getAsset(admin, holder)).rfid_epc).toBeNull();
});

test('an NFC tag that is still held is not written for the next asset', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  const page = await openDevice(admin, `write-tags/${joinIds(assets)}`);
  await pressButton(page, 'Write tag');
  await presentNfcTag(page, UID);

  await presentNfcTag(page, UID);
  await expect(page.getByRole('alert')).toContainText('still the last item’s tag');
  await presentNfcTag(page, OTHER_UID);

  await expect(getVisibleText(page, '2 of 2 tagged')).toBeVisible();
  const url = await page.evaluate(uid => window.gearcallDev.nfc.getTagUrl(uid), UID);
  expect(url).toBe(admin.company.asset_link_prefix + assets[0].id);
});

test('after a restart, a batch resumes and an unsaved write reaches the server', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  const page = await openDevice(admin, `write-tags/${joinIds(assets)}`);
  await page.route('**/nfc-tag', route => route.abort());
  await pressButton(page, 'Write tag');
  await presentNfcTag(page, UID);
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();

  await waitForStorageWrites(page);
  await page.reload();
  await expectCurrentAsset(page, 'MH-0002');
  await page.unroute('**/nfc-tag');

  await expect.poll(() => getAsset(admin, assets[0])).toMatchObject({ nfc_uid: UID });
});

test('a tag written offline is counted in the banner and listed as pending', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  const page = await openDevice(admin, `write-tags/${joinIds(assets)}`);
  await pressButton(page, 'Write tag');
  await page.context().setOffline(true);
  await presentNfcTag(page, UID);

  await pressButton(page, 'Offline — 1 pending');

  await expect(getVisibleText(page, 'NFC tag written')).toBeVisible();
});

test('a tag save that is repeated after a lost response is in the history once', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  const page = await openDevice(admin, `write-tags/${joinIds(assets)}`);
  await page.route('**/nfc-tag', route => route.fetch().then(() => route.abort()), { times: 1 });
  const repeatedSave = page.waitForResponse('**/nfc-tag');

  await pressButton(page, 'Write tag');
  await presentNfcTag(page, UID);

  expect((await repeatedSave).status()).toBe(200);
  const sql = "SELECT FROM asset_history WHERE asset_id = $1 AND type = 'tag_written'";
  expect(await queryDatabase(sql, [assets[0].id])).toHaveLength(1);
});

test('a skipped asset can be written at the end of the batch', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, `write-tags/${joinIds(await createAssets(admin, 2))}`);
  await pressButton(page, /^Skip$/);
  await pressButton(page, 'Write tag');
  await presentNfcTag(page, UID);

  await pressButton(page, 'Retry skipped');

  await expectCurrentAsset(page, 'MH-0001');
});

test('a device without NFC offers only RFID', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);
  const page = await openDevice(admin, `find/${asset.id}`);
  await page.evaluate(() => window.gearcallDev.nfc.setAvailability('unsupported'));

  await pressButton(page, 'Write an RFID tag');

  await expectCurrentAsset(page, 'MH-0001');
  await expect(getVisibleText(page, 'NFC')).toHaveCount(0);
});
