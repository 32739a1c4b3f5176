import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PrintJob } from '@/lib/services/printer';
import { fontFaces } from './phone-fonts';

/** In points. Without a size, expo-print lays out for US Letter. */
const A4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

async function makePdf({ name, orientation, html }: PrintJob): Promise<string> {
  const { uri } = await printToFileAsync({
    html: `<!doctype html><meta charset="utf-8"><style>${await fontFaces()}@page{margin:0}</style>${html}`,
    ...A4[orientation],
    // Android would otherwise enlarge the text by the system's setting, and overfill the sheet.
    textZoom: 100,
  });
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

export async function print(job: PrintJob): Promise<void> {
  try {
    await printAsync({ uri: await makePdf(job), orientation: Orientation[job.orientation] });
  } catch (error) {
    // iOS reports a dialog closed without printing in this way.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePdf(job: PrintJob): Promise<void> {
  await shareAsync(await makePdf(job), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
