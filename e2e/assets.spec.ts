import { addMember, createCompany } from './support/accounts';
import { DESK_VIEWPORT } from './support/environment';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets } from './support/records';

const getAssetRow = (page, code: string) => page.getByRole('button', { name: new RegExp(code) });

test('acceptance 2: a batch in a folder shows and saves its DMX addresses', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin, 'assets');
  await pressButton(page, 'Add');
  await pressButton(page, 'New folder');
  await getField(page, 'Name').fill('Lighting');
  await pressButton(page, 'Save');
  await pressButton(page, 'Lighting');
  await pressButton(page, 'Register a batch');

  await getField(page, 'Model').fill('Spot 700 Profile');
  await getField(page, 'Quantity').fill('4');
  await getField(page, 'Code prefix').fill('MH-');
  await page.getByRole('switch', { name: 'DMX addresses' }).click();
  await getField(page, 'Footprint').fill('200');

  await expect(getVisibleText(page, /^\d+\/\d+$/)).toHaveText(['1/1', '1/201', '2/1', '2/201']);
  await pressButton(page, 'Save 4 items');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, /^MH-/)).toHaveText([
    'MH-0001 · DMX 1/1',
    'MH-0002 · DMX 1/201',
    'MH-0003 · DMX 2/1',
    'MH-0004 · DMX 2/201',
  ]);
});

test('acceptance 12: a search for an asset of another company returns nothing', async ({
  admin,
  openDevice,
}) => {
  await createAssets(admin, 1);
  await createAssets(await createCompany(), 1, { model: 'Hazer 1500', codePrefix: 'HZ-' });
  const page = await openDevice(admin, 'assets');
  await expect(getAssetRow(page, 'MH-0001')).toBeVisible();

  await page.getByRole('searchbox').fill('HZ-0001');

  await expect(getVisibleText(page, 'Nothing matches “HZ-0001”.')).toBeVisible();
});

test('an edit appears in the history with its old and new values', async ({
  admin,
  openDevice,
}) => {
  const [asset] = await createAssets(admin, 1);
  const page = await openDevice(admin, `assets/${asset.id}`);
  await pressButton(page, 'Edit');

  await getField(page, 'Code').fill('MH-0100');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Code: MH-0001 → MH-0100')).toBeVisible();
});

test('a long press selects assets that then move to a folder', async ({ admin, openDevice }) => {
  await createAssets(admin, 3);
  await admin.api.post('/folders', { body: { name: 'Lighting' } });
  const page = await openDevice(admin, 'assets');
  await expect(page.getByRole('button', { name: 'Lighting' })).toBeVisible();

  await getAssetRow(page, 'MH-0001').hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: 'MH-0002' }).click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Move to folder');
  await pressButton(page, 'Lighting');

  await expect(page.getByRole('button', { name: 'Lighting 2' })).toBeVisible();
});

test('a swipe on a row offers to move its asset', async ({ admin, openDevice }) => {
  await createAssets(admin, 1);
  const page = await openDevice(admin, 'assets');
  const row = await getAssetRow(page, 'MH-0001').boundingBox();

  await page.mouse.move(row.x + 300, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 100, row.y + 20, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Move', { exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Move 1 item to…' })).toBeVisible();
});

test('offline, an asset is found and sent to maintenance, which the server gets later', async ({
  admin,
  openDevice,
}) => {
  const [, asset] = await createAssets(admin, 3);
  const body = { model: 'Spot case', code: 'CASE-1', is_case: true };
  const page = await openDevice(admin, `assets/${(await admin.api.post('/assets', { body })).id}`);
  // A case reads as empty only once the device has its whole index.
  await expect(getVisibleText(page, 'This case is empty')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Assets' }).click();
  await expect(getAssetRow(page, 'MH-0003')).toBeVisible();

  await page.getByRole('searchbox').fill('0002');
  await expect(getAssetRow(page, 'MH-0003')).toBeHidden();
  await getAssetRow(page, 'MH-0002').click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Send to maintenance');
  await getField(page, 'What is wrong?').fill('Fan noise');
  await pressButton(page, 'Send to maintenance');
  await expect(page.getByRole('button', { name: 'Repaired' })).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => admin.api.get('/assets/{id}', { path: { id: asset.id } }))
    .toMatchObject({ status: 'maintenance', status_note: 'Fan noise' });
});

test('a deleted asset leaves the list', async ({ admin, openDevice }) => {
  await createAssets(admin, 1);
  const page = await openDevice(admin, 'assets');
  await getAssetRow(page, 'MH-0001').click();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'Your warehouse starts here')).toBeVisible();
});

test('the desk table sorts by a column', async ({ admin, openDevice }) => {
  await createAssets(admin, 1, { model: 'Wash', codePrefix: 'A-' });
  await createAssets(admin, 1, { model: 'Beam', codePrefix: 'B-' });
  const page = await openDevice(admin, 'assets', { viewport: DESK_VIEWPORT });

  await pressButton(page, 'Sort by Name');

  const getTop = async code => (await getAssetRow(page, code).boundingBox()).y;
  await expect.poll(async () => (await getTop('B-0001')) < (await getTop('A-0001'))).toBe(true);
});

test('a warehouse operator creates bulk stock without setting a price', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(await addMember(admin, 'warehouse'), 'assets');
  await pressButton(page, 'Add');
  await pressButton(page, 'Bulk stock');

  await expect(getField(page, 'Day rate')).not.toBeEditable();
  await getField(page, 'Name').fill('XLR 10 m');
  await getField(page, 'Quantity owned').fill('600');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, '600 owned')).toBeVisible();
});

test('the name of a bulk model is not announced as a new model', async ({ admin, openDevice }) => {
  await admin.api.post('/models', { body: { name: 'Half coupler', bulk_quantity: 600 } });
  const page = await openDevice(admin, 'assets/edit');
  const hint = getVisibleText(page, 'This name will be saved as a new model.');
  await getField(page, 'Model').fill('Half');
  await expect(hint).toBeVisible();

  await getField(page, 'Model').fill('Half coupler');

  await expect(hint).toBeHidden();
});

test('a link to Batch register tells a field operator that the role cannot open it', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(await addMember(admin, 'field'), 'assets/batch');

  await expect(getVisibleText(page, 'Your role can’t open this')).toBeVisible();
});
