import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: 'fullSize.ts',
  outputDir: '../../build/fault-results',
  globalSetup: './buildServer.ts',
  timeout: 900_000,
  reporter: 'list',
});
