import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { isoDate } from '../../dates/iso';
import { withScope } from '../../almanac/festivals/scopes';
import { tithisTouching } from '../../reminders/tithi-key';
import { nextBirthday } from '../../reminders/birthday';
import { fiscalYearOf } from './fiscal-year';
import { spanBetween } from '../../dates/months';
import { GOVERNMENT_OFFICE } from '../../day/office';
import { addWorkingDays, workingDays } from './working-days';

const almanac = openPackFile();
const { calendar, holidays } = almanac;
const day = (iso) => calendar.dayOfIso(iso);
const iso = (number) => number && isoDate(calendar.toBs(number));
const between = (first, last) => fc.integer({ min: day(first), max: day(last) });
const seeded = { seed: 2083, numRuns: 200 };

describe('age', () => {
  test.each([
    ['2050-05-10', '2083-09-23', [33, 4, 13]],
    ['2050-09-23', '2083-09-23', [33, 0, 0]],
    // Mangsir 2083 has 29 days.
    ['2050-09-24', '2083-09-23', [32, 11, 28]],
    // Shrawan 2082 has no day 32, so its last day completes the month.
    ['2082-03-32', '2082-04-31', [0, 1, 0]],
    ['2083-09-23', '2083-09-23', [0, 0, 0]],
  ])('from %s to %s', (from, to, [years, months, days]) =>
    expect(spanBetween(calendar, day(from), day(to))).toEqual({ years, months, days }),
  );

  test('each day adds one day or completes one month', () => {
    const anyDay = between('1970-01-01', '2130-12-01');
    fc.assert(
      fc.property(anyDay, anyDay, (one, other) => {
        const before = spanBetween(calendar, one, other);
        const after = spanBetween(calendar, Math.min(one, other), Math.max(one, other) + 1);
        const months = (after.years - before.years) * 12 + after.months - before.months;
        expect([
          [0, before.days + 1],
          [1, 0],
        ]).toContainEqual([months, after.days]);
      }),
      seeded,
    );
  });
});

describe('next birthday', () => {
  const byTithi = (birth, from) => {
    const { key } = tithisTouching(almanac.panchanga, day(birth)).find((each) => each.atSunrise);
    return iso(nextBirthday(almanac, day(birth), day(from), key));
  };

  test.each([
    ['2050-09-23', '2083-09-23', '2083-09-23'],
    ['2050-09-22', '2083-09-23', '2084-09-22'],
    ['2083-09-23', '2083-09-23', '2084-09-23'],
    ['2079-03-32', '2080-01-01', '2080-03-31'],
    ['2050-01-01', '2130-06-01', undefined],
  ])('by date, born %s, from %s', (birth, from, expected) =>
    expect(iso(nextBirthday(almanac, day(birth), day(from)))).toBe(expected),
  );

  test('a child born on Buddha Purnima keeps it by tithi', () => {
    expect(byTithi('2080-01-22', '2080-01-22')).toBe('2081-02-10');
    expect(byTithi('2080-01-22', '2081-02-11')).toBe('2082-01-29');
  });
});

describe('working days', () => {
  const officeWith = (scopes) => ({ almanac, office: { ...GOVERNMENT_OFFICE, scopes } });
  const count = (from, to, scopes = []) => workingDays(officeWith(scopes), day(from), day(to));

  test('Kartik 2083 loses nine weekend days and nine more to Dashain and Tihar', () => {
    const kartik = count('2083-07-01', '2083-07-30');
    expect(kartik).toMatchObject({ total: 30, weeklyDaysOff: { length: 9 }, working: 12, unknownYears: [] });
    expect(kartik.undated.map(({ holiday }) => holiday.id)).toEqual(['eid-al-fitr']);
  });

  test('Sunday is a working day until the weekend changed', () => {
    expect(count('2082-12-15', '2082-12-21').working).toBe(6);
    expect(count('2083-01-06', '2083-01-12').working).toBe(5);
  });

  test('Teej counts only for women', () => {
    expect(count('2083-05-29', '2083-05-29').working).toBe(1);
    expect(count('2083-05-29', '2083-05-29', ['women']).working).toBe(0);
  });

  test.each([
    [[], '2082-11-18', '2082-11-19'],
    [['education'], '2082-11-18', '2082-11-19'],
    [['terai'], '2082-11-19', '2082-11-18'],
    [['siruwa-districts'], '2082-11-19', '2082-11-18'],
  ])('the groups %j have one day off for Holi', (scopes, off, worked) =>
    expect(count('2082-11-18', '2082-11-19', scopes)).toMatchObject({
      closures: [{ day: day(off) }],
      offForOthers: [{ day: day(worked) }],
    }),
  );

  test('35 from 25 Poush 2083 is 19 Falgun, and none lies past the calendar', () => {
    expect(iso(addWorkingDays({ almanac }, day('2083-09-25'), 35))).toBe('2083-11-19');
    expect(addWorkingDays({ almanac }, day('2130-12-01'), 25)).toBeUndefined();
    expect(addWorkingDays({ almanac }, day('1970-01-05'), -1e12)).toBeUndefined();
  });

  test('adding some lands on a working day, with just that many on the way', () => {
    const way = [
      between('2079-06-01', '2085-06-01'),
      fc.integer({ min: 1, max: 400 }),
      fc.constantFrom(1, -1),
    ];
    fc.assert(
      fc.property(...way, (from, days, sign) => {
        const end = addWorkingDays({ almanac }, from, sign * days);
        expect(workingDays({ almanac }, from + sign, end).working).toBe(days);
        expect(workingDays({ almanac }, end, end).working).toBe(1);
      }),
      seeded,
    );
  });

  test('names the years without a notice', () => {
    expect(count('2077-05-01', '2085-02-01')).toMatchObject({
      unknownYears: [{ first: 2077, last: 2079 }],
      expectedYears: [{ first: 2084, last: 2085 }],
    });
  });

  test('agrees with counting day by day, in either direction', () => {
    const anyDay = between('2079-06-01', '2084-06-01');
    const anyScopes = fc
      .subarray(holidays.scopes().map(({ id }) => id))
      .map((ids) => ids.reduce(withScope, ['hills']));
    fc.assert(
      fc.property(anyDay, anyDay, anyScopes, (one, other, scopes) => {
        let working = 0;
        for (let each = Math.min(one, other); each <= Math.max(one, other); each++) {
          const closed = holidays
            .inYear(calendar.toBs(each).year)
            .some((holiday) => holiday.day === each && ['national', ...scopes].includes(holiday.scope.id));
          if (!closed && !holidays.isWeeklyDayOff(each)) working++;
        }
        expect(workingDays(officeWith(scopes), one, other).working).toBe(working);
      }),
      { ...seeded, numRuns: 40 },
    );
  });
});

test.each([
  ['2083-03-32', '2082/83', '2082-04-01', '2083-03-32', 4, 3],
  ['2082-04-01', '2082/83', '2082-04-01', '2083-03-32', 1, 1],
  ['2082-07-15', '2082/83', '2082-04-01', '2083-03-32', 2, 1],
  ['2130-12-01', '2130/31', '2130-04-01', undefined, 3, 3],
])('%s is in fiscal year %s', (date, ...expected) => {
  const { name, firstDay, lastDay, quarter, trimester } = fiscalYearOf(calendar, day(date));
  expect([name, iso(firstDay), iso(lastDay), quarter, trimester]).toEqual(expected);
});
