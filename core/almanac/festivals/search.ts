import type { Calendar } from '../../dates/calendar';
import { addDays, type DayNumber } from '../../dates/types';
import { createGroupedSearch } from '../../text/search';
import { plainWords } from '../../text/spelling';
import { takeYear } from './search-year';
import type { Festival, FestivalDay, Festivals } from './types';

export interface FestivalMatch {
  readonly festival: Festival;
  /** Missing when the pack has no such day, as for an Eid that is not yet announced. */
  readonly next?: FestivalDay;
}

interface Searched {
  readonly calendar: Calendar;
  readonly festivals: Festivals;
}

const namesOf = ({ festival: { name, alsoCalled = [] } }: FestivalMatch) => [name.en, name.ne, ...alsoCalled];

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
          !vaishnavaOf || (next && festivals.next(vaishnavaOf, addDays(from, -1))?.day === next.day - 1),
      );
  }

  const upcoming = matchesFrom(festivals.all(), today).sort(bySoonest);
  const search = createGroupedSearch(upcoming, namesOf);
  const find = (name: string) =>
    name.trim() ? search(name) : [upcoming.filter(({ festival }) => festival.rank !== 'minor')];

  /** The 15 of "Asar 15" is no year. */
  function isPartOfName(digits: string, query: string): boolean {
    const [best = []] = search(query);
    return best.flatMap(namesOf).some((name) => plainWords(name).split(' ').includes(digits));
  }

  return (query) => {
    const year = takeYear(query, almanac.calendar, today);
    if (!year || (year.digits.length === 2 && isPartOfName(year.digits, query))) return find(query).flat();
    return find(year.name).flatMap((equalFits) =>
      matchesFrom(
        equalFits.map(({ festival }) => festival),
        year.firstDay,
      )
        .filter(({ next }) => next && next.day <= year.lastDay)
        .sort(bySoonest),
    );
  };
}
