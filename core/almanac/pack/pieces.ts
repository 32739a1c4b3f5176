import type { DayNumber } from '../../dates/types';
import type { Pack } from './types';

/**
 * The first of the two pieces in which the app's own pack ships. It has every month table, name and rule,
 * but the columns of only a few years. Each other column is `AWAITED`, and reading it throws.
 */
export interface PackHead extends Pack {
  /** The days that Home and Calendar can show from the head alone. */
  readonly nearDays: { readonly firstDay: DayNumber; readonly lastDay: DayNumber };
}

/** The second piece: for each of `columnHolders`, the columns that the head leaves out. */
export type PackRest = readonly Record<string, string>[];

/** Every object of a pack that has columns among its fields. */
export const columnHolders = (pack: Pack): object[] => [
  ...pack.years,
  pack.festivals.years,
  ...pack.holidays.years,
  ...pack.muhurats.lists,
  pack.eclipses.world,
  ...Object.values(pack.planets.ingresses),
  pack.planets.astas,
];

/** Makes `head` whole in place, so that an almanac that is open on it needs no redrawing. */
export function completePack(head: PackHead, rest: PackRest): void {
  columnHolders(head).forEach((holder, index) => Object.assign(holder, rest[index]));
}
