import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });

test('a household finds the next eclipse by search, and sets a reminder for it', async ({ page, open }) => {
  await open('/festivals');
  for (const spelling of ['grahan', 'ग्रहण', 'सूर्यग्रहण', 'eclipse']) {
    await page.getByRole('searchbox').fill('');
    await expect(button(page, /solar eclipse/)).toHaveCount(0);
    await page.getByRole('searchbox').fill(spelling);
    await expect(button(page, /Partial solar eclipse/)).toContainText('17 Shrawan 2084');
  }
  await button(page, /Partial solar eclipse/).click();
  const card = page.getByTestId('eclipse');
  await expect(card).toContainText(
    /Seen from Kathmandu, 7% .*Sparsha4:27 pm.*Moksha5:12 pm.*Sutak4:27 am – 5:12 pm/,
  );
  await expect(card).toContainText('Never look at the Sun');
  await button(card, 'Remind me').click();
  await expect(page.getByRole('textbox').first()).toHaveValue('Partial solar eclipse');
  await button(page, /^Save/).click();
  await open('/eclipses?year=2084');
  await expect(button(page, 'Reminder set')).toBeVisible();
});

test('Home tells of an eclipse some days ahead', async ({ page, open }) => {
  await open('/', { now: '2027-07-30T06:00:00Z' });
  await expect(page.getByTestId('eclipse')).toContainText('In 3 days · 4:27 – 5:12 pm');
});

test('a priest opens the folds, asks what a term means, turns the day and prints it', async ({
  page,
  open,
}) => {
  await open('/panchanga?date=2083-10-01');
  await expect(button(page, /^Grahas/)).toContainText('Mars and Jupiter retrograde');
  await button(page, /Good and bad times/).click();
  await button(page, /Gulika.*8:16 – 9:35 am/).click();
  await expect(page.getByRole('dialog')).toContainText('Saturn’s son');
  await page.keyboard.press('Escape');
  await button(page, 'Next day').click();
  await expect(button(page, /Gulika.*6:57 – 8:16 am/)).toBeVisible();
  await button(page, 'Print this day').click();
  await expect(page.getByRole('radio', { name: 'One day' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Preview' })).toBeVisible();
});

test('the present choghadiya and hora are marked, and ends follow the ghadi setting', async ({
  page,
  open,
}) => {
  await open('/settings', { now: '2027-01-15T03:15:00Z' });
  await page.getByRole('switch', { name: /ghadi and pala/ }).click();
  await open('/day/2083-10-01');
  await expect(page.getByText(/until 5 ghadi 28 pala/).first()).toBeVisible();
  await expect(page.getByTestId('sankranti')).toContainText(/Makara.*Punyakal6:57 am – 5:29 pm/);
  await button(page, /Choghadiya and hora.*Now Labha, until 9:35 am/).click();
  await expect(page.getByTestId('full-patro')).toContainText(/LabhaNow8:16 am.*MoonNow8:42 am/);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the next eclipse leads, with its AD year, and this year’s past ones are rows', async ({
    page,
    open,
  }) => {
    await open('/eclipses');
    await expect(page.getByTestId('eclipse')).toContainText('11 January 2028');
    await expect(button(page, /Partial solar eclipse/)).toContainText('147 days ago');
  });

  test('eclipses are the city’s own', async ({ page, open }) => {
    await open('/eclipses?year=2080');
    await expect(page.getByTestId('eclipse').last()).toContainText(
      /Seen from New York, 91% .*Sparsha2:1[01] pm/,
    );
  });
});
