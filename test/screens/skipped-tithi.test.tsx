import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { openPackFile } from '@/almanac/bundled';
import { packInstant } from '@/core/dates/zone';
import { dayAt } from '@/core/day/day';
import { tithiOf } from '@/core/day/tithi';
import { createNotificationsStandIn } from '../stand-ins/notifications';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

const almanac = openPackFile();
const { calendar } = almanac;

/** Each day of 2083 after which the sunrise tithi jumps by two, with the tithi in between. */
const SKIPPED = [
  ['2083-01-09', 'Panchami', 'Shashthi'],
  ['2083-02-01', 'Trayodashi', 'Chaturdashi'],
  ['2083-03-02', 'Pratipada', 'Dwitiya'],
  ['2083-03-25', 'Navami', 'Dashami'],
  ['2083-04-25', 'Dwadashi', 'Trayodashi'],
  ['2083-05-16', 'Chaturthi', 'Panchami'],
  ['2083-06-18', 'Ashtami', 'Navami'],
  ['2083-07-11', 'Dwitiya', 'Tritiya'],
  ['2083-08-14', 'Shashthi', 'Saptami'],
  ['2083-09-09', 'Purnima', 'Pratipada'],
  ['2083-10-03', 'Navami', 'Dashami'],
  ['2083-11-08', 'Chaturdashi', 'Purnima'],
  ['2083-12-02', 'Ashtami', 'Navami'],
];

/** A phone at 05:00 on that date, an hour before its morning notification. */
function phoneOn(date, language) {
  const now = new Date(packInstant(calendar.dayOfIso(date), 5 * 60)).toISOString();
  const notifications = createNotificationsStandIn({ permission: 'granted' });
  const phone = createStandIns({ now, language, notifications });
  phone.storage.items.set('reminders.morning', '{"version":1,"enabled":true,"time":"06:00"}');
  phone.storage.items.set('settings', '{"version":1,"hourCycle":"24"}');
  return phone;
}

async function visit(path) {
  act(() => router.navigate(path));
  await settle();
}

async function printed({ printer }, query) {
  await visit(`/print?${query}`);
  await press('Print');
  return printer.jobs.at(-1).html.replace(/(<[^>]*>|\s)+/g, ' ');
}

test('2083 skips these tithis and no others', () => {
  const { firstDay, lastDay } = calendar.year(2083);
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
  expect(days.filter((number) => tithiOf(dayAt({ almanac }, number)).skipped)).toEqual(
    SKIPPED.map(([date]) => calendar.dayOfIso(date)),
  );
});

test.each(SKIPPED)('%s is %s, then %s, wherever the day shows', async (date, tithi, skipped) => {
  const month = date.slice(0, 7);
  const phone = await openApp('/', phoneOn(date, 'en'));
  expect(screen.getByTestId('hero')).toHaveTextContent(new RegExp(`${tithi}until [\\d:]+, then ${skipped}`));
  expect(phone.notifications.scheduled()[0]).toMatchObject({
    path: `/day/${date}`,
    body: expect.stringContaining(`${tithi}, then ${skipped}`),
  });

  await visit('/calendar');
  const name = new RegExp(`Today, ${tithi}, then ${skipped}`);
  const cell = within(screen.getByTestId('month-grid')).getByLabelText(name);
  expect(cell).toHaveTextContent(`+${skipped.slice(0, 3)}`, { exact: false });

  await visit(`/day/${date}`);
  await press('Share this day');
  const end = '(?:\\d+ \\w+, )?(\\d\\d:\\d\\d)';
  const [, firstEnd, secondEnd] = phone.sharing.shareText.mock.lastCall[0].match(
    new RegExp(`${tithi}, until ${end}, then ${skipped} until ${end}`),
  );
  expect(screen.getByTestId('day-grid')).toHaveTextContent(
    new RegExp(`${tithi}until ${firstEnd}, then ${skipped} until ${secondEnd} tomorrow`),
  );

  expect(await printed(phone, `what=calendar&month=${month}`)).toContain(`${tithi} then ${skipped}`);
  expect(await printed(phone, `what=panchanga&month=${month}`)).toContain(
    `${tithi} ${firstEnd} ${skipped} ${secondEnd} +`,
  );
});

test('a skipped tithi has the same Nepali words on the screen, in a message and in a notification', async () => {
  const phone = await openApp('/day/2083-09-09', phoneOn('2083-09-09', 'ne'));
  await press('यो दिन सेयर गर्नुहोस्');
  const words = /त्यसपछि प्रतिपदा (१० पुस,|भोलि) ०[०-९]:[०-९]{2} बजेसम्म/;
  expect(screen.getByTestId('day-grid')).toHaveTextContent(words);
  expect(phone.sharing.shareText.mock.lastCall[0]).toMatch(words);
  expect(phone.notifications.scheduled()[0].body).toContain('मार्गशीर्ष शुक्ल पूर्णिमा, त्यसपछि प्रतिपदा');
});
