import { takeYear } from '../almanac/festivals/search-year';
import type { DayNumber } from '../dates/types';
import type { DayContext } from '../day/day';
import type { KeptMatch } from '../day/festival-search';
import { nextSeason, seasonIn, seasonOfFestival, type SeasonRun } from '../day/seasons';

/** The season that a search's best match belongs to. With no query, every season, soonest first. */
export function foundSeasons(
  context: DayContext,
  today: DayNumber,
  query: string,
  [best]: readonly KeptMatch[],
): SeasonRun[] {
  const { calendar, seasons } = context.almanac;
  if (!query)
    return seasons
      .flatMap((season) => nextSeason(context, season, today) ?? [])
      .sort((a, b) => a.firstDay - b.firstDay);
  const season = best && seasonOfFestival(context, best.festival.id);
  if (!season || !best.next) return [];
  // The day after the tika, the match is next year's, but this year's Dashain still runs.
  const run = takeYear(query, calendar, today)
    ? seasonIn(context, season, calendar.toBs(best.next.day).year)
    : nextSeason(context, season, today);
  return run ? [run] : [];
}
