import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { bsMonthName } from './names';
import { adToDay, dayToAd, daysInAdMonth, weekdayOf } from './gregorian';
import { fromIsoDate, isoDate, isoTime } from './iso';
import { parseDate } from './parse';
import { bsDate, DAY_MS } from './types';
import { instantAt, isUsableZone, NEPAL_ZONE, offsetAt, packClock, packInstant, wallClock } from './zone';

// test/node/device-zones.test.ts runs this file again with the device's clock set to each of four zones.
const { calendar, panchanga, status } = openPackFile();
const seeded = { seed: 2083, numRuns: 500 };
const LOS_ANGELES = 'America/Los_Angeles';
const anyZone = fc.constantFrom(
  NEPAL_ZONE,
  LOS_ANGELES,
  'Australia/Sydney',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'Europe/London',
);
const anyMinute = fc.integer({ min: 10_000_000, max: 39_000_000 }).map((minutes) => minutes * 60_000);

const adDay = (iso) => adToDay(fromIsoDate('AD', iso));
const toAd = (bs) => isoDate(dayToAd(calendar.dayOfIso(bs)));
const toBs = (ad) => isoDate(calendar.toBs(calendar.toDay(fromIsoDate('AD', ad))));
const shown = ({ day, minute }) => `${isoDate(dayToAd(day))} ${isoTime(minute)}`;

if (process.env.EXPECTED_OFFSET) {
  test("the device's clock is in the zone asked for", () => {
    expect(-new Date('2027-01-07').getTimezoneOffset()).toBe(Number(process.env.EXPECTED_OFFSET));
  });
}

describe('conversion', () => {
  test('every day round-trips through both eras, and BS dates follow each other', () => {
    const faulty = [];
    let before = bsDate(1969, 12, 30);
    for (let day = calendar.firstDay; day <= calendar.lastDay; day++) {
      const bs = calendar.toBs(day);
      const monthsOn = (bs.year - before.year) * 12 + bs.month - before.month;
      const follows =
        bs.day === 1 ? monthsOn === 1 && before.day >= 29 : monthsOn === 0 && bs.day === before.day + 1;
      if (!follows || calendar.toDay(bs) !== day || calendar.toDay(dayToAd(day)) !== day) faulty.push(day);
      before = bs;
    }
    expect(faulty).toEqual([]);
    expect(before).toEqual(bsDate(2130, 12, 30));
  });

  test("AD dates, weekdays and month lengths are the runtime's own", () => {
    fc.assert(
      fc.property(fc.integer({ min: -200_000, max: 200_000 }), (day) => {
        const date = new Date(day * DAY_MS);
        const ad = dayToAd(day);
        expect([isoDate(ad), weekdayOf(day), adToDay(ad)]).toEqual([
          date.toISOString().slice(0, 10),
          date.getUTCDay(),
          day,
        ]);
        expect(daysInAdMonth(ad.year, ad.month)).toBe(new Date(Date.UTC(ad.year, ad.month, 0)).getUTCDate());
      }),
      seeded,
    );
    expect([1900, 2000, 2024, 2025].map((year) => daysInAdMonth(year, 2))).toEqual([28, 29, 29, 28]);
  });

  test('any three numbers are refused, or come back as they went in', () => {
    const number = (min, max) =>
      fc.oneof(
        { weight: 9, arbitrary: fc.integer({ min, max }) },
        fc.constantFrom(NaN, 1.5, 2020.5, Infinity),
      );
    const date = fc.record({
      era: fc.constantFrom('BS', 'AD'),
      year: number(1900, 2110),
      month: number(-1, 14),
      day: number(-1, 34),
    });
    fc.assert(
      fc.property(date, (written) => {
        const found = calendar.locate(written);
        if (typeof found === 'number') expect(calendar.toDate(written.era, found)).toEqual(written);
        else expect(['out-of-range', 'no-such-month', 'no-such-day']).toContain(found.kind);
      }),
      { ...seeded, numRuns: 3000 },
    );
  });
});

describe('time zones', () => {
  test('a wall clock shows what Intl shows, and leads back to a moment that shows the same', () => {
    fc.assert(
      fc.property(anyMinute, anyZone, (instant, timeZone) => {
        const clock = wallClock(instant, timeZone);
        expect(shown(clock)).toBe(new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16));
        expect(wallClock(instantAt(clock, timeZone), timeZone)).toEqual(clock);
        expect(packInstant(packClock(instant).day, packClock(instant).minute)).toBe(instant);
      }),
      seeded,
    );
  });

  test.each([
    [LOS_ANGELES, '2026-03-08', 150, '2026-03-08T03:30-07:00'],
    [LOS_ANGELES, '2026-11-01', 90, '2026-11-01T01:30-07:00'],
    ['Australia/Sydney', '2026-10-04', 150, '2026-10-04T03:30+11:00'],
    ['Australia/Sydney', '2026-04-05', 150, '2026-04-05T02:30+11:00'],
    [NEPAL_ZONE, '1986-01-01', 5, '1986-01-01T00:20+05:45'],
  ])('a time that %s skips or repeats on %s has one meaning', (zone, date, minute, moment) => {
    expect(instantAt({ day: adDay(date), minute }, zone)).toBe(Date.parse(moment));
  });

  test("Nepal's clock was +05:30 until 1986, while the pack counts in +05:45", () => {
    const moment = Date.parse('1980-01-01T00:00Z');
    expect([
      offsetAt(moment, NEPAL_ZONE),
      offsetAt(moment, 'Asia/Katmandu'),
      packClock(moment).minute,
    ]).toEqual([330, 330, 345]);
  });

  test('a zone that the runtime rejects is not usable', () => {
    expect(['Asia/Tokyo', 'Asia/Pokhara', ''].map(isUsableZone)).toEqual([true, false, false]);
  });
});

describe('faults reported against other calendars', () => {
  test('month length', () => {
    const lengths = (year, months) => months.map((month) => calendar.month(year, month).days).join(' ');
    expect(lengths(2082, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])).toBe(
      '31 31 32 31 31 31 30 29 30 29 30 30',
    );
    expect(lengths(2083, [6, 8, 9, 10])).toBe('31 29 30 29');
    expect(['2082-04-01', '2081-03-01'].map(toAd)).toEqual(['2025-07-17', '2024-06-15']);
  });

  test('conversion', () => {
    expect([toBs('2025-05-31'), weekdayOf(adDay('2025-05-31'))]).toEqual(['2082-02-17', 6]);
  });

  test('unpublished year', () => {
    expect(status(calendar.toBs(adDay('2027-06-22')).year).months).toBe('provisional');
  });

  test('day 32', () => {
    expect(toAd('2082-03-32')).toBe('2025-07-16');
    expect(() => toAd('2083-09-32')).toThrow('BS 2083-09-32 does not exist: that month has 30 days.');
  });

  test('range edge', () => {
    expect(['1970-01-01', '2130-12-30'].map(toAd)).toEqual(['1913-04-13', '2074-04-13']);
    for (const ad of ['1913-04-12', '2074-04-14'])
      expect(() => toBs(ad)).toThrow('covers AD 1913-04-13 to 2074-04-13');
    for (const bs of ['1969-12-30', '2131-01-01'])
      expect(() => toAd(bs)).toThrow('covers BS 1970-01-01 to 2130-12-30');
  });

  test('early birth date', () => {
    expect(toAd('1995-01-01')).toBe('1938-04-13');
  });

  test('time zone', () => {
    const todayIn = (moment, zone) => isoDate(calendar.toBs(wallClock(Date.parse(moment), zone).day));
    expect([
      todayIn('2025-05-31T23:59-07:00', LOS_ANGELES),
      todayIn('2025-05-31T00:00+09:00', 'Asia/Tokyo'),
    ]).toEqual(['2082-02-17', '2082-02-17']);
    expect(shown(wallClock(Date.parse('2021-06-08T18:15Z'), NEPAL_ZONE))).toBe('2021-06-09 00:00');
  });

  test('midnight', () => {
    const midnight = instantAt({ day: adDay('2027-01-08'), minute: 0 }, NEPAL_ZONE);
    expect([-1, 0, 3_600_000].map((later) => shown(wallClock(midnight + later, NEPAL_ZONE)))).toEqual([
      '2027-01-07 23:59',
      '2027-01-08 00:00',
      '2027-01-08 01:00',
    ]);
  });

  test.each([
    [2082, 11, 23],
    [2083, 7, 25],
  ])('daylight saving in month %i-%i', (year, month, oddLength) => {
    const { firstDay, days } = calendar.month(year, month);
    const hours = [];
    for (let day = firstDay; day < firstDay + days; day++) {
      const [start, end] = [day, day + 1].map((each) => instantAt({ day: each, minute: 0 }, LOS_ANGELES));
      expect([wallClock(start, LOS_ANGELES), wallClock(end - 1, LOS_ANGELES)]).toEqual([
        { day, minute: 0 },
        { day, minute: 1439 },
      ]);
      expect(shown(wallClock(panchanga.sunrise(day), LOS_ANGELES))).toMatch(
        new RegExp(`^${isoDate(dayToAd(day - 1))} 1[67]:\\d\\d$`),
      );
      hours.push((end - start) / 3_600_000);
    }
    expect(hours.filter((length) => length !== 24)).toEqual([oddLength]);
  });

  test('Devanagari digits', () => {
    expect(parseDate('२०७८-०१-१८', 'BS')).toEqual(bsDate(2078, 1, 18));
  });

  test('month name', () => {
    expect([parseDate('१५ असार २०८२', 'BS'), bsMonthName(3).ne]).toEqual([bsDate(2082, 3, 15), 'असार']);
  });
});
