import type { Panchanga } from '../almanac/panchanga/types';
import type { Instant } from '../dates/types';
import type { RiteTime } from './sankalpa';

/** Why a sankalpa names another tithi or weekday than the calendar shows for its day. */
export type Departure =
  | { readonly kind: 'tithiEnded' | 'tithiBegins'; readonly tithi: number; readonly at: Instant }
  | { readonly kind: 'beforeSunrise' };

/** The calendar names a day by its sunrise in Kathmandu; a sankalpa names the very minute. */
export function departuresOf(panchanga: Panchanga, { instant, day, sunrise }: RiteTime): Departure[] {
  const { number: tithi, start, end } = panchanga.at('tithi', panchanga.sunrise(day));
  const found: Departure[] = [];
  if (instant >= end) found.push({ kind: 'tithiEnded', tithi, at: end });
  if (instant < start) found.push({ kind: 'tithiBegins', tithi, at: start });
  if (instant < sunrise) found.push({ kind: 'beforeSunrise' });
  return found;
}
