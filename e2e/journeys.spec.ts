// Whole jobs, driven through the screens from start to end.

import { addMember, createEmail, PASSWORD } from './support/accounts';
import { expectProgress, scanLabels } from './support/checks';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { createAssets } from './support/records';

const EMPTY_LIST_ACTIONS = {
  assets: 'Create your first asset',
  models: 'Create your first model',
  events: 'Create your first event',
  clients: 'Create your first client',
  quotes: 'Create your first quote',
  finance: 'Create your first entry',
  staff: 'Create your first staff member',
  fleet: 'Create your first vehicle',
  users: 'Create your first invite',
  portals: 'Create your first portal',
  checks: 'Start an inventory',
};

test.describe.configure({ timeout: 240_000 });

async function confirm(page, name) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function finishCheck(page, kind) {
  await pressButton(page, 'Finish');
  await confirm(page, `Finish ${kind}`);
}

async function createClientInPicker(page, name) {
  await pressButton(page, 'New client');
  await getField(page, 'Name').fill(name);
  await confirm(page, 'Save');
}

test('acceptance 1: a new user signs up and creates a company, and every list is empty', async ({
  page,
}) => {
  await page.goto('');
  await page.getByRole('link', { name: 'Create a company' }).click();
  await getField(page, 'Company name').fill('Southside Sound');
  await getField(page, 'Your name').fill('Company admin');
  await getField(page, 'Email').fill(createEmail());
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Create company');
  await expect(page.getByRole('heading', { name: 'Southside Sound' })).toBeVisible();

  for (const [path, name] of Object.entries(EMPTY_LIST_ACTIONS)) {
    await page.goto(path);
    await expect(page.getByRole('button', { name }).last()).toBeVisible();
  }
});

test('a batch is dispatched from two windows of one browser, and the return reports what is missing', async ({
  admin,
  openDevice,
}) => {
  const assets = ['MH-0001', 'MH-0002', 'MH-0003', 'MH-0004'].map(code => ({ code }));
  const page = await openDevice(admin, 'assets');
  await pressButton(page, 'Register a batch');
  await getField(page, 'Model').fill('Spot 700 Profile');
  await getField(page, 'Quantity').fill('4');
  await getField(page, 'Code prefix').fill('MH-');
  await pressButton(page, 'Save 4 items');
  await pressButton(page, 'Done');

  await page.getByRole('tab', { name: 'Events' }).click();
  await pressButton(page, 'Create your first event');
  await getField(page, 'Event name').fill('Winter Gala');
  await pressButton(page, 'Client: Choose');
  await createClientInPicker(page, 'Grand Atlantic Hotel');
  await expect(page.getByRole('button', { name: 'Client: Grand Atlantic Hotel' })).toBeVisible();
  await pressButton(page, 'Save');
  await pressButton(page, 'Build the pick list');
  await pressButton(page, 'Add your first items');
  await pressButton(page, /By model and quantity/);
  await pressButton(page, /Spot 700 Profile/);
  await getField(page, 'Units to add').fill('4');
  await pressButton(page, 'Add to pick list');
  await expect(getVisibleText(page, '4 to leave')).toBeVisible();
  await pressButton(page, 'Back');
  const eventUrl = page.url();

  await pressButton(page, 'Start dispatch check');
  const secondWindow = await page.context().newPage();
  await secondWindow.goto(eventUrl);
  await pressButton(secondWindow, 'Join dispatch check');
  await scanLabels(secondWindow, assets.slice(2));
  await scanLabels(page, assets.slice(0, 2));
  await expectProgress(page, 4, 4);
  await expectProgress(secondWindow, 4, 4);
  await finishCheck(page, 'dispatch');
  await expect(secondWindow.getByRole('heading', { name: 'Dispatch finished' })).toBeVisible();

  await page.goto(eventUrl);
  await pressButton(page, 'Start return check');
  await scanLabels(page, assets.slice(0, 3));
  await finishCheck(page, 'return');

  await expect(getVisibleText(page, '1 item did not come back')).toBeVisible();
  await expect(getVisibleText(page, 'MH-0004')).toBeVisible();
});

test('an invited sales user quotes a job that goes out, comes back, is paid and is closed', async ({
  admin,
  openDevice,
  page: sales,
}) => {
  const assets = await createAssets(admin, 2);
  const email = createEmail();
  const office = await openDevice(admin, 'users');
  await pressButton(office, 'Create your first invite');
  await getField(office, 'Email').fill(email);
  await office.getByRole('radio', { name: 'Commercial' }).click();
  await pressButton(office, 'Send invite');

  const mail = await waitForMail(email);
  await sales.goto(mail.link);
  await getField(sales, 'Invite code').fill(mail.code);
  await pressButton(sales, 'Continue');
  await getField(sales, 'Your name').fill('Sales desk');
  await getField(sales, 'Password').fill(PASSWORD);
  await pressButton(sales, 'Accept invite');

  await sales.getByRole('tab', { name: 'More' }).click();
  await pressButton(sales, 'Quotes');
  await pressButton(sales, 'Create your first quote');
  await pressButton(sales, /Choose a client/);
  await createClientInPicker(sales, 'Harbour Arts Trust');
  await pressButton(sales, /Set the dates/);
  await getField(sales, 'First day').fill('2100-06-01');
  await getField(sales, 'Last day').fill('2100-06-01');
  await pressButton(sales, 'Done');
  await pressButton(sales, 'Add line');
  await pressButton(sales, /Spot 700 Profile/);
  await getField(sales, 'Quantity').fill('2');
  await getField(sales, 'Price per day').fill('85');
  await pressButton(sales, 'Add to quote');
  await pressButton(sales, 'Save');
  await pressButton(sales, 'Approve');
  await confirm(sales, 'Approve');
  await expect(sales).toHaveURL(/\/events\//);
  const eventUrl = sales.url();

  const warehouse = await openDevice(await addMember(admin, 'warehouse'));
  for (const kind of ['dispatch', 'return']) {
    await warehouse.goto(eventUrl);
    await pressButton(warehouse, `Start ${kind} check`);
    await scanLabels(warehouse, assets);
    await finishCheck(warehouse, kind);
    await expect(warehouse).toHaveURL(/\/report$/);
  }

  const finance = await openDevice(await addMember(admin, 'finance'), eventUrl);
  await pressButton(finance, /170\.00 from the quote/);
  await pressButton(finance, 'Mark Quote 0001 as paid');

  await pressButton(sales, 'Close event');
  await confirm(sales, 'Close event');

  await expect
    .poll(async () => (await admin.api.get('/events', {})).items)
    .toMatchObject([{ status: 'closed' }]);
  await expect
    .poll(async () => (await admin.api.get('/finance/entries', {})).items)
    .toMatchObject([{ amount: '170.00', paid: true }]);
});
