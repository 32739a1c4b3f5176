import type { Almanac } from '../almanac/pack/types';
import { degreesPast } from '../sky/grahas';
import { patroMoon, type Birth } from './birth';
import { NAKSHATRA_DEGREES, QUARTER_DEGREES, quarterAt } from './quarters';
import type { Star } from './star';

export interface BirthMoon {
  readonly longitude: number;
  /**
   * Set where the china disagrees with the calculation. "near" has moved the Moon just far enough to agree.
   * "far" is more than any two methods differ, so the date or the china was misread, and the Moon stays.
   */
  readonly china?: 'near' | 'far';
}

/** The Moon from which the chart and the dashas are drawn. Nothing without a time of birth. */
export function birthMoon({ panchanga }: Almanac, { at, modern }: Birth, star: Star): BirthMoon | undefined {
  if (at === undefined) return undefined;
  const longitude = modern?.moon ?? patroMoon(panchanga, at);
  if (star.quarters.includes(quarterAt(longitude))) return { longitude };
  const distance = (edge: number) => Math.abs(degreesPast(longitude, edge));
  const nearest = star.quarters
    .flatMap((quarter) => [quarter + 0.001, quarter + 0.999].map((edge) => edge * QUARTER_DEGREES))
    .sort((a, b) => distance(a) - distance(b))[0]!;
  return distance(nearest) < NAKSHATRA_DEGREES / 2
    ? { longitude: nearest, china: 'near' }
    : { longitude, china: 'far' };
}
