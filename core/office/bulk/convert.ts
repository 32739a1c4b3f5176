import { isBlank, type CsvRow } from '../../files/csv/rows';
import { BYTE_ORDER_MARK, needsGuard, writeRows, type Cells } from '../../files/csv/write';
import type { DateProblem } from '../../dates/errors';
import { weekdayOf } from '../../dates/gregorian';
import { isoDate } from '../../dates/iso';
import type { DayNumber } from '../../dates/types';
import type { Almanac } from '../../almanac/pack/types';
import { findDoubts, type Doubt } from './doubts';
import { readDate, type BulkChoices, type CellFault, type Reading } from './reading';
import type { Sheet } from './sheet';

/** How many of the first rows are kept for the screen. */
const PREVIEW_ROWS = 50;
const BATCH_ROWS = 200;

/** The user's language, for the three columns that are added. */
export interface BulkWords {
  readonly headings: readonly [date: string, weekday: string, note: string];
  readonly weekdays: readonly string[];
  readonly notes: Readonly<Record<CellFault | Doubt | 'disputed' | 'provisional', string>>;
  explain(problem: DateProblem): string;
}

export interface BulkRow {
  readonly line: number;
  readonly input: string;
  /** "YYYY-MM-DD" in the other era. Empty for a bad row, whose note gives the cause. */
  readonly date: string;
  readonly weekday: string;
  readonly note: string;
  /** Not converted, or converted with a doubt. */
  readonly flagged: boolean;
  /** The rest of a flagged row, by which the user can tell whose it is. */
  readonly otherCells: string;
}

export interface BulkResult {
  converted: number;
  failed: number;
  /** How many of the converted dates should be checked. */
  doubtful: number;
  /** Rows below the header with nothing in any cell. */
  emptyRows: number;
  /** The user's cells that the CSV keeps from running as formulas. */
  guarded?: { cells: number; firstLine: number };
  /** The first date that waits for the order of day and month. */
  ambiguous?: string;
  firstRows: BulkRow[];
  flaggedRows: BulkRow[];
  /** The three new cells of every row, from the sheet's first. */
  added: Cells[];
  /** The added columns alone, row for row, to paste beside the dates. */
  clipboard: string;
  /** The whole sheet, with the added columns after the dates. */
  csv: string;
}

const NOTHING_ADDED = ['', '', ''] as const;

/** The row with the added cells after its date. */
export function widen<Cell>(row: readonly Cell[], column: number, added: Cells): (Cell | string)[] {
  const cells: (Cell | string)[] = [...row];
  while (cells.length <= column) cells.push('');
  cells.splice(column + 1, 0, ...added);
  return cells;
}

/**
 * Converts a sheet's column. It reads every date before it writes any, because a date is judged by the
 * others. Between batches it yields the share done, 0–1, so that a screen can draw.
 */
export function* convertSheet(
  almanac: Pick<Almanac, 'calendar' | 'status'>,
  sheet: Sheet,
  choices: BulkChoices,
  words: BulkWords,
): Generator<number, BulkResult> {
  const { calendar } = almanac;
  const { column, era } = choices;
  const result: BulkResult = {
    converted: 0,
    failed: 0,
    doubtful: 0,
    emptyRows: 0,
    firstRows: [],
    flaggedRows: [],
    added: [],
    clipboard: '',
    csv: '',
  };

  const rows: CsvRow[] = [];
  const readings: (Reading | undefined)[] = [];
  for (const row of sheet.rows()) {
    const inBody = row.line > sheet.headerLine;
    const empty = isBlank(row);
    if (inBody && empty) result.emptyRows++;
    readings.push(inBody && !empty ? readDate(calendar, row, sheet.width, choices) : undefined);
    if (rows.push(row) % BATCH_ROWS === 0) yield row.line / sheet.lastLine / 2;
  }
  const doubtsAbout = findDoubts(readings.filter((reading) => !!reading));

  function answer(day: DayNumber, doubts: readonly Doubt[]) {
    result.converted++;
    if (doubts.length > 0) result.doubtful++;
    const bs = calendar.toBs(day);
    const { months } = almanac.status(bs.year);
    const notes = months === 'published' ? doubts : [...doubts, months];
    return {
      date: isoDate(era === 'AD' ? bs : calendar.toDate('AD', day)),
      weekday: words.weekdays[weekdayOf(day)]!,
      note: notes.map((note) => words.notes[note]).join(' '),
      flagged: doubts.length > 0,
    };
  }

  function refusal(cause: DateProblem | CellFault, input: string) {
    result.failed++;
    if (typeof cause === 'object' && cause.kind === 'ambiguous-order') result.ambiguous ??= input;
    const note = typeof cause === 'string' ? words.notes[cause] : words.explain(cause);
    return { date: '', weekday: '', note, flagged: true };
  }

  function addedTo({ line, cells }: CsvRow, reading?: Reading): Cells {
    if (!reading) return line === sheet.headerLine ? words.headings : NOTHING_ADDED;
    const { found } = reading;
    const input = cells[column] ?? '';
    const added = typeof found === 'number' ? answer(found, doubtsAbout(reading)) : refusal(found, input);
    const keepIn = (list: BulkRow[]) => {
      const others = added.flagged ? cells.filter((cell, index) => cell && index !== column) : [];
      list.push({ line, input, ...added, otherCells: others.join(' · ') });
    };
    if (result.firstRows.length < PREVIEW_ROWS) keepIn(result.firstRows);
    if (added.flagged) keepIn(result.flaggedRows);
    return [added.date, added.weekday, added.note];
  }

  const clipboard: string[] = [];
  const csv = [BYTE_ORDER_MARK];
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    if (start > 0) yield (1 + start / rows.length) / 2;
    const batch = rows.slice(start, start + BATCH_ROWS);
    const added = batch.map((row, index) => addedTo(row, readings[start + index]));
    const widened = batch.map((row, index) => widen(row.untrimmed, column, added[index]!));
    result.added.push(...added);
    clipboard.push(writeRows(added, '\t'));
    csv.push(writeRows(widened, ','));
    for (const { line, untrimmed } of batch)
      for (const cell of untrimmed)
        if (needsGuard(cell)) (result.guarded ??= { cells: 0, firstLine: line }).cells++;
  }
  return { ...result, clipboard: clipboard.join(''), csv: csv.join('') };
}
