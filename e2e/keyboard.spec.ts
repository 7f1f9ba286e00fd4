import { DESK_VIEWPORT } from './support/environment';
import { expect, getVisibleText, test } from './support/fixtures';
import { createClient } from './support/records';

const DESK = { viewport: DESK_VIEWPORT };

test('Enter follows a sidebar link', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, '', DESK);

  await page.getByRole('link', { name: 'Quotes' }).press('Enter');

  await expect(getVisibleText(page, 'No quotes yet')).toBeVisible();
});

test('Space toggles a filter chip', async ({ admin, openDevice }) => {
  await createClient(admin);
  const page = await openDevice(admin, 'clients', DESK);
  const chip = page.getByRole('checkbox', { name: 'Individual' });

  await chip.press('Space');

  await expect(chip).toBeChecked();
});

test('Escape closes a sheet and returns the focus to its button', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'users', DESK);
  const inviteButton = page.getByRole('button', { name: 'Create your first invite' });
  await inviteButton.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(inviteButton).toBeFocused();
});
