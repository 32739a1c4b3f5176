import { addDays, earliest, latest, type Instant, type Interval } from '../dates/types';
import { instantAt, wallClock } from '../dates/zone';
import { citySunTimes } from '../places/city-sun';
import type { SunTimes } from '../sky/sun-times';
import type { Day } from './day';

export interface Light extends Interval {
  readonly isDay: boolean;
}

/** The stretch of time that a day's timeline draws. Its lanes are `panchanga.during(series, timeline)`. */
export interface Timeline extends Interval {
  /** Day and night where the user is. They take turns, and fill the timeline. */
  readonly light: readonly Light[];
  /** The present moment, if it lies on the timeline. */
  readonly now?: Instant;
}

function sunAfter({ almanac: { panchanga }, city, number }: Day, days: number): SunTimes {
  const date = addDays(number, days);
  return city
    ? citySunTimes(city, date)
    : { sunrise: panchanga.sunrise(date), sunset: panchanga.sunset(date), upAtNoon: true };
}

function lightDuring({ start, end }: Interval, suns: readonly SunTimes[], upAtNoon: boolean): Light[] {
  const changes = suns
    .flatMap(({ sunrise, sunset }) => [
      ...(sunrise === undefined ? [] : [{ start: sunrise, isDay: true }]),
      ...(sunset === undefined ? [] : [{ start: sunset, isDay: false }]),
    ])
    .filter((change) => change.start > start && change.start < end);
  const first = { start, isDay: changes[0] ? !changes[0].isDay : upAtNoon };
  return [first, ...changes].map((part, at) => ({ ...part, end: changes[at]?.start ?? end }));
}

/**
 * From the place's sunrise to its next; midnight stands in where the sun does not rise. Today's also
 * holds "now": in the small hours it starts at midnight.
 */
export function timelineOf(day: Day, zone: string, now: Instant): Timeline {
  const [before, own, after] = [sunAfter(day, -1), sunAfter(day, 0), sunAfter(day, 1)];
  const midnight = (days: number) => instantAt({ day: addDays(day.number, days), minute: 0 }, zone);
  let start = own.sunrise ?? midnight(0);
  let end = after.sunrise ?? midnight(1);
  if (wallClock(now, zone).day === day.number) {
    if (now < start) start = earliest(midnight(0), now);
    if (now >= end) end = latest(midnight(1), now);
  }
  const light = lightDuring({ start, end }, [before, own, after], own.upAtNoon);
  return { start, end, light, now: now >= start && now < end ? now : undefined };
}
