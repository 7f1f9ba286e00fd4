import { addMember, type TestUser } from './support/accounts';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets } from './support/records';

function createFolder({ api }: TestUser, name: string, parentId?: string) {
  return api.post('/folders', { body: { name, parent_id: parentId } });
}

async function listFolders({ api }: TestUser) {
  return (await api.get('/folders', {})).items;
}

async function chooseFolderAction(page, action: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, action);
}

test('a renamed folder shows its new name', async ({ admin, openDevice }) => {
  const { id } = await createFolder(admin, 'Lights');
  const page = await openDevice(admin, `assets?folderId=${id}`);

  await chooseFolderAction(page, 'Rename or move folder');
  await getField(page, 'Name').fill('Lighting');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /^Lighting$/)).toBeVisible();
  expect(await listFolders(admin)).toMatchObject([{ name: 'Lighting' }]);
});

test('a folder can move into any folder but its own subtree', async ({ admin, openDevice }) => {
  const { id } = await createFolder(admin, 'Effects');
  await createFolder(admin, 'Hazers', id);
  await createFolder(admin, 'Lighting');
  const page = await openDevice(admin, `assets?folderId=${id}`);

  await chooseFolderAction(page, 'Rename or move folder');
  await pressButton(page, 'Inside: Top level');

  const picker = page.getByRole('dialog', { name: 'Choose a folder' });
  await expect(picker.getByText(/^(Effects|Hazers|Lighting)$/)).toHaveText(['Lighting']);
});

test('deleting an empty folder opens its parent', async ({ admin, openDevice }) => {
  const parent = await createFolder(admin, 'Lighting');
  const { id } = await createFolder(admin, 'Effects', parent.id);
  const page = await openDevice(admin, `assets?folderId=${id}`);

  await chooseFolderAction(page, 'Delete folder');
  await pressButton(page, 'Delete');

  await expect(page).toHaveURL(new RegExp(`folderId=${parent.id}`));
  expect(await listFolders(admin)).toMatchObject([{ name: 'Lighting' }]);
});

test('deleting a folder that has assets is rejected with the reason', async ({
  admin,
  openDevice,
}) => {
  const { id } = await createFolder(admin, 'Lighting');
  await createAssets(admin, 1, { folderId: id });
  const page = await openDevice(admin, `assets?folderId=${id}`);

  await chooseFolderAction(page, 'Delete folder');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('alert')).toContainText('This folder has assets.');
  expect(await listFolders(admin)).toHaveLength(1);
});

test('a warehouse operator is offered no folder action', async ({ admin, openDevice }) => {
  const { id } = await createFolder(admin, 'Lighting');
  const page = await openDevice(await addMember(admin, 'warehouse'), `assets?folderId=${id}`);

  await pressButton(page, 'More actions');

  const menu = page.getByRole('dialog');
  await expect(menu.getByRole('button', { name: 'Models' })).toBeVisible();
  await expect(menu.getByRole('button', { name: /folder/ })).toHaveCount(0);
});
