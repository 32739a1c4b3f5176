import { expect, test } from '../support/browser';

const SCREENS = '**/later-screens-*.js';

test('the other screens come unasked, and then open with no connection', async ({ page, context, open }) => {
  const arrival = page.waitForResponse(SCREENS);
  await open('/');
  await (await arrival).finished();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
});

for (const way of ['Retry', 'reconnecting']) {
  test(`a connection lost after the first screen is mended by ${way}`, async ({ page, context, open }) => {
    await page.route(SCREENS, (route) => route.abort());
    await open('/');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(page.getByTestId('month-grid')).toBeVisible();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { name: 'Page not downloaded' })).toBeVisible();

    await page.unroute(SCREENS);
    if (way === 'Retry') await page.getByRole('button', { name: 'Retry' }).click();
    else for (const offline of [true, false]) await context.setOffline(offline);
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
  });
}
