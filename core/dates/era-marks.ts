import type { Era } from './types';

const LETTER = 'a-z\\u0900-\\u0963';
const SAMBAT = 'स(?:ं|म्)[वब]त्?';
const DOT = '\\.? ?';

const wholeWords = (...marks: string[]) =>
  new RegExp(`(^|[^${LETTER}])(?:${marks.join('|')})(?![${LETTER}])`, 'g');

const MARKS: Record<Era, RegExp> = {
  BS: wholeWords(
    `[bv]${DOT}s`,
    `[bv]i${DOT}sam?`,
    '[bv]ikram sam[bvw]at',
    `[वब]ि(?:क्रम)?${DOT}(?:${SAMBAT}|सं?)`,
    // After another word it may be another era, such as नेपाल संवत्.
    `(?:^|(?:[इई]|मि)ति[ :]*)${SAMBAT}`,
  ),
  AD: wholeWords(`a${DOT}d`, `c${DOT}e`, `[ईइ]स्[वब]ी(?: ${SAMBAT})?`, `[ईइ](?:${DOT}सं?)?`, 'सन्?'),
};

/** The eras that tidy text names, as by "वि.सं." or "A.D.", and the text with a colon in each mark's place. */
export function takeEraMarks(text: string): { eras: Era[]; rest: string } {
  const eras: Era[] = [];
  let rest = text;
  for (const era of ['BS', 'AD'] as const) {
    const unmarked = rest.replace(MARKS[era], '$1:');
    if (unmarked !== rest) eras.push(era);
    rest = unmarked;
  }
  return { eras, rest };
}
