import type { APIRequestContext } from '@playwright/test';

import { expectProgress, startDispatch } from './support/checks';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';

const EPC = '3005FB63AC1F3841EC880467';

/** Posts a read of `EPC` as an Impinj R700 does, and returns the status. */
async function postRead(request: APIRequestContext, { username, password }) {
  const response = await request.post('/portal-reads', {
    headers: { Authorization: `Basic ${btoa(`${username}:${password}`)}` },
    data: [{ timestamp: new Date().toISOString(), tagInventoryEvent: { epcHex: EPC } }],
  });
  return response.status();
}

test('a new portal shows a credential that works until it is revoked', async ({
  admin,
  openDevice,
  request,
}) => {
  const page = await openDevice(admin, 'portals');
  await pressButton(page, 'Create your first portal');
  await getField(page, 'Name').fill('Dock 1');
  await pressButton(page, 'Save');
  const credential = {
    username: await page.getByTestId('portal-username').innerText(),
    password: await page.getByTestId('portal-password').innerText(),
  };
  await pressButton(page, 'Done');
  expect(await postRead(request, credential)).toBe(200);

  await pressButton(page, /^Dock 1/);
  await pressButton(page, 'Revoke password');
  await pressButton(page, 'Revoke password');

  await expect(getVisibleText(page, 'Revoked')).toBeVisible();
  expect(await postRead(request, credential)).toBe(401);
});

test('the reads of an attached portal count on screen', async ({ admin, openDevice, request }) => {
  const { assets, check } = await startDispatch(admin, 2);
  const path = { id: assets[0].id };
  await admin.api.put('/assets/{id}/rfid-tag', { path, body: { rfid_epc: EPC } });
  const credential = await admin.api.post('/portals', { body: { name: 'Dock 1' } });
  const page = await openDevice(admin, `checks/${check.id}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Portals');
  await pressButton(page, 'Attach: Dock 1');
  await expect(getVisibleText(page, 'Counting in this check')).toBeVisible();
  await pressButton(page, 'Close');

  await postRead(request, credential);

  await expectProgress(page, 1, 2);
});
