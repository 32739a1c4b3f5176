import Papa from 'papaparse';

export type Cells = readonly string[];

export const CSV_MIME_TYPE = 'text/csv';

/** Excel reads a file as UTF-8 only when it begins with this mark. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run. A plain signed number is harmless, and stays a number. */
const FORMULA = /^(?![+-]\d[\d.]*$)(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Where lists are separated by semicolons, Excel begins a new cell here, whatever our quotes say. */
const INNER_FORMULA = /([;\t\r\n])(?="*[=+\-@])/g;

/** A cell without any of these is written as it stands, which is most cells and several times faster. */
const NEEDS_CARE = /[",;\t\r\n\uFEFF]|^[\s=+\-@＝＋－＠]| $/;

function writeCell(cell: string, delimiter: string): string {
  if (cell === '' || !NEEDS_CARE.test(cell)) return cell;
  return Papa.unparse([[cell.replace(INNER_FORMULA, "$1'")]], { delimiter, escapeFormulae: FORMULA });
}

/** Rows as lines, each ended; with tabs they paste into a spreadsheet. Formulas get a leading apostrophe. */
export function writeRows(rows: readonly Cells[], delimiter: ',' | '\t'): string {
  const lines = rows.map((cells) => {
    let line = writeCell(cells[0] ?? '', delimiter);
    for (let place = 1; place < cells.length; place++)
      line += delimiter + writeCell(cells[place]!, delimiter);
    return `${line}\r\n`;
  });
  return lines.join('');
}

/** A whole CSV file, which Excel opens with Devanagari intact and in which no cell runs as a formula. */
export function writeCsv(rows: readonly Cells[]): string {
  return BYTE_ORDER_MARK + writeRows(rows, ',');
}
