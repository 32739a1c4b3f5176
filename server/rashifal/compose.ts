import type { Period, Rashifal } from '@/core/api/rashifal';
import type { Calendar } from '@/core/dates/calendar';
import { addDays, consecutiveDays, type DayNumber } from '@/core/dates/types';
import type { AlmanacBase } from '@/core/almanac/panchanga/types';
import { keyStart, periodKeyOf, SIGNS } from '@/core/api/rashifal-period';
import { dailyReading } from './daily';
import { chartsOn } from './gochara';
import { monthlyReading } from './monthly';
import { yearlyReading } from './yearly';

function daysOf(calendar: Calendar, period: Period, key: string): DayNumber[] {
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

/** A period's twelve readings, from its transits alone. Throws a `DateError` if the calendar lacks the period. */
export function composeRashifal(
  { calendar, panchanga }: AlmanacBase,
  period: Period,
  periodKey: string,
): Rashifal[] {
  const days = daysOf(calendar, period, periodKey);
  const charted = chartsOn(panchanga, days).map((chart, index) => ({
    date: calendar.toBs(days[index]!),
    chart,
  }));
  const read = {
    daily: (sign: number) => dailyReading(charted[0]!.chart, days[0]!, sign),
    monthly: (sign: number) => monthlyReading(charted, sign),
    yearly: (sign: number) => yearlyReading(charted, sign),
  }[period];
  return SIGNS.map((sign) => {
    const { text, outline } = read(sign);
    return { sign, period, periodKey, textNe: text.ne, textEn: text.en, outline };
  });
}
