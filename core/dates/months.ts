import { toLatinDigits } from '../text/digits';
import type { BsMonth, Calendar } from './calendar';
import { addDays, type BsDate, consecutiveDays, type DayNumber, earliest, latest } from './types';

export interface YearMonth {
  readonly year: number;
  readonly month: number;
}

/** Reads a link's "2083-09". */
export function parseMonth(text: unknown): YearMonth | undefined {
  const match = typeof text === 'string' && /^(\d{4})[-/.](0?[1-9]|1[0-2])$/.exec(toLatinDigits(text.trim()));
  return match ? { year: Number(match[1]), month: Number(match[2]) } : undefined;
}

export function addMonths({ year, month }: YearMonth, count: number): YearMonth {
  const index = year * 12 + month - 1 + count;
  return { year: Math.floor(index / 12), month: (index % 12) + 1 };
}

export function daysOfMonth({ firstDay, days }: BsMonth): DayNumber[] {
  return consecutiveDays(firstDay, days);
}

export interface BsSpan {
  readonly years: number;
  readonly months: number;
  readonly days: number;
}

/** The same day of a later month, or that month's last day where it has no such day. */
export function monthsAfter(calendar: Calendar, date: BsDate, months: number): DayNumber {
  const { year, month } = addMonths(date, months);
  const { firstDay, days } = calendar.month(year, month);
  return addDays(firstDay, Math.min(date.day, days) - 1);
}

/** The time between two days as an age is counted: whole BS months first, then the days left over. */
export function spanBetween(calendar: Calendar, one: DayNumber, other: DayNumber): BsSpan {
  const last = latest(one, other);
  const from = calendar.toBs(earliest(one, other));
  const to = calendar.toBs(last);
  let months = (to.year - from.year) * 12 + to.month - from.month;
  if (monthsAfter(calendar, from, months) > last) months--;
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: last - monthsAfter(calendar, from, months),
  };
}
