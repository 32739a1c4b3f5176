import { expect, swipesReady, test } from '../support/browser';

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

test('the month works before swiping has come, and then keeps its elements and the focus', async ({
  page,
  open,
}) => {
  const held = [];
  await page.route('**/PanDetector-*.js', (route) => held.push(route));
  await open('/calendar');
  await page.getByRole('button', { name: /^Next month/ }).click();
  const day = page.getByTestId('month-grid').getByRole('button', { name: /^5 Magh 2083/ });
  await day.focus();
  const [element, box] = [await day.elementHandle(), await day.boundingBox()];

  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await swipesReady(page);
  expect(await element.evaluate((each) => each === document.activeElement)).toBe(true);
  expect(await day.boundingBox()).toEqual(box);
});

for (const [sheet, path, opener, content] of [
  ['month picker', '/calendar', /Choose a month/, 'Done'],
  ['list of cities', '/', /change the city/, /^Kathmandu/],
]) {
  test(`the ${sheet} says that it is not downloaded, and Retry fills it`, async ({ page, open }) => {
    await page.route(SCREENS, (route) => route.abort());
    await open(path);
    await page.getByRole('button', { name: opener }).click();
    const retry = page.getByRole('dialog').getByRole('button', { name: 'Retry' });
    await retry.waitFor();
    await page.unroute(SCREENS);
    await retry.click();
    await expect(page.getByRole('dialog').getByText(content).first()).toBeVisible();
  });
}
