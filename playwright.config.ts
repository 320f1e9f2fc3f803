import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/e2e/support/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: 'build/test-results',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
});
