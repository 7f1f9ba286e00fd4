import { DESK_VIEWPORT } from './support/environment';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets, createClient, createEvent } from './support/records';

test('search from Home lists matches of each kind', async ({ admin, openDevice }) => {
  await createEvent(admin, await createAssets(admin, 1, { model: 'Harbour flood' }));
  const page = await openDevice(admin);
  await pressButton(page, 'Search');

  await page.getByRole('searchbox').fill('harbour');

  for (const name of [/^Harbour flood MH-0001/, /^Harbour Arts Trust/, /^Harbour Jazz Festival/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('search from the sidebar opens the chosen record', async ({ admin, openDevice }) => {
  const client = await createClient(admin, 'Beacon Hall');
  const page = await openDevice(admin, 'reports', { viewport: DESK_VIEWPORT });
  await page.getByRole('link', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('beacon');

  await pressButton(page, /^Beacon Hall/);

  await expect(page).toHaveURL(new RegExp(`/clients/${client.id}$`));
});

test('a search without a match names the query', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'search');

  await page.getByRole('searchbox').fill('zenith');

  await expect(getVisibleText(page, 'Nothing matches “zenith”.')).toBeVisible();
});

test('search finds assets without a connection', async ({ admin, openDevice }) => {
  const body = { model: 'Spot case', code: 'CASE-1', is_case: true };
  const page = await openDevice(admin, `assets/${(await admin.api.post('/assets', { body })).id}`);
  // A case reads as empty only once the device has its whole index.
  await expect(getVisibleText(page, 'This case is empty')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Back');
  await pressButton(page, 'Search');

  await page.getByRole('searchbox').fill('spot');

  await expect(page.getByRole('button', { name: /^Spot case CASE-1/ })).toBeVisible();
  await expect(getVisibleText(page, 'only assets are searched')).toBeVisible();
});
