import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { isoDate } from '../../dates/iso';
import { packClock } from '../../dates/zone';
import { DAY_PARTS, monthKeeping, observanceDay } from './observance';

const almanac = openPackFile();
const { calendar, panchanga } = almanac;
const kept = (year, month, tithi, part, adhik = false) =>
  isoDate(calendar.toBs(observanceDay(almanac, year, { month, tithi, part, adhik })));

test('a tithi that holds two sunrises is kept on the first', () => {
  expect([kept(2083, 6, 8, 'sunrise'), kept(2083, 6, 9, 'sunrise')]).toEqual(['2083-07-01', '2083-07-03']);
});

test('a tithi that holds no sunrise is kept on the day in which it runs', () => {
  expect([kept(2080, 4, 15, 'sunrise'), kept(2080, 4, 16, 'sunrise')]).toEqual(['2080-05-14', '2080-05-14']);
});

test('the deciding part chooses between the two days that a tithi touches', () => {
  expect(kept(2082, 6, 30, 'evening')).toBe('2082-07-03');
  expect(kept(2082, 6, 30, 'sunrise')).toBe('2082-07-04');
});

test('an adhik month is passed over unless it is asked for', () => {
  expect(kept(2083, 2, 6, 'sunrise')).toBe('2083-03-06');
  expect(kept(2083, 2, 6, 'sunrise', true)).toBe('2083-02-08');
  expect(kept(2080, 2, 6, 'sunrise', true)).toBe('2080-02-11');
});

test('a kshaya month keeps the tithis of both its names', () => {
  expect(monthKeeping(panchanga, 2085, 8).kshaya).toBe(true);
  expect(kept(2085, 9, 15, 'sunrise')).toBe(kept(2085, 8, 15, 'sunrise'));
});

test('there is no day past the ends of the calendar, and no error', () => {
  for (const part of DAY_PARTS) {
    for (let tithi = 1; tithi <= 30; tithi++) {
      for (const year of [calendar.firstYear - 1, calendar.lastYear]) {
        const day = observanceDay(almanac, year, { month: 12, tithi, part });
        expect(day === undefined || calendar.hasDay(day)).toBe(true);
      }
    }
    expect(observanceDay(almanac, calendar.lastYear + 5, { month: 1, tithi: 1, part })).toBeUndefined();
  }
});

test('every lunar year keeps every tithi, on a day that it touches, 12 or 13 months after the last', () => {
  const rules = fc.record({
    month: fc.integer({ min: 1, max: 12 }),
    tithi: fc.integer({ min: 1, max: 30 }),
    part: fc.constantFrom(...DAY_PARTS),
  });
  const years = fc.integer({ min: calendar.firstYear + 1, max: calendar.lastYear - 1 });
  fc.assert(
    fc.property(rules, fc.oneof(years, fc.constantFrom(2020, 2039, 2085, 2086)), (rule, year) => {
      const day = observanceDay(almanac, year, rule);
      const span = panchanga.tithiOf(monthKeeping(panchanga, year, rule.month), rule.tithi);
      expect(span.start).toBeLessThanOrEqual(panchanga.sunrise(day + 1));
      expect(packClock(span.end).day).toBeGreaterThanOrEqual(day);
      expect([12, 13]).toContain(Math.round((day - observanceDay(almanac, year - 1, rule)) / 29.53));
    }),
    { seed: 2083, numRuns: 1000 },
  );
});
