import { XLSX_MIME_TYPE, type Worksheet } from '@/core/files/workbook/types';
import type { OnProgress } from '@/core/files/workbook/slices';
import type { FileToSave } from '@/lib/services/sharing';

export async function workbookFile(
  name: string,
  sheets: readonly Worksheet[],
  onProgress?: OnProgress,
): Promise<FileToSave> {
  const { writeWorkbook } = await import('@/core/files/workbook/library');
  return { name: `${name}.xlsx`, mimeType: XLSX_MIME_TYPE, content: await writeWorkbook(sheets, onProgress) };
}
