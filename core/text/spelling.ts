import { toLatinDigits } from './digits';

/** Letters that Nepali speakers say, or spell in Roman, alike share one sound. */
const CONSONANTS = soundsOf({
  k: 'कख',
  g: 'गघ',
  c: 'चछ',
  j: 'जझ',
  t: 'टठतथ',
  d: 'डढदध',
  n: 'ङञणन',
  p: 'पफ',
  b: 'बभव',
  m: 'म',
  y: 'य',
  r: 'र',
  l: 'लळ',
  s: 'शषस',
  h: 'ह',
});

const VOWELS = soundsOf({
  a: 'अआाॉऑ',
  i: 'इईिी',
  u: 'उऊुू',
  ri: 'ऋृ',
  e: 'एे',
  ai: 'ऐै',
  o: 'ओो',
  au: 'औौ',
  n: 'ंँ',
  om: 'ॐ',
});

const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/([b-df-hj-np-tv-z])h+/g, '$1'],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  // व is often written "wo": Bishwo, Shrawon.
  [/wo(?![ou])/g, 'wa'],
  [/[vw]/g, 'b'],
  [/z/g, 'j'],
  [/q/g, 'k'],
  [/jn/g, 'gy'],
  [/ee|y/g, 'i'],
  [/o[ou]/g, 'u'],
  [/m(?=[bps])/g, 'n'],
  [/ns/g, 's'],
  [/([a-z])\1+/g, '$1'],
];

/** Accents, the nukta, and the invisible marks that come along with copied text. */
const UNSEEN = /[\u0300-\u036f\u093c\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Typewriter layouts build one letter from two keys. It looks right on screen but is other text. */
const BUILT_LETTERS: Readonly<Record<string, string>> = {
  'अ\u093e\u0947': 'ओ',
  'अ\u093e\u0948': 'औ',
  'अ\u093e': 'आ',
  'अ\u094b': 'ओ',
  'अ\u094c': 'औ',
  'आ\u0947': 'ओ',
  'आ\u0948': 'औ',
  'ए\u0947': 'ऐ',
  '\u093e\u0947': 'ो',
  '\u0947\u093e': 'ो',
  '\u093e\u0948': 'ौ',
  '\u0948\u093e': 'ौ',
  // A half letter and a stroke make the whole letter, as in ण and ष.
  '\u094d\u093e': '',
};
const BUILT_LETTER = new RegExp(Object.keys(BUILT_LETTERS).join('|'), 'g');

function soundsOf(letters: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(letters).flatMap(([sound, group]) => [...group].map((letter) => [letter, sound])),
  );
}

/** Makes texts that look alike the same: lower case, Latin digits, no accents, each letter typed one way. */
export function tidyText(text: string): string {
  return toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNSEEN, '')
    .replace(/([\u0901\u0902])([\u093e-\u094c]+)/g, '$2$1')
    .replace(/([\u093e-\u094d])\1+/g, '$1')
    .replace(BUILT_LETTER, (keys) => BUILT_LETTERS[keys]!);
}

/** Tidy words, with single spaces and no punctuation. */
export function plainWords(text: string): string {
  return tidyText(text)
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9\u0900-\u0963]+/g, ' ')
    .trim();
}

/** How plain words sound, in Roman letters. It keeps "Saun" and "Sun" apart, which `foldWords` does not. */
export function soundOf(plainText: string): string {
  const roman = plainText.replace(/([क-ह])([\u093e-\u094d]?)|[\u0900-\u0963]/g, (letter, consonant, sign) =>
    consonant
      ? CONSONANTS.get(consonant)! + (sign ? (VOWELS.get(sign) ?? '') : 'a')
      : (VOWELS.get(letter) ?? ''),
  );
  return RESPELLINGS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), roman);
}

/** Whether a consonant's own "a" is written is the commonest difference of all: Ram and Rama. */
export const foldWords = (plainText: string) => soundOf(plainText).replace(/a/g, '');

/** A key that the usual spellings of a name share in either script: "Dashain", "dasain" and "दशैं". */
export function foldSpelling(text: string): string {
  return foldWords(plainWords(text)).replace(/ /g, '');
}
