import { addDays } from '../dates/types';
import type { FestivalDay, Festivals } from '../almanac/festivals/types';
import type { Almanac } from '../almanac/pack/types';
import type { Rule } from './reminder';
import { shared, type DaysOfYear } from './days-of-year';

function daysOfOne(festivals: Festivals, id: string, year: number): readonly FestivalDay[] {
  const listed = festivals.daysOf(id, year);
  const smarta = festivals.byId(id)?.vaishnavaOf;
  if (!smarta) return listed;
  // A Vaishnava fast is listed only when it is not on the Smarta day.
  const together = festivals
    .daysOf(smarta, year)
    .filter(({ day }) => !festivals.on(addDays(day, 1)).some(({ festival }) => festival.id === id));
  return [...listed, ...together].sort((a, b) => a.day - b.day);
}

/** One for each day, under its highest-ranking festival. */
export function byFestival(almanac: Almanac, { repeat, festivalId = '' }: Rule): DaysOfYear {
  const { festivals } = almanac;
  const isMeant = ({ festival: { rank, series } }: FestivalDay) =>
    repeat === 'majorFestivals' ? rank === 'major' : series === repeat;
  return shared(almanac, `${repeat} ${festivalId}`, (year) =>
    (repeat === 'festival'
      ? daysOfOne(festivals, festivalId, year)
      : festivals.inYear(year).filter(isMeant)
    ).filter(({ day }, index, days) => day !== days[index - 1]?.day),
  );
}
