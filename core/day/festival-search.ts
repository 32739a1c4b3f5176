import { createFestivalSearch } from '../almanac/festivals/search';
import type { Festival } from '../almanac/festivals/types';
import type { DayNumber } from '../dates/types';
import { dayAt, type DayContext } from './day';
import { differingFestivals, keptAt, type KeptFestival } from './kept';

export interface KeptMatch {
  readonly festival: Festival;
  /** Its next day in Nepal. */
  readonly day?: DayNumber;
  /** With the city's day, which is worked out only for the matches that are shown. */
  readonly next?: KeptFestival;
}

/** The festival search with both days. One that the city keeps today, a day after Nepal, is still this year's. */
export function festivalSearchAt(context: DayContext, today: DayNumber): (query: string) => KeptMatch[] {
  const { calendar, festivals } = context.almanac;
  const keptLate = calendar.hasDay(today)
    ? differingFestivals(dayAt(context, today)).filter(({ day }) => day < today)
    : [];
  const next = (id: string, from: DayNumber) =>
    keptLate.find(({ festival }) => from === today && festival.id === id) ?? festivals.next(id, from);
  const search = createFestivalSearch({ calendar, festivals: { ...festivals, next } }, today);
  return (query) =>
    search(query).map(({ festival, next: inNepal }) => {
      let kept: KeptFestival | undefined;
      return {
        festival,
        day: inNepal?.day,
        get next() {
          return inNepal && (kept ??= keptAt(context, inNepal));
        },
      };
    });
}
