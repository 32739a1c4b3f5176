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
  [/[vw]/g, 'b'],
  [/z/g, 'j'],
  [/q/g, 'k'],
  [/jn/g, 'gy'],
  [/ee|y/g, 'i'],
  [/o[ou]/g, 'u'],
  [/m(?=[bps])/g, 'n'],
  [/ns/g, 's'],
  [/([a-z])\1+/g, '$1'],
  // Whether a consonant's own "a" is written is the commonest difference of all: Ram and Rama.
  [/a/g, ''],
];

function soundsOf(letters: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(letters).flatMap(([sound, group]) => [...group].map((letter) => [letter, sound])),
  );
}

/** Lower case, without accents or punctuation, with single spaces and Latin digits. */
function plain(text: string): string {
  return toLatinDigits(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d|['’]/g, '')
    .replace(/[^a-z0-9\u0900-\u0963]+/g, ' ')
    .trim();
}

function soundOf(plainText: string): string {
  const roman = plainText.replace(/([क-ह])([\u093e-\u094d]?)|[\u0900-\u0963]/g, (letter, consonant, sign) =>
    consonant
      ? CONSONANTS.get(consonant)! + (sign ? (VOWELS.get(sign) ?? '') : 'a')
      : (VOWELS.get(letter) ?? ''),
  );
  return RESPELLINGS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), roman);
}

/** A key that the usual spellings of a name share in either script: "Dashain", "dasain" and "दशैं". */
export function foldSpelling(text: string): string {
  return soundOf(plain(text)).replace(/ /g, '');
}

/** Words run together, because people put the spaces in different places, and where each began or ended. */
interface Phrase {
  readonly words: readonly string[];
  readonly joined: string;
  readonly edges: readonly number[];
}

function phraseOf(text: string): Phrase {
  const words = text.split(' ').filter(Boolean);
  const edges = [0];
  for (const word of words) edges.push(edges[edges.length - 1]! + word.length);
  return { words, joined: words.join(''), edges };
}

function formsOf(text: string) {
  const written = plain(text);
  return { written: phraseOf(written), spoken: phraseOf(soundOf(written)) };
}

const FIT = { none: 0, inside: 1, wordStart: 2, word: 3, whole: 4 };
const SHORTEST_INSIDE = 3;
const SHORTEST_SPOKEN = 2;
const SHORTEST_WITH_SLIP = 4;
const LONGEST_QUERY = 100;

function fitOfPiece({ joined, edges }: Phrase, piece: string): number {
  let best = FIT.none;
  for (let at = joined.indexOf(piece); at >= 0; at = joined.indexOf(piece, at + 1)) {
    const end = at + piece.length;
    if (edges.includes(at)) {
      if (edges.includes(end)) return piece === joined ? FIT.whole : FIT.word;
      best = FIT.wordStart;
    } else if (piece.length >= SHORTEST_INSIDE) {
      // A word's last letters and the next word make no name: "dasain" is not in "Gobind Singh".
      const straddles = edges.some((edge) => edge > at && edge < at + SHORTEST_INSIDE);
      if (!straddles) best = Math.max(best, FIT.inside);
    }
  }
  return best;
}

/** The query fits as one piece, or word by word in any order. */
function fitOf(name: Phrase, query: Phrase): number {
  const together = fitOfPiece(name, query.joined);
  if (query.words.length === 1) return together;
  return Math.max(together, Math.min(...query.words.map((word) => fitOfPiece(name, word))));
}

/** Whether a word begins with the query but for one letter added, lost, changed or swapped. */
function fitsWithSlip({ joined, edges }: Phrase, query: string): boolean {
  return edges.some((start) => {
    let same = 0;
    while (same < query.length && joined[start + same] === query[same]) same++;
    if (same === 0) return false;
    const at = start + same;
    const rest = query.slice(same + 1);
    return (
      joined.startsWith(rest, at) ||
      joined.startsWith(rest, at + 1) ||
      joined.startsWith(query.slice(same), at + 1) ||
      joined.startsWith(rest.charAt(0) + query.charAt(same) + rest.slice(1), at)
    );
  });
}

/**
 * Returns a search that indexes the items' names when first used. It finds any usual spelling in Roman or
 * Devanagari, best fit first; equal fits, and everything for a blank query, keep the items' own order.
 * One slip of the finger is forgiven when nothing else fits.
 */
export function createSearch<T>(
  items: readonly T[],
  namesOf: (item: T) => readonly string[],
): (query: string) => T[] {
  let index: { item: T; names: ReturnType<typeof formsOf>[] }[] | undefined;
  return (query) => {
    if (!query.trim()) return [...items];
    const { written, spoken } = formsOf(query.slice(0, LONGEST_QUERY));
    if (!written.joined) return [];
    index ??= items.map((item) => ({ item, names: namesOf(item).map(formsOf) }));
    const bySound = spoken.joined.length >= SHORTEST_SPOKEN;
    const found: { item: T; score: number }[] = [];
    for (const { item, names } of index) {
      let score = 0;
      for (const name of names) {
        // Of two equal fits, the one spelt as typed comes first.
        const asSpoken = bySound ? 2 * fitOf(name.spoken, spoken) - 1 : 0;
        score = Math.max(score, 2 * fitOf(name.written, written), asSpoken);
      }
      if (score > 0) found.push({ item, score });
    }
    if (found.length > 0 || spoken.joined.length < SHORTEST_WITH_SLIP)
      return found.sort((a, b) => b.score - a.score).map(({ item }) => item);
    return index
      .filter(({ names }) => names.some((name) => fitsWithSlip(name.spoken, spoken.joined)))
      .map(({ item }) => item);
  };
}
