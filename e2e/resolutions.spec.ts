import type { Page } from '@playwright/test';

import { addMember } from './support/accounts';
import { getAsset } from './support/assets';
import { runCheck, sendScans } from './support/checkRecords';
import { expectProgress, startDispatch } from './support/checks';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets, createEvent } from './support/records';

const HAZER = { model: 'Hazer 1500', codePrefix: 'HZ-' };

function openNotOnList(page: Page) {
  return page.getByRole('tab', { name: /^Not on list [1-9]/ }).click();
}

test('swap all counts the other units in place of the missing ones', async ({
  admin,
  openDevice,
}) => {
  const { check } = await startDispatch(admin, 2);
  await sendScans(admin, check.id, await createAssets(admin, 2));
  const page = await openDevice(admin, `checks/${check.id}`);
  await openNotOnList(page);
  await expect(getVisibleText(page, 'MH-0003 in place of MH-0001')).toBeVisible();

  await pressButton(page, 'Swap all');

  await expectProgress(page, 2, 2);
});

test('add puts a free item on the pick list and counts it', async ({ admin, openDevice }) => {
  const { check } = await startDispatch(admin, 1);
  await sendScans(admin, check.id, await createAssets(admin, 1, HAZER));
  const page = await openDevice(admin, `checks/${check.id}`);
  await openNotOnList(page);

  await pressButton(page, 'Add: HZ-0001');

  await expectProgress(page, 1, 2);
});

test('transfer counts an item that is out on another event', async ({ admin, openDevice }) => {
  const hazers = await createAssets(admin, 1, HAZER);
  const gala = await createEvent(admin, hazers, { name: 'Winter Gala' });
  await runCheck(admin, { kind: 'dispatch', event_id: gala.id }, hazers);
  const { check } = await startDispatch(admin, 1);
  await sendScans(admin, check.id, hazers);
  const page = await openDevice(admin, `checks/${check.id}`);
  await openNotOnList(page);
  await expect(getVisibleText(page, 'HZ-0001 · At Winter Gala')).toBeVisible();

  await pressButton(page, 'Transfer: HZ-0001');

  await expectProgress(page, 1, 2);
});

test('assigning an unknown tag stores it and counts the item', async ({ admin, openDevice }) => {
  const epc = 'E2801190A5021F80055817CA';
  const { assets, check } = await startDispatch(admin, 1);
  await sendScans(admin, check.id, [{ code: epc }], 'rfid');
  const page = await openDevice(admin, `checks/${check.id}`);
  await openNotOnList(page);

  await pressButton(page, /^Assign/);
  await pressButton(page, /MH-0001/);

  await expectProgress(page, 1, 1);
  expect((await getAsset(admin, assets[0])).rfid_epc).toBe(epc);
});

test('a field operator sees the reason and can only undo', async ({ admin, openDevice }) => {
  const { check } = await startDispatch(admin, 1);
  await sendScans(admin, check.id, await createAssets(admin, 1, HAZER));
  const page = await openDevice(await addMember(admin, 'field'), `checks/${check.id}`);
  await openNotOnList(page);

  await pressButton(page, /HZ-0001 · Not on the pick list/);
  await expect(page.getByRole('button', { name: /^Add/ })).toBeHidden();
  await pressButton(page, 'Undo scan');

  await expect(page.getByRole('tab', { name: 'Not on list 0' })).toBeVisible();
});
