import Sanscript from '@indic-transliteration/sanscript';

const VIRAMA = '\u094d';

const iast = Sanscript.schemes.iast!;

// IAST, respelt as Nepalis write in Roman letters: its readers would say "c" as k, and our typeface has no dotted letters.
Sanscript.addRomanScheme('plain', {
  ...iast,
  vowels: { ...iast.vowels, ऋ: 'ri', ॠ: 'rī', ऌ: 'lri', ॡ: 'lrī' },
  vowel_marks: { ...iast.vowel_marks, 'ृ': 'ri', 'ॄ': 'rī', 'ॢ': 'lri', 'ॣ': 'lrī' },
  yogavaahas: { 'ं': 'm', 'ः': 'h', 'ँ': 'n' },
  consonants: {
    ...iast.consonants,
    ङ: 'n',
    च: 'ch',
    छ: 'chh',
    ञ: 'n',
    ट: 't',
    ठ: 'th',
    ड: 'd',
    ढ: 'dh',
    ण: 'n',
    श: 'sh',
    ष: 'sh',
  },
  symbols: { ...iast.symbols, ॐ: 'om' },
});

/** Respells Hindi or Awadhi as it is said, so that Sanskrit's rules give "hanumān", not "hanumāna". */
const asSpoken = (words: string) =>
  words
    // Nepalis write ड़ and ढ़ as d and dh.
    .replace(/\u093c/g, '')
    .replace(/ज्ञ/g, 'ग्य')
    .replace(/\u0902(?![प-म])/g, 'न्')
    // A word's last "a" is silent, unless it is the only vowel or follows a cluster such as "tr" or "nm".
    .replace(/([\u0901-\u094d])([क-ह])(?![\u0901-\u094d])/g, (end, before: string, last: string) =>
      before === VIRAMA && 'णनमयरलव'.includes(last) ? end : end + VIRAMA,
    );

/** For those who cannot read Devanagari. Other scripts pass through. */
export const toRoman = (devanagari: string, { vernacular = false } = {}): string =>
  Sanscript.t(vernacular ? asSpoken(devanagari) : devanagari, 'devanagari', 'plain');
