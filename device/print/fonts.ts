import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Asset } from 'expo-asset';
import type { PrintFonts } from '@/lib/services/printer';

/** The bundled typeface, at whatever address a printed page can reach on this platform. */
export async function printFonts(addressOf: (font: Asset) => string | Promise<string>): Promise<PrintFonts> {
  const [regular, bold] = await Promise.all([
    addressOf(Asset.fromModule(NotoSansDevanagari_400Regular)),
    addressOf(Asset.fromModule(NotoSansDevanagari_700Bold)),
  ]);
  return { regular, bold };
}
