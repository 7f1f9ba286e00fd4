import AxeBuilder from '@axe-core/playwright';

import { DEMO_ADMIN, listDemoPaths, loadDemo, SIGNED_OUT_PATHS } from './support/demoScreens';
import { DESK_VIEWPORT } from './support/environment';
import { expect, test, waitUntilLoaded } from './support/fixtures';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// The tests share the demo company, so one worker runs them.
test.describe.configure({ mode: 'default', timeout: 600_000 });
test.beforeAll(loadDemo);

async function listViolations(page, paths) {
  const found = [];
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await waitUntilLoaded(page);
    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_AA_TAGS)
      .setLegacyMode()
      .analyze();
    found.push(...violations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`));
  }
  return found;
}

test('the signed-out screens meet WCAG AA', async ({ page }) => {
  expect(await listViolations(page, SIGNED_OUT_PATHS)).toEqual([]);
});

test('every screen meets WCAG AA on a phone in the light theme', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN);

  expect(await listViolations(page, await listDemoPaths())).toEqual([]);
});

test('every screen meets WCAG AA at a desk in the dark theme', async ({ openDevice }) => {
  const page = await openDevice(DEMO_ADMIN, '', { viewport: DESK_VIEWPORT, colorScheme: 'dark' });

  expect(await listViolations(page, await listDemoPaths())).toEqual([]);
});
