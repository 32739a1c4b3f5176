import type { LineName } from '@/core/api/palm';
import type { Language } from '@/core/text/language';

export interface Wording {
  /** What the photo shows. */
  seen: string;
  /** What tradition links it with. */
  meaning: string;
  /** The same, said to the person, for the portrait. */
  you: string;
}

/** One thing that a reading may say of a hand. */
export interface Claim extends Record<Language, Wording> {
  /** How many of our sample's hands it fell to. The portrait takes the rarest. */
  hands: number;
}

export type Part = LineName | 'fingers' | 'thumb';

/** The opposite readings of one measure. A hand near the typical value gets neither. */
export interface Trait {
  part: Part;
  typical: number;
  /** The band of twice this is wider than the measure moves between photos of one pose. */
  margin: number;
  low?: Claim;
  high?: Claim;
}

export type Side = 'low' | 'high';

/** The side on which a measure stands out, if it does. */
export function sideOf(
  { typical, margin }: Pick<Trait, 'typical' | 'margin'>,
  measure: number | undefined,
): Side | undefined {
  if (measure === undefined) return undefined;
  if (measure > typical + margin) return 'high';
  return measure < typical - margin ? 'low' : undefined;
}
