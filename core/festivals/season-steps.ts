import type { Holiday } from '../almanac/festivals/types';
import { addDays, END_OF_TIME, type DayNumber } from '../dates/types';
import type { DayContext } from '../day/day';
import type { SeasonDay, SeasonRun } from '../day/seasons';
import type { Bilingual } from '../text/language';
import { widestOf } from './turns';

export interface DaySpan {
  readonly firstDay: DayNumber;
  readonly lastDay: DayNumber;
}

/** Joins the days that follow each other. */
export function spansOf(days: readonly DayNumber[]): DaySpan[] {
  const spans: { firstDay: DayNumber; lastDay: DayNumber }[] = [];
  for (const day of [...days].sort((a, b) => a - b)) {
    const last = spans.at(-1);
    if (last && day <= last.lastDay + 1) last.lastDay = day;
    else spans.push({ firstDay: day, lastDay: day });
  }
  return spans;
}

export const daysOfHolidays = (holidays: readonly Holiday[]) => holidays.flatMap(({ day }) => day ?? []);

/** The holidays, declared or expected, given for the season or any of its days. */
export const seasonHolidays = ({ almanac }: DayContext, { season, year }: SeasonRun) =>
  almanac.holidays
    .inYear(year)
    .filter(
      ({ id, festivalId }) => id === season.id || season.days.some((day) => day.festival === festivalId),
    );

/** One line of a season: a festival's day, or the days that follow it. */
export interface SeasonStep extends DaySpan {
  readonly kept?: SeasonDay;
  readonly words: Bilingual;
}

/** Each festival in order. The days between show where they are holidays, or one alone would seem lost. */
export function seasonSteps(context: DayContext, run: SeasonRun): SeasonStep[] {
  const holidays = widestOf(seasonHolidays(context, run));
  return run.days.flatMap((kept, place) => {
    const next = run.days[place + 1]?.day ?? END_OF_TIME;
    const off = holidays.filter(({ day }) => day !== undefined && day > kept.day && day < next);
    const between = next === kept.day + 2 ? [addDays(kept.day, 1)] : daysOfHolidays(off);
    const words = kept.afterwards ?? off[0]?.name;
    return [
      { firstDay: kept.day, lastDay: kept.day, kept, words: kept.words },
      ...(words ? spansOf(between).map((span) => ({ ...span, words })) : []),
    ];
  });
}
