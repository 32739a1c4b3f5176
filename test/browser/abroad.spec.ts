import { openPackFile } from '@/almanac/bundled';
import { expect, test } from '../support/browser';
import { sampleText } from '../support/stored-samples';

const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function choose(page, opener, query, name) {
  await button(page, opener).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('radio', { name }).click();
}

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });
  const now = '2027-10-09T10:00:00-04:00';

  test('the first screen is the city’s, and choosing another offline sets the zone too', async ({
    page,
    context,
    open,
  }) => {
    await open('/', { now });
    await expect(shown(page, '7:02 am')).toBeVisible();
    await expect(shown(page, /Now Dashami/)).toBeVisible();
    // This card comes with the rest of the app.
    await button(page, /Choose your rashi/).waitFor();
    await context.setOffline(true);
    await choose(page, 'New York: change the city', 'dallas', 'Dallas');
    await expect(button(page, 'Dallas: change the city')).toBeVisible();

    await context.setOffline(false);
    await open('/panchanga');
    await expect(shown(page, /Dallas time/)).toBeVisible();
    await expect(page.getByText(/Chicago/)).toHaveCount(0);
    await expect(page.getByTestId('now-mark')).toBeVisible();
  });

  test('Day Detail gives both tika days on either, and shares them', async ({ page, context, open }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const bothDays = 'Sat 9 Oct in New York, Sun 10 Oct in Nepal';
    for (const date of ['2084-06-22', '2084-06-23']) {
      await open(`/day/${date}`, { now });
      await expect(shown(page, bothDays)).toBeVisible();
      await expect(shown(page, 'Sait not yet announced')).toBeVisible();
    }
    await button(page, 'Share this day').click();
    await expect(shown(page, 'Copied')).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    for (const part of [
      bothDays,
      'At sunrise in New York, the tithi is Shukla Ekadashi.',
      'Kathmandu (New York time)\nSunrise',
    ])
      expect(text).toContain(part);
  });
});

test('Settings finds a place by any name, and a polar night is said in words', async ({ page, open }) => {
  const row = 'City and time zone';
  await open('/settings');
  for (const [query, name, outcome] of [
    ['nyc', 'New York', 'New York, United States'],
    ['gmt', 'UTC', 'UTC'],
    ['', 'From the device', 'Kathmandu · Nepal time · From the device'],
    ['नर्वे', 'Tromsø', 'Tromsø, Norway'],
  ]) {
    await choose(page, row, query, name);
    await expect(button(page, row)).toContainText(outcome);
  }
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(shown(page, 'The sun stays down')).toBeVisible();
});

test('a zone and a city that were stored apart both open', async ({ page, open }) => {
  await page.addInitScript((city) => (localStorage.city = city), sampleText('city-v1'));
  await open('/settings', { settings: JSON.parse(sampleText('settings-v1')) });
  await expect(shown(page, 'डालस, अमेरिका · सिड्नीको समय · मेरो स्थानअनुसार')).toBeVisible();
});

test('each festival’s short name fits a cell', async ({ page, open }) => {
  await open('/');
  const names = openPackFile()
    .festivals.all()
    .flatMap(({ shortName = {} }) => Object.values(shortName));
  const widths = await page.evaluate(async (texts) => {
    const pen = document.createElement('canvas').getContext('2d');
    pen.font = '11px NotoSansDevanagari_600SemiBold';
    const [face] = await document.fonts.load(pen.font);
    return face && texts.map((text) => [text, pen.measureText(text).width]);
  }, names);
  expect(widths.filter(([, width]) => width > 49)).toEqual([]);
});
