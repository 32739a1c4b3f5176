import type { CsvRow } from '../../files/csv/rows';
import type { DateProblem } from '../../dates/errors';
import { isDateProblem, parseDate, type DateOrder } from '../../dates/parse';
import type { DayNumber, Era } from '../../dates/types';
import type { Almanac } from '../../almanac/pack/types';
import { retypedBsDate } from './columns';

/** What is wrong with a date's cell, or with the row around it. */
export type CellFault = 'no-date' | 'serial-number' | 'lost-letters' | 'stray-quote' | 'extra-cells';

export interface BulkChoices {
  readonly column: number;
  /** The era in which the dates are written. */
  readonly era: Era;
  /** For the dates that can be read both ways. */
  readonly order?: DateOrder;
}

export interface Reading {
  readonly found: DayNumber | DateProblem | CellFault;
  /** Set where the chosen order decided the date, and where its only reading is in the other order. */
  readonly order?: 'chosen' | 'other';
  /** A BS date to which a spreadsheet gave an AD month's name. */
  readonly retyped?: true;
}

function faultOf(cell: string): CellFault | undefined {
  if (/^\d{5}(?:[.,]\d+)?$/.test(cell)) return 'serial-number';
  return cell.includes('???') ? 'lost-letters' : undefined;
}

/** The date in one row of a sheet whose rows have `width` cells. */
export function readDate(
  calendar: Almanac['calendar'],
  { cells, strayQuote }: CsvRow,
  width: number,
  { column, era, order }: BulkChoices,
): Reading {
  // An unquoted separator earlier in the row would put another cell in the dates' place.
  if (column > 0 && cells.length > width && cells.slice(width).some(Boolean))
    return { found: strayQuote ? 'stray-quote' : 'extra-cells' };
  const cell = cells[column];
  if (!cell) return { found: 'no-date' };

  const alone = parseDate(cell, era, undefined, calendar);
  const inOrder = order ? parseDate(cell, era, order, calendar) : alone;
  if (!isDateProblem(alone))
    return { found: calendar.locate(alone), order: isDateProblem(inOrder) ? 'other' : undefined };
  if (!isDateProblem(inOrder)) return { found: calendar.locate(inOrder), order: 'chosen' };
  const retyped = era === 'BS' && retypedBsDate(cell);
  if (retyped) return { found: calendar.locate(retyped), retyped: true };
  return { found: faultOf(cell) ?? (alone.kind === 'ambiguous-order' ? inOrder : alone) };
}
