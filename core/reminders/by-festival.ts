import type { Almanac } from '../almanac/pack/types';
import type { Rule } from './reminder';
import { shared, type DaysOfYear } from './days-of-year';

/** One for each day, under its highest-ranking festival. */
export function byFestival(almanac: Almanac, { repeat, festivalId }: Rule): DaysOfYear {
  return shared(almanac, `${repeat} ${festivalId}`, (year) => {
    const { calendar, festivals } = almanac;
    // A Vaishnava fast is listed only in a year when it is not on the Smarta day.
    const smarta = festivals.byId(festivalId ?? '')?.vaishnavaOf;
    return (calendar.hasYear(year) ? festivals.inYear(year) : [])
      .filter(({ day, festival: { id, rank, series } }) => {
        if (id === smarta) return festivals.next(festivalId!, day)?.day !== day + 1;
        if (repeat === 'festival') return id === festivalId;
        return repeat === 'majorFestivals' ? rank === 'major' : series === repeat;
      })
      .filter(({ day }, index, days) => day !== days[index - 1]?.day);
  });
}
