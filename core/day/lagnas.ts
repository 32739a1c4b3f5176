import { addMs, nearestMinute } from '../dates/types';
import { lagnaStarts } from '../sky/horizon';
import type { Span } from '../almanac/panchanga/types';
import { oncePerDay } from './day';
import { localDayOf, placeOf } from './local-day';

const SIDEREAL_DAY_MS = 86_164_091;

/** The twelve signs as they rise after the city's sunrise. Empty inside the polar circles. */
export const lagnasOf = oncePerDay((day): Span[] =>
  lagnaStarts(localDayOf(day).whole.start, placeOf(day)).map(({ sign, start }, index, all) => ({
    number: sign,
    start: nearestMinute(start),
    end: nearestMinute(all[index + 1]?.start ?? addMs(all[0]!.start, SIDEREAL_DAY_MS)),
  })),
);
