import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PRINT_FONTS, type PrintJob } from '@/lib/services/printer';

/** In points. Without a size, expo-print lays out for US Letter. */
const A4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

/** Inlined, because the web view that lays the page out may not read the app's files. */
async function fontFace(family: string, font: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  const bytes = await new File(localUri ?? uri).base64();
  return `@font-face{font-family:${family};src:url("data:font/ttf;base64,${bytes}")}`;
}

async function makePdf({ name, orientation, html }: PrintJob): Promise<string> {
  const faces = await Promise.all([
    fontFace(PRINT_FONTS.regular, NotoSansDevanagari_400Regular),
    fontFace(PRINT_FONTS.bold, NotoSansDevanagari_700Bold),
  ]);
  const { uri } = await printToFileAsync({
    html: `<!doctype html><meta charset="utf-8"><style>${faces.join('')}@page{margin:0}</style>${html}`,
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
