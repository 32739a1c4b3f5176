import { readFileSync } from 'node:fs';
import { BUNDLED_PIECES, openPackFile } from '@/almanac/bundled';
import { isoDate } from '@/core/dates/iso';
import { packInstant } from '@/core/dates/zone';
import { toTithiKey } from '@/core/reminders/tithi-key';
import { expect, test } from '../support/browser';
import { aReminder } from '../support/reminders';

const REST = '**/pack-rest-*.js';
const { nearDays } = JSON.parse(readFileSync(BUNDLED_PIECES.head, 'utf8'));
const { calendar, entry } = openPackFile();
const today = nearDays.firstDay + 400;
const now = packInstant(today, 10 * 60);

const NOT_DOWNLOADED = 'This year is not downloaded yet.';
const ANY_FAULT = /not available|Something went wrong/;

/** Holds the rest of the pack back. Resolves to the way to let it through. */
async function holdRest(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(REST, (route) => released.then(() => route.continue()));
  return release;
}

test('Home and near months need only the head; a far month and the other screens wait for the rest', async ({
  page,
  open,
}) => {
  const release = await holdRest(page);
  await open('/', { now });
  await expect(page.getByTestId('coming-up')).toBeVisible();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByTestId('month-grid')).toBeVisible();
  await page.getByRole('tab', { name: 'Tools' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();

  await open('/calendar?month=2040-07');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await expect(page.getByText(ANY_FAULT)).toHaveCount(0);
  release();
  await expect(page.getByTestId('month-grid').getByRole('button', { name: /Bhai Tika/ })).toBeVisible();
});

for (const way of ['Retry', 'reconnecting']) {
  test(`a clock set years ahead says that the rest failed, until ${way}`, async ({ page, context, open }) => {
    await page.route(REST, (route) => route.abort());
    await open('/', { now: '2060-05-01T10:00+05:45' });
    await expect(page.getByText(NOT_DOWNLOADED)).toBeVisible();
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(page.getByText(NOT_DOWNLOADED).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByText(ANY_FAULT)).toHaveCount(0);

    await page.unroute(REST);
    if (way === 'Retry') await page.getByRole('button', { name: 'Retry' }).click();
    else for (const offline of [true, false]) await context.setOffline(offline);
    await expect(page.getByTestId('month-grid')).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByTestId('hero')).toContainText('2117');
  });
}

test.describe('on a wide screen abroad', () => {
  test.use({ viewport: { width: 1280, height: 800 }, timezoneId: 'Australia/Sydney' });

  for (const end of ['firstDay', 'lastDay']) {
    test(`the head alone draws Home and Calendar on its ${end}`, async ({ page, open }) => {
      await page.route(REST, (route) => route.abort());
      await open('/', { now: packInstant(nearDays[end], 10 * 60) });
      await expect(page.getByText(/Your reminders show once/)).toBeVisible();
      await expect(page.getByTestId('coming-up')).toBeVisible();
      await page.getByRole('tab', { name: 'Calendar' }).click();
      await expect(
        page.getByTestId('month-grid').last().getByRole('button', { name: /Today/ }),
      ).toBeVisible();
      // The day beside the month comes with the other screens.
      await expect(page.getByText(/^Connect to the internet and try again/)).toBeVisible();
      await expect(page.getByText(ANY_FAULT)).toHaveCount(0);
    });
  }
});

test.describe('reminders', () => {
  test.use({ permissions: ['notifications'] });

  test('ring though the rest fails, and one that needs a far year joins when it comes', async ({
    page,
    open,
  }) => {
    const bsDate = isoDate(calendar.toBs(today));
    const reminders = [
      aReminder({ id: 'near', title: 'Near', bsDate, time: '10:30' }),
      aReminder({
        id: 'far',
        title: 'Far',
        bsDate: '2040-07-10',
        repeat: 'monthlyTithi',
        tithiKey: toTithiKey({ month: 6, tithi: entry(today).tithiNumber, adhik: false }),
        time: '11:00',
        rite: 'puja',
        moves: [{ from: '2041-06-18', to: '2041-06-19' }],
      }),
    ];
    await page.addInitScript((records) => {
      for (const record of records)
        localStorage[`reminder.${record.id}`] = JSON.stringify({ version: 2, ...record });
      window.rung = [];
      window.Notification = class extends Notification {
        constructor(title, options) {
          super(title, options);
          window.rung.push(title);
        }
      };
    }, reminders);
    const rung = () => page.evaluate(() => [...new Set(window.rung)]);

    await page.route(REST, (route) => route.abort());
    await open('/', { now });
    await expect(page.getByText(/Your reminders show once/)).toBeVisible();
    await page.clock.fastForward('31:00');
    await expect.poll(rung).toEqual(['Near']);

    await page.unroute(REST);
    await page.getByRole('button', { name: 'Retry' }).last().click();
    await expect(page.getByTestId('next-reminders')).toContainText('Far');
    await page.clock.fastForward('30:00');
    await expect.poll(rung).toEqual(['Near', 'Far']);
  });
});
