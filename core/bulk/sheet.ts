import { breaksBetween, GARBLED, isBlank, readRows, type CsvRow, type Delimiter } from '../csv/rows';
import { isDateProblem, parseDate } from '../dates/parse';

export const MAX_ROWS = 100_000;
export const MAX_MEGABYTES = 20;
const SAMPLE_LINES = 100;

export interface SheetColumn {
  readonly index: number;
  readonly heading: string;
  /** Its first date, or else its first value. */
  readonly example: string;
  /** How many of the sampled rows hold a date in it. */
  readonly dates: number;
}

/** A pasted list or a file, with what its first rows tell of its shape. */
export interface Sheet {
  readonly kind: 'sheet';
  readonly text: string;
  readonly delimiter?: Delimiter;
  /** The header's line, or 0 where there is none. Rows above it are titles. */
  readonly headerLine: number;
  readonly lastLine: number;
  /** How many cells most rows have. */
  readonly width: number;
  readonly columns: readonly SheetColumn[];
  /** The index of the column with the most dates. */
  readonly likeliest: number;
}

export type SheetProblem = { kind: 'empty' | 'too-many-rows' | 'too-large' | 'not-utf8' };

function isDate(cell: string): boolean {
  const parsed = parseDate(cell, 'BS');
  return !isDateProblem(parsed) || parsed.kind !== 'unreadable';
}

/** A mistyped date, or one without its day, is no heading either: it must be reported. */
const isData = (row: CsvRow) =>
  row.cells.some((cell) => /^[\d०-९]/.test(cell) || isDate(cell) || isDate(`1 ${cell}`));

const filledCells = (row: CsvRow) => row.cells.filter(Boolean).length;

const DATE_HEADING = /date|miti|मिति|birth|\b(?:dob|bs|ad)\b/i;
const namesDates = (row: CsvRow) => DATE_HEADING.test(row.cells.join(' '));

/** The fullest of the rows above the data. In a table, a row of one cell is a title whatever it says. */
function findHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  const isTable = rows.filter((row) => filledCells(row) > 1).length * 2 > rows.length;
  const dataAt = rows.findIndex((row) => isData(row) && (!isTable || filledCells(row) > 1));
  if (dataAt === -1) return rows.find(namesDates);
  const above = rows.slice(0, dataAt).filter((row) => !isData(row));
  const most = Math.max(...above.map(filledCells));
  const fullest = above.filter((row) => filledCells(row) === most);
  const named = isTable ? [] : above.filter(namesDates);
  return named.pop() ?? fullest[0];
}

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
  const columns = Array.from({ length: Math.max(width, ...widths) }, (_, index): SheetColumn => {
    const cells = body.map((row) => row.cells[index] ?? '').filter(Boolean);
    const dates = cells.filter(isDate);
    return {
      index,
      heading: header?.cells[index] ?? '',
      example: dates[0] ?? cells[0] ?? '',
      dates: dates.length,
    };
  }).filter((column) => body.length > 0 && (column.heading || column.example));

  const dates = columns.reduce((most, column) => Math.max(most, column.dates), 0);
  const best = columns.filter((column) => column.dates === dates);
  const likeliest = (best.find(({ heading }) => DATE_HEADING.test(heading)) ?? best[0])?.index ?? 0;
  return { kind: 'sheet', text, delimiter, headerLine, lastLine, width, columns, likeliest, dates };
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
