import { expect, test } from '../support/browser';

test('language and theme apply at once, survive a restart, and go with all other data', async ({
  page,
  open,
}) => {
  await open('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'नेपाली' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('सेटिङ');
  await open('/');
  await expect(page.getByTestId('hero')).toContainText('पुस २३');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(8, 38, 40)');

  await page.getByRole('tab', { name: 'सेटिङ' }).click();
  await page.getByRole('button', { name: 'सबै डेटा मेटाउनुहोस्' }).click();
  await page.getByRole('button', { name: 'सबै मेटाउनुहोस्' }).click();
  await expect(page.getByText('All local data was deleted.')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(248, 246, 242)');
  expect(await page.evaluate(() => localStorage.settings)).toBeUndefined();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByTestId('month-grid')).toBeVisible();
});

test.describe('in Dallas with location allowed', () => {
  test.use({ geolocation: { latitude: 32.7767, longitude: -96.797 }, permissions: ['geolocation'] });
  test('the location sets the zone and is not stored', async ({ page, open }) => {
    await open('/settings');
    await page.getByRole('button', { name: /time zone/ }).click();
    await page.getByRole('radio', { name: /From my location/ }).click();
    await expect(page.getByText('Dallas, United States · From my location')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/32\.7|96\.7/);
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByTestId('hero')).toContainText('Poush 22');
    await expect(page.getByText(/In Nepal it is 10:0\d am on Thursday, 23 Poush/)).toBeVisible();
  });
});
