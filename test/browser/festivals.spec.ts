import { expect, test } from '../support/browser';

test('a search from the Calendar finds next year’s Dashain in either script', async ({ page, open }) => {
  await open('/calendar');
  await page.getByRole('button', { name: /Search|Find/ }).click();
  for (const spelling of ['dasain', 'दशैं']) {
    await page.getByRole('searchbox').fill(spelling);
    await expect(page.getByRole('button', { name: /In \d+ days/ }).first()).toContainText(
      /Vijaya Dashami.*2084/,
    );
  }
  await page.getByRole('button', { name: /Vijaya Dashami/ }).click();
  await expect(page).toHaveURL('/festival/vijaya-dashami?year=2084');
  await page.getByRole('button', { name: 'The day’s panchanga' }).click();
  await expect(page).toHaveURL(/\/day\/2084-06-/);
  await expect(page.getByTestId('hero')).toContainText('Expected holiday');
});

test('the holiday list opens at the next holiday, and its address keeps the filter', async ({
  page,
  open,
}) => {
  await open('/holidays');
  await expect(page.getByRole('button', { name: /Prithvi Jayanti/ })).toBeInViewport();
  await page.getByRole('button', { name: 'Holidays for: All' }).click();
  await page.getByRole('radio', { name: 'Kathmandu Valley' }).click();
  await expect(page).toHaveURL(/scope=kathmandu-valley/);
  await page.reload();
  await expect(page.getByRole('button', { name: /Jatra/ })).toHaveCount(4);
  await expect(page.getByRole('button', { name: /Prithvi Jayanti/ })).toBeInViewport();
  await expect(page.getByText('Haritalika Teej')).toHaveCount(0);
});
