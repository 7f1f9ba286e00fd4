// Sorting and bulk actions in the desk's tables.

import type { Page } from '@playwright/test';

import { addMember, type TestUser } from './support/accounts';
import { moveAssets } from './support/assets';
import { DESK_VIEWPORT } from './support/environment';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { createQuote } from './support/quotes';
import { createAssets, createClient, createEvent } from './support/records';

const DESK = { viewport: DESK_VIEWPORT };
/** More than the 50 of one page. */
const CLIENT_COUNT = 60;

/** Creates `Client 10`, `Client 11` and so on. */
async function createClients(user: TestUser, count: number) {
  for (let index = 0; index < count; index += 1) {
    await createClient(user, `Client ${10 + index}`);
  }
}

/** Returns the name of the topmost row. A list recycles rows, so the document's order differs. */
function getFirstRowName(page: Page) {
  return page.getByRole('checkbox', { name: /^Select (?!all)/ }).evaluateAll(checkboxes => {
    const getTop = element => element.getBoundingClientRect().top;
    const [first] = checkboxes.sort((left, right) => getTop(left) - getTop(right));
    return first?.ariaLabel.replace('Select ', '');
  });
}

function selectAll(page: Page) {
  return page.getByRole('checkbox', { name: 'Select all' }).click();
}

test('a column sorts the records of every page', async ({ admin, openDevice }) => {
  await createClients(admin, CLIENT_COUNT);
  const page = await openDevice(admin, 'clients', DESK);

  await pressButton(page, 'Name, sorted ascending');

  await expect.poll(() => getFirstRowName(page)).toBe('Client 69');
});

test('a new sort returns to the top from the last page', async ({ admin, openDevice }) => {
  await createClients(admin, CLIENT_COUNT);
  const page = await openDevice(admin, 'clients?sort=-name', DESK);
  await getVisibleText(page, 'Client 69').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, 'Client 10')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await pressButton(page, 'Name, sorted descending');

  await expect.poll(() => getFirstRowName(page)).toBe('Client 10');
  await expect(getVisibleText(page, 'Client 10')).toBeInViewport();
});

test('the sort and the filter survive Back and a reload', async ({ admin, openDevice }) => {
  await createClients(admin, 2);
  const page = await openDevice(admin, 'clients', DESK);
  await page.getByRole('checkbox', { name: 'Company' }).click();
  await pressButton(page, 'Name, sorted ascending');
  await pressButton(page, /^Client 10/);
  await expect(page.getByRole('heading', { name: 'Client 10' })).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL(/clients\?kind=company&sort=-name$/);
  await page.reload();

  await expect.poll(() => getFirstRowName(page)).toBe('Client 11');
  await expect(page.getByRole('checkbox', { name: 'Company' })).toBeChecked();
});

test('a link with an unknown sort and filter shows the whole list', async ({
  admin,
  openDevice,
}) => {
  await createClients(admin, 2);

  const page = await openDevice(admin, 'clients?sort=notes&kind=robot', DESK);

  await expect.poll(() => getFirstRowName(page)).toBe('Client 10');
});

test('Enter sorts by a column, which keeps the focus and names the order', async ({
  admin,
  openDevice,
}) => {
  await createClients(admin, 2);
  const page = await openDevice(admin, 'clients', DESK);

  await page.getByRole('button', { name: 'Name, sorted ascending' }).press('Enter');

  await expect.poll(() => getFirstRowName(page)).toBe('Client 11');
  await expect(page.getByRole('button', { name: 'Name, sorted descending' })).toBeFocused();
});

test('Select all deactivates the clients of every page', async ({ admin, openDevice }) => {
  await createClients(admin, CLIENT_COUNT);
  const page = await openDevice(await addMember(admin, 'commercial'), 'clients', DESK);
  await selectAll(page);
  await expect(getVisibleText(page, '60 selected')).toBeVisible();

  await pressButton(page, 'Deactivate');

  await expect(getVisibleText(page, '60 deactivated')).toBeVisible({ timeout: 30_000 });
  expect((await admin.api.get('/clients', { query: { active: true } })).items).toEqual([]);
});

test('deleting clients names the one in use and keeps it selected', async ({
  admin,
  openDevice,
}) => {
  await createClients(admin, 2);
  await createEvent(admin);
  const page = await openDevice(admin, 'clients', DESK);
  await selectAll(page);
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'Delete 3 clients?')).toBeVisible();

  await pressButton(page, 'Delete');

  await expect(page.getByRole('dialog', { name: '1 didn’t go through' })).toContainText(
    'Harbour Arts Trust'
  );
  await pressButton(page, 'Done');
  await expect(page.getByRole('checkbox', { name: 'Select Harbour Arts Trust' })).toBeChecked();
  expect((await admin.api.get('/clients', {})).items).toHaveLength(1);
});

test('a bulk action does not overwrite a change that the list has not shown', async ({
  admin,
  openDevice,
}) => {
  const { id, revision } = await createClient(admin, 'Old name');
  const page = await openDevice(admin, 'clients', DESK);
  await selectAll(page);
  await page.route(/\/clients\?.*sort=/, route => route.abort());
  await admin.api.put('/clients/{id}', {
    path: { id },
    query: { expected_revision: revision },
    body: { kind: 'company', name: 'New name' },
  });

  await pressButton(page, 'Deactivate');

  await expect(page.getByRole('dialog')).toContainText('Old name');
  expect(await admin.api.get('/clients/{id}', { path: { id } })).toMatchObject({
    name: 'New name',
    active: true,
  });
});

test('choosing a view of Events ends the search', async ({ admin, openDevice }) => {
  await createEvent(admin);
  const page = await openDevice(admin, 'events', DESK);
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();

  await page.getByRole('tab', { name: 'Agenda' }).click();

  await expect.poll(() => getFirstRowName(page)).toBe('Harbour Jazz Festival');
});

test('a role without a bulk action has no checkboxes', async ({ admin, openDevice }) => {
  await createClients(admin, 1);

  const page = await openDevice(await addMember(admin, 'field'), 'clients', DESK);

  await expect(getVisibleText(page, 'Client 10')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Select/ })).toHaveCount(0);
});

test('a finance user marks the selected entries as paid', async ({ admin, openDevice }) => {
  for (const description of ['Deposit', 'Balance', 'Extras']) {
    const body = { kind: 'receivable', description, amount: '100', due_date: '2100-03-01' };
    await admin.api.post('/finance/entries', { body });
  }
  const page = await openDevice(await addMember(admin, 'finance'), 'finance', DESK);
  await page.getByRole('checkbox', { name: 'Select Deposit' }).press('Space');
  await page.getByRole('checkbox', { name: 'Select Balance' }).click();

  await pressButton(page, 'Mark paid');

  await expect(getVisibleText(page, '2 marked as paid')).toBeVisible();
  const { items } = await admin.api.get('/finance/entries', { query: { paid: false } });
  expect(items).toMatchObject([{ description: 'Extras' }]);
});

test('Delete drafts keeps a selected quote that was sent', async ({ admin, openDevice }) => {
  await createQuote(admin);
  const { id } = await createQuote(admin);
  await admin.api.post('/quotes/{id}/status', { path: { id }, body: { status: 'sent' } });
  const page = await openDevice(admin, 'quotes', DESK);
  await selectAll(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete drafts');
  await expect(getVisibleText(page, 'Delete 1 draft?')).toBeVisible();

  await pressButton(page, 'Delete drafts');

  await expect(getVisibleText(page, '1 deleted')).toBeVisible();
  expect((await admin.api.get('/quotes', {})).items).toMatchObject([{ id }]);
});

test('cancelling events leaves the one that has gear out', async ({ admin, openDevice }) => {
  await createEvent(admin, [], { name: 'Gala' });
  const tour = await createEvent(admin, [], { name: 'Tour' });
  await moveAssets(admin, await createAssets(admin, 1), 'event', tour.id);
  const page = await openDevice(admin, 'events', DESK);
  await selectAll(page);
  await pressButton(page, 'Cancel events');
  await expect(getVisibleText(page, 'Cancel 2 events?')).toBeVisible();

  await pressButton(page, 'Cancel events');

  await expect(page.getByRole('dialog', { name: '1 didn’t go through' })).toContainText('Tour');
  const { items } = await admin.api.get('/events', { query: { status: 'cancelled' } });
  expect(items).toMatchObject([{ name: 'Gala' }]);
});

test('a warehouse user deactivates a model without changing its rate', async ({
  admin,
  openDevice,
}) => {
  await admin.api.post('/models', { body: { name: 'Hazer', day_rate: '19.99', weight_kg: '7.5' } });
  const page = await openDevice(await addMember(admin, 'warehouse'), 'models', DESK);
  await selectAll(page);

  await pressButton(page, 'Deactivate');

  await expect(getVisibleText(page, '1 deactivated')).toBeVisible();
  const { items } = await admin.api.get('/models', {});
  expect(items).toMatchObject([{ active: false, day_rate: '19.99', weight_kg: '7.5' }]);
});

test('an admin deletes the selected vehicle', async ({ admin, openDevice }) => {
  for (const plate of ['A-1', 'B-2']) {
    await admin.api.post('/vehicles', { body: { plate, capacity_kg: 900 } });
  }
  const page = await openDevice(admin, 'fleet', DESK);
  await page.getByRole('checkbox', { name: 'Select A-1' }).click();
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'Delete 1 vehicle?')).toBeVisible();

  await pressButton(page, 'Delete');

  await expect.poll(() => getFirstRowName(page)).toBe('B-2');
});

test('deactivating all users leaves the admin who does it', async ({ admin, openDevice }) => {
  await addMember(admin, 'field');
  const page = await openDevice(admin, 'users', DESK);
  await selectAll(page);
  await pressButton(page, 'Deactivate');
  await expect(getVisibleText(page, 'Deactivate 1 user?')).toBeVisible();

  await pressButton(page, 'Deactivate');

  await expect(getVisibleText(page, '1 active user')).toBeVisible();
});
