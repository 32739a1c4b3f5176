import { weekdayOf } from '../../dates/gregorian';
import {
  addMinutes,
  addMs,
  DAY_MS,
  type DayNumber,
  type Instant,
  type Interval,
  midpoint,
  nearestMinute,
} from '../../dates/types';
import type { AlmanacBase } from '../../almanac/panchanga/types';
import { lagnaStarts } from '../../sky/horizon';
import { LUMINARIES, type Luminaries } from '../../sky/methods';
import type { Place } from '../../sky/sun-times';
import { houseFrom, type Graha } from '../../sky/grahas';
import { isOnArc, isPlanetOnArc, planetSign, type Arc } from './planet-places';

/** A stretch of a day in which the lagna and the panchanga's elements stay the same. */
export interface Stretch extends Interval {
  /** The vara, which lasts until the next sunrise. */
  readonly weekday: number;
  readonly tithi: number;
  readonly nakshatra: number;
  readonly yoga: number;
  readonly karana: number;
  readonly lagna: number;
  /** When the grahas are placed. */
  readonly middle: Instant;
  /** The Sun from which the year's tithis and sankrantis were worked out. */
  readonly sun: Luminaries['sun'];
  /** The Sun's and the Moon's, and each planet's once a rule has asked for it. */
  readonly signs: Partial<Record<Graha, number>>;
}

/** Whole signs, counted from the lagna as 1. */
export function houseOf(graha: Graha, { lagna, signs, middle }: Stretch): number {
  if (graha !== 'sun' && graha !== 'moon') signs[graha] ??= planetSign(graha, middle);
  return houseFrom(lagna, signs[graha]!);
}

export const standsOn = (graha: Exclude<Graha, 'moon'>, arc: Arc, { sun, middle }: Stretch) =>
  graha === 'sun' ? isOnArc(sun(middle), arc) : isPlanetOnArc(graha, middle, arc);

/** Each sign's rising to the minute, from before the hours until after them. */
function lagnasAround({ start, end }: Interval, place: Place) {
  const risings = lagnaStarts(addMs(start, -DAY_MS / 4), place);
  const nextTurn = addMinutes(risings[11]!.start, 1);
  if (nextTurn < addMinutes(end, 2)) risings.push(...lagnaStarts(nextTurn, place));
  return risings.map((rising) => ({ sign: rising.sign, start: nearestMinute(rising.start) }));
}

const CHANGING = ['tithi', 'nakshatra', 'yoga', 'karana', 'moonSign', 'sunSign'] as const;

/** Cuts some hours of a day, a whole day at most, wherever something that a rule looks at changes. */
export function stretchesOf(
  { calendar, panchanga, status }: AlmanacBase,
  day: DayNumber,
  hours: Interval,
  place: Place,
): Stretch[] {
  const { sun } = LUMINARIES[status(calendar.toBs(day).year).method];
  const weekday = weekdayOf(day);
  const lagnas = lagnasAround(hours, place);
  const stretches: Stretch[] = [];
  let [start, rising] = [hours.start, 0];
  while (start < hours.end) {
    const spans = CHANGING.map((series) => panchanga.at(series, start));
    const [tithi = 0, nakshatra = 0, yoga = 0, karana = 0, moonSign, sunSign] = spans.map(
      ({ number }) => number,
    );
    const firstChange = Math.min(hours.end, ...spans.map(({ end }) => end));
    while (start < firstChange) {
      while ((lagnas[rising + 1]?.start ?? Infinity) <= start) rising++;
      const end = Math.min(firstChange, lagnas[rising + 1]?.start ?? Infinity) as Instant;
      const lagna = lagnas[rising]!.sign;
      const middle = midpoint(start, end);
      const signs = { sun: sunSign, moon: moonSign };
      stretches.push({ start, end, weekday, tithi, nakshatra, yoga, karana, lagna, middle, sun, signs });
      start = end;
    }
  }
  return stretches;
}
