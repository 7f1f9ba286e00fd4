import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { createClient } from './support/records';
import { chooseFile, downloadFile, importAssets } from './support/spreadsheets';

const STOCK = 'code;name;price;quantity\n00123;"Truss; 3 m";1.250,50;\n;XLR 10 m;1,50;6000\n';

test('a spreadsheet becomes assets and bulk stock', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'import/assets');
  await chooseFile(page, STOCK);
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, /00123 · .*1,250\.50 a day/)).toBeVisible();

  await pressButton(page, /^Import$/);

  await expect(getVisibleText(page, 'Import complete')).toBeVisible();
  expect((await admin.api.get('/models', {})).items).toMatchObject([
    { name: 'Truss; 3 m', day_rate: '1250.50' },
    { name: 'XLR 10 m', bulk_quantity: 6000 },
  ]);
});

test('a column with an unknown header can be mapped', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'import/clients');
  await chooseFile(page, 'Account,City\nBeacon Hall,Lisbon\n');
  await pressButton(page, /^Account Beacon Hall/);
  await pressButton(page, /^Name$/);
  await pressButton(page, 'Continue');

  await pressButton(page, /^Import$/);

  await pressButton(page, 'See clients');
  await expect(page.getByRole('button', { name: 'Beacon Hall Company · Lisbon' })).toBeVisible();
});

test('an error names its row and column until the file is fixed', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'import/assets');
  await chooseFile(page, 'Name,Price\nTruss,10\nClamp,free\n');
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Row 3 · Price')).toBeVisible();

  await chooseFile(page, 'Name,Price\nTruss,10\nClamp,0\n', 'Choose another file');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeVisible();
});

test('an ambiguous number is read with the chosen separator', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'import/assets');
  await chooseFile(page, 'Name;Price\nConsole;1.250\n');
  await pressButton(page, 'Continue');

  await page.getByText('Comma: 1.250,50').click();

  await expect(getVisibleText(page, /1,250\.00 a day/)).toBeVisible();
});

test('a file that is not UTF-8 is refused with the fix', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'import/assets');

  await chooseFile(page, Buffer.from('name\nCabeça\n', 'latin1'));

  await expect(getVisibleText(page, /save it as “CSV UTF-8”/)).toBeVisible();
});

test('an exported workbook has nothing new to import', async ({ admin, openDevice }) => {
  await importAssets(admin, STOCK);
  const page = await openDevice(admin, 'export');
  await pressButton(page, /^Assets With models/);
  const workbook = await downloadFile(page, 'Export');
  await page.goto('import/assets');

  await chooseFile(page, workbook);
  await pressButton(page, 'Continue');

  await expect(getVisibleText(page, 'This file has nothing new to add.')).toBeVisible();
});

test('clients export as CSV', async ({ admin, openDevice }) => {
  await createClient(admin, 'Beacon Hall');
  const page = await openDevice(admin, 'export');
  await pressButton(page, /^Clients Names/);
  await page.getByText('CSV', { exact: true }).click();

  const file = await downloadFile(page, 'Export');

  expect(file.toString()).toContain('\nBeacon Hall,Company,');
});

test('the client list exports from its menu', async ({ admin, openDevice }) => {
  await createClient(admin, 'Beacon Hall');
  const page = await openDevice(admin, 'clients');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Export to a spreadsheet');
  await page.getByText('CSV', { exact: true }).click();

  const file = await downloadFile(page, 'Export');

  expect(file.toString()).toContain('Beacon Hall');
});
