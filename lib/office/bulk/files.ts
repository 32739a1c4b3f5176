import { CSV_MIME_TYPE } from '@/core/files/csv/write';
import type { OnProgress } from '@/core/files/workbook/slices';
import type { BulkResult } from '@/core/office/bulk/convert';
import type { BulkChoices } from '@/core/office/bulk/reading';
import type { Sheet } from '@/core/office/bulk/sheet';
import { convertedRows } from '@/core/office/bulk/workbook-sheet';
import type { FileToSave } from '@/lib/services/sharing';
import { workbookFile } from '@/lib/sharing/workbook-file';
import type { ListSource } from './list';

export interface ConvertedList {
  sheet: Sheet;
  choices: BulkChoices;
  result: BulkResult;
  workbook?: ListSource['workbook'];
}

const nameOf = ({ era }: BulkChoices) => `dates-${era}-to-${era === 'BS' ? 'AD' : 'BS'}`;

export async function asCsv({ choices, result }: ConvertedList): Promise<FileToSave> {
  return { name: `${nameOf(choices)}.csv`, mimeType: CSV_MIME_TYPE, content: result.csv };
}

/** A workbook keeps its other sheets. */
export function asWorkbook(
  { sheet, choices, result, workbook }: ConvertedList,
  onProgress: OnProgress,
): Promise<FileToSave> {
  const name = nameOf(choices);
  const original = workbook?.sheets[workbook.chosen];
  const rows = convertedRows(sheet, choices, result, original);
  const sheets = workbook?.sheets.map((each) => (each === original ? { ...each, rows } : each));
  return workbookFile(name, sheets ?? [{ name, rows }], onProgress);
}
