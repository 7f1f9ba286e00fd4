// The production web build with the real browser adapters, on a second server instance.

import { resolve } from 'node:path';

import { startServer } from '../dev/server';
import { expectProgress, startDispatch } from './support/checks';
import { DATABASE_URL, DESK_VIEWPORT, SERVER_PORT } from './support/environment';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets } from './support/records';
import { buildWebEntry } from './support/webBuild';

const WEB_DIRECTORY = resolve('build/web');

let server;

// The tests share the server's port, so one worker runs them.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(300_000);
  buildWebEntry('web', WEB_DIRECTORY);
  server = await startServer({
    databaseUrl: DATABASE_URL,
    port: SERVER_PORT + 100,
    environment: { WEB_DIRECTORY },
  });
});

test.afterAll(() => server.stop());

test('a scan in a phone-sized window appears live in a desk-sized one', async ({
  admin,
  openDevice,
}) => {
  const { check } = await startDispatch(admin, 3);
  const checkUrl = `${server.url}/app/checks/${check.id}`;
  const phone = await openDevice(admin, checkUrl);
  const desk = await openDevice(admin, checkUrl, { viewport: DESK_VIEWPORT });
  await expectProgress(desk, 0, 3);

  await pressButton(phone, 'Type a code');
  await getField(phone, 'Asset code').fill('mh-0002');
  await pressButton(phone, 'Use code');

  await expectProgress(desk, 1, 3);
});

test('the link on a label opens its asset after sign-in', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);

  const page = await openDevice(admin, `${server.url}/a/${asset.id}`);

  await expect(page.getByRole('heading', { name: 'Spot 700 Profile' })).toBeVisible();
});

test('Back and reload keep the screen', async ({ admin, openDevice }) => {
  await createAssets(admin, 1);
  const page = await openDevice(admin, `${server.url}/app/`, { viewport: DESK_VIEWPORT });
  await page.getByRole('link', { name: 'Assets' }).click();
  await pressButton(page, /MH-0001/);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();

  await page.goBack();
  await page.reload();

  await expect(page).toHaveURL(`${server.url}/app/assets`);
  await expect(getVisibleText(page, 'MH-0001')).toBeVisible();
});

test('the web version has no development controls', async ({ page }) => {
  await page.goto(`${server.url}/app/`);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => 'gearcallDev' in window)).toBe(false);
});
