import { LRUCache } from 'lru-cache';
import { weekdayOf } from '@/core/dates/gregorian';
import { addDays, clampDay } from '@/core/dates/types';
import type { DayRange } from '@/core/day/eclipses-near';
import { isWeeklyDayOff } from '@/core/day/holidays';
import { cellOf, type Cell, type MonthInputs } from './cells';
import { daysIn, monthLink, rangeOf, type Month } from './months';

/** A run of like holidays within a week. */
export interface Band {
  readonly column: number;
  length: number;
  readonly mine: boolean;
  readonly expected: boolean;
}

export interface Week {
  /** The empty cells before its first day. */
  readonly column: number;
  readonly cells: readonly Cell[];
  readonly bands: readonly Band[];
}

const IS_MARKED = {
  holiday: ({ off }) => off.holiday === 'mine' && !off.expected,
  expected: ({ off }) => off.expected,
  groupHoliday: ({ off }) => off.holiday === 'others' && !off.expected,
  muhurat: ({ muhurat }) => muhurat,
  own: ({ own }) => !!own,
  fullMoon: ({ moon }) => moon === 'fullMoon',
  newMoon: ({ moon }) => moon === 'newMoon',
} satisfies Record<string, (cell: Cell) => boolean>;

const CELL_MARKS = Object.keys(IS_MARKED) as (keyof typeof IS_MARKED)[];

export type MarkName = keyof typeof IS_MARKED | 'eclipse';

export interface MonthModel extends DayRange {
  readonly month: Month;
  readonly inputs: MonthInputs;
  /** The month's own days. */
  readonly cells: readonly Cell[];
  readonly weeks: readonly Week[];
  /** The weekdays that are off as the month ends, with 0 for Sunday. */
  readonly weeklyOff: readonly number[];
  /** The marks that its legend must explain. */
  readonly marks: readonly MarkName[];
}

function weekOf(cells: readonly Cell[]): Week {
  const start = weekdayOf(cells[0]!.day.number);
  const bands: Band[] = [];
  cells.forEach(({ off: { holiday, expected } }, place) => {
    if (!holiday) return;
    const column = start + place;
    const mine = holiday === 'mine';
    const last = bands.at(-1);
    if (mine && last?.mine && last.expected === expected && last.column + last.length === column)
      last.length++;
    else bands.push({ column, length: 1, mine, expected });
  });
  return { column: start, cells, bands };
}

/** Nothing for a month that the pack lacks. */
export function modelOf(month: Month, inputs: MonthInputs): MonthModel | undefined {
  const { calendar } = inputs.context.almanac;
  const range = rangeOf(calendar, month);
  if (!range) return undefined;
  const { firstDay, lastDay } = range;
  const lastDrawn = inputs.roomy ? clampDay(addDays(lastDay, 6 - weekdayOf(lastDay)), calendar) : lastDay;
  const drawn = daysIn(inputs.context, { firstDay, lastDay: lastDrawn }).map((day) =>
    cellOf(day, month, inputs),
  );
  const weeks: Week[] = [];
  for (let start = -weekdayOf(firstDay); start < drawn.length; start += 7)
    weeks.push(weekOf(drawn.slice(Math.max(start, 0), start + 7)));
  const cells = drawn.slice(0, lastDay - firstDay + 1);
  return {
    month,
    inputs,
    firstDay,
    lastDay,
    cells,
    weeks,
    weeklyOff: cells
      .slice(-7)
      .filter(({ day }) => isWeeklyDayOff(day))
      .map(({ day }) => weekdayOf(day.number))
      .sort(),
    marks: CELL_MARKS.filter((mark) => drawn.some(IS_MARKED[mark])),
  };
}

const MONTHS_KEPT = 6;

export type MonthModels = (month: Month) => MonthModel | undefined;

/** Makes each month once, and keeps the last few. */
export function modelsOf(inputs: MonthInputs): MonthModels {
  const kept = new LRUCache<string, MonthModel>({ max: MONTHS_KEPT });
  return (month) => {
    const key = monthLink(month);
    if (!kept.has(key)) kept.set(key, modelOf(month, inputs));
    return kept.get(key);
  };
}
