import { nameSyllables } from '../almanac/panchanga/rashi-names';
import type { Bilingual } from '../text/language';

/** Abhijit lies across the end of Uttara Ashadha and the start of Shravana. */
const ABHIJIT = { syllables: ['जु', 'जे', 'जो', 'ख'], quarters: [83, 84] };

const ALL: Bilingual[] = Array.from({ length: 12 }, (_, index) => nameSyllables(index + 1)).flatMap(
  ({ ne, en }) => ne.split(', ').map((each, index) => ({ ne: each, en: en.split(', ')[index]! })),
);
const BY_QUARTER = ALL.filter(({ ne }) => !ABHIJIT.syllables.includes(ne));

/** The syllable with which a nwaran name starts. */
export const syllableOf = (quarter: number) => BY_QUARTER[quarter]!;

/** No name starts with these letters, so almanacs offer another in the place of each. */
export const STAND_INS: Readonly<Record<string, Bilingual>> = {
  ङ: { ne: 'ग', en: 'Ga' },
  ण: { ne: 'ड', en: 'Ḍa' },
  ञ: { ne: 'ज', en: 'Ja' },
};

/** The five vowels of the table: as a letter, as a sign, and all that is read as each. */
const VOWELS = [
  { letter: 'ए', sign: 'े', written: /^([एऐेै]|ai|e(?!e))/ },
  { letter: 'ओ', sign: 'ो', written: /^([ओऔऑोौॉॐ]|au|o(?!o))/ },
  { letter: 'इ', sign: 'ि', written: /^([इईऋिीृ]|i|ee)/ },
  { letter: 'उ', sign: 'ु', written: /^([उऊुू]|u|oo)/ },
  { letter: 'अ', sign: 'ा', written: /^/ },
];

/** Longest first. Latin letters cannot tell त from ट, so some spellings give two consonants. */
const LATIN_CONSONANTS = Object.entries({
  chh: 'छ',
  ...{ ṭh: 'ठ', ḍh: 'ढ', ch: 'चछ', kh: 'ख', gh: 'घ', gy: 'जग', jh: 'झ', th: 'थठ', dh: 'धढ', ph: 'फ' },
  ...{ bh: 'भ', sh: 'सष', ng: 'ङ', ṭ: 'ट', ḍ: 'ड', ṣ: 'ष', ś: 'स', b: 'व', c: 'कचस', d: 'दड', f: 'फ' },
  ...{ g: 'ग', h: 'ह', j: 'ज', k: 'क', l: 'ल', m: 'म', n: 'न', p: 'प', q: 'क', r: 'र', s: 'स', t: 'तट' },
  ...{ v: 'व', w: 'व', x: 'छक', y: 'य', z: 'ज' },
});

/** A name's possible first consonants ('' for none), and the name from its first vowel on. */
function split(name: string): { consonants: string[]; rest: string } | undefined {
  const joined = /^([क-ह])(?:्[क-ह])*(.*)/.exec(name);
  if (joined) return { consonants: [joined[1]!.replace('ब', 'व').replace('श', 'स')], rest: joined[2]! };
  if (/^[अ-ऋएऐऑओऔॐ]/.test(name)) return { consonants: [''], rest: name };
  const plain = name.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const rest = /^[b-df-hj-np-tv-z]*([aeiou].*)/.exec(plain)?.[1];
  if (!rest) return undefined;
  if (rest === plain) return { consonants: [''], rest };
  const letters = LATIN_CONSONANTS.find(([spelling]) => name.startsWith(spelling))?.[1] ?? '';
  // "Ri" also spells ऋ, as in Rishi.
  return { consonants: [...letters, ...(plain.startsWith('ri') ? [''] : [])], rest };
}

export interface NameReading {
  readonly syllable: Bilingual;
  readonly quarters: readonly number[];
}

/** The ways to read a nwaran name, by its first consonant and first vowel. Devanagari has only one. */
export function readName(name: string): NameReading[] {
  const tidy = name.normalize('NFC').replace(/\u093c|\u200c|\u200d/g, '');
  const parts = split(tidy.replace(/^[\s"'“‘(]+/, '').toLowerCase());
  if (!parts) return [];
  const vowel = VOWELS.find(({ written }) => written.test(parts.rest))!;
  return parts.consonants.flatMap((consonant) => {
    const written = consonant ? consonant + vowel.sign : vowel.letter;
    // Some consonants have one cell, whatever their vowel.
    const syllable = ALL.find(({ ne }) => ne === written) ?? ALL.find(({ ne }) => ne[0] === consonant);
    if (!syllable) return [];
    const quarter = BY_QUARTER.indexOf(syllable);
    return { syllable, quarters: quarter < 0 ? ABHIJIT.quarters : [quarter] };
  });
}
