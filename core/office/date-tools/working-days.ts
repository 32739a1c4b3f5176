import { type DayNumber, earliest, latest } from '../../dates/types';
import { DEFAULT_REGION, isHolidayFor, regionOf } from '../../almanac/festivals/scopes';
import type { Holiday } from '../../almanac/festivals/types';
import type { Almanac } from '../../almanac/pack/types';

export interface DayOfHolidays {
  readonly day: DayNumber;
  readonly holidays: readonly Holiday[];
}

export interface YearRun {
  first: number;
  last: number;
}

export interface WorkingDays {
  readonly working: number;
  readonly total: number;
  readonly weeklyDaysOff: number;
  /** The days that a holiday took from work. One on a weekly day off takes nothing. */
  readonly closures: readonly DayOfHolidays[];
  /** The working days on which other groups have a holiday. */
  readonly offForOthers: readonly DayOfHolidays[];
  /** BS years before the first notice, from which only weekly days off were taken out. */
  readonly unknownYears: readonly YearRun[];
  /** BS years whose notice is not out, so that their usual holidays were taken out. */
  readonly expectedYears: readonly YearRun[];
  /** Holidays of the period's years that have no date. Any of them may fall in the period. */
  readonly undated: readonly { holiday: Holiday; years: readonly YearRun[] }[];
}

function yearRuns(years: readonly number[]): YearRun[] {
  const runs: YearRun[] = [];
  for (const year of years) {
    const run = runs[runs.length - 1];
    if (run?.last === year - 1) run.last = year;
    else runs.push({ first: year, last: year });
  }
  return runs;
}

/**
 * Counts from one day to another, both included. National holidays apply besides those of `scopes`, and so
 * does one region's Holi.
 */
export function workingDays(
  { calendar, holidays }: Pick<Almanac, 'calendar' | 'holidays'>,
  one: DayNumber,
  other: DayNumber,
  scopes: readonly string[],
): WorkingDays {
  const first = earliest(one, other);
  const last = latest(one, other);
  const applies = isHolidayFor([regionOf(scopes) ?? DEFAULT_REGION, ...scopes]);
  const firstYear = calendar.toBs(first).year;
  const years = Array.from({ length: calendar.toBs(last).year - firstYear + 1 }, (_, at) => firstYear + at);

  let weeklyDaysOff = 0;
  for (let day = first; day <= last; day++) if (holidays.isWeeklyDayOff(day)) weeklyDaysOff++;

  const byDay = new Map<DayNumber, Holiday[]>();
  const undated = new Map<string, { holiday: Holiday; years: number[] }>();
  for (const year of years) {
    for (const holiday of holidays.inYear(year)) {
      const { id, day } = holiday;
      if (day === undefined) undated.set(id, { holiday, years: [...(undated.get(id)?.years ?? []), year] });
      else if (day >= first && day <= last && !holidays.isWeeklyDayOff(day))
        byDay.set(day, [...(byDay.get(day) ?? []), holiday]);
    }
  }

  const closures: DayOfHolidays[] = [];
  const offForOthers: DayOfHolidays[] = [];
  for (const [day, all] of byDay) {
    const own = all.filter(applies);
    if (own.length > 0) closures.push({ day, holidays: own });
    else offForOthers.push({ day, holidays: all });
  }

  const total = last - first + 1;
  return {
    working: total - weeklyDaysOff - closures.length,
    total,
    weeklyDaysOff,
    closures,
    offForOthers,
    unknownYears: yearRuns(years.filter((year) => year < holidays.firstYear)),
    expectedYears: yearRuns(years.filter((year) => year >= holidays.firstYear && !holidays.hasNotice(year))),
    undated: [...undated.values()]
      .filter(({ holiday }) => applies(holiday))
      .map((each) => ({ holiday: each.holiday, years: yearRuns(each.years) })),
  };
}
