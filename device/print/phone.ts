import type { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PrintJob } from '@/lib/services/printer';
import { printFonts } from './fonts';

/** In points. Without a size, expo-print lays out for US Letter. */
const A4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

/** The web view that lays the page out may not read the app's files. */
async function inline(font: Asset): Promise<string> {
  const { localUri, uri } = await font.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

async function makePdf(job: PrintJob): Promise<string> {
  const { uri } = await printToFileAsync({
    html: job.html(await printFonts(inline)),
    ...A4[job.orientation],
  });
  const named = new File(Paths.cache, `${job.name}.pdf`);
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
