import Papa from 'papaparse';

export type Cells = readonly string[];

export const CSV_MIME_TYPE = 'text/csv';

export const LINE_END = '\r\n';

/** Excel reads a file as UTF-8 only when it begins with this mark. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run. A dash, a signed number or a phone number can name no cell or function. */
const FORMULA = /^\s*(?![+-][\d०-९\s+\-.,/()]*$)[=+\-@＝＋－＠]/;

/**
 * Where lists are separated by semicolons, Excel begins a new cell after these, whatever our quotes say.
 * A sign there is mostly a bullet. It counts only before a call, a link to a program or a sheet, or a
 * quote or last operator that would join it to the next cell.
 */
const INNER_FORMULA =
  /([;\t\r\n])(?="*(?:=|(?=[+\-@])(?:(?!\1)[^])*(?:\w\(|[|"]|![\w$]|[-+*/^&=<>(,@] *$)))/g;

/** Whether the cell is written with an apostrophe, which keeps it as text. */
export const needsGuard = (cell: string) => FORMULA.test(cell) || cell.search(INNER_FORMULA) !== -1;

/** A cell without any of these is written as it stands, which is most cells and several times faster. */
const NEEDS_CARE = /[",;\t\r\n\uFEFF]|^[\s=+\-@＝＋－＠]| $/;

/** Quoted where it must be. A formula gets a leading apostrophe. */
export function writeCell(cell: string, delimiter: ',' | '\t'): string {
  if (cell === '' || !NEEDS_CARE.test(cell)) return cell;
  const quotes = /[;\t]/.test(cell);
  return Papa.unparse([[cell.replace(INNER_FORMULA, "$&'")]], { delimiter, quotes, escapeFormulae: FORMULA });
}

/** Rows as lines, each ended; with tabs they paste into a spreadsheet. */
export function writeRows(rows: readonly Cells[], delimiter: ',' | '\t'): string {
  const lines = rows.map((cells) => {
    let line = writeCell(cells[0] ?? '', delimiter);
    for (let place = 1; place < cells.length; place++)
      line += delimiter + writeCell(cells[place]!, delimiter);
    return line + LINE_END;
  });
  return lines.join('');
}

/** A whole CSV file, which Excel opens with Devanagari intact and in which no cell runs as a formula. */
export function writeCsv(rows: readonly Cells[]): string {
  return BYTE_ORDER_MARK + writeRows(rows, ',');
}
