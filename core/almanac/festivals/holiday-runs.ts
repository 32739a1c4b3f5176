import type { Holiday } from './types';

/** A holiday's first day, and how many days in a row it lasts. */
export interface HolidayRun extends Holiday {
  readonly days: number;
}

/** Joins the days of one holiday that follow each other, such as Dashain's. */
export function holidayRuns(holidays: readonly Holiday[]): HolidayRun[] {
  const runs: (Holiday & { days: number })[] = [];
  for (const holiday of holidays) {
    const run = runs.find(
      ({ id, day, days }) => id === holiday.id && day !== undefined && day + days === holiday.day,
    );
    if (run) run.days++;
    else runs.push({ ...holiday, days: 1 });
  }
  return runs;
}
