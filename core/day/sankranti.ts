import { partOf } from '../almanac/panchanga/day-parts';
import {
  addDays,
  addMinutes,
  addMs,
  DAY_MS,
  earliest,
  type Instant,
  type Interval,
  latest,
  midpoint,
} from '../dates/types';
import { wallClock } from '../dates/zone';
import type { Day, DayContext } from './day';
import { GHADI_MINUTES } from './ghadi';
import { holds, localDayHolding, localDayOf, localDayOn, zoneOf } from './local-day';

export interface Sankranti {
  /** The sign that the Sun enters. */
  readonly sign: number;
  readonly at: Instant;
  /** The time for bathing and giving. Missing where the Sun does not rise and set. */
  readonly punyakal?: Interval;
}

const KARKATA = 4;
const MAKARA = 10;
const REACH_MINUTES = 16 * GHADI_MINUTES;

/**
 * By day, sixteen ghadis on each side, within daylight. By night, the nearer half of a day; but the whole day
 * before for Karkata and the whole day after for Makara, so that both fall in Uttarayana.
 */
function punyakalOf(context: DayContext, sign: number, at: Instant): Interval | undefined {
  const { number, daylight, night } = localDayHolding(context, at);
  if (!daylight || !night) return undefined;
  if (holds(daylight, at))
    return {
      start: latest(daylight.start, addMinutes(at, -REACH_MINUTES)),
      end: earliest(daylight.end, addMinutes(at, REACH_MINUTES)),
    };
  const nextDaylight = localDayOn(context, addDays(number, 1)).daylight;
  if (sign === KARKATA) return daylight;
  if (sign === MAKARA) return nextDaylight;
  return at < midpoint(night.start, night.end)
    ? partOf(daylight, 2, 2)
    : nextDaylight && partOf(nextDaylight, 1, 2);
}

/** On the first of a month, on the city's date of the moment, and on the day of its punyakal. */
export function sankrantiOf(day: Day): Sankranti | undefined {
  const { whole } = localDayOf(day);
  const { number: sign, start: at } = day.almanac.panchanga.at('sunSign', addMs(whole.end, 2 * DAY_MS));
  if (whole.start - at > 3 * DAY_MS) return undefined;
  const punyakal = punyakalOf(day, sign, at);
  const belongs =
    day.date.day === 1 ||
    wallClock(at, zoneOf(day)).day === day.number ||
    (punyakal && holds(whole, punyakal.start));
  return belongs ? { sign, at, punyakal } : undefined;
}
