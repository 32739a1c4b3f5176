import type { Calendar } from '../dates/calendar';
import { isoDate, isoMonth } from '../dates/iso';
import { addDays, bsDate, consecutiveDays, type BsDate, type DayNumber } from '../dates/types';
import type { Bilingual } from '../text/language';

export const PERIODS = ['daily', 'monthly', 'yearly'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_NAMES: Record<Period, Bilingual> = {
  daily: { ne: 'दैनिक', en: 'Daily' },
  monthly: { ne: 'मासिक', en: 'Monthly' },
  yearly: { ne: 'वार्षिक', en: 'Yearly' },
};

/** From Mesha to Mina. */
export const SIGNS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const TOPICS = ['work', 'money', 'family', 'health'] as const;
export const TOP_RATING = 5;

/** How many later periods one request may add: enough to cover the coming week. */
export const MOST_AHEAD: Record<Period, number> = { daily: 7, monthly: 1, yearly: 1 };

export const KEY_FORMS: Record<Period, RegExp> = {
  daily: /^\d{4}-\d\d-\d\d$/,
  monthly: /^\d{4}-\d\d$/,
  yearly: /^\d{4}$/,
};

/** "2083-09-23", "2083-09" or "2083": the period in which a date lies. */
export function periodKeyOf(period: Period, date: BsDate): string {
  if (period === 'daily') return isoDate(date);
  return period === 'monthly' ? isoMonth(date.year, date.month) : `${date.year}`;
}

/** The first day of the period that a key names. */
export function keyStart(key: string): BsDate {
  const [year = NaN, month = 1, day = 1] = key.split('-').map(Number);
  return bsDate(year, month, day);
}

/** The keys of the periods that `today` and the week after it lie in, as far as the calendar goes. */
export function keysForWeek(calendar: Calendar, period: Period, today: DayNumber): string[] {
  const length = Math.min(MOST_AHEAD.daily, calendar.lastDay - today) + 1;
  const keys = consecutiveDays(today, length).map((day) => periodKeyOf(period, calendar.toBs(day)));
  return [...new Set(keys)];
}

export function daysOf(calendar: Calendar, period: Period, key: string): DayNumber[] {
  const start = keyStart(key);
  const first = calendar.toDay(start);
  const lengths = {
    daily: 1,
    monthly: calendar.month(start.year, start.month).days,
    yearly: calendar.year(start.year).lastDay + 1 - first,
  };
  return consecutiveDays(first, lengths[period]);
}

/** The key of the period after this one, if the calendar has it. */
export function nextKey(calendar: Calendar, period: Period, key: string): string | undefined {
  const day = addDays(daysOf(calendar, period, key).at(-1)!, 1);
  return calendar.hasDay(day) ? periodKeyOf(period, calendar.toBs(day)) : undefined;
}
