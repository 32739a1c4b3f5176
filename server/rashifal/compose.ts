import type { Period, Rashifal } from '@/core/api/rashifal';
import type { AlmanacBase } from '@/core/almanac/panchanga/types';
import { daysOf, SIGNS } from '@/core/api/rashifal-period';
import { dailyReading } from './daily';
import { chartsOn } from './gochara';
import { monthlyReading } from './monthly';
import { yearlyReading } from './yearly';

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
