import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { isoDate, isoMonth } from '@/core/dates/iso';
import { toDevanagariDigits } from '@/core/text/digits';
import { addMonths, parseMonth } from '@/core/dates/months';
import { linkedDay } from './linked-day';

const { calendar } = openPackFile();
const anyDay = fc.integer({ min: calendar.firstDay, max: calendar.lastDay });
const seeded = { seed: 2083, numRuns: 500 };

test("a day's and a month's link lead back to it, in either digits", () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.constantFrom(String, toDevanagariDigits),
      fc.integer({ min: -99, max: 99 }),
      (day, write, steps) => {
        const date = calendar.toBs(day);
        expect(linkedDay(calendar, write(isoDate(date)))).toBe(day);
        const month = parseMonth(write(isoMonth(date.year, date.month)));
        expect(month).toEqual({ year: date.year, month: date.month });
        expect(addMonths(addMonths(month, steps), -steps)).toEqual(month);
      },
    ),
    seeded,
  );
});

test('any other parameter gives a real day or a reason, and a real month or none', () => {
  const nearMiss = fc
    .array(fc.oneof(fc.nat(40), fc.integer({ min: 1960, max: 2110 })), { maxLength: 4 })
    .map((parts) => parts.join('-'));
  fc.assert(
    fc.property(
      fc.oneof(nearMiss, fc.string({ unit: 'grapheme' }), fc.array(nearMiss), fc.constant(undefined)),
      (parameter) => {
        const day = linkedDay(calendar, parameter);
        expect(typeof day === 'number' ? calendar.hasDay(day) : !!day.kind).toBe(true);
        expect([undefined, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]).toContain(parseMonth(parameter)?.month);
      },
    ),
    seeded,
  );
});
