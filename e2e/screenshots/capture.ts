// Writes build/screenshots/<variant>/<screen>.png and <screen>-<scene>.png. See "Screenshots" in
// docs/development.md.

import type { Page } from '@playwright/test';

import { getDemoEmail } from '../../dev/demo/logins';
import { DEMO_ADMIN, listDemoPaths, SIGNED_OUT_PATHS, STATIC_PATHS } from '../support/demoScreens';
import { expect, signIn, test, waitUntilLoaded } from '../support/fixtures';
import { waitForStorageWrites } from '../support/hardware';
import { OFFLINE_SCENES, SCENES, SIGNED_OUT_SCENES } from './scenes';
import { press, type Step } from './steps';
import { isApiRequest, SERVER_ERROR, VARIANTS } from './variants';

const SCREEN_PATTERN = new RegExp(process.env.SCREENS ?? '');
const VIEWPORT_HEIGHT = Number(process.env.HEIGHT);
const OTHER_ROLES = ['commercial', 'warehouse', 'field', 'finance'] as const;
/** Lets a list lay out its rows, a sheet open and a photo decode. */
const SETTLE_MS = 400;

interface Shot {
  name: string;
  path: string;
  steps: Step[];
}

/** The device stays on the picker afterwards, so this comes last. */
const COMPANY_PICKER_SHOTS: Shot[] = [
  { name: 'company-picker', path: 'more', steps: [press('home:more.switchCompany')] },
  { name: 'company-new', path: '', steps: [press('auth:createCompany.title')] },
];

function listShots(paths: Record<string, string>, scenes: typeof SCENES = {}): Shot[] {
  return Object.entries(paths).flatMap(([screen, path]) => [
    { name: screen, path, steps: [] },
    ...Object.entries(scenes[screen] ?? {}).map(([scene, steps]) => ({
      name: `${screen}-${scene}`,
      path,
      steps,
    })),
  ]);
}

async function captureShot(page: Page, { name, path, steps }: Shot, waitUntilReady: Step) {
  await page.goto(path);
  await waitUntilReady(page);
  for (const step of steps) {
    await step(page);
  }
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `build/screenshots/${test.info().title}/${name}.png` });
}

/** A shot that fails is reported at the end, and does not stop the others. */
async function captureShots(page: Page, shots: Shot[], waitUntilReady: Step = waitUntilLoaded) {
  if (VIEWPORT_HEIGHT) {
    await page.setViewportSize({ ...page.viewportSize(), height: VIEWPORT_HEIGHT });
  }
  for (const shot of shots.filter(({ name }) => SCREEN_PATTERN.test(name))) {
    await expect.soft(captureShot(page, shot, waitUntilReady), shot.name).resolves.toBeUndefined();
    if (shot.steps.length > 0) {
      // Unloading the page first drops the requests that a step has held.
      await page.goto('about:blank');
      await page.unrouteAll();
    }
  }
}

function waitForTitle(page: Page) {
  return expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

for (const [name, { device, intercept }] of Object.entries(VARIANTS)) {
  test(name, async ({ browser }) => {
    const context = await browser.newContext(device);
    await intercept?.(context);
    const page = await context.newPage();
    await captureShots(page, listShots(SIGNED_OUT_PATHS, SIGNED_OUT_SCENES));
    await page.goto('');
    await signIn(page, DEMO_ADMIN);
    await waitForStorageWrites(page);
    await captureShots(page, listShots(await listDemoPaths(), SCENES));
    await captureShots(page, COMPANY_PICKER_SHOTS);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  });
}

for (const role of OTHER_ROLES) {
  test(`role-${role}`, async ({ openDevice }) => {
    const page = await openDevice({ ...DEMO_ADMIN, user: { email: getDemoEmail(role) } });
    await waitForStorageWrites(page);
    await captureShots(page, listShots(await listDemoPaths()));
  });
}

test('empty', async ({ admin, openDevice }) => {
  const page = await openDevice(admin);
  await waitForStorageWrites(page);
  await captureShots(page, listShots(STATIC_PATHS));
});

test('loading', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN, 'more');
  await waitForStorageWrites(page);
  await page.route(isApiRequest, () => undefined);
  await captureShots(page, listShots(await listDemoPaths()), waitForTitle);
});

test('error', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN, 'more');
  await waitForStorageWrites(page);
  await page.route(isApiRequest, route => route.fulfill(SERVER_ERROR));
  await captureShots(page, listShots(await listDemoPaths()));
});

test('offline', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN);
  await waitUntilLoaded(page);
  await expect(page.getByRole('button', { name: /^Join/ })).toBeVisible();
  await page.context().route(isApiRequest, route => route.abort());
  const paths = await listDemoPaths();
  await captureShots(page, listShots(paths, OFFLINE_SCENES));
  await captureShots(page, listShots({ 'sync-pending': paths.sync }));
});
