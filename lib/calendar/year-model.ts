import { weekdayOf } from '@/core/dates/gregorian';
import { otherEra, type DayNumber } from '@/core/dates/types';
import type { Day, DayContext } from '@/core/day/day';
import { mainFestivals } from '@/core/day/festivals';
import { dayOffOf, holidaysOf } from '@/core/day/holidays';
import { seasonOfFestival } from '@/core/day/seasons';
import type { Formatter } from '@/lib/i18n/formatter';
import { daysIn, rangeOf, spanIn, type Month } from './months';

export type DayKind = 'today' | 'holiday' | 'expected' | 'weekend' | 'plain';

/** A month as the year's page shows it. */
export interface SmallMonth {
  readonly month: Month;
  readonly name: string;
  readonly span: string;
  /** The empty cells before its first day. */
  readonly column: number;
  readonly days: readonly { readonly numeral: string; readonly kind: DayKind }[];
  /** Its major festivals that give anyone a day off, with a season named once. */
  readonly festivals: string;
}

const listsHolidays = ({ almanac, date }: Day) => date.year >= almanac.holidays.firstYear;

function kindOf(day: Day, today: DayNumber): DayKind {
  if (day.number === today) return 'today';
  const { holiday, expected, weekly } = dayOffOf(day);
  if (holiday === 'mine') return expected ? 'expected' : 'holiday';
  return weekly ? 'weekend' : 'plain';
}

/** The months of a year of either calendar that the pack has. */
export function monthsOfYear(
  context: DayContext,
  { era, year }: Omit<Month, 'month'>,
  f: Formatter,
  today: DayNumber,
): SmallMonth[] {
  const { calendar } = context.almanac;
  return Array.from({ length: 12 }, (_, index) => ({ era, year, month: index + 1 })).flatMap((month) => {
    const range = rangeOf(calendar, month);
    if (!range) return [];
    const days = daysIn(context, range);
    const first = calendar.toDate(era, range.firstDay).day;
    const majors = days
      .filter((day) => holidaysOf(day).length > 0 || !listsHolidays(day))
      .flatMap(mainFestivals)
      .filter(({ rank }) => rank === 'major');
    const names = majors.map((festival) => f.name((seasonOfFestival(context, festival.id) ?? festival).name));
    return {
      month,
      name: f.month(era, month.month),
      span: spanIn(otherEra(era), calendar, range, f),
      column: weekdayOf(range.firstDay),
      days: days.map((day, place) => ({ numeral: f.number(first + place), kind: kindOf(day, today) })),
      festivals: [...new Set(names)].join(' · '),
    };
  });
}
