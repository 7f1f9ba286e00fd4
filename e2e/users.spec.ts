import type { Page } from '@playwright/test';

import { addMember, createCompany, createEmail, PASSWORD, type TestUser } from './support/accounts';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { waitForMail } from './support/mail';

const NEW_PASSWORD = 'a different password';

function createInvite({ api, company }: TestUser, email: string) {
  const body = { email, role: 'warehouse' } as const;
  return api.post('/companies/{id}/invites', { path: { id: company.id }, body });
}

async function enterInviteCode(page: Page, code: string) {
  await getField(page, 'Invite code').fill(code);
  await pressButton(page, 'Continue');
}

async function expectHome(page: Page, companyName = 'Northlight Rental') {
  await expect(page.getByRole('heading', { name: companyName, exact: true })).toBeVisible();
}

test('a new user joins with the link and code of the invite mail', async ({
  admin,
  openDevice,
  page,
}) => {
  const email = createEmail();
  const adminPage = await openDevice(admin, 'users');
  await pressButton(adminPage, 'Create your first invite');
  await getField(adminPage, 'Email').fill(email);
  await adminPage.getByRole('radio', { name: 'Warehouse' }).click();
  await pressButton(adminPage, 'Send invite');
  const mail = await waitForMail(email);

  await page.goto(mail.link);
  await enterInviteCode(page, mail.code);
  await getField(page, 'Your name').fill('Warehouse operator');
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Accept invite');

  await expectHome(page);
  const { items } = await admin.api.get('/members', {});
  expect(items[1]).toMatchObject({ name: 'Warehouse operator', email, role: 'warehouse' });
});

test('an existing user who is signed out accepts with their password', async ({ admin, page }) => {
  const { user } = await createCompany({ name: 'Southside Sound' });
  const invite = await createInvite(admin, user.email);
  await page.goto('');

  await page.getByRole('link', { name: 'I have an invite code' }).click();
  await enterInviteCode(page, invite.code);
  await getField(page, 'Password').last().fill(PASSWORD);
  await pressButton(page, 'Accept invite');

  await expectHome(page);
});

test('a signed-in user accepts from the link', async ({ admin, openDevice }) => {
  const invited = await createCompany({ name: 'Southside Sound' });
  const invite = await createInvite(admin, invited.user.email);
  const page = await openDevice(invited);

  await page.goto('invite');
  await enterInviteCode(page, invite.code);
  await pressButton(page, 'Accept invite');

  await expectHome(page);
});

test('resending an invite shows the code of the new mail', async ({ admin, openDevice }) => {
  const { email } = await createInvite(admin, createEmail());
  const page = await openDevice(admin, 'users');

  await pressButton(page, email);
  await pressButton(page, 'Resend and show the code');

  await expect(getVisibleText(page, (await waitForMail(email, 1)).code)).toBeVisible();
});

test('a revoked invite leaves the list', async ({ admin, openDevice }) => {
  const { email } = await createInvite(admin, createEmail());
  const page = await openDevice(admin, 'users');

  await pressButton(page, email);
  await pressButton(page, 'Revoke invite');
  await pressButton(page, 'Revoke invite');

  await expect(getVisibleText(page, email)).toBeHidden();
});

test('a changed role shows in the list', async ({ admin, openDevice }) => {
  await addMember(admin, 'field', 'Crew member');
  const page = await openDevice(admin, 'users');

  await pressButton(page, 'Crew member');
  await page.getByRole('radio', { name: /^Finance/ }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Crew member.*Finance/ })).toBeVisible();
});

test('a deactivated member’s open app leaves the company', async ({ admin, openDevice }) => {
  const memberPage = await openDevice(await addMember(admin, 'field', 'Crew member'));
  await expectHome(memberPage);
  const page = await openDevice(admin, 'users');

  await pressButton(page, 'Crew member');
  await page.getByRole('switch', { name: 'Active' }).click();
  await pressButton(page, 'Save');

  await expect(getVisibleText(memberPage, 'You are not in a company yet.')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ admin, page }) => {
  await page.goto('');
  await getField(page, 'Email').fill(admin.user.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const mail = await waitForMail(admin.user.email);

  await page.goto(mail.link);
  await getField(page, 'Code from the email').fill(mail.code);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expectHome(page);
  await expect(page).not.toHaveURL(/reset-password/);
});

test('a reset link leads a signed-in user through sign-out to the form', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin);
  await page.goto('reset-password?email=admin%40example.com');

  await pressButton(page, 'Sign out and continue');

  await expect(getField(page, 'Email')).toHaveValue('admin@example.com');
});

test('changing the password signs the other device out', async ({ admin, openDevice }) => {
  const otherPage = await openDevice(admin);
  const page = await openDevice(admin, 'account');

  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Password changed')).toBeVisible();
  await expect(otherPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a changed name shows on the account page', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'account');

  await pressButton(page, 'Change name');
  await getField(page, 'Your name').fill('Operations lead');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Operations lead')).toBeVisible();
});

test('deleting the account signs out and removes the member', async ({ admin, openDevice }) => {
  const page = await openDevice(await addMember(admin, 'field'), 'account');

  await pressButton(page, 'Delete account');
  await getField(page, 'Current password').fill(PASSWORD);
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await admin.api.get('/members', {})).items).toHaveLength(1);
});

test('company settings are saved and the new name is shown', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, 'company');

  await getField(page, 'Company name').fill('Northlight Stage');
  await getField(page, 'Default tax rate').fill('21,5');
  await pressButton(page, 'Save');

  await expectHome(page, 'Northlight Stage');
  expect((await admin.api.get('/company/settings', {})).default_tax_percent).toBe('21.5');
});
