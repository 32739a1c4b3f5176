import type { AlmanacBase } from '../almanac/panchanga/types';
import { clampDay, type Instant } from '../dates/types';
import { packClock } from '../dates/zone';
import { grahaPlaces, type GrahaPlace } from '../sky/graha-places';
import { lagnaDegree } from '../sky/lagna';
import { LUMINARIES } from '../sky/methods';
import type { Place } from '../sky/sun-times';
import { patroMoon } from './birth';

// This is the only file of the folder that needs the ephemeris. Screens load it by `import()`.

type SunAndMoon = Record<'sun' | 'moon', number>;

export interface BirthChart {
  /** Sidereal degrees. */
  readonly lagna: number;
  readonly grahas: readonly GrahaPlace[];
}

export function patroSky({ calendar, panchanga, status }: AlmanacBase, at: Instant): SunAndMoon {
  const { method } = status(calendar.toBs(clampDay(packClock(at).day, calendar)).year);
  return { sun: LUMINARIES[method].sun(at), moon: patroMoon(panchanga, at) };
}

export const modernSky = (at: Instant): SunAndMoon => ({
  sun: LUMINARIES.modern.sun(at),
  moon: LUMINARIES.modern.moon(at),
});

/** As in the committee's tables, all but the Sun and Moon is modern. Nothing inside the polar circles. */
export function birthChart(at: Instant, place: Place, sky: SunAndMoon): BirthChart | undefined {
  const lagna = lagnaDegree(at, place);
  return lagna === undefined ? undefined : { lagna, grahas: grahaPlaces(at, sky) };
}
