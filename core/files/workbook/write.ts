import { strFromU8, unzipSync } from 'fflate';
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import { DAY_MS } from '../../dates/types';
import { startArchive } from './archive';
import { cellText, isTimeOfDay } from './cell-text';
import {
  elementsOf,
  isSheetPart,
  moveRows,
  SLICE_ROWS,
  STRINGS_END,
  STRINGS_PART,
  STRINGS_START,
  type OnProgress,
} from './slices';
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

/** Styles are numbered as they are met. Every slice begins with this row, so that all number them alike. */
const ONE_OF_EACH_STYLE = ['text', new Date(0), new Date(DAY_MS / 2), new Date(-EPOCH_SERIAL * DAY_MS)].map(
  cellOf,
);

const sheetPart = (index: number) => `xl/worksheets/sheet${index + 1}.xml`;

async function partsOf(file: ReturnType<typeof writeXlsxFile>): Promise<Record<string, string>> {
  const parts = Object.entries(unzipSync(new Uint8Array(await file.toArrayBuffer())));
  return Object.fromEntries(parts.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

/** An .xlsx file in which text stays text and nothing is a formula. */
export async function writeWorkbook(
  sheets: readonly Worksheet[],
  onProgress: OnProgress = () => {},
): Promise<Uint8Array<ArrayBuffer>> {
  const frame = await partsOf(
    writeXlsxFile(
      sheets.map(({ name, rows }) => ({ sheet: name, columns: columnsOf(rows), data: [ONE_OF_EACH_STYLE] })),
    ),
  );
  const archive = startArchive();
  for (const [name, xml] of Object.entries(frame))
    if (name !== STRINGS_PART && !isSheetPart(name)) archive.part(name).end(xml);
  const strings = archive.part(STRINGS_PART);
  strings.write(STRINGS_START);

  const total = sheets.reduce((sum, { rows }) => sum + rows.length, 0);
  let [rowCount, stringCount] = [0, 0];
  for (const [index, { rows }] of sheets.entries()) {
    const sheet = archive.part(sheetPart(index));
    const [start, end] = frame[sheetPart(index)]!.split(/<row .*<\/row>/);
    sheet.write(start!);
    for (let first = 0; first < rows.length; first += SLICE_ROWS) {
      await onProgress(rowCount / total);
      const slice = rows.slice(first, first + SLICE_ROWS).map((row) => row.map(cellOf));
      const parts = await partsOf(writeXlsxFile([ONE_OF_EACH_STYLE, ...slice]));
      const written = [...elementsOf(parts[sheetPart(0)]!, 'row')].slice(1);
      const used = [...elementsOf(parts[STRINGS_PART]!, 'si')];
      sheet.write(moveRows(written.join(''), first - 1, (at) => stringCount + at));
      strings.write(used.join(''));
      rowCount += slice.length;
      stringCount += used.length;
    }
    sheet.end(end!);
  }
  strings.end(STRINGS_END);
  return archive.finish();
}
