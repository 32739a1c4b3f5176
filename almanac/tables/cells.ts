import type { Calendar } from '@/core/dates/calendar';
import { DateError } from '@/core/dates/errors';
import { adToDay, dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import { isDateProblem, parseDate } from '@/core/dates/parse';
import type { CivilDate, DayNumber, Era } from '@/core/dates/types';
import { toLatinDigits } from '@/core/text/digits';
import type { Bilingual } from '@/core/text/language';
import { InputError } from '../errors';
import { plainName, type Cell } from './table';

function expected(what: string): never {
  throw new InputError(`Expected ${what}.`);
}

export const text: Cell<string> = (cell) => cell;

/** A cell that may be empty, in a column that may be left out. */
export function optional<T>(read: Cell<T>): Cell<T | undefined> {
  return Object.assign((cell: string) => (cell ? read(cell) : undefined), { optional: true as const });
}

export function integer(least: number, most: number): Cell<number> {
  return (cell) => {
    const value = Number(/^([+-]?\d+)(?:[.,]00?)?$/.exec(toLatinDigits(cell))?.[1]);
    return value >= least && value <= most ? value : expected(`a whole number from ${least} to ${most}`);
  };
}

export function choice<const T extends string>(choices: readonly T[]): Cell<T> {
  const byName = new Map(choices.map((name) => [plainName(name), name]));
  return (cell) => byName.get(plainName(cell)) ?? expected(`one of ${choices.join(', ')}`);
}

function dateIn(era: Era, cell: string, calendar?: Calendar): CivilDate {
  const date = parseDate(cell, era, undefined, calendar);
  if (isDateProblem(date)) throw new DateError(date);
  return date;
}

export function bsDay(calendar: Calendar): Cell<DayNumber> {
  return (cell) => calendar.toDay(dateIn('BS', cell, calendar));
}

export const adDay: Cell<DayNumber> = (cell) => {
  const date = dateIn('AD', cell);
  const day = adToDay({ ...date, era: 'AD' });
  return isoDate(dayToAd(day)) === isoDate(date) ? day : expected('a day that exists');
};

/** Minutes after midnight. Patros count on past 24:00 until sunrise, so 25:21 is 01:21 of the next morning. */
export const time: Cell<number> = (cell) => {
  const match = /^([0-3]?\d)[:.ः]([0-5]\d)(?::([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/i.exec(toLatinDigits(cell));
  const [, hour, minute, second = 0, half] = match ?? expected('a time such as 06:57 or 25:21');
  if (half && Number(hour) > 12) expected('an hour up to 12 before AM or PM');
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute) + Math.round(Number(second) / 60);
};

/** A number from 1 to `count`, or a name in either language. Gives every number that bears the name. */
export function numberOrName(count: number, nameOf: (number: number) => Bilingual): Cell<number[]> {
  const byName = new Map<string, number[]>();
  for (let number = 1; number <= count; number++) {
    for (const name of Object.values(nameOf(number)).map(plainName))
      byName.set(name, [...(byName.get(name) ?? []), number]);
  }
  const asNumber = integer(1, count);
  return (cell) =>
    /^[\d०-९]/.test(cell)
      ? [asNumber(cell)]
      : (byName.get(plainName(cell)) ??
        expected(`a number from 1 to ${count}, or a name such as ${nameOf(2).en} or ${nameOf(2).ne}`));
}
