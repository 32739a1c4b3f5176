import Papa from 'papaparse';
import { CsvError } from './errors';

export interface CsvRow {
  /** The line of the file on which the row begins, from 1. */
  readonly line: number;
  /** Trimmed. */
  readonly cells: readonly string[];
  /** The same cells with their spaces, for writing the row back as it was. */
  readonly untrimmed: readonly string[];
  /** The line has a quotation mark that nothing closes, and was split as if it had none. */
  readonly strayQuote: boolean;
}

/** On a tie the earlier wins, because commas also turn up inside names, numbers and dates. */
const DELIMITERS = ['\t', ';', '|', ','] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** Characters parsed at a time: about what one Excel cell can hold. */
const WINDOW = 32_768;
const SAMPLE_ROWS = 60;

/** What reading UTF-16, a code page or a workbook as UTF-8 leaves behind. */
export const GARBLED = /[\0\uFFFD]/;

export const isBlank = (row: CsvRow) => row.cells.every((cell) => cell === '');

/** How many line breaks lie between two positions. */
export function breaksBetween(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at !== -1 && at < to; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** The delimiter that splits most rows to one width. Papa's own guess is misled by a title row. */
function findDelimiter(text: string): Delimiter {
  let best: Delimiter = ',';
  let mostRows = 0;
  const top = text.slice(0, WINDOW);
  for (const delimiter of DELIMITERS.filter((each) => top.includes(each))) {
    const sample = Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: SAMPLE_ROWS });
    const rowsOfWidth: number[] = [];
    for (const { length } of sample.data) {
      const rows = (rowsOfWidth[length] = (rowsOfWidth[length] ?? 0) + 1);
      if (length > 1 && rows > mostRows) [best, mostRows] = [delimiter, rows];
    }
  }
  return best;
}

function rowOf(line: number, untrimmed: string[], strayQuote: boolean): CsvRow {
  return { line, cells: untrimmed.map((cell) => cell.trim()), untrimmed, strayQuote };
}

/** As `line.split`, which takes twice as long on short lines. */
function cellsOf(line: string, separator: string): string[] {
  const cells: string[] = [];
  let start = 0;
  for (let end = line.indexOf(separator); end !== -1; end = line.indexOf(separator, start)) {
    cells.push(line.slice(start, end));
    start = end + 1;
  }
  cells.push(line.slice(start));
  return cells;
}

function endOfLine(text: string, from: number): number {
  const end = text.indexOf('\n', from);
  return end === -1 ? text.length : end + 1;
}

/** The rows of `text` up to the first whose quotes are wrong, and where they end. */
function parseWellQuoted(text: string, delimiter: string, firstLine: number) {
  const read = { rows: [] as CsvRow[], length: 0, nextLine: firstLine };
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      if (errors.length > 0 || read.length === text.length) return parser.abort();
      read.rows.push(rowOf(read.nextLine, data, false));
      read.nextLine += breaksBetween(text, read.length, meta.cursor);
      read.length = meta.cursor;
    },
  });
  return read;
}

/**
 * Every row of a CSV file or of text pasted from a spreadsheet, blank ones included. It parses as it
 * is asked for rows, so a caller can pause or stop. Throws a `CsvError` for text that was not UTF-8.
 */
export function* readRows(source: string, delimiter?: Delimiter): Generator<CsvRow, void> {
  const text = source.replace(/\uFEFF/g, '').replace(/\r\n?/g, '\n');
  const garbled = text.search(GARBLED);
  if (garbled !== -1) throw new CsvError({ kind: 'not-utf8' }, 1 + breaksBetween(text, 0, garbled));

  const declared = /^"?sep=(.)"?[\t;, ]*\n/i.exec(text);
  const separator = delimiter ?? declared?.[1] ?? findDelimiter(text);
  let position = declared?.[0].length ?? 0;
  let line = declared ? 2 : 1;

  while (position < text.length) {
    const end = endOfLine(text, position);
    const own = text.slice(position, text[end - 1] === '\n' ? end - 1 : end);
    const hasQuote = own.includes('"');
    const read =
      hasQuote && parseWellQuoted(text.slice(position, endOfLine(text, position + WINDOW)), separator, line);
    if (read && read.rows.length > 0) {
      yield* read.rows;
      position += read.length;
      line = read.nextLine;
    } else {
      // Most lines have no quote. A stray one would swallow the rows below it, so its line is taken alone too.
      yield rowOf(line++, cellsOf(own, separator), hasQuote);
      position = end;
    }
  }
}
