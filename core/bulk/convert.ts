import { readRows, type CsvRow } from '../csv/rows';
import { BYTE_ORDER_MARK, writeRows } from '../csv/write';
import type { DateProblem } from '../dates/errors';
import { weekdayOf } from '../dates/gregorian';
import { isoDate } from '../dates/iso';
import { isDateProblem, parseDate, type DateOrder } from '../dates/parse';
import type { DayNumber, Era } from '../dates/types';
import type { Almanac } from '../pack/types';
import type { Sheet } from './sheet';

/** How many rows, and how many bad rows, are kept for the screen. */
const PREVIEW_ROWS = 50;
const BATCH_ROWS = 200;

/** What a spreadsheet did to a date, or to the row around it. */
export type CellFault = 'serial-number' | 'lost-letters' | 'stray-quote' | 'extra-cells';

export interface BulkChoices {
  readonly column: number;
  /** The era in which the dates are written. */
  readonly era: Era;
  readonly order?: DateOrder;
}

/** The user's language, for the three columns that are added. */
export interface BulkWords {
  readonly headings: readonly [date: string, weekday: string, note: string];
  readonly weekdays: readonly string[];
  readonly notes: Readonly<Record<CellFault | 'disputed' | 'provisional', string>>;
  explain(problem: DateProblem): string;
}

export interface BulkRow {
  readonly line: number;
  readonly input: string;
  /** "YYYY-MM-DD" in the other era. Empty for a bad row, whose note gives the cause. */
  readonly date: string;
  readonly weekday: string;
  readonly note: string;
}

export interface BulkResult {
  converted: number;
  failed: number;
  /** The first date that waits for the order of day and month. */
  ambiguous?: string;
  firstRows: BulkRow[];
  firstFailures: BulkRow[];
  /** The added columns alone, row for row, to paste beside the dates. */
  clipboard: string;
  /** The whole sheet, with the added columns after the dates. */
  csv: string;
}

type DateTables = Pick<Almanac, 'calendar' | 'status'>;

function locate(
  { calendar }: DateTables,
  sheet: Sheet,
  row: CsvRow,
  { column, era, order }: BulkChoices,
): DayNumber | DateProblem | CellFault {
  // An unquoted separator earlier in the row would put another cell in the dates' place.
  if (column > 0 && row.cells.length > sheet.width && row.cells.slice(sheet.width).some(Boolean))
    return row.strayQuote ? 'stray-quote' : 'extra-cells';
  const cell = row.cells[column]!;
  const parsed = parseDate(cell, era, order);
  if (!isDateProblem(parsed)) return calendar.locate(parsed);
  if (/^\d{5}(?:[.,]\d+)?$/.test(cell)) return 'serial-number';
  return cell.includes('???') ? 'lost-letters' : parsed;
}

const NOTHING_ADDED = ['', '', ''] as const;

/** Converts a sheet's column. Between batches it yields the share done, 0–1, so that a screen can draw. */
export function* convertSheet(
  almanac: DateTables,
  sheet: Sheet,
  choices: BulkChoices,
  words: BulkWords,
): Generator<number, BulkResult> {
  const { calendar } = almanac;
  const { column, era } = choices;
  const result: BulkResult = {
    converted: 0,
    failed: 0,
    firstRows: [],
    firstFailures: [],
    clipboard: '',
    csv: '',
  };

  function convert(row: CsvRow, input: string): BulkRow {
    const { line } = row;
    const found = locate(almanac, sheet, row, choices);
    if (typeof found === 'number') {
      result.converted++;
      const bs = calendar.toBs(found);
      const { months } = almanac.status(bs.year);
      const date = isoDate(era === 'AD' ? bs : calendar.toDate('AD', found));
      return {
        line,
        input,
        date,
        weekday: words.weekdays[weekdayOf(found)]!,
        note: months === 'published' ? '' : words.notes[months],
      };
    }
    const note = typeof found === 'string' ? words.notes[found] : words.explain(found);
    const failure = { line, input, date: '', weekday: '', note };
    if (result.failed++ < PREVIEW_ROWS) result.firstFailures.push(failure);
    if (typeof found === 'object' && found.kind === 'ambiguous-order') result.ambiguous ??= input;
    return failure;
  }

  function addedTo(row: CsvRow): readonly string[] {
    if (row.line === sheet.headerLine) return words.headings;
    const input = row.cells[column];
    if (!input || row.line < sheet.headerLine) return NOTHING_ADDED;
    const converted = convert(row, input);
    if (result.firstRows.length < PREVIEW_ROWS) result.firstRows.push(converted);
    return [converted.date, converted.weekday, converted.note];
  }

  const clipboard: string[] = [];
  const csv = [BYTE_ORDER_MARK];
  function write(batch: readonly CsvRow[]) {
    const added = batch.map(addedTo);
    const widened = batch.map((row, index) => {
      const cells = [...row.cells];
      while (cells.length <= column) cells.push('');
      cells.splice(column + 1, 0, ...added[index]!);
      return cells;
    });
    clipboard.push(writeRows(added, '\t'));
    csv.push(writeRows(widened, ','));
  }

  const batch: CsvRow[] = [];
  for (const row of readRows(sheet.text, sheet.delimiter)) {
    if (batch.push(row) < BATCH_ROWS) continue;
    write(batch.splice(0));
    yield row.line / sheet.lastLine;
  }
  write(batch);
  return { ...result, clipboard: clipboard.join(''), csv: csv.join('') };
}
