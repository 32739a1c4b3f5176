import { greatestFirst } from '@/core/almanac/festivals/greatest';
import type { Festival } from '@/core/almanac/festivals/types';
import type { DayNumber } from '@/core/dates/types';
import type { DayContext } from '@/core/day/day';
import { turnOf } from '@/core/festivals/turns';
import type { Occasion } from './card';
import { hasGreeting } from './wishes';

export function occasionOf(
  context: DayContext,
  festival: Festival,
  today: DayNumber,
  year?: number,
): Occasion {
  const kept = turnOf(context, festival.id, today, year);
  return { festival, kept, year: year ?? context.almanac.calendar.toBs(kept?.day ?? today).year };
}

const dayOf = ({ kept }: Occasion) => kept?.day ?? Number.MAX_SAFE_INTEGER;

/** Each festival that has a card, soonest first. */
export const comingOccasions = (context: DayContext, today: DayNumber): Occasion[] =>
  context.almanac.festivals
    .all()
    .filter(hasGreeting)
    .map((festival) => occasionOf(context, festival, today))
    .sort((a, b) => dayOf(a) - dayOf(b) || greatestFirst(a, b));
