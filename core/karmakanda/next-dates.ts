import type { DayNumber } from '../dates/types';
import type { FestivalDay } from '../almanac/festivals/types';
import { ceremonyOf, type Muhurat, type Rite } from '../almanac/muhurat/types';
import type { Almanac } from '../almanac/pack/types';

/** A rite's first published muhurat on or after `from`, in that year or the next. */
export function nextMuhurat(
  { calendar, muhurats }: Almanac,
  rite: Rite,
  from: DayNumber,
): Muhurat | undefined {
  if (!calendar.hasDay(from)) return undefined;
  const { year } = calendar.toBs(from);
  const firstIn = (each: number) =>
    calendar.hasYear(each)
      ? muhurats
          .published(each, ceremonyOf(rite))
          .find((muhurat) => muhurat.rite === rite && muhurat.day >= from)
      : undefined;
  return firstIn(year) ?? firstIn(year + 1);
}

/** The next day of each festival, soonest first. */
export function nextFestivalDays(
  { calendar, festivals }: Almanac,
  ids: readonly string[],
  from: DayNumber,
): FestivalDay[] {
  if (!calendar.hasDay(from)) return [];
  return ids.flatMap((id) => festivals.next(id, from) ?? []).sort((a, b) => a.day - b.day);
}
