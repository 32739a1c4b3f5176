import { seasonsInMonth, type SeasonRun } from '@/core/day/seasons';
import { otherDayLine } from '@/lib/day/words/both-days';
import { spansText } from './spans';
import type { MonthModel } from './month-model';

export interface SeasonWords {
  readonly id: string;
  readonly year: number;
  readonly name: string;
  /** "14–27 Ashwin". */
  readonly dates: string;
  /** "Tika 23 Ashwin". */
  readonly mainDay: string;
  /** Whichever of the two fits one short line. */
  readonly brief: string;
  /** "In New York: Sat 9 Oct", where the main day differs. */
  readonly inCity?: string;
}

function wordsOf(run: SeasonRun, { month: { era }, inputs: { context, f } }: MonthModel): SeasonWords {
  const { season, year, firstDay, lastDay, main } = run;
  const { calendar } = context.almanac;
  const inOneMonth = calendar.toDate(era, firstDay).month === calendar.toDate(era, lastDay).month;
  const dates = spansText(calendar, era, [run], f);
  const mainDay = `${f.name(season.mainName)} ${f.short(era, main.day)}`;
  return {
    id: season.id,
    year,
    name: f.name(season.name),
    dates,
    mainDay,
    brief: inOneMonth ? dates : mainDay,
    inCity: otherDayLine(context, main, f),
  };
}

/** Dashain, Tihar, Chhath and Teej, where they touch the month. An AD month lies in two BS months. */
export function seasonsOf(model: MonthModel): SeasonWords[] {
  const runs = model.cells
    .filter(({ day }, place) => place === 0 || day.date.day === 1)
    .flatMap(({ day }) => seasonsInMonth(model.inputs.context, day.date))
    .filter(({ firstDay, lastDay }) => firstDay <= model.lastDay && lastDay >= model.firstDay);
  return runs
    .filter((run, place) => runs.findIndex(({ season }) => season === run.season) === place)
    .map((run) => wordsOf(run, model));
}
