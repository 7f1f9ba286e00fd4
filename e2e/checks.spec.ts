import { randomUUID } from 'node:crypto';

import { addMember, queryDatabase } from './support/accounts';
import { expectProgress, scanLabels, startDispatch } from './support/checks';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets, createEvent } from './support/records';

test('acceptance 5: two devices that scan 6 items each with 2 overlaps both show 10/10', async ({
  admin,
  openDevice,
}) => {
  const { assets, check } = await startDispatch(admin, 10);
  const first = await openDevice(admin, `checks/${check.id}`);
  const second = await openDevice(await addMember(admin, 'field'), `checks/${check.id}`);

  await Promise.all([scanLabels(first, assets.slice(0, 6)), scanLabels(second, assets.slice(4))]);

  await expectProgress(first, 10, 10);
  await expectProgress(second, 10, 10);
  expect(
    await queryDatabase('SELECT FROM check_scans WHERE check_id = $1', [check.id])
  ).toHaveLength(10);
});

test('acceptance 6: an asset that is not on the pick list warns and is not counted', async ({
  admin,
  openDevice,
}) => {
  const { assets, check } = await startDispatch(admin, 3);
  const unlisted = await createAssets(admin, 1, { model: 'Hazer 1500', codePrefix: 'HZ-' });
  const page = await openDevice(admin, `checks/${check.id}`);

  await scanLabels(page, [assets[0], ...unlisted]);

  await expect(page.getByRole('alert')).toContainText(/Not on the pick list.*Hazer 1500/);
  await expect(page.getByRole('tab', { name: 'Not on list 1' })).toBeVisible();
  await expectProgress(page, 1, 3);
});

test('acceptance 7: a return with 8 of 10 scanned reports 2 missing items, still at the event', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 10);
  const event = await createEvent(admin, assets);
  const at = new Date().toISOString();
  const moves = assets.map(({ id }) => ({
    id: randomUUID(),
    asset_id: id,
    status: 'event',
    event_id: event.id,
    at,
  }));
  await admin.api.post('/assets/moves', { body: { moves } });
  const check = await admin.api.post('/checks', { body: { kind: 'return', event_id: event.id } });
  const page = await openDevice(admin, `checks/${check.id}`);
  await scanLabels(page, assets.slice(0, 8));

  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish return');

  await expect(getVisibleText(page, '2 items did not come back')).toBeVisible();
  await expect(getVisibleText(page, 'MH-0009')).toBeVisible();
  await expect(getVisibleText(page, 'MH-0010')).toBeVisible();
  const { items } = await admin.api.get('/assets', { query: { status: 'event' } });
  expect(items.map(asset => asset.code)).toEqual(['MH-0009', 'MH-0010']);
});

test('a scanned case counts its contents only after "Count all"', async ({ admin, openDevice }) => {
  const [flightCase] = await createAssets(admin, 1, { model: 'Spot case', codePrefix: 'CASE-' });
  const contents = await createAssets(admin, 4);
  await queryDatabase(
    `UPDATE assets SET is_case = (id = $1), parent_case_id = nullif($1, id) WHERE id = ANY ($2)`,
    [flightCase.id, [flightCase, ...contents].map(asset => asset.id)]
  );
  const event = await createEvent(admin, [flightCase]);
  const check = await admin.api.post('/checks', { body: { kind: 'dispatch', event_id: event.id } });
  const page = await openDevice(admin, `checks/${check.id}`);

  await scanLabels(page, [flightCase]);
  await expectProgress(page, 1, 5);
  await pressButton(page, 'Count all 4 inside');

  await expectProgress(page, 5, 5);
  await expect
    .poll(() => queryDatabase('SELECT FROM check_scans WHERE via_case_id = $1', [flightCase.id]))
    .toHaveLength(4);
});

test('the bulk counts of two operators add up', async ({ admin, openDevice }) => {
  const model = await admin.api.post('/models', { body: { name: 'XLR 10 m', bulk_quantity: 100 } });
  const event = await createEvent(admin);
  await admin.api.post('/events/{id}/pick-models', {
    path: { id: event.id },
    body: { models: [{ model_id: model.id, quantity: 40 }] },
  });
  const check = await admin.api.post('/checks', { body: { kind: 'dispatch', event_id: event.id } });
  const first = await openDevice(admin, `checks/${check.id}`);
  const second = await openDevice(admin, `checks/${check.id}`);

  await pressButton(first, 'Type a quantity of XLR 10 m');
  await getField(first, 'Quantity').fill('36');
  await pressButton(second, 'One more XLR 10 m');
  await pressButton(first, /^Add$/);

  await expectProgress(first, 37, 40);
  await expectProgress(second, 37, 40);
});

test('cancelling a check closes it on the other device', async ({ admin, openDevice }) => {
  const { check } = await startDispatch(admin, 2);
  const first = await openDevice(admin, `checks/${check.id}`);
  const second = await openDevice(admin, `checks/${check.id}`);

  await pressButton(first, 'More actions');
  await pressButton(first, 'Cancel check');
  await expect(getVisibleText(first, 'Cancel this check?')).toBeVisible();
  await pressButton(first, 'Cancel check');

  await expect(getVisibleText(second, 'This check was cancelled')).toBeVisible();
});

test('finishing warns about a participant who is disconnected', async ({ admin, openDevice }) => {
  const { check } = await startDispatch(admin, 2);
  const operator = await addMember(admin, 'field', 'Field operator');
  await operator.api.post('/checks/{id}/presence', {
    path: { id: check.id },
    body: { device_id: 'dock' },
  });
  await queryDatabase(
    `UPDATE check_participants SET last_seen_at = now() - interval '5 minutes' WHERE check_id = $1`,
    [check.id]
  );
  const page = await openDevice(admin, `checks/${check.id}`);

  await pressButton(page, 'Finish');

  await expect(
    getVisibleText(page, 'Field operator may have scans that have not arrived')
  ).toBeVisible();
});

test('a reader that drops shows Reconnecting, and the session counts on afterwards', async ({
  admin,
  openDevice,
}) => {
  const { assets, check } = await startDispatch(admin, 2);
  const tags = assets.map((asset, index) => ({
    id: asset.id,
    epc: `3074257BF7194E400000000${index}`,
  }));
  for (const { id, epc } of tags) {
    await queryDatabase('UPDATE assets SET rfid_epc = $2 WHERE id = $1', [id, epc]);
  }
  const page = await openDevice(admin, `checks/${check.id}`);
  await pressButton(page, 'No reader connected');
  await pressButton(page, 'Pair a reader');
  await pressButton(page, 'Simulated handheld');
  await pressButton(page, 'Back');
  await page.evaluate(tag => window.gearcallDev.reader.setTags([tag]), tags[0]);
  await pressButton(page, 'Read tags');
  await expectProgress(page, 1, 2);

  await page.evaluate(() => {
    window.gearcallDev.reader.setReachable(false);
    window.gearcallDev.reader.dropLink();
  });
  await expect(getVisibleText(page, /Reconnecting… try \d of 3/)).toBeVisible();
  await page.evaluate(value => {
    window.gearcallDev.reader.setTags(value);
    window.gearcallDev.reader.setReachable(true);
  }, tags);

  await expectProgress(page, 2, 2);
});
