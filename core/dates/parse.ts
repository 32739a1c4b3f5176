import { toLatinDigits } from '../text/digits';
import type { Calendar } from './calendar';
import { readPieces, type DatePieces } from './date-pieces';
import type { DateProblem } from './errors';
import { daysInAdMonth, weekdayOf } from './gregorian';
import type { CivilDate, Era } from './types';

/** How to read a date of three numbers that ends with its year. */
export type DateOrder = 'day-first' | 'month-first';

const UNREADABLE: DateProblem = { kind: 'unreadable' };
const SHORT_YEAR: DateProblem = { kind: 'short-year' };
const LONGEST_DATE = 100;

const PLAIN = /^(\d{1,4})[-/.।](\d\d?)[-/.।](\d{1,4})$/;

export const isDateProblem = (parsed: CivilDate | DateProblem): parsed is DateProblem => 'kind' in parsed;

/** Offices write BS 2078 as 078, which no other year can mean. */
const withFullYear = (era: Era, digits: string) =>
  era === 'BS' && digits.length === 3 && digits[0] === '0' ? `2${digits}` : digits;

function fromParts(era: Era, year: string, month: number, day: string): CivilDate | DateProblem {
  if (year.length > 4 || day.length > 2) return UNREADABLE;
  if (year.length < 4) return SHORT_YEAR;
  if (month < 1 || month > 12) return { kind: 'no-such-month', month };
  return { era, year: Number(year), month, day: Number(day) };
}

function fromNumbers(era: Era, first: string, second: string, third: string, order?: DateOrder) {
  if (second.length > 2) return UNREADABLE;
  if (first.length > 2) return fromParts(era, first, Number(second), third);
  const a = Number(first);
  const b = Number(second);
  if (!order && third.length === 4 && a !== b && a <= 12 && b <= 12)
    return { kind: 'ambiguous-order' } as const;
  const monthFirst = order ? order === 'month-first' : a <= 12 && b > 12;
  return monthFirst ? fromParts(era, third, a, second) : fromParts(era, third, b, first);
}

/** 20780118 or 18012078. The two never look alike, because no month is numbered 19, 20 or 21. */
function fromEightDigits(era: Era, digits: string, order?: DateOrder) {
  const parts =
    /^(\d\d)(\d\d)((?:19|2[01])\d\d)$/.exec(digits) ?? /^((?:19|2[01])\d\d)(\d\d)(\d\d)$/.exec(digits);
  return parts ? fromNumbers(era, parts[1]!, parts[2]!, parts[3]!, order) : UNREADABLE;
}

/** "असार मसान्त २०८०" or "२०८०/३ मसान्त". */
function fromMonthEnd(era: Era, { numbers, month }: DatePieces, calendar?: Calendar) {
  if (numbers.length !== (month ? 1 : 2)) return UNREADABLE;
  const start = fromParts(era, withFullYear(era, numbers[0]!), month ?? Number(numbers[1]), '1');
  if (isDateProblem(start)) return start;
  if (era === 'AD') return { ...start, day: daysInAdMonth(start.year, start.month) };
  if (!calendar) return { kind: 'needs-day' } as const;
  const day = calendar.daysInMonth(era, start.year, start.month);
  return day ? { ...start, day } : calendar.outOfRange(era);
}

function fromPieces(era: Era, { numbers, month }: DatePieces, order?: DateOrder) {
  const [first = '', second = '', third = ''] = numbers.map((digits) => withFullYear(era, digits));
  if (month) {
    if (numbers.length !== 2) return UNREADABLE;
    return first.length > 2 ? fromParts(era, first, month, second) : fromParts(era, second, month, first);
  }
  if (numbers.length === 3) return fromNumbers(era, first, second, third, order);
  return numbers.length === 1 ? fromEightDigits(era, first, order) : UNREADABLE;
}

/** A fourth number that is not the date's weekday shows a slip somewhere, such as 2078/1/1/5 for the 15th. */
function checkWeekday(date: CivilDate, written: number, calendar: Calendar): CivilDate | DateProblem {
  const day = calendar.locate(date);
  if (typeof day !== 'number' || weekdayOf(day) === written) return date;
  return {
    kind: 'wrong-weekday',
    date,
    written,
    actual: weekdayOf(day),
    unsettled: calendar.unsettled(date),
  };
}

function fromWords(text: string, era: Era, order?: DateOrder, calendar?: Calendar): CivilDate | DateProblem {
  const pieces = readPieces(text);
  if (!pieces) return UNREADABLE;
  const written = pieces.eras.find((named) => named !== era) ?? era;
  const date: CivilDate | DateProblem = pieces.monthEnd
    ? fromMonthEnd(written, pieces, calendar)
    : fromPieces(written, pieces, order);
  if (written !== era && date !== UNREADABLE) return { kind: 'other-era', written };
  if (isDateProblem(date) || pieces.weekday === undefined || !calendar) return date;
  return checkWeekday(date, pieces.weekday, calendar);
}

/**
 * Reads a date of the given era as people type it, in either script. It guesses nothing: a year such as 78
 * is refused, and so is 01/02/2078 without an `order`. A leading year is always followed by the month.
 * Whether the day exists is for `Calendar.locate` to say. The `calendar` gives the day of a BS month's end
 * (मसान्त), and checks a court date's weekday.
 */
export function parseDate(
  text: string,
  era: Era,
  order?: DateOrder,
  calendar?: Calendar,
): CivilDate | DateProblem {
  const trimmed = text.trim();
  if (trimmed.length > LONGEST_DATE) return UNREADABLE;
  const latin = toLatinDigits(trimmed);
  const plain = PLAIN.exec(latin);
  if (!plain) return fromWords(latin, era, order, calendar);
  return fromNumbers(era, withFullYear(era, plain[1]!), plain[2]!, withFullYear(era, plain[3]!), order);
}

/** Reads text as `era`, unless it names the other one, as "1 May 2021" does. */
export function parseEitherDate(text: string, era: Era, calendar?: Calendar): CivilDate | DateProblem {
  const parsed = parseDate(text, era, undefined, calendar);
  return isDateProblem(parsed) && parsed.kind === 'other-era'
    ? parseDate(text, parsed.written, undefined, calendar)
    : parsed;
}
