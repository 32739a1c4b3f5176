import type { Almanac } from '../almanac/pack/types';
import { daysOfMonth, type YearMonth } from '../dates/months';
import { addDays, type BsDate, type DayNumber } from '../dates/types';
import type { City } from '../places/types';
import type { Office } from './office';

/** All that a day's facts depend on, apart from its date. */
export interface DayContext {
  readonly almanac: Almanac;
  /** The user's office or school, once anything about it has been chosen. */
  readonly office?: Office;
  /** Where the user is, unless that is Kathmandu. Its facts stand beside Nepal's and never replace them. */
  readonly city?: City;
}

/**
 * One date of the calendar, seen from one place. It holds no facts, so it costs almost nothing to make.
 * Each fact is a function of a `Day`, in its own file of this folder, and gives keys and instants.
 */
export interface Day extends DayContext {
  readonly number: DayNumber;
  readonly date: BsDate;
}

/** Throws a `DateError` for a day that the pack lacks. */
export function dayAt({ almanac, office, city }: DayContext, number: DayNumber): Day {
  return { almanac, office, city, number, date: almanac.calendar.toBs(number) };
}

export function monthAt(context: DayContext, { year, month }: YearMonth): Day[] {
  return daysOfMonth(context.almanac.calendar.month(year, month)).map((number) => dayAt(context, number));
}

/** The same place `count` days later, or earlier if that is negative. Nothing beyond the pack's ends. */
export function dayAfter(day: Day, count = 1): Day | undefined {
  const number = addDays(day.number, count);
  return day.almanac.calendar.hasDay(number) ? dayAt(day, number) : undefined;
}

/** Wraps a costly fact, so that all the views of one `Day` share one calculation. */
export function oncePerDay<T>(fact: (day: Day) => T): (day: Day) => T {
  const known = new WeakMap<Day, T>();
  return (day) => {
    if (!known.has(day)) known.set(day, fact(day));
    return known.get(day) as T;
  };
}
