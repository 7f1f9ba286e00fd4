import { randomUUID } from 'node:crypto';

import { addMember, type TestUser } from './support/accounts';
import { getAsset } from './support/assets';
import { runCheck, sendScans } from './support/checkRecords';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets, createEvent } from './support/records';

/** Three assets leave, and the return finishes with only `MH-0001`. */
async function finishIncompleteReturn(user: TestUser, model?: string) {
  const assets = await createAssets(user, 3, { model });
  const event = await createEvent(user, assets);
  await runCheck(user, { kind: 'dispatch', event_id: event.id }, assets);
  const check = await runCheck(user, { kind: 'return', event_id: event.id }, assets.slice(0, 1));
  return { assets, check };
}

test('a past check opens its report from the list', async ({ admin, openDevice }) => {
  await finishIncompleteReturn(admin);
  const page = await openDevice(admin, 'checks');

  await page.getByRole('tab', { name: 'Past' }).click();
  await pressButton(page, /Return.*2 missing/);

  await expect(getVisibleText(page, '2 items did not come back')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Find: MH-000[23]$/ })).toHaveCount(2);
});

test('marking as lost names the count and changes the status', async ({ admin, openDevice }) => {
  const { assets, check } = await finishIncompleteReturn(admin);
  const page = await openDevice(admin, `checks/${check.id}/report`);

  await pressButton(page, 'Mark as lost');
  await expect(getVisibleText(page, 'Mark 2 items as lost?')).toBeVisible();
  await pressButton(page, 'Mark as lost');

  await expect(getVisibleText(page, /^Lost$/)).toHaveCount(2);
  expect((await getAsset(admin, assets[2])).status).toBe('lost');
});

test('a field operator is not offered marking as lost', async ({ admin, openDevice }) => {
  const { check } = await finishIncompleteReturn(admin);

  const page = await openDevice(await addMember(admin, 'field'), `checks/${check.id}/report`);

  await expect(page.getByRole('button', { name: 'Share report' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark as lost' })).toBeHidden();
});

test('a late scan amends the report on screen', async ({ admin, openDevice }) => {
  const { assets, check } = await finishIncompleteReturn(admin);
  const page = await openDevice(admin, `checks/${check.id}/report`);
  await expect(getVisibleText(page, '2 items did not come back')).toBeVisible();

  await sendScans(admin, check.id, [assets[1]]);

  await expect(getVisibleText(page, '1 item did not come back')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Late scans' })).toBeVisible();
});

test('the PDF lists the missing items with their names as text', async ({ admin, openDevice }) => {
  const { check } = await finishIncompleteReturn(admin, 'Spot <b>700</b>');
  const page = await openDevice(admin, `checks/${check.id}/report`);

  await pressButton(page, 'Share report');

  const document = await page.waitForFunction(() => window.gearcallDev.documents.sharedPdfs[0]);
  await page.setContent((await document.jsonValue()).html);
  const missingTable = page.getByRole('table').filter({ hasText: 'Missing (2)' });
  await expect(missingTable.getByRole('row', { name: 'Spot <b>700</b> MH-0003' })).toBeVisible();
});

test('a bulk shortfall is reported as missing', async ({ admin, openDevice }) => {
  const { api } = admin;
  const model = await api.post('/models', { body: { name: 'XLR cable', bulk_quantity: 100 } });
  const event = await createEvent(admin);
  const models = [{ model_id: model.id, quantity: 40 }];
  await api.post('/events/{id}/pick-models', { path: { id: event.id }, body: { models } });
  async function countCables(kind, delta) {
    const { id } = await api.post('/checks', { body: { kind, event_id: event.id } });
    const body = { device_id: 'other', counts: [{ id: randomUUID(), model_id: model.id, delta }] };
    await api.post('/checks/{id}/bulk-counts', { path: { id }, body });
    return api.post('/checks/{id}/finish', { path: { id } });
  }
  await countCables('dispatch', 40);

  const page = await openDevice(admin, `checks/${(await countCables('return', 37)).id}/report`);

  await expect(getVisibleText(page, '3 items did not come back')).toBeVisible();
  await expect(getVisibleText(page, '37 of 40 checked')).toBeVisible();
});

test('damage reported at return appears in the report', async ({ admin, openDevice }) => {
  const assets = await createAssets(admin, 1);
  const event = await createEvent(admin, assets);
  await runCheck(admin, { kind: 'dispatch', event_id: event.id }, assets);
  const check = await admin.api.post('/checks', { body: { kind: 'return', event_id: event.id } });
  await sendScans(admin, check.id, assets);
  const page = await openDevice(admin, `checks/${check.id}`);
  await page.getByRole('tab', { name: 'Checked 1' }).click();

  await pressButton(page, /MH-0001/);
  await pressButton(page, 'Report damage');
  await getField(page, 'What is wrong?').fill('Fan noise');
  await pressButton(page, 'Send to maintenance');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish return');

  await expect(getVisibleText(page, 'MH-0001 · Fan noise')).toBeVisible();
  expect((await getAsset(admin, assets[0])).status).toBe('maintenance');
});
