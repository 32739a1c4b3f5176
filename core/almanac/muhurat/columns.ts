import { addDays, type DayNumber, MINUTE_MS } from '../../dates/types';
import { packInstant } from '../../dates/zone';
import { decodeIntegers, encodeIntegers } from '../columns/column';
import { WINDOW_RULES, type MuhuratDay, type TimeWindow, type WindowRule } from './types';

/**
 * How the pack holds one list. The days stand apart so that the calendar's dots need no windows.
 * - `days`: each day's distance from the one before; the first counts from the year's first day.
 * - `windows`: for each day, its relaxed rules as bits and its count of windows; then for each window, the
 *   minutes since midnight or the window before, its length, its first lagna and its count of lagnas.
 */
export interface ListColumns {
  readonly days: string;
  readonly windows: string;
}

export const bitsOfRules = (rules: readonly WindowRule[]) =>
  rules.reduce((bits, rule) => bits | (1 << WINDOW_RULES.indexOf(rule)), 0);

export const rulesOfBits = (bits: number) => WINDOW_RULES.filter((_, position) => bits & (1 << position));

export function encodeList(found: readonly MuhuratDay[], firstDay: DayNumber): ListColumns {
  return {
    days: encodeIntegers(found.map(({ day }, index) => day - (found[index - 1]?.day ?? firstDay))),
    windows: encodeIntegers(
      found.flatMap(({ day, relaxed, windows }) => [
        bitsOfRules(relaxed),
        windows.length,
        ...windows.flatMap(({ start, end, lagnas }, index) => [
          (start - (windows[index - 1]?.end ?? packInstant(day, 0))) / MINUTE_MS,
          (end - start) / MINUTE_MS,
          lagnas[0]!,
          lagnas.length,
        ]),
      ]),
    ),
  };
}

export function decodeDays({ days }: ListColumns, firstDay: DayNumber): DayNumber[] {
  let day = firstDay;
  return Array.from(decodeIntegers(days), (step) => (day = addDays(day, step)));
}

/** Throws a RangeError if the columns do not make whole, plausible windows. */
export function decodeList(columns: ListColumns, firstDay: DayNumber): MuhuratDay[] {
  const numbers = decodeIntegers(columns.windows);
  let position = 0;
  const next = (least: number, most: number) => {
    const number = numbers[position++] ?? NaN;
    if (number >= least && number <= most) return number;
    throw new RangeError(`Number ${position} of the muhurat windows should be from ${least} to ${most}.`);
  };
  return decodeDays(columns, firstDay).map((day) => {
    const relaxed = rulesOfBits(next(0, 2 ** WINDOW_RULES.length - 1));
    let minute = 0;
    const windows = Array.from({ length: next(1, 30) }, (): TimeWindow => {
      const start = packInstant(day, (minute += next(0, 2000)));
      const end = packInstant(day, (minute += next(1, 1500)));
      const first = next(1, 12);
      return {
        start,
        end,
        lagnas: Array.from({ length: next(1, 14) }, (_, step) => ((first + step - 1) % 12) + 1),
      };
    });
    return { day, relaxed, windows };
  });
}
