import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

/** Apart from the other browser tests, because it needs nginx and openssl. */
export default defineConfig({
  ...base,
  testDir: '.',
  outputDir: '../../build/site-results',
  globalSetup: '../support/build-web.ts',
  fullyParallel: false,
  use: { ...base.use, ignoreHTTPSErrors: true },
});
