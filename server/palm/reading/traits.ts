import { toDevanagariDigits } from '@/core/text/digits';
import type { Bilingual, Language } from '@/core/text/language';

/** What was seen, where # stands for the measure, and what tradition makes of it. */
type Wording = readonly [seen: string, meaning: string];

/** The readings of one measure, from the lowest band to the highest, which has no `below`. */
export type Trait = readonly { below?: number; en: Wording; ne: Wording }[];

export type Finding = readonly [trait: Trait, measure: number];

function list(items: string[], and: string): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${and} `);
}

const TRADITION: Record<Language, (meanings: string[]) => string> = {
  en: (meanings) => `Tradition links this with ${list(meanings, 'and')}.`,
  ne: (meanings) => `परम्परामा यसलाई ${list(meanings, 'र')}को सङ्केत मानिन्छ।`,
};

/**
 * Two paragraphs: what was seen, then what tradition makes of it. Every reading is written here, so none
 * can lack a measure. What could not be measured is left out.
 */
export function compose(findings: readonly (Finding | false | undefined)[]): Bilingual {
  const bands = findings
    .filter((finding) => !!finding)
    .map(([trait, measure]) => {
      const shown = Math.round(measure);
      return { shown, ...trait.find(({ below }) => below === undefined || shown < below)! };
    });

  function write(language: Language, stop: string): string {
    if (bands.length === 0) return '';
    const seen = bands.map((band) => band[language][0].replace('#', `${band.shown}`) + stop);
    return `${seen.join(' ')}\n${TRADITION[language](bands.map((band) => band[language][1]))}`;
  }
  return { en: write('en', '.'), ne: toDevanagariDigits(write('ne', '।')) };
}
