import type { Koota } from '@/core/family/kootas';
import type { Points } from '@/core/family/match';
import type { Star } from '@/core/family/star';
import { ganaOf, lordOf, nadiOf, varnaOf, vashyaOf, yoniOf } from '@/core/family/traits';
import { GRAHA_NAMES } from '@/core/sky/graha-names';
import type { Formatter } from '@/lib/i18n/formatter';
import { traitWords } from './birth';
import { eitherOf, nakshatraWords, rashiWords } from './star';

/** What each koota compares, for one of the two. */
export const COMPARED: Record<Koota, (star: Star, f: Formatter) => string> = {
  varna: ({ rashis }, f) => traitWords(rashis.map(varnaOf), f),
  vashya: ({ rashis }, f) => traitWords(rashis.map(vashyaOf), f),
  tara: nakshatraWords,
  yoni: ({ nakshatras }, f) => traitWords(nakshatras.map(yoniOf), f),
  maitri: ({ rashis }, f) =>
    eitherOf(
      rashis.map((rashi) => f.name(GRAHA_NAMES[lordOf(rashi)])),
      f,
    ),
  gana: ({ nakshatras }, f) => traitWords(nakshatras.map(ganaOf), f),
  bhakuta: rashiWords,
  nadi: ({ nakshatras }, f) => traitWords(nakshatras.map(nadiOf), f),
};

export const pointsWords = ({ least, most }: Points, f: Formatter) =>
  f.digits(least === most ? `${most}` : `${least}–${most}`);
