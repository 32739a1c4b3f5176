import { rashiName } from '@/core/almanac/panchanga/names';
import { WESTERN_NAMES } from '@/core/almanac/panchanga/rashi-names';
import type { Bilingual } from '@/core/text/language';

/** "तुला", or "Tula (Libra)" for readers who know the signs by their English names. */
export function signTitle(sign: number): Bilingual {
  const { ne, en } = rashiName(sign);
  return { ne, en: `${en} (${WESTERN_NAMES[sign - 1]})` };
}
