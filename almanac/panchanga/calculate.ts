import type { Calendar } from '@/core/dates/calendar';
import {
  addDays,
  addMinutes,
  addMs,
  consecutiveDays,
  DAY_MS,
  type DayNumber,
  type Instant,
  type Interval,
  latest,
  midpoint,
  nearestMinute,
} from '@/core/dates/types';
import { packClock, packInstant } from '@/core/dates/zone';
import { MARGIN_DAYS } from '@/core/almanac/pack/format';
import { CYCLES, type StoredSeries, type SunEvent } from '@/core/almanac/panchanga/year-columns';
import { kathmanduSunTimes } from '@/core/sky/sun-times';
import { LUMINARIES, type Luminaries, type Method } from '@/core/sky/methods';
import { siderealLongitude, siderealSign } from '@/core/sky/planets';

/** A series over the whole calendar: `numbers[i]` holds from `bounds[i]` up to `bounds[i + 1]`. */
export interface Timeline {
  readonly numbers: number[];
  readonly bounds: Instant[];
}

/** Every calculated moment, to the minute, before it is cut into years. Overrides change it in place. */
export interface Sky extends Record<SunEvent, Instant[]>, Record<StoredSeries, Timeline> {
  /** The day of the first sunrise and sunset. */
  readonly firstDay: DayNumber;
}

type SteadySeries = Exclude<StoredSeries, 'jupiterSign'>;

/** The angle that each series divides, and the days in which it comes full circle. */
const ANGLES: Record<SteadySeries, { days: number; at(sky: Luminaries, instant: Instant): number }> = {
  karana: { days: 29.53, at: ({ sun, moon }, instant) => moon(instant) - sun(instant) + 360 },
  nakshatra: { days: 27.32, at: ({ moon }, instant) => moon(instant) },
  yoga: { days: 25.42, at: ({ sun, moon }, instant) => moon(instant) + sun(instant) },
  moonSign: { days: 27.32, at: ({ moon }, instant) => moon(instant) },
  sunSign: { days: 365.26, at: ({ sun }, instant) => sun(instant) },
};

/** Room past the pack's own margin for the lunar month that crosses it. */
const SPARE_DAYS = 32;
const PRECISION_MS = 20;
const JUPITER_TOP_SPEED = 0.25 / DAY_MS;
const JUPITER_LONGEST_STAY = 420 * DAY_MS;

/** When, near `guess`, a series' angle reaches `target` degrees. */
function reach(series: SteadySeries, method: Method, target: number, guess: Instant): Instant {
  const { days, at } = ANGLES[series];
  const luminaries = LUMINARIES[method];
  const shortfall = (instant: Instant) => ((target - at(luminaries, instant) + 900) % 360) - 180;
  let instant = guess;
  let short = shortfall(instant);
  let step = (short / 360) * days * DAY_MS;
  while (Math.abs(step) > PRECISION_MS) {
    instant = addMs(instant, step);
    const left = shortfall(instant);
    step *= left / (short - left);
    short = left;
  }
  return addMs(instant, step);
}

function steadyTimeline(
  series: SteadySeries,
  { start, end }: Interval,
  methodAt: (instant: Instant) => Method,
): Timeline {
  const cycle = CYCLES[series];
  const degrees = 360 / cycle;
  // One method says in which year a moment falls, so that none is lost or doubled where the method changes.
  const endOf = (number: number, guess: Instant) => {
    const classical = reach(series, 'surya-siddhanta', number * degrees, guess);
    const method = methodAt(classical);
    return method === 'surya-siddhanta' ? classical : reach(series, method, number * degrees, classical);
  };
  let number = Math.floor((ANGLES[series].at(LUMINARIES[methodAt(start)], start) % 360) / degrees);
  let bound = endOf(number, start);
  const timeline: Timeline = { numbers: [], bounds: [bound] };
  while (bound < end) {
    number = (number % cycle) + 1;
    bound = endOf(number, bound);
    timeline.numbers.push(number);
    timeline.bounds.push(bound);
  }
  return timeline;
}

/** Jupiter also moves backwards, so it is followed in steps too short to reach either edge of its sign. */
function jupiterLeaves(sign: number, from: Instant): Instant {
  let [inside, outside] = [from, from];
  for (;;) {
    const into = siderealLongitude('jupiter', outside) - (sign - 1) * 30;
    if (into < 0 || into >= 30) break;
    inside = outside;
    outside = addMs(outside, Math.max(DAY_MS, Math.min(into, 30 - into) / JUPITER_TOP_SPEED));
  }
  while (outside - inside > 1000) {
    const middle = midpoint(inside, outside);
    if (siderealSign('jupiter', middle) === sign) inside = middle;
    else outside = middle;
  }
  return outside;
}

function jupiterTimeline({ start, end }: Interval): Timeline {
  const early = addMs(start, -JUPITER_LONGEST_STAY);
  let entry = jupiterLeaves(siderealSign('jupiter', early), early);
  const timeline: Timeline = { numbers: [], bounds: [entry] };
  while (entry < end) {
    const sign = siderealSign('jupiter', entry);
    entry = jupiterLeaves(sign, entry);
    timeline.numbers.push(sign);
    timeline.bounds.push(entry);
  }
  return timeline;
}

export function calculateSky(calendar: Calendar, methodAt: (instant: Instant) => Method): Sky {
  const firstDay = addDays(calendar.firstDay, -MARGIN_DAYS - SPARE_DAYS);
  const endDay = addDays(calendar.lastDay, 1 + MARGIN_DAYS + SPARE_DAYS);
  const whole = { start: packInstant(firstDay, 0), end: packInstant(endDay, 0) };
  const days = consecutiveDays(firstDay, endDay - firstDay).map((day) => kathmanduSunTimes(day));
  // Rounding must not change what holds at sunrise, so an end just after it is kept after it.
  const round = (bound: Instant) => {
    const sunrise = days[packClock(bound).day - firstDay]?.sunrise;
    const minute = nearestMinute(bound);
    return sunrise !== undefined && bound > sunrise
      ? latest(minute, addMinutes(nearestMinute(sunrise), 1))
      : minute;
  };
  const rounded = ({ numbers, bounds }: Timeline) => ({ numbers, bounds: bounds.map(round) });
  const steady = (series: SteadySeries) => rounded(steadyTimeline(series, whole, methodAt));
  return {
    firstDay,
    sunrise: days.map(({ sunrise }) => nearestMinute(sunrise)),
    sunset: days.map(({ sunset }) => nearestMinute(sunset)),
    karana: steady('karana'),
    nakshatra: steady('nakshatra'),
    yoga: steady('yoga'),
    moonSign: steady('moonSign'),
    sunSign: steady('sunSign'),
    jupiterSign: rounded(jupiterTimeline(whole)),
  };
}
