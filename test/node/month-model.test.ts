import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { BUNDLED_PIECES, openPackFile } from '@/almanac/bundled';
import { openPack } from '@/core/almanac/pack/open';
import { weekdayOf } from '@/core/dates/gregorian';
import { NEPAL_ZONE } from '@/core/dates/zone';
import { comingUp, seasonUnderWay } from '@/core/day/coming-up';
import { dayAt } from '@/core/day/day';
import { eclipsesNear } from '@/core/day/eclipses-near';
import { muhuratsOf } from '@/core/day/muhurats';
import { paranasOf } from '@/core/day/parana';
import { chaptersOn } from '@/core/karmakanda/swasthani-month';
import { mainCityOf } from '@/core/places/main-city';
import { ownEventsOf } from '@/core/reminders/own-events';
import { listedDays } from '@/lib/calendar/month-list';
import { modelsOf } from '@/lib/calendar/month-model';
import { seasonsOf } from '@/lib/calendar/month-seasons';
import { inOtherEra, linkedMonth, monthAfter, monthHolding, monthLink } from '@/lib/calendar/months';
import { monthsOfYear } from '@/lib/calendar/year-model';
import { createFormatter } from '@/lib/i18n/formatter';

const almanac = openPackFile();
const { calendar } = almanac;
const context = { almanac };
const f = createFormatter({ language: 'en', numerals: 'latin', zone: NEPAL_ZONE, calendar });
const today = calendar.dayOfIso('2083-09-25');
const inputs = { context, f, own: ownEventsOf([], context), today, roomy: false };
const models = modelsOf(inputs);

const anyDay = fc.integer({ min: calendar.firstDay, max: calendar.lastDay });
const anyEra = fc.constantFrom('BS', 'AD');
const seeded = { seed: 2083, numRuns: 60 };

test('a month of either calendar has each of its days once, under its weekday and its band', () => {
  const ends = [calendar.firstDay, calendar.lastDay].flatMap((day) => [
    [day, 'AD', true],
    [day, 'BS', true],
  ]);
  fc.assert(
    fc.property(anyDay, anyEra, fc.boolean(), (number, era, roomy) => {
      const month = monthHolding(calendar, era, number);
      const { cells, weeks, lastDay } = modelsOf({ ...inputs, roomy })(month);
      expect(cells.filter(({ day }) => day.number === number).map(({ numeral }) => numeral)).toEqual([
        `${calendar.toDate(era, number).day}`,
      ]);
      expect(models(monthAfter(month, 1))?.firstDay ?? calendar.lastDay + 1).toBe(lastDay + 1);
      expect(weeks.flatMap((week) => week.cells).filter(({ nextMonth }) => !nextMonth).length).toBe(
        cells.length,
      );
      for (const week of weeks)
        week.cells.forEach(({ day, off }, place) => {
          const column = week.column + place;
          const bands = week.bands.filter(
            (band) => column >= band.column && column < band.column + band.length,
          );
          expect(column).toBe(weekdayOf(day.number));
          expect(bands).toMatchObject(
            off.holiday ? [{ mine: off.holiday === 'mine', expected: off.expected }] : [],
          );
        });
    }),
    { ...seeded, examples: ends },
  );
});

test('switching calendar twice comes back to the month', () => {
  fc.assert(
    fc.property(anyDay, anyEra, (number, era) => {
      fc.pre(Math.abs(number - today) > 62 && number < calendar.lastDay - 31);
      const month = monthHolding(calendar, era, number);
      expect(inOtherEra(calendar, inOtherEra(calendar, month, today), today)).toEqual(month);
      expect(linkedMonth(monthLink(month))).toEqual(month);
    }),
    seeded,
  );
});

test.each(['0005-01', '2131-01', 'ad-1913-03', 'AD-9999-12'])('the pack lacks %s', (link) => {
  expect(models(linkedMonth(link))).toBeUndefined();
});

test('Kartik 2083 has one band for Dashain, and names Laxmi Puja on the day that it shares', () => {
  const kartik = models(linkedMonth('2083-07'));
  expect(kartik.weeks[0].bands).toEqual([{ column: 0, length: 6, mine: true, expected: false }]);
  expect(kartik.cells[21].name).toMatch(/^Laxmi/);
  expect(kartik.cells[21].label).toMatch(/Laxmi Puja, Kukur Tihar/);
  expect(kartik.cells.filter(({ moon }) => moon).map(({ numeral, moon }) => `${numeral} ${moon}`)).toEqual([
    '9 fullMoon',
    '23 newMoon',
  ]);
});

test('an AD month has the seasons of both its BS months, each once', () => {
  const seasons = (link) => seasonsOf(models(linkedMonth(link))).map(({ id }) => id);
  expect(seasons('ad-2026-10')).toEqual(['dashain']);
  expect(seasons('ad-2026-11')).toEqual(['tihar', 'chhath']);
});

test('the pack’s first AD year begins in the middle of April', () => {
  const months = monthsOfYear(context, { era: 'AD', year: 1913 }, f, today);
  expect(months).toHaveLength(9);
  expect(months[0].days[0].numeral).toBe('13');
});

test.each([undefined, 'America/Los_Angeles', 'Australia/Sydney'])(
  'the head of the pack holds all that Home and Calendar read for its near days, in %s',
  (zone) => {
    const head = JSON.parse(readFileSync(BUNDLED_PIECES.head, 'utf8'));
    const early = { almanac: openPack(head), city: zone && mainCityOf(zone, 0) };
    const earlyModels = modelsOf({ ...inputs, context: early, roomy: true });
    for (let number = head.nearDays.firstDay; number <= head.nearDays.lastDay; number++) {
      const day = dayAt(early, number);
      expect(() => {
        const model = earlyModels(monthHolding(calendar, 'BS', number));
        return [
          day.date.day === 1 && [seasonsOf(model), listedDays(model, new Map()), eclipsesNear(early, model)],
          seasonUnderWay(day, comingUp(day)),
          muhuratsOf(day),
          paranasOf(day),
          chaptersOn(early.almanac, number),
        ];
      }).not.toThrow();
    }
  },
);

test('abroad, festivals that move together share one line in the month’s list', () => {
  const abroad = modelsOf({ ...inputs, context: { almanac, city: mainCityOf('America/New_York') } });
  const rows = listedDays(abroad(monthHolding(calendar, 'BS', today)), new Map());
  expect(rows.find(({ title }) => title === 'Yomari Punhi · Udhauli').detail).toBe(
    '24 Dec · Public holiday\nIn New York: Wed 23 Dec',
  );
});
