// Writes build/screenshots/<variant>/<screen>.png. `-g dark` selects variants, and the variable
// SCREENS, a regular expression, selects screens.

import { DEMO_ADMIN, listDemoPaths, SIGNED_OUT_PATHS, STATIC_PATHS } from '../support/demoScreens';
import { DESK_VIEWPORT } from '../support/environment';
import { expect, test, waitUntilLoaded } from '../support/fixtures';

const SCREEN_PATTERN = new RegExp(process.env.SCREENS ?? '');
/** Lets a list lay out its rows and a photo decode. */
const SETTLE_MS = 400;
const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: 'Something went wrong on the server. Try again.' },
};

const DEVICES = {
  phone: {},
  narrow: { viewport: { width: 320, height: 640 } },
  dark: { colorScheme: 'dark' },
  portuguese: { locale: 'pt-BR' },
  desk: { viewport: DESK_VIEWPORT },
};

const isApiRequest = url => !url.pathname.startsWith('/app');

async function captureScreens(page, variant, paths, waitUntilReady = waitUntilLoaded) {
  for (const [name, path] of Object.entries(paths).filter(([key]) => SCREEN_PATTERN.test(key))) {
    await page.goto(path);
    await waitUntilReady(page);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
  }
}

function waitForTitle(page) {
  return expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

for (const [variant, device] of Object.entries(DEVICES)) {
  test(variant, async ({ browser, openDevice }) => {
    await captureScreens(await browser.newPage(device), variant, SIGNED_OUT_PATHS);
    await captureScreens(await openDevice(DEMO_ADMIN, '', device), variant, await listDemoPaths());
  });
}

test('empty', async ({ admin, openDevice }) => {
  await captureScreens(await openDevice(admin), 'empty', STATIC_PATHS);
});

test('loading', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN, 'more');
  await page.route(isApiRequest, () => undefined);
  await captureScreens(page, 'loading', await listDemoPaths(), waitForTitle);
});

test('error', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN, 'more');
  await page.route(isApiRequest, route => route.fulfill(SERVER_ERROR));
  await captureScreens(page, 'error', await listDemoPaths());
});

test('offline', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN);
  await waitUntilLoaded(page);
  await expect(page.getByRole('button', { name: /^Join/ })).toBeVisible();
  await page.route(isApiRequest, route => route.abort());
  await captureScreens(page, 'offline', await listDemoPaths());
});
