import { SiderealTime } from 'astronomy-engine';
import { DAY_MS, type Instant } from '../dates/types';
import { withinCircle } from './grahas';
import { ayanamsa } from './planets';
import type { Place } from './sun-times';

const DEGREE = Math.PI / 180;

/** The Earth's tilt, which shrinks by 47″ a century. */
const tiltAt = (instant: Instant) => (23.443192 - (3.56e-7 * instant) / DAY_MS) * DEGREE;

/** The sidereal degree that is rising. Nothing inside the polar circles, where some signs never rise. */
export function lagnaDegree(instant: Instant, { latitude, longitude }: Place): number | undefined {
  const tilt = tiltAt(instant);
  if (Math.abs(latitude) >= 90 - tilt / DEGREE) return undefined;
  const meridian = (SiderealTime(new Date(instant)) * 15 + longitude) * DEGREE;
  const along = Math.sin(meridian) * Math.cos(tilt) + Math.tan(latitude * DEGREE) * Math.sin(tilt);
  return withinCircle(Math.atan2(Math.cos(meridian), -along) / DEGREE - ayanamsa(instant));
}
