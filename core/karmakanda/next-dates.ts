import type { DayNumber } from '../dates/types';
import type { FestivalDay } from '../almanac/festivals/types';
import type { Almanac } from '../almanac/pack/types';

/** The next day of each festival, soonest first. */
export function nextFestivalDays(
  { calendar, festivals }: Almanac,
  ids: readonly string[],
  from: DayNumber,
): FestivalDay[] {
  if (!calendar.hasDay(from)) return [];
  return ids.flatMap((id) => festivals.next(id, from) ?? []).sort((a, b) => a.day - b.day);
}
