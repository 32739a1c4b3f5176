import type { DayNumber, Interval } from '@/core/dates/types';
import type { Panchanga } from '@/core/almanac/panchanga/types';

/** A patro's day: from its sunrise in Kathmandu to the next. */
export const sunDay = (panchanga: Panchanga, day: DayNumber): Interval => ({
  start: panchanga.sunrise(day),
  end: panchanga.sunrise(day + 1),
});
