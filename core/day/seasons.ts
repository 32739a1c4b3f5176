import type { FestivalSeason } from '../almanac/festivals/seasons';
import type { YearMonth } from '../dates/months';
import type { DayNumber } from '../dates/types';
import type { DayContext } from './day';
import { isOver, keptAt, type KeptFestival } from './kept';

export type SeasonDay = KeptFestival & Omit<FestivalSeason['days'][number], 'festival'>;

/** One year's Dashain, Tihar, Chhath or Teej. Its first and last days are Nepal's. */
export interface SeasonRun {
  readonly season: FestivalSeason;
  readonly year: number;
  /** In order. Two may share a date. */
  readonly days: readonly SeasonDay[];
  readonly main: SeasonDay;
  readonly firstDay: DayNumber;
  readonly lastDay: DayNumber;
}

export const seasonOfFestival = ({ almanac }: DayContext, id: string) =>
  almanac.seasons.find(({ days }) => days.some(({ festival }) => festival === id));

/** Nothing for a year that the pack lacks. */
export function seasonIn(context: DayContext, season: FestivalSeason, year: number): SeasonRun | undefined {
  const inYear = context.almanac.festivals.inYear(year);
  const days = season.days.flatMap(({ festival: id, ...words }) => {
    const inNepal = inYear.find(({ festival }) => festival.id === id);
    return inNepal ? { ...keptAt(context, inNepal), ...words } : [];
  });
  const main = days.find(({ festival }) => festival.id === season.main);
  return main && { season, year, days, main, firstDay: days[0]!.day, lastDay: days.at(-1)!.day };
}

/** The season's present or next turn. */
export function nextSeason(context: DayContext, season: FestivalSeason, today: DayNumber) {
  const { calendar } = context.almanac;
  if (!calendar.hasDay(today)) return undefined;
  const { year } = calendar.toBs(today);
  const run = seasonIn(context, season, year);
  return run && !isOver(run.days.at(-1)!, today) ? run : seasonIn(context, season, year + 1);
}

/** Two of the longest months. No season lasts one. */
const FAR_DAYS = 64;

export function seasonsInMonth(context: DayContext, { year, month }: YearMonth): SeasonRun[] {
  const { almanac } = context;
  const { firstDay, days } = almanac.calendar.month(year, month);
  const newYear = almanac.calendar.year(year).firstDay;
  return almanac.seasons.flatMap((season) => {
    // Most months lie far from a season's main day, and need none of its others.
    const main = almanac.festivals.next(season.main, newYear);
    const run = main && Math.abs(main.day - firstDay) <= FAR_DAYS && seasonIn(context, season, year);
    return run && run.firstDay < firstDay + days && run.lastDay >= firstDay ? run : [];
  });
}
