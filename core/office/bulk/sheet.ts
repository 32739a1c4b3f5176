import { breaksBetween, GARBLED, isBlank, readRows, type CsvRow, type Delimiter } from '../../files/csv/rows';
import { describeColumns, type SheetColumn } from './columns';
import { findHeader } from './header';

export const MAX_ROWS = 100_000;
export const MAX_MEGABYTES = 20;
const SAMPLE_LINES = 100;

/** A pasted list or a file, with what its first rows tell of its shape. */
export interface Sheet {
  readonly kind: 'sheet';
  /** Every row from the top, read as it is asked for. */
  rows(): Iterable<CsvRow>;
  /** The header's line, or 0 where there is none. Rows above it are titles. */
  readonly headerLine: number;
  readonly lastLine: number;
  /** How many cells most rows have. */
  readonly width: number;
  readonly columns: readonly SheetColumn[];
}

export type SheetProblem = { kind: 'empty' | 'too-many-rows' | 'too-large' | 'not-utf8' };

/** The text as far as a sample's worth of lines that hold something. */
function headOf(text: string): string {
  const filledLine = /[^\s,;].*/g;
  for (let count = 0; count < SAMPLE_LINES; count++) if (!filledLine.test(text)) return text;
  return text.slice(0, filledLine.lastIndex);
}

function survey(text: string, lastLine: number, delimiter?: Delimiter): Sheet & { dates: number } {
  const sample = [...readRows(headOf(text), delimiter)].filter((row) => !isBlank(row));
  const header = findHeader(sample);
  const headerLine = header?.line ?? 0;
  const body = sample.filter((row) => row.line > headerLine);
  const widths = body.map((row) => row.cells.length).sort((a, b) => a - b);
  const width = Math.max(header?.cells.length ?? 0, widths[(widths.length - 1) >> 1] ?? 0);
  const columns = describeColumns(header, body);
  const dates = columns.reduce((most, column) => Math.max(most, column.dates), 0);
  const rows = () => readRows(text, delimiter);
  return { kind: 'sheet', rows, headerLine, lastLine, width, columns, dates };
}

const countLines = (text: string) => breaksBetween(text, 0, text.length) + 1;

/** Without the empty rows that a spreadsheet leaves at the end. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && '\n\t ,;'.includes(text[end - 1]!)) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd === -1 ? text : text.slice(0, lineEnd);
}

/** Parses only the first rows, so that a list past the limit is refused at once. */
export function openSheet(source: string): Sheet | SheetProblem {
  if (source.length > MAX_MEGABYTES * 1e6) return { kind: 'too-large' };
  if (GARBLED.test(source)) return { kind: 'not-utf8' };
  const text = withoutEmptyEnd(source.replace(/\r\n?/g, '\n'));
  const lines = countLines(text);
  const split = survey(text, lines);
  if (split.columns.length === 0) return { kind: 'empty' };
  const limit = MAX_ROWS + split.headerLine;
  // A quoted cell may span lines.
  if (lines > limit && countLines(text.replace(/"[^"]*"/g, '')) > limit) return { kind: 'too-many-rows' };
  // In a plain list, the comma of "Baisakh 18, 2078" divides no columns.
  const whole = survey(text, lines, '\t');
  return whole.dates > split.dates || (split.width === 1 && whole.dates === split.dates) ? whole : split;
}
