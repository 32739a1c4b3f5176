import { XLSX_MIME_TYPE, type Worksheet } from '@/core/files/workbook/types';
import { afterDrawing } from '@/lib/runtime/run-in-slices';
import type { FileToSave } from '@/lib/services/sharing';

export async function workbookFile(name: string, sheets: readonly Worksheet[]): Promise<FileToSave> {
  const [{ writeWorkbook }] = await Promise.all([import('@/core/files/workbook/library'), afterDrawing()]);
  return { name: `${name}.xlsx`, mimeType: XLSX_MIME_TYPE, content: await writeWorkbook(sheets) };
}
