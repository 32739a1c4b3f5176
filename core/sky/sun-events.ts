import { asDayNumber, DAY_MS, type Instant, type Interval } from '../dates/types';
import { sunTimes, type Place } from './sun-times';

/** The first sunrise or sunset in an interval, if it has one. */
export function sunEventIn(
  event: 'sunrise' | 'sunset',
  place: Place,
  { start, end }: Interval,
): Instant | undefined {
  for (let day = Math.floor(start / DAY_MS) - 1; day <= end / DAY_MS + 1; day++) {
    const at = sunTimes(place, asDayNumber(day))[event];
    if (at !== undefined && at >= start && at < end) return at;
  }
  return undefined;
}
