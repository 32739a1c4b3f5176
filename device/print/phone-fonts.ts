import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { PRINT_FONTS } from '@/lib/services/printer';

async function fontFace(family: string, font: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  const bytes = await new File(localUri ?? uri).base64();
  return `@font-face{font-family:${family};src:url("data:font/ttf;base64,${bytes}")}`;
}

/** The fonts as CSS. They are inlined, because the web view that lays a page out may not read the app's files. */
export async function fontFaces(): Promise<string> {
  const faces = await Promise.all([
    fontFace(PRINT_FONTS.regular, NotoSansDevanagari_400Regular),
    fontFace(PRINT_FONTS.bold, NotoSansDevanagari_700Bold),
  ]);
  return faces.join('');
}
