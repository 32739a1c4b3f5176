import { Calendar } from '../../dates/calendar';
import { DateError } from '../../dates/errors';
import { adToDay } from '../../dates/gregorian';
import { fromIsoDate } from '../../dates/iso';
import { openPanchanga } from '../panchanga/open';
import type { AlmanacBase } from '../panchanga/types';
import type { PackBase, PackYear } from './years-schema';

/** A year's months are twelve digits, each the month's days beyond this. */
export const SHORTEST_MONTH = 29;

function monthLengths(years: readonly PackYear[]): number[] {
  const lengths: number[] = [];
  const shift = SHORTEST_MONTH - '0'.charCodeAt(0);
  for (const { months } of years) {
    for (let month = 0; month < 12; month++) lengths.push(months.charCodeAt(month) + shift);
  }
  return lengths;
}

export function calendarOf({ adStart, years }: PackBase): Calendar {
  return new Calendar(
    years[0]!.year,
    adToDay(fromIsoDate('AD', adStart)!),
    monthLengths(years),
    years.map(({ status }) => status.months),
  );
}

export function openBase({ adStart, years }: PackBase): AlmanacBase {
  const calendar = calendarOf({ adStart, years });
  return {
    calendar,
    panchanga: openPanchanga(years, calendar),
    status(bsYear) {
      const year = years[bsYear - calendar.firstYear];
      if (!year) throw new DateError(calendar.outOfRange('BS'));
      return year.status;
    },
  };
}
