import fc from 'fast-check';
import { isoTime } from '@/core/dates/iso';
import { tithiName } from '@/core/almanac/panchanga/names';
import { toDevanagariDigits } from '@/core/text/digits';
import * as cell from './cells';

test('any time up to the next forenoon reads back, in either script', () => {
  for (let minute = 0; minute < 36 * 60; minute++) {
    expect([cell.time(isoTime(minute)), cell.time(toDevanagariDigits(isoTime(minute)))]).toEqual([
      minute,
      minute,
    ]);
  }
});

test.each([
  ['6:57', 417],
  ['12:05 am', 5],
  ['12:05 PM', 725],
  ['5:22:00 p.m.', 1042],
  ['06:57:40', 418],
])('%s is minute %i', (text, minute) => {
  expect(cell.time(text)).toBe(minute);
});

test('a name stands for every number that bears it', () => {
  expect(cell.numberOrName(30, tithiName)('EKADASHI')).toEqual([11, 26]);
});

test('whatever is typed gives a whole number or a refusal', () => {
  const typed = fc.oneof(fc.string(), fc.stringMatching(/^[0-9०-९:./ -]{1,10}$/));
  fc.assert(
    fc.property(typed, fc.constantFrom(cell.time, cell.adDay, cell.integer(1, 30)), (text, read) => {
      try {
        return Number.isInteger(read(text));
      } catch (error) {
        return ['InputError', 'DateError'].includes(error.name);
      }
    }),
    { seed: 2083, numRuns: 2000 },
  );
});
