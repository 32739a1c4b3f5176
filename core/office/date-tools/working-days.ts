import { addDays, type DayNumber, earliest, latest } from '../../dates/types';
import type { Holiday } from '../../almanac/festivals/types';
import type { Day, DayContext } from '../../day/day';
import { dayOffOf, holidaysOf, isDayOff, keepsHoliday } from '../../day/holidays';
import { GOVERNMENT_OFFICE, type OfficeEntry } from '../../day/office';

export interface DayOfHolidays {
  readonly day: DayNumber;
  readonly holidays: readonly Holiday[];
  /** The office's own holiday, vacation or working day. */
  readonly ruling?: OfficeEntry;
}

export interface YearRun {
  first: number;
  last: number;
}

export interface WorkingDays {
  readonly working: number;
  readonly total: number;
  readonly weeklyDaysOff: readonly DayNumber[];
  /** The days that a holiday took from work. One on a weekly day off takes nothing. */
  readonly closures: readonly DayOfHolidays[];
  /** The working days that others have off. */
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

/** Someone who has chosen no office still has one day off for Holi, as a government office in the hills does. */
const atWork = ({ almanac, office = GOVERNMENT_OFFICE }: DayContext, number: DayNumber): Day => ({
  almanac,
  office,
  number,
  date: almanac.calendar.toBs(number),
});

function undatedIn({ almanac, office = GOVERNMENT_OFFICE }: DayContext, years: readonly number[]) {
  const undated = new Map<string, { holiday: Holiday; years: number[] }>();
  for (const year of years)
    for (const holiday of almanac.holidays.inYear(year))
      if (holiday.day === undefined && keepsHoliday(office, holiday))
        undated.set(holiday.id, { holiday, years: [...(undated.get(holiday.id)?.years ?? []), year] });
  return [...undated.values()].map((each) => ({ holiday: each.holiday, years: yearRuns(each.years) }));
}

/** Counts the office's working days from one day to another, both included. */
export function workingDays(context: DayContext, one: DayNumber, other: DayNumber): WorkingDays {
  const { calendar, holidays } = context.almanac;
  const first = earliest(one, other);
  const last = latest(one, other);
  const firstYear = calendar.toBs(first).year;
  const years = Array.from({ length: calendar.toBs(last).year - firstYear + 1 }, (_, at) => firstYear + at);

  const weeklyDaysOff: DayNumber[] = [];
  const closures: DayOfHolidays[] = [];
  const offForOthers: DayOfHolidays[] = [];
  for (let number = first; number <= last; number++) {
    const day = atWork(context, number);
    const { isOff, weekly, holiday, kept, ruling } = dayOffOf(day);
    if (weekly) weeklyDaysOff.push(number);
    else if (isOff) closures.push({ day: number, holidays: kept, ruling });
    else if (holiday || ruling) offForOthers.push({ day: number, holidays: holidaysOf(day), ruling });
  }

  const total = last - first + 1;
  return {
    working: total - weeklyDaysOff.length - closures.length,
    total,
    weeklyDaysOff,
    closures,
    offForOthers,
    unknownYears: yearRuns(years.filter((year) => year < holidays.firstYear)),
    expectedYears: yearRuns(years.filter((year) => year >= holidays.firstYear && !holidays.hasNotice(year))),
    undated: undatedIn(context, years),
  };
}

/**
 * The `count`th working day after a day, or before it if that is negative. The day itself is not counted.
 * Nothing, if that lies beyond the calendar.
 */
export function addWorkingDays(context: DayContext, from: DayNumber, count: number): DayNumber | undefined {
  let day = from;
  for (let left = Math.abs(count); left > 0;) {
    if (!context.almanac.calendar.hasDay(addDays(day, Math.sign(count) * left))) return undefined;
    day = addDays(day, Math.sign(count));
    if (!isDayOff(atWork(context, day))) left--;
  }
  return day;
}
