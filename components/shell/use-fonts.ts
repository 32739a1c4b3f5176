import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import ionicons from '@/assets/fonts/ionicons.ttf';

/** In a browser each is an address. */
const FONTS = {
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
  ionicons,
};

/** On a slow line, today shows in the system's letters until ours come. */
const LONGEST_WAIT_MS = 3000;

function usePhoneFonts() {
  const [loaded, error] = useFonts(FONTS);
  return loaded || !!error;
}

/**
 * expo-font rewrites its style sheet for each font. Where the host has files revalidated, a browser then
 * asks for the earlier fonts again as it draws, and the first screen has no words until they are back.
 */
function useBrowserFonts() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const faces = Object.entries(FONTS).map(([name, address]) => new FontFace(name, `url("${address}")`));
    faces.forEach((face) => document.fonts.add(face));
    void Promise.allSettled(faces.map((face) => face.load())).then(() => setSettled(true));
    const timer = setTimeout(() => setSettled(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

/** True once the fonts have loaded or failed to. */
export const useFontsSettled = Platform.OS === 'web' ? useBrowserFonts : usePhoneFonts;
