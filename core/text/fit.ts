import { foldWords, plainWords } from './spelling';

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

/** A name or a query, as it is written and as it sounds. */
export interface Forms {
  readonly written: Phrase;
  readonly spoken: Phrase;
}

export function formsOf(text: string): Forms {
  const written = plainWords(text);
  return { written: phraseOf(written), spoken: phraseOf(foldWords(written)) };
}

const FIT = { none: 0, inside: 1, wordStart: 2, word: 3, whole: 4 };
const SHORTEST_INSIDE = 3;
const SHORTEST_SPOKEN = 2;
const SHORTEST_WITH_SLIP = 4;
const SHORTEST_LONE_PART = 4;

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
  const apart = Math.min(...query.words.map((word) => fitOfPiece(name, word)));
  // A short word turns up inside a long one by chance: "vrat" in "Hariparivartini".
  return apart > FIT.inside ? Math.max(together, apart) : together;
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

/** Of two equal fits, the one spelt as typed scores higher. */
const scoreOf = (asWritten: number, asSpoken: number) => Math.max(2 * asWritten, 2 * asSpoken - 1);

/** For a whole name with an ending, as "छठको": above a name that only holds that word, below the name itself. */
export const NAME_WITH_ENDING = scoreOf(FIT.word, FIT.none) + 0.5;

/** How well all of a query fits a name; 0 if it does not. */
export function scoreQuery(name: Forms, { written, spoken }: Forms): number {
  const bySound = spoken.joined.length >= SHORTEST_SPOKEN;
  return scoreOf(fitOf(name.written, written), bySound ? fitOf(name.spoken, spoken) : FIT.none);
}

/** As `scoreQuery`, for one word out of several. A short one must fit a whole word, or it fits by chance. */
export function scoreWord(name: Forms, word: Forms): number {
  const fitAs = (form: keyof Forms) => {
    const piece = word[form].joined;
    if (piece.length < SHORTEST_SPOKEN) return FIT.none;
    const fit = fitOfPiece(name[form], piece);
    return fit >= FIT.word || piece.length >= SHORTEST_LONE_PART ? fit : FIT.none;
  };
  return scoreOf(fitAs('written'), fitAs('spoken'));
}

/** The lowest score if the query fits but for one slip of the finger; otherwise 0. */
export function scoreWithSlip(name: Forms, { spoken: { joined } }: Forms): number {
  return joined.length >= SHORTEST_WITH_SLIP && fitsWithSlip(name.spoken, joined) ? 1 : 0;
}
