import fc from 'fast-check';

import { openPackFile } from '@/almanac/bundled';
import { aReminder } from '@/test/support/reminders';

import { isoDate, isoTime } from '../dates/iso';
import { movedTo } from './moves';
import { occurrencesBetween } from './occurrences';
import { chooseNotifications } from './plan';
import { tithiOfDeath } from './first-year';
import { reviewDates } from './shifts';
import { toTithiKey } from './tithi-key';

const almanac = openPackFile();
const { calendar } = almanac;
const day = (iso) => calendar.dayOfIso(iso);
const iso = (found) => isoDate(calendar.toBs(found.day));
const shraddha = (bsDate, tithiKey, more = {}) =>
  aReminder({
    repeat: 'yearlyTithi',
    rite: 'shraddha',
    sorha: true,
    fromDeath: true,
    bsDate,
    tithiKey,
    ...more,
  });
const after = (rule, from, count) => occurrencesBetween({ almanac }, rule, from, calendar.lastDay, count);
const next = (rule, from, count) => after(rule, day(from), count).map(iso);

test.each(['10-14', '10-29', '10-15'])('a death on tithi %s has its Sorha on Aunsi', (tithiKey) => {
  expect(next(shraddha('2070-11-01', tithiKey), '2083-01-01', 1)).toEqual(['2083-06-24']);
});

describe('a death on 2082-02-22, whose month is doubled the next year', () => {
  const died = (more) => shraddha('2082-02-22', '02-10', more);

  test.each([true, undefined])(
    'has its barakhi in the adhik month and no Sorha before it (fromDeath %s)',
    (fromDeath) => {
      expect(next(died({ fromDeath }), '2082-02-22', 2)).toEqual(['2083-02-11', '2083-06-19']);
    },
  );

  test('keeps the regular month in a later year that doubles it', () => {
    expect(next(shraddha('2080-02-16', '02-10'), '2083-01-01', 1)).toEqual(['2083-03-10']);
  });

  test('keeps the first Sorha for a family that asks for it, or whose priest gave it a day', () => {
    expect(next(died({ firstSorha: true }), '2082-02-22', 1)).toEqual(['2082-05-31']);
    const moves = [{ from: '2082-05-31', to: '2082-06-05', sorha: true }];
    expect(next(died({ moves }), '2082-02-22', 1)).toEqual(['2082-06-05']);
  });

  test('keeps a barakhi that the priest had moved', () => {
    const moves = [{ from: '2083-03-10', to: '2083-03-11' }];
    expect(next(died({ moves }), '2082-02-22', 1)).toEqual(['2083-03-11']);
  });
});

test('every year of the pack has one Sorha, and never on the annual day', () => {
  const tithis = [9, 15, 16, 23, 27, 28, 29, 30];
  for (const tithi of tithis) {
    const rule = shraddha('1970-01-01', toTithiKey({ month: 5, tithi }), { fromDeath: false });
    const found = after(rule, calendar.firstDay);
    expect(found.filter(({ sorha }) => sorha)).toHaveLength(calendar.lastYear - calendar.firstYear + 1);
    expect(new Set(found.map((each) => each.day)).size).toBe(found.length);
  }
});

test.each([
  ['a Chaturdashi Sorha', shraddha('2070-11-01', '10-29'), '2083-01-01', ['2083-06-23'], '2083-06-24'],
  ['a barakhi', shraddha('2082-02-22', '02-10'), '2083-01-01', ['2083-03-10', '2083-06-19'], '2083-02-11'],
  ['a first Sorha', shraddha('2082-02-22', '02-10'), '2082-03-01', ['2082-05-31'], undefined],
  [
    'a Sorha on the annual day',
    shraddha('2070-06-11', '05-23'),
    '2083-01-01',
    ['2083-06-17', '2084-06-06'],
    '2083-06-24',
  ],
])('the user is told of %s that an earlier release dated otherwise', (_, reminder, today, told, to) => {
  const entries = [{ id: reminder.id, updatedAt: reminder.updatedAt, days: told.map(day) }];
  const reviewed = reviewDates({ packVersion: 1, entries }, [reminder], { almanac }, day(today));
  expect(reviewed.entries[0].shift).toEqual({ from: day(told[0]), to: to && day(to) });

  let seen = { packVersion: 1, entries: [{ ...reviewed.entries[0], shift: undefined }] };
  for (let later = 0; later < 1200; later += 5)
    seen = reviewDates(seen, [reminder], { almanac }, day(today) + later);
  expect(seen.entries[0].shift).toBeUndefined();
});

describe('the first year', () => {
  const place = { ne: 'काठमाडौं', en: 'Kathmandu' };
  const yearAfter = (bsDate, time = '10:00', zone = 'Asia/Kathmandu') =>
    aReminder({ repeat: 'firstYear', bsDate, death: { time, zone, place } });
  const rites = (rule) => after(rule, calendar.firstDay);
  const ofKind = (found, ...kinds) => found.filter(({ step }) => kinds.includes(step.kind));

  test('counts the day of death as day 1, and ends on the barakhi', () => {
    const found = rites(yearAfter('2082-02-22'));
    expect(ofKind(found, 'day').slice(-2).map(iso)).toEqual(['2082-03-03', '2082-04-03']);
    expect(ofKind(found, 'masik')).toHaveLength(11);
    expect([iso(found.at(-1)), found.at(-1).step]).toEqual([
      '2083-02-11',
      { kind: 'barakhi', number: 12, tithiKey: '02-10-adhik' },
    ]);
  });

  test('keeps a masik twice in an adhik month', () => {
    const masiks = ofKind(rites(yearAfter('2082-10-10')), 'masik', 'adhikMasik');
    expect(masiks.map(({ step }) => step.number)).toEqual([1, 2, 3, 4, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  test('takes the tithi from the clock of the place of death', () => {
    const tithiIn = (zone) => tithiOfDeath(almanac, day('2082-02-22'), { time: '21:00', zone }).key;
    expect(['Asia/Kathmandu', 'America/New_York'].map(tithiIn)).toEqual(['02-10', '02-11']);
  });

  test('after any death has a masik every lunar month, and the barakhi of the yearly reminder', () => {
    const died = fc.integer({ min: calendar.firstDay + 2, max: calendar.lastDay - 420 });
    const zones = fc.constantFrom('Asia/Kathmandu', 'America/Los_Angeles', 'Pacific/Auckland');
    // Deaths in and before the years that lose a month.
    const examples = [
      '2019-08-15',
      '2019-09-15',
      '2020-07-15',
      '2020-08-15',
      '2020-09-15',
      '2038-10-20',
      '2038-11-20',
      '2039-10-15',
      '2084-09-01',
      '2084-10-01',
    ].map((date) => [day(date), 600, 'Asia/Kathmandu']);
    fc.assert(
      fc.property(died, fc.nat(1439), zones, (number, minute, zone) => {
        const rule = yearAfter(iso({ day: number }), isoTime(minute), zone);
        const found = rites(rule);
        const monthly = [number, ...ofKind(found, 'masik', 'adhikMasik', 'barakhi').map((each) => each.day)];
        const gaps = monthly.slice(1).map((each, index) => each - monthly[index]);
        expect(gaps.filter((gap) => gap < 27 || gap > 32)).toEqual([]);
        expect(ofKind(found, 'unaMasik', 'halfYear', 'unabdik', 'barakhi')).toHaveLength(4);
        const yearly = shraddha(rule.bsDate, tithiOfDeath(almanac, number, rule.death).key);
        expect(after(yearly, number, 1)).toEqual([{ day: monthly.at(-1) }]);
      }),
      { seed: 17, numRuns: 200, examples },
    );
  });

  test('stops at either end of the pack', () => {
    for (const zone of ['Pacific/Auckland', 'Pacific/Honolulu']) {
      expect(rites(yearAfter(iso({ day: calendar.lastDay }), '23:59', zone))).toHaveLength(1);
      expect(
        ofKind(rites(yearAfter(iso({ day: calendar.firstDay }), '00:00', zone)), 'barakhi'),
      ).toHaveLength(1);
    }
  });

  test('moves one rite alone, and rings from the tenth day', () => {
    const rule = yearAfter('2082-02-22');
    const present = { almanac, now: Date.parse('2025-06-05T12:00Z'), zone: 'Asia/Kathmandu' };
    const twelfth = rites(rule)[11];
    expect(movedTo(rule, twelfth, day('2082-02-21'), present)).toBeUndefined();
    const moved = { ...rule, moves: movedTo(rule, twelfth, twelfth.day + 1, present) };
    const { rings } = chooseNotifications([moved], undefined, 64, present);
    expect(rings.slice(0, 4).map(({ occurrence }) => iso(occurrence))).toEqual([
      '2082-02-31',
      '2082-03-01',
      '2082-03-03',
      '2082-03-03',
    ]);
    expect(new Set(rings.map(({ id }) => id)).size).toBe(20);
  });
});
