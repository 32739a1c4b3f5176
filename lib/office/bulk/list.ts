import type { OnProgress } from '@/core/files/workbook/slices';
import type { Workbook } from '@/core/files/workbook/types';
import {
  MAX_COLUMNS,
  MAX_ROWS,
  MAX_UNZIPPED_MEGABYTES,
  SAMPLE_ROWS,
  type Sheet,
  type SheetProblem,
} from '@/core/office/bulk/sheet';
import { openSheet } from '@/core/office/bulk/text-sheet';
import { openWorksheet } from '@/core/office/bulk/workbook-sheet';

/** What the user typed, pasted or opened. */
export interface ListSource {
  text: string;
  /** Set for a file or a long paste, which is shown by name and not in the field. */
  name?: string;
  /** A workbook, and which of its sheets is being converted. */
  workbook?: Workbook & { chosen: number };
  refusal?: SheetProblem;
}

const LIMITS = {
  rows: MAX_ROWS + SAMPLE_ROWS,
  columns: MAX_COLUMNS,
  unzippedBytes: MAX_UNZIPPED_MEGABYTES * 1e6,
};

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Both .xls files and workbooks with a password begin so. */
const OLD_OFFICE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** Goes by a file's content, since chat apps rename files. A workbook opens at its first sheet with dates. */
export async function listFromFile(
  name: string,
  bytes: Uint8Array,
  onProgress?: OnProgress,
): Promise<ListSource> {
  const beginsWith = (signature: number[]) => signature.every((byte, at) => bytes[at] === byte);
  if (beginsWith(OLD_OFFICE_SIGNATURE)) return { name, text: '', refusal: { kind: 'old-workbook' } };
  if (!beginsWith(ZIP_SIGNATURE)) return { name, text: new TextDecoder().decode(bytes) };

  const { readWorkbook } = await import('@/core/files/workbook/library');
  const workbook = await readWorkbook(bytes, LIMITS, onProgress);
  if (workbook.kind !== 'workbook') return { name, text: '', refusal: workbook };
  const dated = workbook.sheets.findIndex((worksheet) => {
    const sheet = openWorksheet(worksheet);
    return sheet.kind === 'sheet' && sheet.dates > 0;
  });
  return { name, text: '', workbook: { ...workbook, chosen: Math.max(dated, 0) } };
}

export function sheetOf({ text, workbook, refusal }: ListSource): Sheet | SheetProblem {
  const worksheet = workbook?.sheets[workbook.chosen];
  return refusal ?? (worksheet ? openWorksheet(worksheet) : openSheet(text));
}
