import type { Calendar } from '../../dates/calendar';
import { addDays, DAY_MS, type DayNumber, type Interval } from '../../dates/types';
import { packInstant } from '../../dates/zone';
import { numberAfter } from '../panchanga/lunar-date';
import type { LunarMonth } from '../panchanga/types';
import {
  CYCLES,
  indexAt,
  STORED_SERIES,
  YearColumns,
  type Run,
  type StoredSeries,
} from '../panchanga/year-columns';
import { MARGIN_DAYS } from './format';
import type { PackYear } from './years-schema';

/** Well beyond what any method gives, in days. */
const LONGEST_SPAN: Record<StoredSeries, number> = {
  karana: 2,
  nakshatra: 3,
  yoga: 3,
  moonSign: 4,
  sunSign: 40,
  jupiterSign: 600,
};

function demand(holds: boolean, column: string, fault: string): void {
  if (!holds) throw new Error(`${column} ${fault}.`);
}

function checkSunTimes(columns: YearColumns, firstDay: DayNumber, lastDay: DayNumber): void {
  for (let day = firstDay; day <= lastDay; day++) {
    const noon = packInstant(day, 720);
    const morning = noon - (columns.sunEvent('sunrise', day) ?? NaN);
    const afternoon = (columns.sunEvent('sunset', day) ?? NaN) - noon;
    demand(morning > 0 && morning < DAY_MS / 2, 'sunrise', 'lacks a morning');
    demand(afternoon > 0 && afternoon < DAY_MS / 2, 'sunset', 'lacks an evening');
  }
}

/** A span that crosses the new year is stored in both years, and the two must be the same. */
function checkCover<T>(column: string, run: Run<T>, year: Interval, before: Run<T> | undefined): void {
  const { values, bounds } = run;
  demand(values.length === bounds.length - 1, column, 'has more or fewer labels than spans');
  demand(bounds[0]! <= year.start && bounds[values.length]! >= year.end, column, 'does not cover the year');
  if (!before) return;
  const joint = before.bounds.indexOf(bounds[0]!);
  let agrees = joint >= 0;
  for (let index = 0; agrees && joint + index < before.values.length; index++) {
    agrees =
      before.bounds[joint + index + 1] === bounds[index + 1] &&
      JSON.stringify(before.values[joint + index]) === JSON.stringify(values[index]);
  }
  demand(agrees, column, 'does not continue the year before');
}

function checkSeries(series: StoredSeries, { values, bounds }: Run<number>): void {
  const cycle = CYCLES[series];
  const longest = LONGEST_SPAN[series] * DAY_MS;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    const length = bounds[index + 1]! - bounds[index]!;
    const step = index ? (value - values[index - 1]! + cycle) % cycle : 1;
    const inTurn = step === 1 || (series === 'jupiterSign' && step === cycle - 1);
    demand(inTurn && value % 1 === 0 && value >= 1 && value <= cycle, series, 'has a value out of turn');
    demand(length > 0 && length < longest, series, 'has a span of impossible length');
  }
  if (series === 'karana') demand(values[0]! % 2 === 1 && values.length % 2 === 0, series, 'splits a tithi');
}

function checkLunarMonths({ values }: Run<LunarMonth>, karanas: Run<number>): void {
  Array.from(values).forEach((month, index) => {
    const inTurn = index
      ? month.number === numberAfter(values[index - 1]!)
      : month.number >= 1 && month.number <= 12;
    demand(inTurn, 'lunarMonth', 'has a month out of turn');
    demand(
      Math.abs((month.end - month.start) / DAY_MS - 29.5) < 2,
      'lunarMonth',
      'has a span of impossible length',
    );
    const karana = indexAt(karanas.bounds, month.start);
    const atNewMoon = karanas.values[karana] === 1 && karanas.bounds[karana] === month.start;
    demand(karana < 0 || atNewMoon, 'lunarMonth', 'does not start at a new moon');
  });
}

function checkYear(
  bsYear: number,
  calendar: Calendar,
  columns: YearColumns,
  before: YearColumns | undefined,
): void {
  const days = calendar.year(bsYear);
  demand(Math.abs(days.lastDay + 1 - days.firstDay - 365.5) < 2, 'months', 'do not add up to a year');
  const firstDay = addDays(days.firstDay, bsYear === calendar.firstYear ? -MARGIN_DAYS : 0);
  const lastDay = addDays(days.lastDay, bsYear === calendar.lastYear ? MARGIN_DAYS : 0);
  const year = { start: packInstant(firstDay, 0), end: packInstant(addDays(lastDay, 1), 0) };
  checkSunTimes(columns, firstDay, lastDay);
  for (const series of STORED_SERIES) {
    checkCover(series, columns.run(series), year, before?.run(series));
    checkSeries(series, columns.run(series));
  }
  checkCover('lunarMonth', columns.lunarMonths(), year, before?.lunarMonths());
  checkLunarMonths(columns.lunarMonths(), columns.run('karana'));
}

/** Throws, naming the year and column, unless every column decodes, covers its year and joins its neighbours. */
export function* checkYears(years: readonly PackYear[], calendar: Calendar) {
  let before: YearColumns | undefined;
  for (const [index, stored] of years.entries()) {
    const bsYear = calendar.firstYear + index;
    const columns = new YearColumns(stored, calendar.year(bsYear).firstDay);
    try {
      demand(stored.year === bsYear, 'the year', 'is missing');
      checkYear(bsYear, calendar, columns, before);
    } catch (error) {
      throw new Error(`BS ${bsYear}: ${(error as Error).message}`);
    }
    before = columns;
    yield;
  }
}
