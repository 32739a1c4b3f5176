import { isCommonWord, withoutEnding } from './common-words';
import { formsOf, NAME_WITH_ENDING, scoreQuery, scoreWithSlip, scoreWord, type Forms } from './fit';

const LONGEST_QUERY = 100;
const MOST_WORDS = 10;
/** More than the closeness of all the fits together, so that the count of matching words decides first. */
const MATCHING_WORD = 1000;
const MATCHING_COMMON_WORD = 0.01;

/** Each item's names. A list of scores is in the same order. */
type Index = readonly (readonly Forms[])[];

/** Each item's best score, or nothing if no item fits. */
function scoreAll(index: Index, query: Forms, score: typeof scoreQuery): number[] | undefined {
  const scores = index.map((names) => names.reduce((best, name) => Math.max(best, score(name, query)), 0));
  return scores.some(Boolean) ? scores : undefined;
}

/** A name that holds "छठको" must not hide छठ itself. */
function scoreWholeQuery(index: Index, query: Forms): number[] | undefined {
  const stem = withoutEnding(query.written.joined);
  return scoreAll(index, query, scoreQuery)?.map((score, at) =>
    index[at]!.some(({ written }) => written.joined === stem) ? Math.max(score, NAME_WITH_ENDING) : score,
  );
}

function scoreOneWord(index: Index, word: string): number[] {
  const forms = formsOf(word);
  const stem = formsOf(withoutEnding(word));
  const scores = scoreAll(index, forms, (name) => Math.max(scoreWord(name, forms), scoreWord(name, stem)));
  return scores ?? (isCommonWord(word) ? [] : (scoreAll(index, forms, scoreWithSlip) ?? []));
}

/** Scores items by how many of the words they match, then by how closely, and by how rare those words are. */
function scoreByWords(index: Index, words: readonly string[]): number[] | undefined {
  const telling = words.every(isCommonWord) ? words : words.filter((word) => !isCommonWord(word));
  const totals = index.map(() => 0);
  for (const word of telling) {
    const scores = scoreOneWord(index, word);
    const rarity = 1 / scores.filter(Boolean).length;
    scores.forEach((score, at) => {
      if (score) totals[at]! += MATCHING_WORD + score + rarity;
    });
  }
  if (!totals.some(Boolean)) return undefined;
  for (const word of words.filter((each) => !telling.includes(each)))
    scoreAll(index, formsOf(word), scoreWord)?.forEach((score, at) => {
      if (score && totals[at]) totals[at] += MATCHING_COMMON_WORD;
    });
  // Beside an item that matches every word, those that match only some are noise.
  const matchesAll = (total: number) => total >= telling.length * MATCHING_WORD;
  return totals.some(matchesAll) ? totals.map((total) => (matchesAll(total) ? total : 0)) : totals;
}

/** Items often share a name, as reminders do their repeat, and it is worked out once. */
function indexOf(names: readonly (readonly string[])[]): Index {
  const forms = new Map([...new Set(names.flat())].map((name) => [name, formsOf(name)]));
  return names.map((own) => own.map((name) => forms.get(name)!));
}

/** As `createSearch`, but keeps equal fits together, for a caller that orders them itself. */
export function createGroupedSearch<T>(
  items: readonly T[],
  namesOf: (item: T) => readonly string[],
): (query: string) => T[][] {
  let index: Index | undefined;
  return (query) => {
    if (!query.trim()) return [[...items]];
    const forms = formsOf(query.slice(0, LONGEST_QUERY));
    if (!forms.written.joined) return [];
    index ??= indexOf(items.map(namesOf));
    const scores =
      scoreWholeQuery(index, forms) ??
      scoreByWords(index, forms.written.words.slice(0, MOST_WORDS)) ??
      scoreAll(index, forms, scoreWithSlip) ??
      [];
    return [...new Set(scores)]
      .filter(Boolean)
      .sort((a, b) => b - a)
      .map((score) => items.filter((_, at) => scores[at] === score));
  };
}

/**
 * Returns a search that indexes the items' names when first used. It finds any usual spelling in Roman or
 * Devanagari, best fit first; equal fits, and everything for a blank query, keep the items' own order.
 * When no name holds the whole query, items rank by the words that match, and a slip of the finger is forgiven.
 */
export function createSearch<T>(
  items: readonly T[],
  namesOf: (item: T) => readonly string[],
): (query: string) => T[] {
  const search = createGroupedSearch(items, namesOf);
  return (query) => search(query).flat();
}
