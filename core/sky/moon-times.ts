import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import { asInstant, DAY_MS, type Instant, type Interval } from '../dates/types';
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
