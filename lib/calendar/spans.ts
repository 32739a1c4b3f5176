import type { Calendar } from '@/core/dates/calendar';
import type { DayNumber, Era } from '@/core/dates/types';
import type { DaySpan } from '@/core/festivals/season-steps';
import type { Formatter } from '@/lib/i18n/formatter';

/** "1, 6–12 Oct" or "25 Ashwin – 8 Kartik": a month is named after its last day. */
export function spansText(calendar: Calendar, era: Era, spans: readonly DaySpan[], f: Formatter): string {
  const inOneMonth = (day: DayNumber, other?: DayNumber) =>
    other !== undefined && calendar.toDate(era, day).month === calendar.toDate(era, other).month;
  const before = (day: DayNumber, next?: DayNumber) =>
    inOneMonth(day, next) ? f.number(calendar.toDate(era, day).day) : f.short(era, day);
  return spans
    .map(({ firstDay, lastDay }, place) => {
      const end = before(lastDay, spans[place + 1]?.firstDay);
      if (firstDay === lastDay) return end;
      return before(firstDay, lastDay) + (inOneMonth(firstDay, lastDay) ? '–' : ' – ') + end;
    })
    .join(', ');
}

/** "14–27 Ashwin 2084". */
export const spanWithYear = (calendar: Calendar, era: Era, span: DaySpan, f: Formatter) =>
  `${spansText(calendar, era, [span], f)} ${f.number(calendar.toDate(era, span.lastDay).year)}`;
