import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  globalSetup: './test/support/build-web.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that passes only on a later try is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    timezoneId: 'Asia/Kathmandu',
    // A click that begins just as a sheet starts to rise would end beside its button.
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
