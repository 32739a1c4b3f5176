import { weekdayOf } from '../../dates/gregorian';
import {
  addMinutes,
  addMs,
  asInstant,
  DAY_MS,
  type DayNumber,
  type Instant,
  type Interval,
  midpoint,
  nearestMinute,
} from '../../dates/types';
import type { AlmanacBase } from '../../almanac/panchanga/types';
import { TOP_SPEED } from '../../sky/chart';
import { lagnaStarts } from '../../sky/horizon';
import { LUMINARIES } from '../../sky/methods';
import { siderealLongitude } from '../../sky/planets';
import type { Place } from '../../sky/sun-times';
import { houseFrom, signOf, type Graha } from '../../sky/grahas';

/** A stretch of a day in which the lagna and the panchanga's elements stay the same. */
export interface Stretch extends Interval {
  /** The vara, which lasts until the next sunrise. */
  readonly weekday: number;
  readonly tithi: number;
  readonly nakshatra: number;
  readonly yoga: number;
  readonly karana: number;
  readonly lagna: number;
  longitude(graha: Exclude<Graha, 'moon'>): number;
  /** Whole signs, counted from the lagna as 1. */
  house(graha: Graha): number;
}

const CHANGING = ['tithi', 'nakshatra', 'yoga', 'karana', 'moonSign', 'sunSign'] as const;

const DAYS_BETWEEN_READINGS = 10;

const dailyLongitudes = new Map<string, number>();

function dailyLongitude(graha: Graha, day: number): number {
  const key = graha + day;
  if (!dailyLongitudes.has(key)) dailyLongitudes.set(key, siderealLongitude(graha, asInstant(day * DAY_MS)));
  return dailyLongitudes.get(key)!;
}

/** Planets move evenly enough within a day to be read off between two midnights, at a fraction of the cost. */
function planetLongitude(graha: Exclude<Graha, 'sun' | 'moon'>, instant: Instant): number {
  const day = Math.floor(instant / DAY_MS);
  const from = dailyLongitude(graha, day);
  const motion = ((dailyLongitude(graha, day + 1) - from + 540) % 360) - 180;
  return (from + motion * (instant / DAY_MS - day) + 360) % 360;
}

/** Neighbouring days share one reading, which settles the sign unless the planet is near an edge of it. */
function planetSign(graha: keyof typeof TOP_SPEED, instant: Instant): number {
  const days = instant / DAY_MS;
  const readOn = Math.round(days / DAYS_BETWEEN_READINGS) * DAYS_BETWEEN_READINGS;
  const reading = dailyLongitude(graha, readOn);
  const reach = TOP_SPEED[graha] * Math.abs(days - readOn);
  const isSettled = signOf(reading - reach) === signOf(reading + reach);
  return signOf(isSettled ? reading : planetLongitude(graha, instant));
}

/** Cuts some hours of a day, a whole day at most, wherever something that a rule looks at changes. */
export function stretchesOf(
  { calendar, panchanga, status }: AlmanacBase,
  day: DayNumber,
  hours: Interval,
  place: Place,
): Stretch[] {
  // The Sun has to be the one from which the year's tithis and sankrantis were worked out.
  const { sun } = LUMINARIES[status(calendar.toBs(day).year).method];
  const oneTurn = lagnaStarts(addMs(hours.start, -DAY_MS / 4), place);
  const lagnas = [...oneTurn, ...lagnaStarts(addMinutes(oneTurn[11]!.start, 1), place)].map(
    ({ sign, start }) => ({
      sign,
      start: nearestMinute(start),
    }),
  );
  const changes = [...lagnas, ...CHANGING.flatMap((series) => panchanga.during(series, hours))]
    .map(({ start }) => start)
    .filter((start) => start > hours.start && start < hours.end);
  const starts = [...new Set([hours.start, ...changes])].sort((a, b) => a - b);

  return starts.map((start, index) => {
    const end = starts[index + 1] ?? hours.end;
    const at = (series: (typeof CHANGING)[number]) => panchanga.at(series, start).number;
    const lagna = lagnas.findLast((rising) => rising.start <= start)!.sign;
    const middle = midpoint(start, end);
    const longitude: Stretch['longitude'] = (graha) =>
      graha === 'sun' ? sun(middle) : planetLongitude(graha, middle);
    const signs: Partial<Record<Graha, number>> = {};
    const sign = (graha: Graha) =>
      (signs[graha] ??= graha === 'sun' || graha === 'moon' ? at(`${graha}Sign`) : planetSign(graha, middle));
    return {
      start,
      end,
      weekday: weekdayOf(day),
      tithi: at('tithi'),
      nakshatra: at('nakshatra'),
      yoga: at('yoga'),
      karana: at('karana'),
      lagna,
      longitude,
      house: (graha) => houseFrom(lagna, sign(graha)),
    };
  });
}
