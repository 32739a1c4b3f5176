import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import { DAY_MS } from '../../dates/types';
import { cellText, isTimeOfDay } from './cell-text';
import type { CellValue, Worksheet } from './types';

/** A spreadsheet's day number for 1970-01-01. */
const EPOCH_SERIAL = 25_569;

/** In characters. */
const COLUMN_WIDTH = { least: 11, most: 40 };
const MEASURED_ROWS = 100;

function dateFormat(date: Date): string {
  if (isTimeOfDay(date)) return '[h]:mm:ss';
  return date.getTime() % DAY_MS === 0 ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm';
}

function cellOf(value: CellValue): Cell {
  // The text format keeps a spreadsheet from taking a BS date for an AD one when the cell is edited.
  if (typeof value === 'string') return value ? { value, type: String, format: '@' } : null;
  if (!(value instanceof Date)) return value;
  // The library's own date cells would put a time of day before the first day that spreadsheets count.
  return { value: value.getTime() / DAY_MS + EPOCH_SERIAL, type: Number, format: dateFormat(value) };
}

/** Wide enough for the first rows. A title, alone in its row, runs over its neighbours. */
function columnsOf(rows: Worksheet['rows']) {
  const widths: number[] = [];
  for (const row of rows.slice(0, MEASURED_ROWS)) {
    const texts = row.map(cellText);
    if (texts.filter(Boolean).length < 2) continue;
    texts.forEach((text, at) => (widths[at] = Math.max(widths[at] ?? COLUMN_WIDTH.least, text.length)));
  }
  return widths.map((width) => ({ width: Math.min(width, COLUMN_WIDTH.most) + 2 }));
}

/** An .xlsx file in which text stays text and nothing is a formula. */
export async function writeWorkbook(sheets: readonly Worksheet[]): Promise<Uint8Array<ArrayBuffer>> {
  const file = writeXlsxFile(
    sheets.map(({ name, rows }) => ({
      sheet: name,
      columns: columnsOf(rows),
      data: rows.map((row) => row.map(cellOf)),
    })),
  );
  return new Uint8Array(await file.toArrayBuffer());
}
