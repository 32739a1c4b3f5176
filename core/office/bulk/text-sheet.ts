import { breaksBetween, GARBLED, readRows, type CsvRow, type Delimiter } from '../../files/csv/rows';
import { MAX_MEGABYTES, MAX_ROWS, SAMPLE_ROWS, surveySheet, type Sheet, type SheetProblem } from './sheet';

const countLines = (text: string) => breaksBetween(text, 0, text.length) + 1;

/** A cell in quotes, which may span lines. */
const QUOTED_CELL = /(^|[\n\t,;|])"(?:[^"]|"")*?"(?=$|[\n\t,;|])/g;

/** Without the empty rows that a spreadsheet leaves at the end. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && '\n\t ,;'.includes(text[end - 1]!)) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd === -1 ? text : text.slice(0, lineEnd);
}

/** A spreadsheet numbers rows, however many lines their cells hold. */
function* numberedRows(text: string, delimiter?: Delimiter): Generator<CsvRow> {
  let line = 0;
  for (const row of readRows(text, delimiter)) yield row.line === ++line ? row : { ...row, line };
}

/** Opens a CSV file or a pasted list. */
export function openSheet(source: string): Sheet | SheetProblem {
  if (source.length > MAX_MEGABYTES * 1e6) return { kind: 'too-large' };
  if (GARBLED.test(source)) return { kind: 'not-utf8' };
  const text = withoutEmptyEnd(source.replace(/\r\n?/g, '\n'));
  const rows = countLines(text.includes('"') ? text.replace(QUOTED_CELL, '$1') : text);
  if (rows > MAX_ROWS + SAMPLE_ROWS) return { kind: 'too-many-rows' };
  const splitBy = (delimiter?: Delimiter) => surveySheet(() => numberedRows(text, delimiter), rows);

  const guessed = splitBy();
  if (guessed.kind !== 'sheet') return guessed;
  if (rows > MAX_ROWS + guessed.headerLine) return { kind: 'too-many-rows' };
  if (guessed.width > 1 && guessed.dates > 0.9 * SAMPLE_ROWS) return guessed;
  // A date can hold what looks like a separator: "Baisakh 18, 2078" in a plain list, or "२०७८|१|१८".
  let best = guessed;
  for (const delimiter of text.includes('|') ? ([',', ';', '\t'] as const) : (['\t'] as const)) {
    const other = splitBy(delimiter);
    if (other.kind !== 'sheet') continue;
    if (other.dates > best.dates || (other.dates === best.dates && best.width === 1)) best = other;
  }
  return best;
}
