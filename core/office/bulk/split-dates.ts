import type { CsvRow } from '../../files/csv/rows';
import { toLatinDigits } from '../../text/digits';
import { plainWords } from '../../text/spelling';
import { cellsByColumn, isDate } from './columns';

/** A date that a register spreads over three neighbouring columns. */
export interface SplitDate {
  /** The columns of the year, the month and the day. */
  readonly parts: readonly number[];
  /** The last of the three, in which the joined date is read. */
  readonly column: number;
  readonly heading?: { line: number; text: string };
}

const PART_HEADINGS = [
  /(?:^| )(?:year|yr|y|yy|yyyy|साल|[वब]र्ष)(?: |$)/,
  /(?:^| )(?:month|mon|m|mm|मह[िी]ना)(?: |$)/,
  /(?:^| )(?:day|date|d|dd|गते|दिन|तार[िी]ख)(?: |$)/,
];

/** Where the year, month and day stand when the year, the day or the month comes first. */
const ORDERS = ['012', '210', '201'];

const threeFrom = (first: number) => [first, first + 1, first + 2];

/** Years of service and ages stand under the same headings, so the year must look like one. */
const isYear = (cell: string) => /^(?:(?:19|2[01])\d\d|0\d\d)$/.test(toLatinDigits(cell));
const isUpTo = (most: number) => (cell: string) => {
  const number = Number(toLatinDigits(cell));
  return number >= 1 && number <= most;
};
const mostly = (cells: readonly string[] = [], fits: (cell: string) => boolean) =>
  cells.filter(fits).length * 2 > cells.length;

function headedIn(row: CsvRow, sample: readonly CsvRow[]): SplitDate[] {
  const words = row.cells.map(plainWords);
  const above = sample.find(({ line }) => line === row.line - 1);
  const found: SplitDate[] = [];
  for (let first = 0; first + 2 < words.length; first++) {
    const columns = threeFrom(first);
    const parts = PART_HEADINGS.flatMap((heading) => columns.find((at) => heading.test(words[at]!)) ?? []);
    if (!ORDERS.includes(parts.map((at) => at - first).join(''))) continue;
    const below = cellsByColumn(sample.filter(({ line }) => line > row.line));
    const text = [above?.cells[first], columns.map((at) => row.cells[at]).join('/')].join(' ').trim();
    if (mostly(below[parts[0]!], isYear) && mostly(below[parts[2]!], isUpTo(32)))
      found.push({ parts, column: first + 2, heading: { line: row.line, text } });
    // Date or not, these three belong together, and none of them joins the next three.
    first += 2;
  }
  return found;
}

/** Without headings only year, month, day is safe to assume, and only where nothing else is a date. */
function unheaded(sample: readonly CsvRow[]): SplitDate[] {
  const columns = cellsByColumn(sample);
  const kinds = [isYear, isUpTo(12), isUpTo(32)];
  const found = columns.flatMap((cells, first) =>
    cells.every(isYear) && kinds.every((fits, part) => mostly(columns[first + part], fits))
      ? { parts: threeFrom(first), column: first + 2 }
      : [],
  );
  return found.length > 0 && columns.some((cells) => mostly(cells, isDate)) ? [] : found;
}

/** A header lies within this many filled rows of the top. */
const HEADER_ROWS = 12;

export function findSplitDates(sample: readonly CsvRow[]): SplitDate[] {
  for (const row of sample.slice(0, HEADER_ROWS)) {
    const found = headedIn(row, sample);
    if (found.length > 0) return found;
  }
  return unheaded(sample);
}

/** The row as if each date stood whole in the last of its columns. What is saved stays as it was. */
export function joinDates(row: CsvRow, dates: readonly SplitDate[]): CsvRow {
  const cells = [...row.cells];
  for (const { parts, column, heading } of dates) {
    if (heading && row.line < heading.line) continue;
    const values = parts.map((at) => row.cells[at] ?? '');
    while (cells.length <= column) cells.push('');
    for (const at of parts) cells[at] = '';
    if (row.line === heading?.line) cells[column] = heading.text;
    else if (values.some(Boolean)) cells[column] = values.join('-');
  }
  return { ...row, cells };
}
