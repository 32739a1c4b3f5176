import type { Eclipse } from '../almanac/eclipses/section';
import { addDays, type DayNumber } from '../dates/types';
import type { DayContext } from './day';
import { sundialMidnight } from './local-day';

export interface DayRange {
  readonly firstDay: DayNumber;
  readonly lastDay: DayNumber;
}

/**
 * The world's eclipses that could touch some days at the user's place, if only by their sutak. It reads the
 * pack alone and is empty for most days, which then need no ephemeris. `eclipse.ts` says what the city sees.
 */
export function eclipsesNear(context: DayContext, { firstDay, lastDay }: DayRange): Eclipse[] {
  return context.almanac.eclipses.during({
    start: sundialMidnight(context, addDays(firstDay, -1)),
    end: sundialMidnight(context, addDays(lastDay, 2)),
  });
}
