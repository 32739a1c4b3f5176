import Papa from 'papaparse';

export type Cells = readonly (string | number)[];

export const CSV_MIME_TYPE = 'text/csv';

/** Excel reads a file as UTF-8 only when it begins with this mark. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run. A plain signed number is harmless, and stays a number. */
const FORMULA = /^(?![+-]\d[\d.]*$)(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Where lists are separated by semicolons, Excel begins a new cell here, whatever our quotes say. */
const INNER_FORMULA = /([;\t\r\n])(?="*[=+\-@])/g;

const defuse = (cell: string | number) =>
  typeof cell === 'string' ? cell.replace(INNER_FORMULA, "$1'") : cell;

/** Rows as lines, each ended; with tabs they paste into a spreadsheet. Formulas get a leading apostrophe. */
export function writeRows(rows: readonly Cells[], delimiter: ',' | '\t'): string {
  if (rows.length === 0) return '';
  const safe = rows.map((cells) => cells.map(defuse));
  return `${Papa.unparse(safe, { delimiter, newline: '\r\n', escapeFormulae: FORMULA })}\r\n`;
}

/** A whole CSV file, which Excel opens with Devanagari intact and in which no cell runs as a formula. */
export function writeCsv(rows: readonly Cells[]): string {
  return BYTE_ORDER_MARK + writeRows(rows, ',');
}
