import type { DayNumber, Interval } from '../dates/types';

export const CEREMONIES = ['bibaha', 'pasni', 'bratabandha', 'rudri', 'hom', 'other'] as const;
export type Ceremony = (typeof CEREMONIES)[number];

/** One ceremony's auspicious day. */
export interface Muhurat {
  readonly id: string;
  readonly bsDate: string;
  readonly ceremony: Ceremony;
  /** The first window's start and end, as Nepal "HH:MM". */
  readonly startTime: string;
  readonly endTime: string;
  readonly note: string;
  readonly day: DayNumber;
  readonly windows: readonly Interval[];
}

export interface Muhurats {
  /** The day's published muhurats. */
  on(day: DayNumber): readonly Muhurat[];
  published(bsYear: number, ceremony: Ceremony): readonly Muhurat[];
  /** Whether the calendar dots the day: it is published for one of the rarer ceremonies. */
  isMarked(day: DayNumber): boolean;
}
