import { Body, Equator, Observer, SiderealTime } from 'astronomy-engine';
import { DAY_MS, type Instant } from '../dates/types';
import { KATHMANDU } from './sun-times';
import { ayanamsa } from './planets';

const DEGREE = Math.PI / 180;
const TILT = 23.437 * DEGREE;
const DEGREES_PER_DAY = 360.985647;
const OBSERVER = new Observer(KATHMANDU.latitude, KATHMANDU.longitude, 0);

/** How far the sky turns between a point's rising over Kathmandu and its crossing the meridian, in degrees. */
const halfArc = (declination: number) =>
  Math.acos(-Math.tan(KATHMANDU.latitude * DEGREE) * Math.tan(declination * DEGREE)) / DEGREE;

/** When each sign (1 is Mesha) next begins to rise over Kathmandu, which makes it the lagna. Soonest first. */
export function lagnaStarts(after: Instant): { sign: number; start: Instant }[] {
  const meridian = SiderealTime(new Date(after)) * 15 + KATHMANDU.longitude;
  return Array.from({ length: 12 }, (_, index) => {
    const tropical = (index * 30 + ayanamsa(after)) * DEGREE;
    const ascension = Math.atan2(Math.sin(tropical) * Math.cos(TILT), Math.cos(tropical)) / DEGREE;
    const declination = Math.asin(Math.sin(tropical) * Math.sin(TILT)) / DEGREE;
    const toTurn = (ascension - halfArc(declination) - meridian + 1080) % 360;
    return { sign: index + 1, start: after + (toTurn / DEGREES_PER_DAY) * DAY_MS };
  }).sort((a, b) => a.start - b.start);
}

/**
 * The kalamsha: how long a planet rises before the Sun or sets after it, in degrees of the sky's turning
 * (four minutes each). It is the Surya Siddhanta's measure of whether the planet can be seen.
 */
export function kalamsha(planet: 'jupiter' | 'venus', instant: Instant): number {
  const place = (body: Body) => Equator(body, new Date(instant), OBSERVER, true, true);
  const sun = place(Body.Sun);
  const body = place(planet === 'venus' ? Body.Venus : Body.Jupiter);
  const apart = (((body.ra - sun.ra) * 15 + 540) % 360) - 180;
  return Math.abs(apart) + halfArc(body.dec) - halfArc(sun.dec);
}
