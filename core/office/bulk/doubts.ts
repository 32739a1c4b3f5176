import type { Reading } from './reading';

/** Why a date that was converted should be checked. */
export type Doubt = 'far-off' | 'mixed-order' | 'retyped';

/** Twenty years with no date in them part one group of dates from the next. */
const GAP_DAYS = 20 * 365;

/** A group is stray if it is one date, or no more than this share of the list. */
const STRAY_SHARE = 0.1;

/** The few days far from where most lie, such as a mistyped year or an AD date among BS ones. */
function strayDays(days: readonly number[]): Set<number> {
  const groups: number[][] = [];
  let previous = -Infinity;
  for (const day of Int32Array.from(days).sort()) {
    if (day - previous > GAP_DAYS) groups.push([]);
    groups[groups.length - 1]!.push(day);
    previous = day;
  }
  const hasMainGroup = groups.some(({ length }) => length > 1 && length * 2 >= days.length);
  const few = Math.max(1, days.length * STRAY_SHARE);
  return new Set(hasMainGroup ? groups.filter(({ length }) => length <= few).flat() : []);
}

/** Looks over a whole list, and returns a way to ask what is doubtful about one of its dates. */
export function findDoubts(readings: readonly Reading[]): (reading: Reading) => Doubt[] {
  const stray = strayDays(readings.map(({ found }) => found).filter((found) => typeof found === 'number'));
  const mixed = readings.some(({ order }) => order === 'other');
  return ({ found, order, retyped }) => {
    const doubts: Doubt[] = [];
    if (typeof found === 'number' && stray.has(found)) doubts.push('far-off');
    if (mixed && order === 'chosen') doubts.push('mixed-order');
    if (retyped) doubts.push('retyped');
    return doubts;
  };
}
