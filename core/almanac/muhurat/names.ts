import { nakshatraName, rashiName, tithiName } from '../panchanga/names';
import type { Bilingual, Language } from '../../text/language';
import type { Ceremony, MuhuratWindow, Rite } from './types';

export const CEREMONY_NAMES: Record<Ceremony | Rite, Bilingual> = {
  bibaha: { ne: 'विवाह', en: 'Bibaha' },
  pasni: { ne: 'पास्नी', en: 'Pasni' },
  bratabandha: { ne: 'व्रतबन्ध', en: 'Bratabandha' },
  rudri: { ne: 'रुद्री', en: 'Rudri' },
  hom: { ne: 'होम', en: 'Hom' },
  other: { ne: 'अन्य', en: 'Other' },
  'griha-pravesh': { ne: 'गृहप्रवेश', en: 'Griha pravesh' },
  'griha-arambha': { ne: 'गृहारम्भ', en: 'Griha arambha' },
  byapar: { ne: 'व्यापार आरम्भ', en: 'Business opening' },
  mundan: { ne: 'मुण्डन', en: 'Mundan' },
};

const WORDS = {
  ne: {
    tithi: 'तिथि',
    nakshatra: 'नक्षत्र',
    lagna: 'लग्न',
    run: (first: string, last: string) => `${first}देखि ${last} लग्नसम्म`,
  },
  en: {
    tithi: 'tithi',
    nakshatra: 'nakshatra',
    lagna: 'lagna',
    run: (first: string, last: string) => `${first} to ${last} lagna`,
  },
};

/** Why a window is good: "Rohini nakshatra · Mesha, Vrisha lagna". Rudri and hom go by the tithi, so it leads. */
export function windowReason(rite: Rite, window: MuhuratWindow, language: Language): string {
  const words = WORDS[language];
  const named = (numbers: readonly number[], name: (number: number) => Bilingual) =>
    numbers.map((number) => name(number)[language]);
  const lagnas = named(window.lagnas, rashiName);
  const parts = [
    `${named(window.nakshatras, nakshatraName).join(', ')} ${words.nakshatra}`,
    lagnas.length > 3
      ? words.run(lagnas[0]!, lagnas[lagnas.length - 1]!)
      : `${lagnas.join(', ')} ${words.lagna}`,
  ];
  if (rite === 'rudri' || rite === 'hom')
    parts.unshift(`${named(window.tithis, tithiName).join(', ')} ${words.tithi}`);
  return parts.join(' · ');
}
