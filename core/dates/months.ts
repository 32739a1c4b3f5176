import type { Calendar } from './calendar';
import type { BsDate, DayNumber } from './types';

export interface BsSpan {
  readonly years: number;
  readonly months: number;
  readonly days: number;
}

/** The same day of a later month, or that month's last day where it has no such day. */
function monthsAfter(calendar: Calendar, date: BsDate, months: number): DayNumber {
  const index = date.month - 1 + months;
  const { firstDay, days } = calendar.month(date.year + Math.floor(index / 12), (index % 12) + 1);
  return firstDay + Math.min(date.day, days) - 1;
}

/** The time between two days as an age is counted: whole BS months first, then the days left over. */
export function spanBetween(calendar: Calendar, one: DayNumber, other: DayNumber): BsSpan {
  const last = Math.max(one, other);
  const from = calendar.toBs(Math.min(one, other));
  const to = calendar.toBs(last);
  let months = (to.year - from.year) * 12 + to.month - from.month;
  if (monthsAfter(calendar, from, months) > last) months--;
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: last - monthsAfter(calendar, from, months),
  };
}
