import type { BsMonth } from '@/core/dates/calendar';
import { weekdayOf } from '@/core/dates/gregorian';
import { addDays } from '@/core/dates/types';
import { monthAt, type Day } from '@/core/day/day';
import { festivalMayMove } from '@/core/day/festivals';
import { dayOffOf, holidaysOf } from '@/core/day/holidays';
import { holidayStrings } from '@/lib/festivals/holiday-words';
import { festivalStrings } from '@/lib/festivals/strings';
import type { PrintContext } from './page';

export const monthTitle = ({ f }: PrintContext, month: BsMonth) =>
  `${f.month('BS', month.bsMonth)} ${f.number(month.bsYear)}`;

export const adSpan = ({ f }: PrintContext, { firstDay, days }: BsMonth) =>
  `${f.ad(firstDay)} – ${f.ad(addDays(firstDay, days - 1))}`;

export const printedDays = ({ dayContext }: PrintContext, { bsYear, bsMonth }: BsMonth) =>
  monthAt(dayContext, { year: bsYear, month: bsMonth });

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const monthsOf = ({ almanac }: PrintContext, year: number) =>
  Array.from({ length: 12 }, (_, at) => almanac.calendar.month(year, at + 1));

/** A month's days in rows from Sunday, with gaps before the first and after the last. */
export function weeksOf(days: readonly Day[]): (Day | undefined)[][] {
  const blanks = weekdayOf(days[0]!.number);
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    WEEKDAYS.map((weekday) => days[week * 7 + weekday - blanks]),
  );
}

/** The class of a grid's cell on a day that a holiday gives off. */
export function holidayClass(day: Day) {
  const { holiday, expected } = dayOffOf(day);
  return holiday === 'mine' && (expected ? 'expected' : 'holiday');
}

/** Nothing, in a year whose holiday notice is out. */
function holidayCautions({ almanac: { holidays }, t }: PrintContext, year: number): string[] {
  if (holidays.hasNotice(year)) return [];
  return [year < holidays.firstYear ? t.holidaysUnknown : t.holidaysExpected];
}

/** What a reader must know before trusting the month's festivals and holidays. */
export function monthCautions(context: PrintContext, month: BsMonth): string[] {
  const { f } = context;
  const cautions = holidayCautions(context, month.bsYear);
  if (
    printedDays(context, month)
      .flatMap(holidaysOf)
      .some(({ scope }) => scope.province)
  )
    cautions.push(holidayStrings[f.language].provincesPartial);
  const mayMove = printedDays(context, month).some(festivalMayMove);
  return mayMove ? [...cautions, festivalStrings[f.language].unsettled] : cautions;
}
