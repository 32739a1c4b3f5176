/** The same words in both languages. */
export type Line = readonly [ne: string, en: string];

export type Twelve<T> = readonly [T, T, T, T, T, T, T, T, T, T, T, T];

/** What a graha does in one house. */
export interface Effect {
  /** Completes a sentence whose subject is the graha; in Nepali that subject ends in -ले. */
  readonly does: Line;
  readonly advice: Line;
}

export type Tone = 'bright' | 'steady' | 'careful';

/** Twelve sentences for each tone, so that every sign can have its own on any day. */
export type DailyTopic = Readonly<Record<Tone, Twelve<Line>>>;
