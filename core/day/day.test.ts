import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { CITIES } from '../places/list';
import { dayAfter, dayAt, monthAt, oncePerDay } from './day';
import { CHANGING_ELEMENTS, courseOf } from './elements';
import { festivalsOf } from './festivals';
import { holidayReach, holidaysOf, isDayOff } from './holidays';
import { tithiOf } from './tithi';

const almanac = openPackFile();
const { calendar, panchanga } = almanac;
const on = (date) => dayAt({ almanac }, calendar.dayOfIso(date));
const seeded = { seed: 2083, numRuns: 200 };

test('a day is Nepal’s day entry, wherever it is seen from', () => {
  const anyDay = fc.integer({ min: calendar.firstDay, max: calendar.lastDay });
  const ends = [calendar.firstDay, calendar.lastDay].map((number) => [number, undefined]);
  fc.assert(
    fc.property(anyDay, fc.constantFrom(undefined, ...CITIES), (number, city) => {
      const day = dayAt({ almanac, city }, number);
      expect(almanac.entry(number)).toMatchObject({
        tithiNumber: tithiOf(day).number,
        paksha: tithiOf(day).paksha,
        nakshatraEnd: courseOf(day, 'nakshatra').atSunrise.end,
        yogaEnd: courseOf(day, 'yoga').atSunrise.end,
        karanaEnd: courseOf(day, 'karana').atSunrise.end,
        isHoliday: holidayReach(day) !== undefined,
        festivals: festivalsOf(day).map(({ festival }) => festival.id),
      });
    }),
    { ...seeded, examples: ends },
  );
});

test.each(CHANGING_ELEMENTS)(
  'every %s of a month either names a day or is skipped on exactly one',
  (series) => {
    const anyMonth = fc.record({
      year: fc.integer({ min: calendar.firstYear, max: calendar.lastYear }),
      month: fc.integer({ min: 1, max: 12 }),
    });
    fc.assert(
      fc.property(anyMonth, (month) => {
        const shown = monthAt({ almanac }, month)
          .map((day) => courseOf(day, series))
          .flatMap(({ atSunrise, skipped, lastsAllDay }) => (lastsAllDay ? [] : [atSunrise, ...skipped]));
        expect(shown).toEqual(panchanga.during(series, { start: shown[0].start, end: shown.at(-1).end }));
      }),
      { ...seeded, numRuns: 40 },
    );
  },
);

test('a month is made without reading a single fact', () => {
  const days = monthAt({ almanac: { calendar } }, { year: 2083, month: 9 });
  expect(days.map(({ date }) => date.day)).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
});

test('a costly fact is worked out once for a day, even when there is none', () => {
  const rule = jest.fn(() => undefined);
  const fact = oncePerDay(rule);
  const day = on('2083-09-09');
  [day, day, dayAfter(day)].forEach(fact);
  expect(rule).toHaveBeenCalledTimes(2);
});

test('a neighbouring day keeps the place, and there is none beyond the pack', () => {
  const last = dayAt({ almanac, city: CITIES[1] }, calendar.lastDay);
  expect(dayAfter(last)).toBeUndefined();
  expect(dayAfter(last, -1).city).toBe(CITIES[1]);
  expect(dayAfter(last, -1).date).toEqual(calendar.toBs(calendar.lastDay - 1));
});

test.each([
  ['2083-10-01', 'national', true],
  ['2083-05-29', 'group', false],
  ['2083-09-25', undefined, true],
  ['2083-09-23', undefined, false],
])('%s is a holiday for: %s, and red: %s', (date, reach, red) => {
  expect([holidayReach(on(date)), isDayOff(on(date))]).toEqual([reach, red]);
});

test('a year without a notice has its usual holidays as expected ones', () => {
  expect(holidaysOf(on('2084-01-01'))).toMatchObject([{ basis: 'expected' }]);
});
