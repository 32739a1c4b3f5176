import { NATIONAL, type Holiday } from '../almanac/festivals/types';
import type { DayNumber } from '../dates/types';
import type { DayContext } from '../day/day';
import { isOver, keptAt, nextKept, type KeptFestival } from '../day/kept';
import { seasonOfFestival } from '../day/seasons';

/** A festival's days in a BS year: usually one, but one near the new year may fall twice or not at all. */
export const turnsIn = (context: DayContext, id: string, year: number): KeptFestival[] =>
  (context.almanac.calendar.hasYear(year) ? context.almanac.festivals.inYear(year) : [])
    .filter(({ festival }) => festival.id === id)
    .map((inNepal) => keptAt(context, inNepal));

/** The present or next turn, within the year if one is given. Of a year that is over, its last. */
export function turnOf(context: DayContext, id: string, today: DayNumber, year?: number) {
  if (year === undefined) return nextKept(context, id, today);
  const turns = turnsIn(context, id, year);
  return turns.find((turn) => !isOver(turn, today)) ?? turns.at(-1);
}

/** The holidays given for the festival or its season, and not one that merely shares its date. */
export function holidaysFor(context: DayContext, { festival, day }: KeptFestival): Holiday[] {
  const season = seasonOfFestival(context, festival.id);
  return context.almanac.holidays
    .declaredOrExpectedOn(day)
    .filter(({ id, festivalId }) => festivalId === festival.id || id === season?.id);
}

/** The nation's holidays, or where there are none, the groups'. */
export function widestOf(holidays: readonly Holiday[]): readonly Holiday[] {
  const national = holidays.filter(({ scope }) => scope.id === NATIONAL);
  return national.length > 0 ? national : holidays;
}
