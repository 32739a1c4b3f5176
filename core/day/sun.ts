import { daylightOf, rahuKaal } from '../almanac/panchanga/day-parts';
import { weekdayOf } from '../dates/gregorian';
import { addDays, type Interval } from '../dates/types';
import { citySunTimes } from '../places/city-sun';
import type { SunTimes } from '../sky/sun-times';
import { oncePerDay, type Day } from './day';

/** The pack already has this city's times. */
export const KATHMANDU_ID = 'np-kathmandu';

/** To the minute. */
export interface SunDay extends SunTimes {
  /** These are parts of daylight, so they need both a sunrise and a sunset. */
  readonly rahuKaal?: Interval;
}

/** A patro's day: from its sunrise in Kathmandu to the next. */
export const sunriseToSunrise = ({ almanac: { panchanga }, number }: Day): Interval => ({
  start: panchanga.sunrise(number),
  end: panchanga.sunrise(addDays(number, 1)),
});

export const kathmanduDaylight = ({ almanac, number }: Day) => daylightOf(almanac.panchanga, number);

function withParts(times: SunTimes, { number }: Day): SunDay {
  const { sunrise: start, sunset: end } = times;
  if (start === undefined || end === undefined) return times;
  const daylight = { start, end };
  return { ...times, rahuKaal: rahuKaal(daylight, weekdayOf(number)) };
}

export function kathmanduSun(day: Day): SunDay {
  const { start, end } = kathmanduDaylight(day);
  return withParts({ sunrise: start, sunset: end, upAtNoon: true }, day);
}

/** The city's own sun on that date, if there is a city. */
export const citySun = oncePerDay(
  (day): SunDay | undefined => day.city && withParts(citySunTimes(day.city, day.number), day),
);
