import type { Calendar } from '@/core/dates/calendar';
import { adToDay, daysInAdMonth } from '@/core/dates/gregorian';
import { isoMonth } from '@/core/dates/iso';
import { addMonths, parseMonth, type YearMonth } from '@/core/dates/months';
import { adMonthShortName } from '@/core/dates/names';
import {
  addDays,
  consecutiveDays,
  earliest,
  latest,
  otherEra,
  type DayNumber,
  type Era,
} from '@/core/dates/types';
import { dayAt, type Day, type DayContext } from '@/core/day/day';
import type { DayRange } from '@/core/day/eclipses-near';
import type { Formatter } from '@/lib/i18n/formatter';

/** A month of either calendar. */
export interface Month extends YearMonth {
  readonly era: Era;
}

export function monthHolding(calendar: Calendar, era: Era, day: DayNumber): Month {
  const { year, month } = calendar.toDate(era, day);
  return { era, year, month };
}

export const monthAfter = (month: Month, count: number): Month => ({
  era: month.era,
  ...addMonths(month, count),
});

/** The days of the month that the pack has, if any. The pack begins and ends in the middle of an AD month. */
export function rangeOf(calendar: Calendar, { era, year, month }: Month): DayRange | undefined {
  if (era === 'BS') {
    if (!calendar.hasYear(year)) return undefined;
    const { firstDay, days } = calendar.month(year, month);
    return { firstDay, lastDay: addDays(firstDay, days - 1) };
  }
  const firstDay = latest(adToDay({ year, month, day: 1 }), calendar.firstDay);
  const lastDay = earliest(adToDay({ year, month, day: daysInAdMonth(year, month) }), calendar.lastDay);
  return firstDay <= lastDay ? { firstDay, lastDay } : undefined;
}

export const holds = ({ firstDay, lastDay }: DayRange, day: DayNumber) => day >= firstDay && day <= lastDay;

export const daysIn = (context: DayContext, { firstDay, lastDay }: DayRange): Day[] =>
  consecutiveDays(firstDay, lastDay - firstDay + 1).map((number) => dayAt(context, number));

/** One year past each end of the pack can be reached, and says that it is not available. */
export const canReach = (calendar: Calendar, { era, year }: Omit<Month, 'month'>) =>
  year >= calendar.toDate(era, calendar.firstDay).year - 1 &&
  year <= calendar.toDate(era, calendar.lastDay).year + 1;

/**
 * The other calendar's month: today's if this one holds today. Otherwise a BS month pairs with the AD month
 * in which it begins, so that switching twice comes back.
 */
export function inOtherEra(calendar: Calendar, month: Month, today: DayNumber): Month {
  const range = rangeOf(calendar, month);
  const day = !range || holds(range, today) ? today : month.era === 'BS' ? range.firstDay : range.lastDay;
  return monthHolding(calendar, otherEra(month.era), day);
}

const AD_MARK = /^ad-/i;

const markOf = (era: Era) => (era === 'AD' ? 'ad-' : '');

/** "2083-09" or "ad-2027-01". */
export const monthLink = ({ era, year, month }: Month) => markOf(era) + isoMonth(year, month);

/** "2083" or "ad-2027". */
export const yearLink = ({ era, year }: Omit<Month, 'month'>) => markOf(era) + year;

export function linkedMonth(link: unknown): Month | undefined {
  if (typeof link !== 'string') return undefined;
  const month = parseMonth(link.replace(AD_MARK, ''));
  return month && { era: AD_MARK.test(link) ? 'AD' : 'BS', ...month };
}

export const shortMonthName = ({ era, month }: Month, f: Formatter) =>
  era === 'AD' ? f.name(adMonthShortName(month)) : f.month(era, month);

/** The months of that era that some days run through: "Dec 2026 – Jan 2027" or "Poush – Magh 2083". */
export function spanIn(era: Era, calendar: Calendar, { firstDay, lastDay }: DayRange, f: Formatter): string {
  const first = calendar.toDate(era, firstDay);
  const last = calendar.toDate(era, lastDay);
  const withYear = (month: Month) => `${shortMonthName(month, f)}\u00a0${f.number(month.year)}`;
  if (first.year !== last.year) return `${withYear(first)} – ${withYear(last)}`;
  return first.month === last.month ? withYear(last) : `${shortMonthName(first, f)} – ${withYear(last)}`;
}
