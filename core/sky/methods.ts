import type { Instant } from '../dates/types';
import { siderealLongitude } from './planets';
import { moonLongitude, sunLongitude } from './surya-siddhanta';

export type Method = 'surya-siddhanta' | 'modern';

/** The Sun's and Moon's sidereal longitudes, in degrees. */
export type Luminaries = Record<'sun' | 'moon', (instant: Instant) => number>;

export const LUMINARIES: Record<Method, Luminaries> = {
  'surya-siddhanta': { sun: sunLongitude, moon: moonLongitude },
  modern: {
    sun: (instant) => siderealLongitude('sun', instant),
    moon: (instant) => siderealLongitude('moon', instant),
  },
};
