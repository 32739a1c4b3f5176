import { toDevanagariDigits } from '@/core/text/digits';
import type { Bilingual } from '@/core/text/language';

/** What was seen, where # stands for the measure, and what tradition makes of it. */
type Wording = readonly [seen: string, meaning: string];

/** The readings of one measure, from the lowest band to the highest, which has no `below`. */
export type Trait = readonly { below?: number; en: Wording; ne: Wording }[];

/** Every sentence of a reading is made here, so none can be written without a measure behind it. */
export function read(trait: Trait, measure: number): Bilingual {
  const shown = Math.round(measure);
  const { en, ne } = trait.find(({ below }) => below === undefined || shown < below)!;
  return {
    en: `${en[0].replace('#', `${shown}`)}; tradition links this with ${en[1]}.`,
    ne: `${ne[0].replace('#', toDevanagariDigits(`${shown}`))}; परम्परामा यो ${ne[1]}को सङ्केत मानिन्छ।`,
  };
}

/** One sentence to a line, without those that could not be measured. */
export function paragraph(sentences: readonly (Bilingual | false | undefined)[]): Bilingual {
  const written = sentences.filter((sentence) => !!sentence);
  return { en: written.map(({ en }) => en).join('\n'), ne: written.map(({ ne }) => ne).join('\n') };
}
