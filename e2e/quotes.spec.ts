import type { Page } from '@playwright/test';

import { addMember, createCompany } from './support/accounts';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { approveQuote, createQuote, shareQuotePdf } from './support/quotes';
import { createAssets, createClient } from './support/records';

async function setDates(page: Page, startDate: string, endDate: string) {
  await pressButton(page, /Set the dates/);
  await getField(page, 'First day').fill(startDate);
  await getField(page, 'Last day').fill(endDate);
  await pressButton(page, 'Done');
}

test('acceptance 11: a field user opens a quote and its price fields are read-only', async ({
  admin,
  openDevice,
}) => {
  await createQuote(admin);
  const page = await openDevice(await addMember(admin, 'field'), 'quotes');

  await pressButton(page, /Harbour Arts Trust/);

  await expect(getField(page, 'Discount')).not.toBeEditable();
  await expect(getField(page, 'Tax')).not.toBeEditable();
  await pressButton(page, /Spot 700 Profile/);
  await expect(getField(page, 'Price per day')).toHaveValue('19.99');
  await expect(getField(page, 'Price per day')).not.toBeEditable();
  await expect(page.getByRole('button', { name: /^(Save|Done|Approve)$/ })).toHaveCount(0);
});

test('the total of 444.46 agrees in the editor, the API, the PDF and the receivable', async ({
  admin,
  openDevice,
}) => {
  await Promise.all([createClient(admin), createAssets(admin, 10)]);
  const page = await openDevice(admin, 'quotes');
  await pressButton(page, 'Create your first quote');
  await pressButton(page, /Choose a client/);
  await pressButton(page, /Harbour Arts Trust/);
  await setDates(page, '2100-06-01', '2100-06-03');
  await pressButton(page, 'Add line');
  await pressButton(page, /Spot 700 Profile/);
  await getField(page, 'Quantity').fill('7');
  await getField(page, 'Price per day').fill('19.99');
  await pressButton(page, 'Add to quote');
  await getField(page, 'Discount').fill('12.5');
  await getField(page, 'Tax').fill('21');
  await expect(getVisibleText(page, '$444.46')).toHaveCount(2);

  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Quote 0001' })).toBeVisible();
  expect((await admin.api.get('/quotes', {})).items).toMatchObject([{ total: '444.46' }]);

  expect((await shareQuotePdf(page)).html).toMatch(/Total<\/span[^$]*\$444\.46/);

  await pressButton(page, 'Approve');
  await pressButton(page, 'Approve');
  await pressButton(page, /444\.46 from the quote/);
  await expect(page.getByRole('button', { name: /^Quote 0001 Due .*444\.46/ })).toBeVisible();
});

test('a shortage names the competing event while the quantity is typed', async ({
  admin,
  openDevice,
}) => {
  await createAssets(admin, 10);
  await approveQuote(admin, await createQuote(admin, { name: 'Medical Congress' }));
  const page = await openDevice(admin, 'quote');
  await setDates(page, '2100-06-03', '2100-06-04');
  await pressButton(page, 'Add line');
  await pressButton(page, /Spot 700 Profile.*3 free/);

  await getField(page, 'Quantity').fill('5');

  await expect(page.getByRole('alert')).toContainText(
    /2 short.*7 are booked for Medical Congress/s
  );
});

test('sub-hiring the shortage clears it', async ({ admin, openDevice }) => {
  await createAssets(admin, 4);
  const page = await openDevice(admin, `quote/${(await createQuote(admin)).id}`);
  await pressButton(page, /Spot 700 Profile.*3 short/);

  await pressButton(page, 'Sub-hire');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /3 sub-hired.*4 free/ })).toBeVisible();
});

test('an approved quote that takes all the stock is not short against itself', async ({
  admin,
  openDevice,
}) => {
  await createAssets(admin, 7);
  const quote = await createQuote(admin);
  await approveQuote(admin, quote);

  const page = await openDevice(admin, `quote/${quote.id}`);

  await expect(page.getByRole('button', { name: /Spot 700 Profile.*7 free/ })).toBeVisible();
});

test('an edit conflict keeps the edited lines, and saving again keeps both edits', async ({
  admin,
  openDevice,
}) => {
  const quote = await createQuote(admin);
  const path = { id: quote.id };
  const page = await openDevice(admin, `quote/${quote.id}`);
  await pressButton(page, /Spot 700 Profile/);
  await getField(page, 'Quantity').fill('9');
  await pressButton(page, 'Done');
  const body = { ...quote, venue: 'Beacon Hall' };
  await admin.api.put('/quotes/{id}', { path, query: { expected_revision: quote.revision }, body });

  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Someone else changed this')).toBeVisible();
  await expect(getVisibleText(page, 'Beacon Hall')).toBeVisible();
  await pressButton(page, 'Save');

  await expect
    .poll(() => admin.api.get('/quotes/{id}', { path }))
    .toMatchObject({ venue: 'Beacon Hall', lines: [{ qty: 9 }] });
});

test('a Portuguese user adds a service with a decimal comma', async ({ openDevice }) => {
  const admin = await createCompany({ currency: 'BRL' });
  const { id } = await createQuote(admin, { lines: [], tax_percent: '0' });
  const page = await openDevice(admin, `quote/${id}`, { locale: 'pt-BR' });
  await pressButton(page, 'Adicionar serviço');
  await getField(page, 'Descrição').fill('Transporte');
  await getField(page, 'Preço por dia').fill('1.250,50');
  await pressButton(page, 'Adicionar ao orçamento');

  await pressButton(page, 'Salvar');

  await expect
    .poll(() => admin.api.get('/quotes/{id}', { path: { id } }))
    .toMatchObject({ total: '1250.50' });
});

test('duplicating a quote opens the copy as a draft', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, `quote/${(await createQuote(admin)).id}`);
  await pressButton(page, 'Mark sent');
  await expect(getVisibleText(page, /^Sent · /)).toBeVisible();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Duplicate');

  await expect(page.getByRole('heading', { name: 'Quote 0002' })).toBeVisible();
  await expect(getVisibleText(page, /^Draft · /)).toBeVisible();
});

test('a quote of 500 lines mounts only the lines near the screen', async ({
  admin,
  openDevice,
}) => {
  const lines = Array.from({ length: 500 }, (_, index) => ({
    description: `Crew shift ${index + 1}`,
    qty: 1,
    days: 1,
    unit_price: '10',
  }));
  const page = await openDevice(admin, `quote/${(await createQuote(admin, { lines })).id}`);

  const lineRows = page.getByRole('button', { name: /^Crew shift/ });

  await expect(lineRows.first()).toBeVisible();
  expect(await lineRows.count()).toBeLessThan(50);
});

test('an approved quote does not offer to go back to draft or sent', async ({
  admin,
  openDevice,
}) => {
  const quote = await createQuote(admin);
  await approveQuote(admin, quote);
  const page = await openDevice(admin, `quote/${quote.id}`);

  await pressButton(page, 'More actions');

  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Back to draft|Mark sent/ })).toHaveCount(0);
});
