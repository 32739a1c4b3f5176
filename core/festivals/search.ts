import { adToDay } from '../dates/gregorian';
import type { DayNumber } from '../dates/types';
import type { Almanac } from '../pack/types';
import { toLatinDigits } from '../text/digits';
import { createSearch } from '../text/search';
import type { Festival, FestivalDay } from './types';

export interface FestivalMatch {
  readonly festival: Festival;
  /** Missing when the pack has no such day, as for an Eid that is not yet announced. */
  readonly next?: FestivalDay;
}

type Searched = Pick<Almanac, 'calendar' | 'festivals'>;

const YEAR = /\d{4}/;

/** BS and AD years overlap, so a typed one means whichever is nearer to today. */
function daysOfYear({ calendar }: Searched, year: number, today: DayNumber) {
  const ad = {
    firstDay: adToDay({ year, month: 1, day: 1 }),
    lastDay: adToDay({ year, month: 12, day: 31 }),
  };
  if (!calendar.hasYear(year)) return ad;
  const bs = calendar.year(year);
  return Math.abs(bs.firstDay - today) <= Math.abs(ad.firstDay - today) ? bs : ad;
}

const bySoonest = (a: FestivalMatch, b: FestivalMatch) =>
  (a.next?.day ?? Number.MAX_SAFE_INTEGER) - (b.next?.day ?? Number.MAX_SAFE_INTEGER);

/**
 * Finds festivals by any of their names, each with its next day: best fit first, then soonest. A year in
 * the query ("dashain 2090") asks for that year's day. With no name it lists all but the minor ones.
 */
export function createFestivalSearch(
  almanac: Searched,
  today: DayNumber,
): (query: string) => FestivalMatch[] {
  const { festivals } = almanac;

  function matchesFrom(list: readonly Festival[], from: DayNumber): FestivalMatch[] {
    return list
      .map((festival) => ({ festival, next: festivals.next(festival.id, from) }))
      .filter(
        // A Vaishnava day is worth a row only beside its Ekadashi, not when it next differs years later.
        ({ festival: { vaishnavaOf }, next }) =>
          !vaishnavaOf || (next && festivals.next(vaishnavaOf, from - 1)?.day === next.day - 1),
      );
  }

  const upcoming = matchesFrom(festivals.all(), today).sort(bySoonest);
  const find = createSearch(upcoming, ({ festival: { name, alsoCalled = [] } }) => [
    name.en,
    name.ne,
    ...alsoCalled,
  ]);

  return (query) => {
    const text = toLatinDigits(query);
    const name = text.replace(YEAR, ' ').trim();
    const found = name ? find(name) : upcoming.filter(({ festival }) => festival.rank !== 'minor');
    const year = YEAR.exec(text)?.[0];
    if (!year) return found;
    const { firstDay, lastDay } = daysOfYear(almanac, Number(year), today);
    return matchesFrom(
      found.map(({ festival }) => festival),
      firstDay,
    )
      .filter(({ next }) => next && next.day <= lastDay)
      .sort(bySoonest);
  };
}
