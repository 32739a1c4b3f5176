import type { Calendar } from '../../dates/calendar';
import { addDays, type DayNumber } from '../../dates/types';
import { twoDigits } from '../../text/digits';

const SHRAWAN = 4;

export interface FiscalYear {
  /** As offices write it: "2083/84". */
  readonly name: string;
  /** 1 Shrawan and the last of Asar. Either is missing where it lies outside the calendar. */
  readonly firstDay?: DayNumber;
  readonly lastDay?: DayNumber;
  /** The three-month period (traimasik) that holds the day, 1–4. */
  readonly quarter: number;
  /** The four-month period (chaumasik), 1–3. */
  readonly trimester: number;
}

export function fiscalYearOf(calendar: Calendar, day: DayNumber): FiscalYear {
  const { year, month } = calendar.toBs(day);
  const opens = month >= SHRAWAN ? year : year - 1;
  const monthsIn = (month - SHRAWAN + 12) % 12;
  return {
    name: `${opens}/${twoDigits((opens + 1) % 100)}`,
    firstDay: calendar.hasYear(opens) ? calendar.month(opens, SHRAWAN).firstDay : undefined,
    lastDay: calendar.hasYear(opens + 1)
      ? addDays(calendar.month(opens + 1, SHRAWAN).firstDay, -1)
      : undefined,
    quarter: Math.floor(monthsIn / 3) + 1,
    trimester: Math.floor(monthsIn / 4) + 1,
  };
}
