import { addMember } from './support/accounts';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { createClient } from './support/records';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

test('a new client appears in the list after going back', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'clients');
  await pressButton(page, 'Create your first client');
  await getField(page, 'Name').fill('Beacon Hall');
  await getField(page, 'City').fill('Lisbon');
  await pressButton(page, 'Save');

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Beacon Hall Company · Lisbon' })).toBeVisible();
});

test('a search without a match can be cleared', async ({ admin, openDevice }) => {
  await createClient(admin, 'Beacon Hall');
  const page = await openDevice(admin, 'clients');
  await page.getByRole('searchbox').fill('zenith');
  await expect(getVisibleText(page, 'Nothing matches “zenith”.')).toBeVisible();

  await pressButton(page, 'Show all');

  await expect(getVisibleText(page, 'Beacon Hall')).toBeVisible();
});

test('leaving an edited form asks first', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'clients/edit');
  await getField(page, 'Name').fill('Beacon Hall');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(getField(page, 'Name')).toHaveValue('Beacon Hall');
});

test('an edit conflict keeps the input, and saving again keeps both edits', async ({
  admin,
  openDevice,
}) => {
  const { id, revision } = await createClient(admin, 'Beacon Hall');
  const page = await openDevice(admin, `clients/edit?id=${id}`);
  await getField(page, 'City').fill('Lisbon');
  const body = { kind: 'company', name: 'Beacon Concert Hall' };
  await admin.api.put('/clients/{id}', {
    path: { id },
    query: { expected_revision: revision },
    body,
  });

  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Someone else changed this')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Beacon Concert Hall');
  await pressButton(page, 'Save');

  await expect
    .poll(() => admin.api.get('/clients/{id}', { path: { id } }))
    .toMatchObject({ name: 'Beacon Concert Hall', city: 'Lisbon' });
});

test('a photo whose upload failed is kept for the retry', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'clients/edit');
  await getField(page, 'Name').fill('Beacon Hall');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.route('**/media', route => route.abort(), { times: 1 });
  await pressButton(page, 'Save');

  await pressButton(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'Beacon Hall' })).toBeVisible();
  const [client] = (await admin.api.get('/clients', {})).items;
  expect(client.photo_url).toMatch(/^\/media\//);
});

test('a field user is not offered to create a client', async ({ admin, openDevice }) => {
  const page = await openDevice(await addMember(admin, 'field'), 'clients');

  await expect(getVisibleText(page, 'No clients yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /client/ })).toHaveCount(0);
});
