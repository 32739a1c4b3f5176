import type { DayNumber } from '../dates/types';
import { NATIONAL, type Holiday } from '../festivals/types';
import type { Almanac } from '../pack/types';

export interface WorkingDays {
  readonly working: number;
  readonly total: number;
  readonly weeklyDaysOff: number;
  /** The days that a holiday took from work. One on a weekly day off takes nothing. */
  readonly closures: readonly { day: DayNumber; holidays: readonly Holiday[] }[];
  /** Runs of BS years whose notice the almanac lacks, so that only their weekly days off were taken out. */
  readonly unknownYears: readonly { first: number; last: number }[];
  /** Holidays that a year's notice grants without a date. Any of them may fall in the period. */
  readonly undated: readonly { year: number; holidays: readonly Holiday[] }[];
}

/** Counts from one day to another, both included. National holidays apply besides those of `scopes`. */
export function workingDays(
  { calendar, holidays }: Pick<Almanac, 'calendar' | 'holidays'>,
  one: DayNumber,
  other: DayNumber,
  scopes: readonly string[],
): WorkingDays {
  const first = Math.min(one, other);
  const last = Math.max(one, other);
  const applies = ({ scope }: Holiday) => scope.id === NATIONAL || scopes.includes(scope.id);

  let weeklyDaysOff = 0;
  for (let day = first; day <= last; day++) if (holidays.isWeeklyDayOff(day)) weeklyDaysOff++;

  const closed = new Map<DayNumber, Holiday[]>();
  const unknownYears: { first: number; last: number }[] = [];
  const undated: { year: number; holidays: Holiday[] }[] = [];
  for (let year = calendar.toBs(first).year; year <= calendar.toBs(last).year; year++) {
    if (!holidays.hasNotice(year)) {
      const run = unknownYears[unknownYears.length - 1];
      if (run?.last === year - 1) run.last = year;
      else unknownYears.push({ first: year, last: year });
      continue;
    }
    const open: Holiday[] = [];
    for (const holiday of holidays.inYear(year).filter(applies)) {
      const { day } = holiday;
      if (day === undefined) open.push(holiday);
      else if (day >= first && day <= last && !holidays.isWeeklyDayOff(day))
        closed.set(day, [...(closed.get(day) ?? []), holiday]);
    }
    if (open.length > 0) undated.push({ year, holidays: open });
  }

  const total = last - first + 1;
  return {
    working: total - weeklyDaysOff - closed.size,
    total,
    weeklyDaysOff,
    closures: [...closed].map(([day, holidays]) => ({ day, holidays })).sort((a, b) => a.day - b.day),
    unknownYears,
    undated,
  };
}
