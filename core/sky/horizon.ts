import { Body, Equator, Observer, SiderealTime } from 'astronomy-engine';
import { addMs, DAY_MS, type Instant } from '../dates/types';
import { ayanamsa } from './planets';
import type { Place } from './sun-times';

const DEGREE = Math.PI / 180;
const TILT = 23.437 * DEGREE;
const DEGREES_PER_DAY = 360.985647;

/**
 * How far the sky turns between a point's rising and its crossing the meridian, in degrees.
 * NaN for a point that is always up there, or never.
 */
const halfArc = (declination: number, { latitude }: Place) =>
  Math.acos(-Math.tan(latitude * DEGREE) * Math.tan(declination * DEGREE)) / DEGREE;

/**
 * When each sign (1 is Mesha) next begins to rise, which makes it the lagna. Soonest first.
 * Empty inside the polar circles, where some signs never rise and others rise backwards.
 */
export function lagnaStarts(after: Instant, place: Place): { sign: number; start: Instant }[] {
  if (Math.abs(place.latitude) >= 90 - TILT / DEGREE) return [];
  const meridian = SiderealTime(new Date(after)) * 15 + place.longitude;
  const [mesha, cosTilt, sinTilt] = [ayanamsa(after), Math.cos(TILT), Math.sin(TILT)];
  return Array.from({ length: 12 }, (_, index) => {
    const tropical = (index * 30 + mesha) * DEGREE;
    const sine = Math.sin(tropical);
    const ascension = Math.atan2(sine * cosTilt, Math.cos(tropical)) / DEGREE;
    const declination = Math.asin(sine * sinTilt) / DEGREE;
    const toTurn = (ascension - halfArc(declination, place) - meridian + 1080) % 360;
    return { sign: index + 1, start: addMs(after, (toTurn / DEGREES_PER_DAY) * DAY_MS) };
  }).sort((a, b) => a.start - b.start);
}

/**
 * The kalamsha: how long a planet rises before the Sun or sets after it, in degrees of the sky's turning
 * (four minutes each). It is the Surya Siddhanta's measure of whether the planet can be seen.
 * NaN where the Sun or the planet does not rise and set that day.
 */
export function kalamsha(planet: 'jupiter' | 'venus', instant: Instant, place: Place): number {
  const observer = new Observer(place.latitude, place.longitude, 0);
  const position = (body: Body) => Equator(body, new Date(instant), observer, true, true);
  const sun = position(Body.Sun);
  const body = position(planet === 'venus' ? Body.Venus : Body.Jupiter);
  const apart = (((body.ra - sun.ra) * 15 + 540) % 360) - 180;
  return Math.abs(apart) + halfArc(body.dec, place) - halfArc(sun.dec, place);
}
