import type { Calendar } from '@/core/dates/calendar';
import { otherEra, type CivilDate } from '@/core/dates/types';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';

/** The finest part of a date that is chosen. */
export type DateMode = 'year' | 'month' | 'day';

/** The chosen day, month or year, and what it is in the other calendar. */
export function summaryOf(date: CivilDate, mode: DateMode, calendar: Calendar, f: Formatter) {
  const { era, year } = date;
  const other = otherEra(era);
  const named = {
    day: f.date(date),
    month: f.digits(`${f.month(era, date.month)} ${year}`),
    year: f.number(year),
  };
  const value = f.inEra(named[mode], era);

  if (mode === 'day') {
    const day = calendar.locate(date);
    if (typeof day !== 'number') return { value, detail: commonStrings[f.language].yearUnavailable };
    return { value, detail: `${f.weekday(day)}, ${f.inEra(f.date(calendar.toDate(other, day)), other)}` };
  }

  const [firstMonth, lastMonth] = mode === 'year' ? [1, 12] : [date.month, date.month];
  const first = calendar.locate({ era, year, month: firstMonth, day: 1 });
  const last = calendar.locate({
    era,
    year,
    month: lastMonth,
    day: calendar.daysInMonth(era, year, lastMonth) ?? 1,
  });
  if (typeof first !== 'number' || typeof last !== 'number') return { value };
  return { value, detail: [first, last].map((day) => f.date(calendar.toDate(other, day))).join(' – ') };
}
