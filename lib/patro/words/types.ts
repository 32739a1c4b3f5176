import type { Interval } from '@/core/dates/types';
import type { FactWords } from '@/lib/day/words/fact';

export interface TermWords {
  readonly label: string;
  /** One sentence that explains it. */
  readonly about: string;
}

/** How tradition regards a time. */
export type Quality = 'good' | 'bad';

export interface TimedWords extends FactWords {
  readonly quality?: Quality;
  /** Lets a screen mark the present one. */
  readonly interval?: Interval;
}

export type PatroFact = TimedWords & TermWords;

/** Names with their starts, in two columns. */
export interface PatroTable extends TermWords {
  readonly columns: readonly { readonly heading?: string; readonly rows: readonly TimedWords[] }[];
}

/** Something that a household must do at a certain time of the day. */
export interface TimeCardWords {
  readonly kind: 'parana' | 'sankranti' | 'moonFast';
  readonly title: string;
  readonly detail?: string;
  readonly facts: readonly PatroFact[];
}
