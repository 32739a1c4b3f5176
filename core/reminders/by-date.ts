import { adToDay, daysInAdMonth, weekdayOf } from '../dates/gregorian';
import { addDays, type AdDate } from '../dates/types';
import type { Almanac } from '../almanac/pack/types';
import { dayInYear, on, shared, type DaysOfYear, type Occurrence } from './days-of-year';

/** No month is longer, so this day is each month's last. */
export const MONTH_END = 32;

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function eachMonth(almanac: Almanac, day: number): DaysOfYear {
  return shared(almanac, `day ${day}`, (year) =>
    MONTHS.flatMap((month) => on(dayInYear(almanac.calendar, { month, day }, year))),
  );
}

export function eachWeek(almanac: Almanac, weekday: number): DaysOfYear {
  const { calendar } = almanac;
  return shared(almanac, `weekday ${weekday}`, (year) => {
    if (!calendar.hasYear(year)) return [];
    const { firstDay, lastDay } = calendar.year(year);
    const days: Occurrence[] = [];
    const first = addDays(firstDay, (weekday - weekdayOf(firstDay) + 7) % 7);
    for (let day = first; day <= lastDay; day = addDays(day, 7)) days.push({ day });
    return days;
  });
}

/** 29 February falls on the 28th in a common year, as any day that a month lacks falls on its last. */
export function eachAdYear({ calendar }: Almanac, first: AdDate): DaysOfYear {
  const { month } = first;
  return (bsYear) => {
    // The twelve months from May always begin in the BS year.
    const year = bsYear - (month >= 5 ? 57 : 56);
    const day = adToDay({ year, month, day: Math.min(first.day, daysInAdMonth(year, month)) });
    return year >= first.year && calendar.hasDay(day) ? [{ day }] : [];
  };
}
