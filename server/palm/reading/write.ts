import type { PalmAnalysis } from '@/core/api/palm';
import type { Bilingual, Language } from '@/core/text/language';
import { HAND_TRAITS, PALM_WIDTH } from './hand-traits';
import { handType } from './hand-types';
import { LINE_TRAITS } from './line-traits';
import type { Measures } from './measures';
import { BALANCED, UNMEASURED, USUAL } from './plain-words';
import { sideOf, type Claim, type Part } from './traits';

export const TRAITS = { ...LINE_TRAITS, ...HAND_TRAITS };
type TraitName = keyof typeof TRAITS;
const NAMES = Object.keys(TRAITS) as TraitName[];

const PORTRAIT_TRAITS = 2;

const STOPS: Record<Language, string> = { en: '.', ne: '।' };
const sentences = (language: Language, texts: string[]) =>
  texts.map((text) => text + STOPS[language]).join(' ');

function list(items: string[], and: string): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${and} `);
}

const TRADITION: Record<Language, (meanings: string[]) => string> = {
  en: (meanings) => `Tradition links this with ${list(meanings, 'and')}.`,
  ne: (meanings) => `परम्परामा यसलाई ${list(meanings, 'र')}को सङ्केत मानिन्छ।`,
};

function claimsOf(names: TraitName[], measures: Measures): Claim[] {
  return names.flatMap((name) => {
    const side = sideOf(TRAITS[name], measures[name]);
    return (side && TRAITS[name][side]) ?? [];
  });
}

/** What was seen, then what tradition makes of it, a paragraph each. It quotes no number, which would vary. */
export function writePart(part: Part, measures: Measures): Bilingual {
  const names = NAMES.filter((name) => TRAITS[name].part === part);
  const measured = names.filter((name) => measures[name] !== undefined);
  if (measured.length === 0) return UNMEASURED[part];
  const claims = claimsOf(names, measures);

  function write(language: Language): string {
    const words = claims.map((claim) => claim[language]);
    const missed =
      part === 'fingers' && measured.length < names.length ? ` ${UNMEASURED[part][language]}` : '';
    if (words.length === 0) return USUAL[part][language] + missed;
    const seen = words.map(({ seen }) => seen);
    return `${sentences(language, seen)}${missed}\n${TRADITION[language](words.map(({ meaning }) => meaning))}`;
  }
  return { en: write('en'), ne: write('ne') };
}

/** Traits are ranked by how rare they are, not by their measures, so noise cannot reorder them. */
export function writePortrait(measures: Measures): PalmAnalysis['portrait'] {
  const type = handType(
    sideOf(PALM_WIDTH, measures.palmWidth),
    sideOf(TRAITS.fingerLength, measures.fingerLength),
  );
  const beyondType = NAMES.filter((name) => name !== 'fingerLength');
  const rarestFirst = claimsOf(beyondType, measures)
    .sort((a, b) => a.hands - b.hands)
    .map(({ en, ne }) => ({ en: en.you, ne: ne.you }));
  const balanced = (Object.keys(BALANCED) as (keyof typeof BALANCED)[])
    .filter((name) => measures[name] !== undefined && !sideOf(TRAITS[name], measures[name]))
    .map((name) => BALANCED[name]);
  const told = [...rarestFirst, ...balanced].slice(0, PORTRAIT_TRAITS);
  const write = (language: Language) =>
    sentences(language, [type[language].nature, ...told.map((words) => words[language])]);
  return { title: type.en.title, titleNe: type.ne.title, text: write('en'), textNe: write('ne') };
}
