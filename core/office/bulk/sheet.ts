import { isBlank, type CsvRow } from '../../files/csv/rows';
import type { WorkbookProblem } from '../../files/workbook/types';
import { describeColumns, filledWidth, type SheetColumn } from './columns';
import { findHeader } from './header';
import { findSplitDates, joinDates } from './split-dates';

export const MAX_ROWS = 100_000;
export const MAX_COLUMNS = 256;
export const MAX_MEGABYTES = 20;
export const MAX_UNZIPPED_MEGABYTES = 60;
export const SAMPLE_ROWS = 100;

/** A pasted list, a CSV file or one sheet of a workbook, with what its first rows tell of its shape. */
export interface Sheet {
  readonly kind: 'sheet';
  /** Every row from the top, read as it is asked for. Its `line` is its number in a spreadsheet. */
  rows(): Iterable<CsvRow>;
  /** The header's row, or 0 where there is none. Rows above it are titles. */
  readonly headerLine: number;
  readonly lastLine: number;
  /** How many cells most rows have. */
  readonly width: number;
  readonly columns: readonly SheetColumn[];
  /** How many dates the best column has among the first rows. */
  readonly dates: number;
}

export type SheetProblem = WorkbookProblem | { kind: 'empty' | 'too-large' | 'not-utf8' | 'old-workbook' };

/** Looks at the first rows only, so that a sheet past a limit is refused at once. */
export function surveySheet(rowsOf: () => Iterable<CsvRow>, lastLine: number): Sheet | SheetProblem {
  const firstRows: CsvRow[] = [];
  for (const row of rowsOf()) {
    if (filledWidth(row) > MAX_COLUMNS) return { kind: 'too-many-columns' };
    if (!isBlank(row) && firstRows.push(row) === SAMPLE_ROWS) break;
  }
  const split = findSplitDates(firstRows);
  const sample = firstRows.map((row) => joinDates(row, split));
  const header = sample.find(({ line }) => line === split[0]?.heading?.line) ?? findHeader(sample);
  const headerLine = header?.line ?? 0;
  const body = sample.filter((row) => row.line > headerLine);
  if (body.length === 0) return { kind: 'empty' };
  const widths = body.map((row) => row.cells.length).sort((a, b) => a - b);
  const width = Math.max(header?.cells.length ?? 0, widths[(widths.length - 1) >> 1] ?? 0);
  const columns = describeColumns(header, body);

  function* joinedRows() {
    for (const row of rowsOf()) yield joinDates(row, split);
  }
  const rows = split.length > 0 ? joinedRows : rowsOf;
  const dates = Math.max(...columns.map((column) => column.dates));
  return { kind: 'sheet', rows, headerLine, lastLine, width, columns, dates };
}
