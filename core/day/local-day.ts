import {
  addDays,
  addMs,
  asDayNumber,
  asInstant,
  DAY_MS,
  type DayNumber,
  type Instant,
  type Interval,
  nearestMinute,
} from '../dates/types';
import { isUsableZone, NEPAL_ZONE } from '../dates/zone';
import { citySunTimes, solarDayOf } from '../places/city-sun';
import { KATHMANDU, type Place } from '../sky/sun-times';
import { oncePerDay, type DayContext } from './day';

/** Whose sky the user sees. */
export const placeOf = ({ city }: DayContext): Place => city ?? KATHMANDU;

/** That place's clock. */
export const zoneOf = ({ city }: DayContext) => (city && isUsableZone(city.zone) ? city.zone : NEPAL_ZONE);

/** When a date begins by the place's sundial. It needs no zone, which is slow to ask. */
export function sundialMidnight(context: DayContext, day: DayNumber): Instant {
  const solarDay = context.city ? solarDayOf(context.city, day) : day;
  return asInstant((solarDay - placeOf(context).longitude / 360) * DAY_MS);
}

/** A patro's day at the user's place, to the minute. */
export interface LocalDay {
  readonly sunrise?: Instant;
  readonly sunset?: Instant;
  /** From sunrise to sunrise. Where the Sun does not rise, six in the morning by the sundial stands in. */
  readonly whole: Interval;
  /** These are missing where the Sun does not both rise and set. */
  readonly daylight?: Interval;
  readonly night?: Interval;
}

function sunOn({ almanac: { panchanga }, city }: DayContext, day: DayNumber) {
  if (!city) return [panchanga.sunrise(day), panchanga.sunset(day)];
  const { sunrise, sunset } = citySunTimes(city, day);
  return [sunrise, sunset];
}

const between = (start?: Instant, end?: Instant) =>
  start === undefined || end === undefined ? undefined : { start, end };

/** It also answers for a month beyond each end of the calendar. */
export function localDayOn(context: DayContext, day: DayNumber): LocalDay {
  const [sunrise, sunset] = sunOn(context, day);
  const [nextSunrise] = sunOn(context, addDays(day, 1));
  const six = nearestMinute(addMs(sundialMidnight(context, day), DAY_MS / 4));
  return {
    sunrise,
    sunset,
    whole: { start: sunrise ?? six, end: nextSunrise ?? addMs(six, DAY_MS) },
    daylight: between(sunrise, sunset),
    night: between(sunset, nextSunrise),
  };
}

export const localDayOf = oncePerDay((day) => localDayOn(day, day.number));

/** The day to which a moment belongs: that of the last sunrise. */
export function localDayHolding(context: DayContext, instant: Instant): LocalDay & { number: DayNumber } {
  const near = asDayNumber(Math.floor(instant / DAY_MS));
  const bySundial = addDays(near, Math.floor((instant - sundialMidnight(context, near)) / DAY_MS));
  const local = localDayOn(context, bySundial);
  if (instant >= local.whole.start) return { ...local, number: bySundial };
  const number = addDays(bySundial, -1);
  return { ...localDayOn(context, number), number };
}

export const holds = ({ start, end }: Interval, instant: Instant) => instant >= start && instant < end;
