import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import { createCompany, PASSWORD, type TestUser } from './accounts';

interface Credentials {
  user: { email: string };
  /** Defaults to the password of every `TestUser`. */
  password?: string;
}

interface Fixtures {
  /** The admin of a new, empty company. */
  admin: TestUser;
  /** Signs `user` in on a new device, which has its own storage, and opens `path` there. */
  openDevice: (user: Credentials, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  admin: async ({}, provide) => provide(await createCompany()),
  openDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (user, path = '', options = {}) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(path);
      await signIn(page, user);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Submits the sign-in form, in any language. */
export async function signIn(page: Page, { user, password = PASSWORD }: Credentials) {
  const passwordField = page.locator('input[autocomplete=current-password]');
  await page.locator('input[autocomplete=email]').fill(user.email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}

/** Finds text on the frontmost screen. The screens beneath it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  // A sheet or dialog comes after the screen in the document.
  return page.getByRole('button', { name }).last().click();
}

/** Waits until the screen has a title and no skeleton, in any language. */
export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}
