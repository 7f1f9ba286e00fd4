import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: '../../build/e2e-results',
  globalSetup: ['../support/globalSetup.ts', './loadDemo.ts'],
  timeout: 900_000,
});
