import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';

/**
 * The public key in the tests' web build. It is a digest, so nobody holds a private half and the build
 * trusts no pack. It is fixed because another key would empty the bundler's cache.
 */
export const PLACEHOLDER_KEY = createHash('sha256').update('Nobody holds this key.').digest('hex');

/** Makes the page trust a key made for this run. A build only inlines its keys, so this spares a second one. */
export async function trustKey(page: Page, publicKey: string) {
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(PLACEHOLDER_KEY, publicKey) });
  });
}
