import { isBlank, type CsvRow } from '../../files/csv/rows';
import { BYTE_ORDER_MARK, LINE_END, needsGuard, writeCell, type Cells } from '../../files/csv/write';
import type { DateProblem } from '../../dates/errors';
import { dayToAd, weekdayOf } from '../../dates/gregorian';
import { isoDate } from '../../dates/iso';
import type { DayNumber } from '../../dates/types';
import type { Almanac } from '../../almanac/pack/types';
import { findDoubts, type Doubt } from './doubts';
import { readDate, type BulkChoices, type CellFault, type Reading } from './reading';
import type { Sheet } from './sheet';

/** How many of the first rows are kept for the screen. */
const PREVIEW_ROWS = 50;
const BATCH_ROWS = 200;

type Added = readonly [date: string, weekday: string, note: string];

/** The user's language, for the three columns that are added. */
export interface BulkWords {
  readonly headings: Added;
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

const NOTHING_ADDED: Added = ['', '', ''];

/** The row with the added cells after its date. */
export function widen<Cell>(row: readonly Cell[], column: number, added: Cells): (Cell | string)[] {
  const cells: (Cell | string)[] = [...row];
  while (cells.length <= column) cells.push('');
  cells.splice(column + 1, 0, ...added);
  return cells;
}

function shownRow(
  { line, cells }: CsvRow,
  column: number,
  [date, weekday, note]: Added,
  flagged: boolean,
): BulkRow {
  const others = flagged ? cells.filter((cell, index) => cell && index !== column) : [];
  return { line, input: cells[column] ?? '', date, weekday, note, flagged, otherCells: others.join(' · ') };
}

/** Writes a row's added cells. Weekdays and notes repeat, so each is checked and quoted only once. */
function addedWriter(delimiter: ',' | '\t'): (added: Added) => string {
  const known = new Map<string, string>();
  function next(cell: string) {
    let written = known.get(cell);
    if (!written) known.set(cell, (written = delimiter + writeCell(cell, delimiter)));
    return written;
  }
  return (added) => writeCell(added[0], delimiter) + next(added[1]) + next(added[2]);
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

  function answer(day: DayNumber, doubts: readonly Doubt[]): Added {
    result.converted++;
    if (doubts.length > 0) result.doubtful++;
    const bs = calendar.toBs(day);
    const { months } = almanac.status(bs.year);
    let note = months === 'published' ? '' : words.notes[months];
    if (doubts.length > 0) note = [...doubts.map((doubt) => words.notes[doubt]), note].join(' ').trimEnd();
    return [isoDate(era === 'AD' ? bs : dayToAd(day)), words.weekdays[weekdayOf(day)]!, note];
  }

  function refusal(cause: DateProblem | CellFault, input: string): Added {
    result.failed++;
    if (typeof cause === 'object' && cause.kind === 'ambiguous-order') result.ambiguous ??= input;
    return ['', '', typeof cause === 'string' ? words.notes[cause] : words.explain(cause)];
  }

  function addedTo(row: CsvRow, reading?: Reading): Added {
    if (!reading) return row.line === sheet.headerLine ? words.headings : NOTHING_ADDED;
    const { found } = reading;
    const doubts = doubtsAbout(reading);
    const added = typeof found === 'number' ? answer(found, doubts) : refusal(found, row.cells[column] ?? '');
    const flagged = typeof found !== 'number' || doubts.length > 0;
    if (result.firstRows.length < PREVIEW_ROWS) result.firstRows.push(shownRow(row, column, added, flagged));
    if (flagged) result.flaggedRows.push(shownRow(row, column, added, flagged));
    return added;
  }

  const [betweenCommas, betweenTabs] = [addedWriter(','), addedWriter('\t')];

  function csvLine({ line, untrimmed }: CsvRow, added: Added): string {
    let text = '';
    for (let place = 0; place < untrimmed.length || place <= column; place++) {
      const cell = untrimmed[place] ?? '';
      const written = writeCell(cell, ',');
      if (written !== cell && needsGuard(cell)) (result.guarded ??= { cells: 0, firstLine: line }).cells++;
      text += place > 0 ? `,${written}` : written;
      if (place === column) text += `,${betweenCommas(added)}`;
    }
    return text;
  }

  const clipboard: string[] = [];
  const csv = [BYTE_ORDER_MARK];
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    if (start > 0) yield (1 + start / rows.length) / 2;
    const batch = rows.slice(start, start + BATCH_ROWS);
    const added = batch.map((row, index) => addedTo(row, readings[start + index]));
    result.added.push(...added);
    clipboard.push(added.map(betweenTabs).join(LINE_END), LINE_END);
    csv.push(batch.map((row, index) => csvLine(row, added[index]!)).join(LINE_END), LINE_END);
  }
  return { ...result, clipboard: clipboard.join(''), csv: csv.join('') };
}
