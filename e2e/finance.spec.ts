import type { Schema } from '../src/lib/api/types';
import { addMember, createCompany, type TestUser } from './support/accounts';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { createEvent } from './support/records';

function createEntry({ api }: TestUser, fields: Partial<Schema<'FinanceEntryInput'>> = {}) {
  const body = {
    kind: 'receivable',
    description: 'Deposit',
    amount: '100',
    due_date: '2100-03-01',
    ...fields,
  };
  return api.post('/finance/entries', { body });
}

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a due date of 1 March shows as 1 March in ${timeZone}`, async ({ openDevice }) => {
    const admin = await createCompany({ time_zone: timeZone });
    const page = await openDevice(admin, 'finance', { timezoneId: timeZone });
    await pressButton(page, 'Create your first entry');
    await getField(page, 'Amount').fill('100');
    await getField(page, 'Due date').fill('2100-03-01');

    await pressButton(page, 'Save');

    await expect(getVisibleText(page, 'Due 1 Mar 2100')).toBeVisible();
    const { items } = await admin.api.get('/finance/entries', {});
    expect(items).toMatchObject([{ due_date: '2100-03-01' }]);
  });
}

test('marking an overdue entry as paid clears the overdue total, and can be undone', async ({
  admin,
  openDevice,
}) => {
  await createEntry(admin, { due_date: '2020-03-01' });
  const page = await openDevice(await addMember(admin, 'finance'), 'finance');
  const overdueTotal = getVisibleText(page, '100.00 overdue');
  await expect(overdueTotal).toBeVisible();

  await pressButton(page, 'Mark Deposit as paid');
  await expect(overdueTotal).toBeHidden();

  await pressButton(page, 'Undo');
  await expect(overdueTotal).toBeVisible();
});

test('a payable added on an event lowers its margin', async ({ admin, openDevice }) => {
  const event = await createEvent(admin);
  await createEntry(admin, { event_id: event.id });
  const page = await openDevice(admin, `events/${event.id}`);
  await pressButton(page, 'Add entry');
  await getVisibleText(page, 'Payable').click();
  await getField(page, 'Amount').fill('35.50');

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, '$64.50')).toBeVisible();
});

test('a commercial user reads an entry but is not offered to change it', async ({
  admin,
  openDevice,
}) => {
  await createEntry(admin);
  const page = await openDevice(await addMember(admin, 'commercial'), 'finance');

  await pressButton(page, /^Deposit/);

  await expect(getVisibleText(page, 'No event')).toBeVisible();
  await expect(page.getByRole('button', { name: /Save|as paid/ })).toHaveCount(0);
});
