import type { CsvRow } from '../../files/csv/rows';
import { cellText } from '../../files/workbook/cell-text';
import type { CellValue, Worksheet } from '../../files/workbook/types';
import { widen, type BulkResult } from './convert';
import type { BulkChoices } from './reading';
import { MAX_COLUMNS, MAX_ROWS, surveySheet, type Sheet, type SheetProblem } from './sheet';

export function openWorksheet({ rows }: Worksheet): Sheet | SheetProblem {
  function* asText(): Generator<CsvRow> {
    let line = 0;
    for (const row of rows) {
      const untrimmed = row.map(cellText);
      yield { line: ++line, cells: untrimmed.map((cell) => cell.trim()), untrimmed, strayQuote: false };
    }
  }
  const sheet = surveySheet(asText, rows.length);
  if (sheet.kind !== 'sheet') return sheet;
  if (rows.length > MAX_ROWS + sheet.headerLine) return { kind: 'too-many-rows' };
  // In a CSV, a row wider than the others may have a stray separator. Here it is only wider.
  return { ...sheet, width: MAX_COLUMNS };
}

/** A CSV has no types. Short plain numbers become numbers; "007" and phone numbers stay text. */
const valueOf = (cell: string): CellValue =>
  /^-?\d{1,7}(?:\.\d+)?$/.test(cell) && `${Number(cell)}` === cell ? Number(cell) : cell;

/** The whole sheet with the added columns. `original` is the worksheet that it came from, if any. */
export function convertedRows(
  sheet: Sheet,
  { column, era }: BulkChoices,
  { added }: BulkResult,
  original?: Worksheet,
): CellValue[][] {
  const rows = original?.rows ?? Array.from(sheet.rows(), (row) => row.untrimmed.map(valueOf));
  return rows.map((row, index) => {
    const cells = widen<CellValue>(row, column, added[index]!);
    // A BS date that the spreadsheet took for an AD one becomes text again.
    if (era === 'BS' && cells[column] instanceof Date) cells[column] = cellText(cells[column]);
    return cells;
  });
}
