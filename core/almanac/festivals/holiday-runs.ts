import type { Holiday } from './types';

/** A holiday's first day, and how many days in a row it lasts. */
export type HolidayRun<H extends Holiday = Holiday> = H & { readonly days: number };

/** Joins the days of one holiday that follow each other, such as Dashain's. */
export function holidayRuns<H extends Holiday>(holidays: readonly H[]): HolidayRun<H>[] {
  const runs: (H & { days: number })[] = [];
  for (const holiday of holidays) {
    const run = runs.find(
      ({ id, day, days }) => id === holiday.id && day !== undefined && day + days === holiday.day,
    );
    if (run) run.days++;
    else runs.push({ ...holiday, days: 1 });
  }
  return runs;
}
