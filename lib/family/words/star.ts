import { nakshatraName, rashiName } from '@/core/almanac/panchanga/names';
import type { China } from '@/core/family/person';
import type { Star } from '@/core/family/star';
import type { Bilingual } from '@/core/text/language';
import type { Formatter } from '@/lib/i18n/formatter';
import { pickerStrings } from '../strings/picker';

/** "Dhanu or Makara". A repeated word is said once. */
export const eitherOf = (words: readonly string[], f: Formatter) =>
  [...new Set(words)].join(` ${pickerStrings[f.language].or} `);

export const rashiWords = ({ rashis }: Star, f: Formatter) => eitherOf(rashis.map(rashiName).map(f.name), f);

export const nakshatraWords = ({ nakshatras }: Star, f: Formatter) =>
  eitherOf(nakshatras.map(nakshatraName).map(f.name), f);

/** "Dhanu · Purva Ashadha". An uncertain nakshatra is left out. */
export const starLine = (star: Star, f: Formatter) =>
  star.nakshatra ? `${rashiWords(star, f)} · ${nakshatraWords(star, f)}` : rashiWords(star, f);

/** "Dhanu · Purva Ashadha · Pada 3", as far as it is given. */
export const chinaLine = ({ rashi, nakshatra, pada }: China, f: Formatter) =>
  [
    rashi && f.name(rashiName(rashi)),
    nakshatra && f.name(nakshatraName(nakshatra)),
    pada && `${pickerStrings[f.language].pada} ${f.number(pada)}`,
  ]
    .filter(Boolean)
    .join(' · ');

/** English keeps the Devanagari, since Latin letters cannot tell some syllables apart. */
export const syllableWords = ({ ne, en }: Bilingual, f: Formatter) =>
  f.language === 'ne' ? ne : `${ne} (${en})`;
