import { expect, test } from './backend';

const usdRow = (page) => page.getByRole('radio', { name: /^USD, US dollar, Unit 1, Buy 1/ });
const chart = (page) =>
  page.getByRole('img', { name: 'From 151.44 to 148.67. Lowest 148.67, highest 151.44.' });

test('rates that were fetched once show offline, with "Last updated"', async ({
  page,
  context,
  open,
  site,
  backend,
}) => {
  await open('/forex');
  await expect(page.getByText('Rates unavailable offline.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The server cannot provide this just now.');

  await backend.importRates('dev/sample-rates.csv');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(22);
  await page.waitForFunction(() => localStorage['cache.forex.USD']);

  site.backend = undefined;
  await page.clock.setSystemTime('2027-01-09T10:00:00+05:45');
  await open('/forex');
  await expect(usdRow(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('heading', { name: 'Tools' }).waitFor();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Forex' }).click();
  await expect(usdRow(page)).toBeVisible();
  await expect(chart(page)).toBeVisible();
  await expect(page.getByText(/^Last updated 23 Poush 2083, 10:0\d am · Offline$/)).toBeVisible();

  await page.getByRole('radio', { name: /^KRW, / }).click();
  await expect(page.getByLabel('Amount in KRW')).toBeInViewport();
  await page.getByLabel('Amount in KRW').fill('१५,००,०००');
  await expect(page.getByText('NPR 1,47,750.00')).toBeVisible();
});

test('no fault of the backend harms the cached rates', async ({ page, open, standIn }) => {
  await open('/forex');
  await expect(usdRow(page)).toBeVisible();
  const stored = () => page.evaluate(() => localStorage.getItem('cache.forex'));
  const cached = await stored();
  const refresh = page.getByRole('button', { name: 'Refresh the rates' });

  for (const [fault, cause] of [
    ['portal', 'you may need to sign in'],
    [500, 'cannot provide this'],
    ['garbled', 'could not be read'],
    ['cut-off', 'was cut off'],
    ['oversized', 'larger than the app allows'],
  ]) {
    standIn.fault = fault;
    await refresh.click();
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  standIn.fault = 'timeout';
  await refresh.click();
  await expect(refresh).toBeDisabled();
  await page.clock.fastForward(31_000);
  await expect(page.getByRole('alert')).toContainText('took too long');
  await expect(usdRow(page)).toBeVisible();
  expect(await stored()).toBe(cached);
});
