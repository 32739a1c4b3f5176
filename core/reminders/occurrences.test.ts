import fc from 'fast-check';

import { openPackFile } from '@/almanac/bundled';

import { isoDate } from '../dates/iso';
import { packClock } from '../dates/zone';
import { toAmanta } from '../almanac/panchanga/lunar-date';
import { nextOccurrences, occurrencesBetween, skippedYears } from './occurrences';
import { tithisTouching, toTithiKey } from './tithi-key';

const almanac = openPackFile();
const { calendar, panchanga, festivals } = almanac;
const day = (iso) => calendar.dayOfIso(iso);
const iso = (found) => isoDate(calendar.toBs(found.day));
const next = (rule, from, count = 3) => nextOccurrences(almanac, rule, day(from), count).map(iso);
const keyOn = (date) => tithisTouching(panchanga, day(date)).find(({ atSunrise }) => atSunrise).key;
const byTithi = (bsDate, more = {}) => ({
  repeat: 'yearlyTithi',
  rite: 'puja',
  bsDate,
  tithiKey: keyOn(bsDate),
  ...more,
});

describe('yearly by BS date', () => {
  test('day 32 falls on the last day of a shorter month', () => {
    const dates = next({ repeat: 'yearlyBs', bsDate: '2079-03-32' }, '2078-01-01', 4);
    expect(dates).toEqual(['2079-03-32', '2080-03-31', '2081-03-31', '2082-03-32']);
  });

  test('ends where the pack does, and starts from a date before it', () => {
    expect(next({ repeat: 'yearlyBs', bsDate: '1950-05-05' }, '2129-06-01')).toEqual(['2130-05-05']);
  });
});

describe('yearly by tithi', () => {
  test('Dashain tika keeps its lunar month', () => {
    expect(next(byTithi('2080-07-07'), '2080-07-08')).toEqual(['2081-06-26', '2082-06-16', '2083-07-04']);
  });

  test('the calendar-month rule finds the tithi in the same BS month', () => {
    const rule = byTithi('2080-07-07', { monthRule: 'calendar' });
    expect(next(rule, '2080-01-01', 2)).toEqual(['2080-07-07', '2081-07-26']);
  });

  test('the calendar-month rule keeps a tithi as the lunar one does, and names every year that it skips', () => {
    const picked = fc.integer({ min: day('2040-01-01'), max: day('2082-01-01') });
    fc.assert(
      fc.property(picked, fc.constantFrom('puja', 'shraddha'), (start, rite) => {
        const lunar = byTithi(iso({ day: start }), { rite });
        const rule = { ...lunar, monthRule: 'calendar' };
        const found = occurrencesBetween({ almanac }, rule, day('2083-01-01'), day('2093-01-01') - 1);
        for (const one of found) {
          const near = occurrencesBetween({ almanac }, lunar, one.day - 5, one.day + 5);
          expect(near.filter((other) => other.day !== one.day)).toEqual([]);
        }
        const years = found.map((one) => calendar.toBs(one.day).year);
        expect([...years, ...skippedYears({ almanac }, rule, day('2083-01-01'), 10)].sort()).toEqual(
          Array.from({ length: 10 }, (_, index) => 2083 + index),
        );
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test('the first shraddha comes about a year after a death on any tithi', () => {
    fc.assert(
      fc.property(fc.integer({ min: day('2080-01-01'), max: day('2090-01-01') }), (died) => {
        for (const { key } of tithisTouching(panchanga, died)) {
          const rule = byTithi(iso({ day: died }), { rite: 'shraddha', fromDeath: true, tithiKey: key });
          const [first] = nextOccurrences(almanac, rule, died - 1, 1);
          expect(first.day - died).toBeGreaterThan(320);
          expect(first.day - died).toBeLessThan(390);
        }
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test('Bhadra Krishna Aunsi by sunrise is Kushe Aunsi', () => {
    const tithiKey = toTithiKey({ month: toAmanta(5, 30), tithi: 30, adhik: false });
    expect(next(byTithi('2083-01-01', { tithiKey }), '2083-01-01', 1)).toEqual(['2083-05-26']);
  });

  test('a shraddha follows midday, which can be the day before the puja', () => {
    expect(next(byTithi('2083-05-26', { rite: 'shraddha' }), '2083-01-01', 1)).toEqual(['2083-05-25']);
  });

  test('the Sorha Shraddha day is the one that the calendar shows, for either paksha', () => {
    const sorhaDay = (tithi, year) =>
      nextOccurrences(
        almanac,
        byTithi('2070-01-01', { tithiKey: toTithiKey({ month: 10, tithi }), sorha: true }),
        day(`${year}-01-01`),
        1,
      )[0];
    expect(sorhaDay(9, 2083)).toEqual({ day: day('2083-06-18'), sorha: true });
    expect(iso(sorhaDay(24, 2076))).toBe('2076-06-06');
    expect([15, 30].map((tithi) => iso(sorhaDay(tithi, 2083)))).toEqual(['2083-06-24', '2083-06-24']);
  });

  test('every tithi has its Sorha Shraddha in the pack, which can move it', () => {
    const printed = day('2083-06-01');
    const repacked = { ...almanac, festivals: { next: (id) => festivals.byId(id) && { day: printed } } };
    for (let tithi = 1; tithi <= 30; tithi++) {
      const rule = byTithi('2070-01-01', { tithiKey: toTithiKey({ month: 10, tithi }), sorha: true });
      expect(nextOccurrences(repacked, rule, day('2083-01-01'), 1)[0].day).toBe(printed);
    }
  });

  test('a date from an adhik month goes to the regular month until that adhik month returns', () => {
    const months = nextOccurrences(almanac, byTithi('2075-02-10'), day('2075-01-01'), 9).map((found) =>
      panchanga.lunarMonthAt(panchanga.sunrise(found.day)),
    );
    expect(months.map(({ number }) => number)).toEqual(Array(9).fill(2));
    expect(months.filter(({ adhik }) => adhik).map(({ lunarYear }) => lunarYear)).toEqual([2075, 2083]);
  });

  test('no lunar year of the pack is missed or doubled', () => {
    const lunarDate = fc.record({
      month: fc.integer({ min: 1, max: 12 }),
      tithi: fc.integer({ min: 1, max: 30 }),
      adhik: fc.boolean(),
    });
    const years = Array.from({ length: 128 }, (_, index) => 1971 + index);
    // The months around the kshaya ones, and each end of a month and of a year.
    const examples = [1, 7, 8, 9, 10, 11, 12].flatMap((month) =>
      [1, 30].map((tithi) => [{ month, tithi, adhik: false }, 'puja']),
    );
    fc.assert(
      fc.property(lunarDate, fc.constantFrom('puja', 'shraddha'), (date, rite) => {
        const rule = byTithi('1970-01-01', { tithiKey: toTithiKey(date), rite });
        const found = occurrencesBetween({ almanac }, rule, calendar.firstDay + 1, calendar.lastDay - 1).map(
          (occurrence) => {
            const { span } = tithisTouching(panchanga, occurrence.day).find(
              (tithi) => tithi.span.number === date.tithi,
            );
            return panchanga.lunarMonthAt(span.start);
          },
        );
        const misnamed = found.filter(
          ({ number, kshaya, adhik }) =>
            (adhik && !date.adhik) || (number !== date.month && !(kshaya && number + 1 === date.month)),
        );
        expect(misnamed).toEqual([]);
        expect(found.map(({ lunarYear }) => lunarYear).filter((year) => years.includes(year))).toEqual(years);
      }),
      { seed: 4, numRuns: 150, examples },
    );
  });

  test('a puja set on any day falls on that day, or the day before when its tithi holds both sunrises', () => {
    fc.assert(
      fc.property(fc.integer({ min: calendar.firstDay, max: calendar.lastDay }), (picked) => {
        const [first] = nextOccurrences(almanac, byTithi(iso({ day: picked })), picked - 400, 1);
        const { start } = panchanga.at('tithi', panchanga.sunrise(picked));
        const doubled = calendar.hasDay(packClock(start).day) && start <= panchanga.sunrise(picked - 1);
        expect(first.day).toBe(doubled ? picked - 1 : picked);
      }),
      { seed: 4, numRuns: 500, examples: [[calendar.firstDay], [calendar.lastDay]] },
    );
  });
});

describe('following the calendar', () => {
  test('a festival is followed through a year that has it twice and one that has none', () => {
    const years = next({ repeat: 'festival', festivalId: 'ram-navami', bsDate: '2081-01-05' }, '2081-01-01');
    expect(years.map((date) => date.slice(0, 7))).toEqual(['2081-01', '2081-12', '2082-12']);
  });

  test('a Vaishnava fast is followed in the years that it shares with the Smarta one', () => {
    const fast = festivals
      .inYear(2083)
      .find(
        ({ festival }) =>
          festival.vaishnavaOf &&
          festivals.next(festival.vaishnavaOf, day('2084-01-01')).day < day('2085-01-01'),
      );
    const follow = (festivalId) => next({ repeat: 'festival', festivalId, bsDate: iso(fast) }, '2083-01-01');
    expect(follow(fast.festival.id)[0]).toBe(iso(fast));
    expect(follow(fast.festival.id).map((date) => date.slice(0, 4))).toEqual(['2083', '2084', '2085']);
  });

  test.each([
    ['ekadashi', 13, 17],
    ['purnima', 28, 31],
    ['aunsi', 28, 31],
  ])('every %s comes once a turn, through adhik and kshaya months', (repeat, least, most) => {
    const found = occurrencesBetween(
      { almanac },
      { repeat, bsDate: '2083-01-01' },
      day('2082-01-01'),
      day('2088-01-01'),
    );
    const gaps = found.slice(1).map((occurrence, index) => occurrence.day - found[index].day);
    expect(gaps.length).toBeGreaterThan(70);
    expect(gaps.filter((gap) => gap < least || gap > most)).toEqual([]);
  });
});

test('a moved year leaves the other years and the Sorha Shraddha day alone', () => {
  const rule = byTithi('2080-07-07', { rite: 'shraddha', sorha: true });
  const [sorha, annual, ...later] = next(rule, '2081-01-01', 4);
  const moves = [{ from: annual, to: '2081-07-26' }];
  expect(next({ ...rule, moves }, '2081-01-01', 4)).toEqual([sorha, '2081-07-26', ...later]);
  expect(next({ ...rule, moves }, '2081-07-20', 1)).toEqual(['2081-07-26']);
});

test('moving one date of a monthly observance leaves its other months alone', () => {
  const rule = { repeat: 'festival', festivalId: 'darsha-shraddha', bsDate: '2083-09-23' };
  const dates = next(rule, '2083-09-23', 8);
  const dayAfter = (date) => iso({ day: day(date) + 1 });
  // These two lie on either side of the new year.
  const moves = dates.slice(3, 5).map((from) => ({ from, to: dayAfter(from) }));
  expect(next({ ...rule, moves }, '2083-09-23', 8)).toEqual(dates.toSpliced(3, 2, moves[0].to, moves[1].to));
});
