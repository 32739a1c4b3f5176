import fc from 'fast-check';

import { openPackFile } from '@/almanac/bundled';
import { TEST_NOW } from '@/test/support/now';
import { aReminder } from '@/test/support/reminders';

import { isoDate } from '../dates/iso';
import { DAY_MS } from '../dates/types';
import { agendaOf, coming } from './agenda';
import { chooseNotifications } from './plan';

const almanac = openPackFile();
const now = Date.parse(TEST_NOW);
const present = { almanac, now, zone: 'Asia/Kathmandu' };
const bsOf = (instant) => isoDate(almanac.calendar.toBs(Math.floor(new Date(instant) / DAY_MS)));
const daily = (count, repeat = 'yearlyBs') =>
  Array.from({ length: count }, (_, index) =>
    aReminder({ id: `r${index}`, repeat, bsDate: bsOf(now + (index + 1) * DAY_MS) }),
  );

test.each([
  [
    'a day’s lead keeps the wall time as clocks go forward',
    'America/Chicago',
    '2027-03-14',
    '07:00',
    1440,
    '2027-03-13T07:00-06:00',
  ],
  [
    'a day’s lead keeps the wall time as clocks go back',
    'Australia/Sydney',
    '2027-04-04',
    '07:00',
    1440,
    '2027-04-03T07:00+11:00',
  ],
  ['a skipped time moves forward', 'America/Chicago', '2027-03-14', '02:30', 0, '2027-03-14T03:30-05:00'],
  ['a doubled time rings once', 'Australia/Sydney', '2027-04-04', '02:30', 0, '2027-04-04T02:30+11:00'],
  ['an hour’s lead is a real hour', 'America/Chicago', '2027-03-14', '03:30', 60, '2027-03-14T01:30-06:00'],
  [
    'a passed lead rings at the event',
    'Asia/Kathmandu',
    '2027-01-08',
    '07:00',
    1440,
    '2027-01-08T07:00+05:45',
  ],
  [
    'a day that is over in Nepal still rings in Hawaii',
    'Pacific/Honolulu',
    '2027-01-06',
    '23:00',
    0,
    '2027-01-06T23:00-10:00',
  ],
])('%s', (_, zone, adDate, time, leadMinutes, ringsAt) => {
  const reminder = aReminder({ bsDate: bsOf(adDate), time, leadMinutes });
  const { rings } = chooseNotifications([reminder], undefined, 64, { ...present, zone });
  expect(rings.map(({ at }) => at)).toEqual([Date.parse(ringsAt)]);
});

test('Nepal time rings at the same moment anywhere, and is listed in that order', () => {
  const inChicago = { ...present, zone: 'America/Chicago' };
  const reminders = [aReminder({ id: 'local' }), aReminder({ id: 'nepal', time: '11:00', nepalTime: true })];
  expect(chooseNotifications(reminders, undefined, 64, inChicago).rings[0].at).toBe(
    Date.parse('2027-01-24T11:00+05:45'),
  );
  expect(agendaOf(reminders, inChicago).upcoming.map(({ reminder }) => reminder.id)).toEqual([
    'nepal',
    'local',
  ]);
});

test('the nearest fill the limit', () => {
  const reminders = daily(100);
  const { rings } = chooseNotifications([...reminders].reverse(), undefined, 64, present);
  expect(rings.map(({ reminder }) => reminder)).toEqual(reminders.slice(0, 64));
});

test('notifications reach a year ahead, and to a next date beyond it', () => {
  const reminders = [aReminder({ repeat: 'ekadashi' }), aReminder({ id: 'b', bsDate: '2099-01-01' })];
  const [far, last] = chooseNotifications(reminders, undefined, 64, present).rings.toReversed();
  expect(far.reminder.id).toBe('b');
  expect((last.at - now) / DAY_MS).toBeGreaterThan(349);
  expect((last.at - now) / DAY_MS).toBeLessThanOrEqual(366);
});

test('at any moment, a yearly reminder has one notification, for its next date', () => {
  const rule = fc.constantFrom(
    { repeat: 'yearlyBs' },
    { repeat: 'yearlyTithi', rite: 'shraddha', tithiKey: '09-17' },
    { repeat: 'festival', festivalId: 'vijaya-dashami' },
  );
  fc.assert(
    fc.property(rule, fc.nat(100_000), fc.nat(10_080), (fields, hours, leadMinutes) => {
      const reminder = aReminder({ ...fields, leadMinutes });
      const then = { ...present, now: now + (hours * DAY_MS) / 24 };
      const { rings } = chooseNotifications([reminder], undefined, 64, then);
      expect(rings.map(({ occurrence }) => occurrence)).toEqual(coming(reminder, 1, then));
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test.each([
  ['none where the coming year fills the limit', daily(70), 64, 0],
  ['only what the coming year leaves', daily(60), 60, 4],
  ['the room that later years do not take', daily(30), 30, 34],
  [
    'none from reminders that are years away',
    daily(64, 'none').map((reminder) => ({ ...reminder, bsDate: '2088-01-01' })),
    64,
    0,
  ],
  ['the free room', daily(3, 'none'), 3, 45],
])('mornings get %s', (_, reminders, ringCount, morningCount) => {
  const { rings, mornings } = chooseNotifications(reminders, '06:00', 64, present);
  expect(rings).toEqual(chooseNotifications(reminders, undefined, 64, present).rings.slice(0, ringCount));
  expect(mornings).toHaveLength(morningCount);
});

test.each([
  ['1900-01-01', 2],
  ['2160-01-01', 0],
])('a clock outside the pack, at %s, plans %i next dates and no mornings', (date, count) => {
  const reminders = [aReminder({ repeat: 'ekadashi' }), aReminder({ id: 'b', repeat: 'yearlyBs' })];
  const { rings, mornings } = chooseNotifications(reminders, '06:00', 64, {
    ...present,
    now: Date.parse(date),
  });
  expect([rings.length, mornings]).toEqual([count, []]);
});
