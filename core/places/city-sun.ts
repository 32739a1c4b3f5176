import { addDays, asInstant, DAY_MINUTES, DAY_MS, nearestMinute, type DayNumber } from '../dates/types';
import { isUsableZone, offsetAt } from '../dates/zone';
import { sunTimes, type SunTimes } from '../sky/sun-times';
import type { City } from './types';

/** Further from the 180th meridian no clock has ever crossed the date line, and a zone is slow to ask. */
const NEAR_DATE_LINE = 155;

/**
 * The day to hand to `core/sky`, which counts days by longitude, for a date on the city's calendar.
 * They differ where the date line bends: Samoa lies at 172° west and keeps New Zealand's date.
 */
export function solarDayOf({ longitude, zone }: City, day: DayNumber): DayNumber {
  if (Math.abs(longitude) < NEAR_DATE_LINE || !isUsableZone(zone)) return day;
  const clockAhead = offsetAt(asInstant(day * DAY_MS), zone) / DAY_MINUTES;
  return addDays(day, -Math.round(clockAhead - longitude / 360));
}

/** The sunrise and sunset of a date on the city's calendar, to the minute. */
export function citySunTimes(city: City, day: DayNumber): SunTimes {
  const { sunrise, sunset, upAtNoon } = sunTimes(city, solarDayOf(city, day));
  return { sunrise: sunrise && nearestMinute(sunrise), sunset: sunset && nearestMinute(sunset), upAtNoon };
}
