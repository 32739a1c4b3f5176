import { NATIONAL, type Holiday } from '../almanac/festivals/types';
import type { Day } from './day';

/** The holidays that a notice declares, national ones first. */
export const declaredHolidays = ({ almanac, number }: Day): readonly Holiday[] => almanac.holidays.on(number);

/** The declared holidays or, in a year with no notice yet, the expected ones. */
export const holidaysOf = ({ almanac, number, date }: Day): Holiday[] =>
  almanac.holidays.inYear(date.year).filter(({ day }) => day === number);

/** Whom the day is declared a holiday for, if anyone. */
export function holidayReach(day: Day): 'national' | 'group' | undefined {
  const widest = declaredHolidays(day)[0];
  return widest && (widest.scope.id === NATIONAL ? 'national' : 'group');
}

/** A weekly day off or a national holiday: a patro prints its date in red. */
export const isDayOff = (day: Day) =>
  day.almanac.holidays.isWeeklyDayOff(day.number) || holidayReach(day) === 'national';
