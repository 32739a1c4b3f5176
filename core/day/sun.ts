import { weekdayOf } from '../dates/gregorian';
import { MINUTE_MS, type DayNumber, type Instant, type Interval } from '../dates/types';
import { abhijit, rahuKaal } from '../almanac/panchanga/day-parts';
import type { Panchanga } from '../almanac/panchanga/types';
import { sunTimes, type Place, type SunTimes } from '../sky/sun-times';

/** The pack already has this city's times. */
export const KATHMANDU_ID = 'np-kathmandu';

/** To the minute. */
export interface SunDay extends SunTimes {
  /** These are parts of daylight, so they need both a sunrise and a sunset. */
  readonly rahuKaal?: Interval;
  readonly abhijit?: Interval;
}

function withParts(times: SunTimes, day: DayNumber): SunDay {
  const { sunrise: start, sunset: end } = times;
  if (start === undefined || end === undefined) return times;
  return { ...times, rahuKaal: rahuKaal({ start, end }, weekdayOf(day)), abhijit: abhijit({ start, end }) };
}

export function kathmanduSunDay(panchanga: Panchanga, day: DayNumber): SunDay {
  return withParts({ sunrise: panchanga.sunrise(day), sunset: panchanga.sunset(day), upAtNoon: true }, day);
}

const toMinute = (instant: Instant | undefined) => instant && Math.round(instant / MINUTE_MS) * MINUTE_MS;

/** A city's own day of that date. */
export function citySunDay(city: Place, day: DayNumber): SunDay {
  const { sunrise, sunset, upAtNoon } = sunTimes(city, day);
  return withParts({ sunrise: toMinute(sunrise), sunset: toMinute(sunset), upAtNoon }, day);
}

/** The tithi at a city's own sunrise, if it has one and the tithi is not Nepal's for that date. */
export function differingTithi(panchanga: Panchanga, city: Place, day: DayNumber): number | undefined {
  const { sunrise } = citySunDay(city, day);
  if (sunrise === undefined) return undefined;
  const local = panchanga.at('tithi', sunrise).number;
  return local === panchanga.at('tithi', panchanga.sunrise(day)).number ? undefined : local;
}
