import {
  Body,
  KM_PER_AU,
  Observer,
  ObserverVector,
  RotateVector,
  Rotation_EQJ_EQD,
  SearchRiseSet,
} from 'astronomy-engine';
import {
  addMs,
  asInstant,
  DAY_MS,
  type Instant,
  type Interval,
  midpoint,
  nearestMinute,
} from '../dates/types';
import { pathDuring } from './path';
import { risesThroughZero } from './search';
import type { Place } from './sun-times';

const crossing =
  (direction: 1 | -1) =>
  ({ latitude, longitude }: Place, { start, end }: Interval): Instant | undefined => {
    const observer = new Observer(latitude, longitude, 0);
    const found = SearchRiseSet(Body.Moon, observer, direction, new Date(start), (end - start) / DAY_MS);
    return found ? asInstant(found.date.getTime()) : undefined;
  };

/** The first in the interval, if any. It is the upper limb's, with refraction, at sea level. */
export const moonriseIn = crossing(1);
export const moonsetIn = crossing(-1);

const MOON_RADIUS = 1738.1 / KM_PER_AU;
const REFRACTION = (34 / 60) * (Math.PI / 180);
const RADIANS_PER_MS = (2 * Math.PI) / 86_164_090.5;

/** How high the Moon's upper limb looks, in radians, from four places of the Moon in all. */
function heightDuring({ latitude, longitude }: Place, day: Interval): (at: Instant) => number {
  const middle = midpoint(day.start, day.end);
  const path = pathDuring(Body.Moon, day);
  const toEquatorOfDate = Rotation_EQJ_EQD(new Date(middle));
  const ground = ObserverVector(new Date(middle), new Observer(latitude, longitude, 0), true);
  const [fromAxis, meridian] = [Math.hypot(ground.x, ground.y), Math.atan2(ground.y, ground.x)];
  const tilt = (latitude * Math.PI) / 180;
  return (at) => {
    const { x, y, z } = RotateVector(toEquatorOfDate, path(at));
    const turned = meridian + (at - middle) * RADIANS_PER_MS;
    const outwards = x * Math.cos(turned) + y * Math.sin(turned) - fromAxis;
    const northwards = z - ground.z;
    const distance = Math.hypot(outwards, y * Math.cos(turned) - x * Math.sin(turned), northwards);
    const upwards = outwards * Math.cos(tilt) + northwards * Math.sin(tilt);
    return Math.asin(upwards / distance) + MOON_RADIUS / distance + REFRACTION;
  };
}

/** Up to this latitude the Moon stays up, or down, for longer than a sixth of a day. */
const HIGHEST_LATITUDE = 55;
const STEPS = 6;

/** The quick search comes this close to the full one. */
const DOUBT_MS = 1500;

/** The first moonrise and moonset within a day, to the minute. Several times as fast as the two above. */
export function moonTimesIn(place: Place, day: Interval): { moonrise?: Instant; moonset?: Instant } {
  function searched(direction: 1 | -1) {
    const found = crossing(direction)(place, day);
    return found && nearestMinute(found);
  }
  if (Math.abs(place.latitude) > HIGHEST_LATITUDE) return { moonrise: searched(1), moonset: searched(-1) };

  const heightAt = heightDuring(place, day);
  const moments = Array.from({ length: STEPS + 1 }, (_, step) =>
    addMs(day.start, ((day.end - day.start) * step) / STEPS),
  );
  const heights = moments.map(heightAt);

  function first(direction: 1 | -1) {
    const step = heights.findIndex(
      (height, at) => direction * height < 0 && direction * heights[at + 1]! >= 0,
    );
    if (step < 0) return undefined;
    const within = { start: moments[step]!, end: moments[step + 1]! };
    const found = risesThroughZero((at) => direction * heightAt(at), within);
    const isSure = found && nearestMinute(addMs(found, -DOUBT_MS)) === nearestMinute(addMs(found, DOUBT_MS));
    return isSure ? nearestMinute(found) : searched(direction);
  }
  return { moonrise: first(1), moonset: first(-1) };
}
