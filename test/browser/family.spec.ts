import { userOf } from '../accessibility/user';
import { expect, test } from '../support/browser';
import { storeFamily } from '../support/family';
import { karmakandaStrings } from '@/lib/karmakanda/strings';

test.use({ timezoneId: 'America/New_York' });
test.beforeEach(({ page }) => storeFamily(page));

test('a birth in Kathmandu keeps its own clock and chart in New York', async ({ page, open }) => {
  await open('/tools');
  await page.getByText('My family').first().click();
  await page.getByRole('button', { name: /आशा/ }).click();
  await expect(page.getByText('1 Chaitra 2052, 10:35 am')).toBeVisible();
  await page.getByRole('radio', { name: 'Moon', exact: true }).click();
  await page.getByRole('button', { name: 'The chart as a table' }).click();
  await expect(page.getByRole('row', { name: /^Lagna/ })).toHaveText(/Vrisha6/);
});

test('a birth abroad is read on that city’s clock, and typed details are not lost unasked', async ({
  page,
  open,
}) => {
  const { press, closeSheet } = userOf(page, 'en');
  await open('/family/edit');
  await page.getByLabel('Name', { exact: true }).fill('Maya');
  await press('Back');
  await closeSheet('Keep editing');
  await press('Date of birth');
  await page.getByLabel('Type or paste a date').fill('13 March 1996');
  await closeSheet('Done');
  await press('Time of birth');
  await page.getByLabel('Type a time').fill('11:50 pm');
  await closeSheet('Done');
  await press('Place of birth');
  await page.getByRole('searchbox').fill('New York');
  await press('New York', 'radio');
  await page.getByRole('button', { name: 'Save' }).click();
  // The same moment as 10:35 the next morning in Kathmandu.
  await expect(page.getByTestId('birth-facts')).toHaveText(/Wednesday.*Purva AshadhaBhayat 32:05/);
});

test('a person fills in the sankalpa', async ({ page, open }) => {
  await open('/karmakanda/mahamrityunjaya');
  await page.getByRole('button', { name: 'Contents' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /sankalpa/i })
    .click();
  await page.getByRole('button', { name: karmakandaStrings.en.editSankalpa }).click();
  await page.getByRole('radio', { name: 'आशा' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(/कश्यप.*आशा/).first()).toBeVisible();
});
