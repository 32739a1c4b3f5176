import Sanscript from '@indic-transliteration/sanscript';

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

/** Sanskrit for those who cannot read Devanagari. Other scripts pass through. */
export const toRoman = (devanagari: string): string => Sanscript.t(devanagari, 'devanagari', 'plain');
