import { openPackFile } from '@/almanac/bundled';
import { composeRashifal } from '@/server/rashifal/compose';
import { expect, test } from './backend';

const now = '2027-01-07T09:00+05:45';
const settings = { language: 'en', numerals: 'latin', timeZone: 'Asia/Kathmandu' };
const today = composeRashifal(openPackFile(), 'daily', '2083-09-23');
const weekOn = composeRashifal(openPackFile(), 'daily', '2083-09-30');

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('never online, Rashifal asks to connect once; after that it works offline', async ({
  page,
  open,
  site,
  backend,
}) => {
  site.backend = undefined;
  await open('/rashifal', { now, settings });
  await expect(shown(page, 'Connect once to download horoscopes.')).toBeVisible();

  site.backend = backend.url;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, today[0].outline.lines.work.en)).toBeVisible();
  await page.waitForFunction(
    () => localStorage['cache.rashifal.monthly'] && localStorage['cache.rashifal.yearly'],
  );

  site.backend = undefined;
  await page.clock.setSystemTime(new Date('2027-01-16T09:00+05:45'));
  await open('/rashifal');
  await page.getByRole('radio', { name: 'Kumbha' }).click();
  await expect(shown(page, weekOn[10].outline.lines.work.en)).toBeVisible();
  await expect(shown(page, 'An earlier reading: 30 Poush 2083')).toBeVisible();
  await page.getByRole('tab', { name: 'Monthly' }).click();
  await expect(shown(page, /The Moon favours days/)).toBeVisible();
  await page.getByRole('tab', { name: 'Yearly' }).click();
  await expect(shown(page, /last phase of sade-sati/)).toBeVisible();

  await page.getByRole('switch', { name: 'Show this rashi on Home' }).click();
  await open('/');
  await expect(page.getByRole('button', { name: /Rashifal · Kumbha.*30 Poush 2083/ })).toBeVisible();
});

test('a slow, refusing or garbled backend, or a sign-in page, never harms the saved readings', async ({
  page,
  open,
  standIn,
}) => {
  const saved = () => page.evaluate(() => localStorage['cache.rashifal.daily']);
  const reading = shown(page, 'The daily reading of sign 1 for 2083-09-24.');
  await open('/rashifal', { now, settings });
  await expect(shown(page, 'The daily reading of sign 1 for 2083-09-23.')).toBeVisible();
  const before = await saved();

  await page.clock.setSystemTime(new Date('2027-01-08T09:00+05:45'));
  for (const fault of [503, 'garbled', 'portal', 'cut-off', 'timeout']) {
    standIn.fault = fault;
    const asked = page.waitForRequest(/period=daily/);
    await open('/rashifal');
    await asked;
    await expect(reading).toBeVisible();
    // The time limit is 30 s, and the background fetch joins in a few seconds after the start.
    if (fault === 'timeout') await page.clock.runFor(40_000);
    await expect(page.getByRole('alert'), `${fault}`).toBeVisible();
    await expect(reading).toBeVisible();
    expect(await saved()).toBe(before);
  }
});

test('with large text, choosing a sign brings its reading into view', async ({ page, open, backend: _ }) => {
  await open('/rashifal', { now, settings });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(shown(page, today[0].outline.lines.work.en)).toBeVisible();
  await expect(shown(page, today[0].outline.lines.work.en)).not.toBeInViewport();
  await page.getByRole('radio', { name: 'Vrisha' }).click();
  await expect(page.getByRole('heading', { name: 'Vrisha (Taurus)' })).toBeInViewport();
});
