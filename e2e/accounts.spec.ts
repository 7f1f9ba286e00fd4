import { PASSWORD, queryDatabase } from './support/accounts';
import { expect, getField, getVisibleText, pressButton, signIn, test } from './support/fixtures';
import { createClient } from './support/records';

test('a wrong password shows the error and keeps the email', async ({ page, admin }) => {
  await page.goto('');
  await getField(page, 'Email').fill(admin.user.email);
  await getField(page, 'Password').fill('wrong password');
  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, 'That email and password don’t match.')).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(admin.user.email);
});

test('sign-in without a connection offers a retry', async ({ page, context, admin }) => {
  await page.goto('');
  await getField(page, 'Email').fill(admin.user.email);
  await getField(page, 'Password').fill(PASSWORD);
  await context.setOffline(true);
  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, 'Can’t connect')).toBeVisible();

  await context.setOffline(false);
  await pressButton(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'Northlight Rental' })).toBeVisible();
});

test('a user with two companies chooses one', async ({ admin, openDevice }) => {
  await admin.api.post('/companies', {
    body: { name: 'Southside Sound', time_zone: 'UTC', currency: 'EUR' },
  });
  const page = await openDevice(admin);

  await pressButton(page, 'Southside Sound');

  await expect(page.getByRole('heading', { name: 'Southside Sound' })).toBeVisible();
});

test('a link opens its screen after sign-in', async ({ admin, openDevice }) => {
  const client = await createClient(admin, 'Beacon Hall');

  const page = await openDevice(admin, `clients/${client.id}`);

  await expect(page.getByRole('heading', { name: 'Beacon Hall' })).toBeVisible();
});

test('the login survives a restart', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'clients');
  await createClient(admin, 'Beacon Hall');

  await page.reload();

  await expect(getVisibleText(page, 'Beacon Hall')).toBeVisible();
});

test('a restart without the server opens the cached data', async ({ admin, openDevice }) => {
  await createClient(admin, 'Beacon Hall');
  const page = await openDevice(admin, 'clients');
  await expect(getVisibleText(page, 'Beacon Hall')).toBeVisible();
  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort()
  );

  await page.reload();

  await expect(getVisibleText(page, 'Beacon Hall')).toBeVisible();
});

test('a login that the server has ended returns to sign-in', async ({ admin, openDevice }) => {
  const page = await openDevice(admin);
  await queryDatabase('DELETE FROM logins WHERE user_id = $1', [admin.user.id]);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a user can sign out and in again', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'more');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, admin);

  await expect(getVisibleText(page, 'Northlight Rental')).toBeVisible();
});

test('the browser tab names the open screen', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'fleet');

  await expect(page).toHaveTitle('Fleet · Gearcall');
});

test('the browser tab names a signed-out screen', async ({ page }) => {
  await page.goto('');
  await expect(page).toHaveTitle('Sign in · Gearcall');

  await pressButton(page, 'Forgot password?');

  await expect(page).toHaveTitle('Reset your password · Gearcall');
});
