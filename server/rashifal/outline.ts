import type { Outline } from '@/core/api/rashifal';
import { TOP_RATING } from '@/core/api/rashifal-period';
import type { Bilingual } from '@/core/text/language';
import { strengthOf, type Transit } from './gochara';
import { LUCKY_COLOURS, SWATCHES } from './prose/moon';
import type { Line } from './prose/types';
import { column, inTurn } from './sentences';

/** One sign's reading, as a newspaper's column and in parts. */
export interface Written {
  text: Bilingual;
  outline: Outline;
}

/** Spreads the transits' mean strength, which runs from −1 to 2, evenly over 1 to 5. List one twice to count it double. */
export function ratingOf(transits: readonly Transit[]): number {
  const points = transits.reduce((sum, transit) => sum + strengthOf(transit) + 1, 0);
  return Math.min(1 + Math.floor((points * TOP_RATING) / (3 * transits.length)), TOP_RATING);
}

/** Takes the lines for work, money, family and health, in that order. */
export function byTopic(lines: readonly Line[]): Outline['lines'] {
  const [work, money, family, health] = lines.map((line) => column([[line]]));
  return { work: work!, money: money!, family: family!, health: health! };
}

/** A newspaper's convention, not a result of gochara: both simply take turns. */
export function luckOf(rashi: number, turn: number): Pick<Outline, 'colour' | 'number'> {
  const [ne, en] = inTurn(LUCKY_COLOURS, rashi * 4 + turn * 3);
  return {
    colour: { ne, en, hex: SWATCHES[en] },
    number: inTurn([3, 7, 1, 9, 5, 2, 8, 4, 6], rashi * 2 + turn),
  };
}

export const luckySentence = ({ colour, number }: ReturnType<typeof luckOf>): Line => [
  `शुभ रङ ${colour.ne}, शुभ अङ्क ${number}।`,
  `Lucky colour ${colour.en}, lucky number ${number}.`,
];
