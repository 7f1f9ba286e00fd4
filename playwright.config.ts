import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_VIEWPORT, SERVER_URL } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `${SERVER_URL}/app/`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_OPTIONS,
  },
});
