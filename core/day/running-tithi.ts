import type { Span } from '../almanac/panchanga/types';
import type { Instant } from '../dates/types';
import type { Day } from './day';
import { courseOf } from './elements';

/** The tithi that runs now, once today's own has ended. Far west of Nepal, that can be before the day begins. */
export function runningTithi(today: Day, now: Instant): Span | undefined {
  return now >= courseOf(today, 'tithi').atSunrise.end ? today.almanac.panchanga.at('tithi', now) : undefined;
}
