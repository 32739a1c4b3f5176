import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test.describe('in Dallas', () => {
  test.use({ timezoneId: 'America/Chicago' });
  const now = '2027-01-07T10:00:00-06:00';

  test('the suggested city is picked offline, and its sun shows beside Kathmandu’s from then on', async ({
    page,
    context,
    open,
  }) => {
    await open('/', { now });
    await button(page, 'Show sunrise in my city').click();
    const first = page.getByRole('radio').first();
    await expect(first).toContainText(/Dallas.*Suggested by your time zone/);
    await context.setOffline(true);
    await first.click();
    await expect(button(page, /Rahu kaal/)).toContainText(
      /Dallas.*Sunrise7:32 am.*Sunset5:35 pm.*Rahu kaal1:49 – 3:04 pm.*Kathmandu.*Sunrise7:12 pm22 Poush/,
    );
    await expect(button(page, 'Show sunrise in my city')).toHaveCount(0);

    await context.setOffline(false);
    await open('/panchanga');
    await expect(shown(page, '7:32 am')).toBeVisible();
  });

  test('Day Detail gives the local tithi and Nepal Sambat, and shares the day', async ({
    page,
    context,
    open,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await open('/day/2083-01-05', { now });
    await expect(shown(page, 'Bachhalathwa Paru')).toBeVisible();
    await button(page, 'Show sunrise in my city').click();
    await page.getByRole('radio', { name: 'Dallas' }).click();
    await context.setOffline(true);
    const line = 'At sunrise in Dallas, the tithi is Shukla Dwitiya.';
    await expect(shown(page, line)).toBeVisible();

    await button(page, 'Share this day').click();
    await expect(shown(page, 'Copied')).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    for (const part of [
      'Saturday, 5 Baisakh 2083 BS\n18 April 2026',
      'Tithi: Vaishakha Shukla Pratipada, until',
      line,
      'Dallas (Dallas time)\nSunrise',
    ])
      expect(text).toContain(part);
  });
});

test('Settings finds a city in Devanagari, and a polar night is said in words', async ({ page, open }) => {
  await open('/settings');
  await button(page, 'Your city').click();
  await page.getByRole('searchbox').fill('qqqq');
  await expect(shown(page, /No such place/)).toBeVisible();
  await page.getByRole('searchbox').fill('नर्वे');
  await page.getByRole('radio', { name: 'Tromsø' }).click();
  await expect(button(page, 'Your city')).toContainText('Tromsø, Norway');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, /Rahu kaal/)).toContainText(
    /Tromsø.*SunriseNoneThe sun stays down.*Kathmandu.*Sunrise6:57 am/,
  );
});
