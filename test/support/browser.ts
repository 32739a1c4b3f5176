import { test as base, expect } from '@playwright/test';
import { TEST_NOW } from './now';
import { startSite } from './site';

export { expect };

/** Gesture Handler follows the first screen, and marks the views that it watches. */
export const swipesReady = (page) => page.locator('[style*="touch-action: pan-y"]:visible').first().waitFor();

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, provide) => {
    const site = await startSite();
    await provide(site);
    site.close();
  },

  baseURL: ({ site }, provide) => provide(site.url),

  /**
   * Opens a route with the clock running from `now`. `settings` are stored first, on the first call only.
   * The test fails if the page throws or asks any other host for anything.
   */
  open: async ({ page, context, site }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== site.url,
      (route) => {
        faults.push(`Asked for ${route.request().url()}`);
        return route.abort();
      },
    );
    let first = true;
    await provide(async (path = '/', { now = TEST_NOW, settings = undefined } = {}) => {
      if (first) await page.clock.install({ time: new Date(now) });
      if (first && settings) {
        const stored = JSON.stringify({ version: 1, ...settings });
        await page.addInitScript((text) => {
          if (!sessionStorage.seeded) localStorage.settings = text;
          sessionStorage.seeded = 'yes';
        }, stored);
      }
      first = false;
      await page.goto(path);
      await page.getByRole('heading', { level: 1 }).first().waitFor();
    });
    expect(faults).toEqual([]);
  },
});
