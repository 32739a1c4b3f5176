import { MINUTE_MS, type DayNumber, type Interval } from '../../dates/types';
import type { Bilingual } from '../../text/language';

/** The ceremonies that have a list of their own, and "possible days" where none is published. */
export const NAMED_CEREMONIES = ['bibaha', 'pasni', 'bratabandha', 'rudri', 'hom'] as const;
export const CEREMONIES = [...NAMED_CEREMONIES, 'other'] as const;
export type Ceremony = (typeof CEREMONIES)[number];

export const OTHER_RITES = ['griha-pravesh', 'griha-arambha', 'byapar', 'mundan'] as const;
export const RITES = [...NAMED_CEREMONIES, ...OTHER_RITES] as const;

/** A ceremony, with "other" told apart. */
export type Rite = (typeof RITES)[number];

/** The rarer rites, which mark a day. Rudri and hom fall on most days, and business and mundan days on many. */
export const MARKED_RITES: readonly Rite[] = [
  'bibaha',
  'pasni',
  'bratabandha',
  'griha-pravesh',
  'griha-arambha',
];

export const ceremonyOf = (rite: Rite): Ceremony =>
  NAMED_CEREMONIES.find((named) => named === rite) ?? 'other';

export const ritesOf = (ceremony: Ceremony | Rite): readonly Rite[] =>
  ceremony === 'other' ? OTHER_RITES : [ceremony];

/** What a window has to pass, in the order in which they are relaxed. The pack stores them by position. */
export const WINDOW_RULES = [
  'houses',
  'yoga',
  'lagna',
  'affliction',
  'tithi',
  'nakshatra',
  'bhadra',
] as const;
export type WindowRule = (typeof WINDOW_RULES)[number];

/** One ghadi: nothing shorter is of use to a ceremony. */
export const SHORTEST_WINDOW = 24 * MINUTE_MS;

/** An unbroken stretch of good time. */
export interface TimeWindow extends Interval {
  /** The signs that rise during it, in order. In the pack they are Kathmandu's. */
  readonly lagnas: readonly number[];
}

/** What the rules find on a day, which runs from its sunrise to the next. */
export interface MuhuratDay {
  readonly day: DayNumber;
  /** At least one. Calculated, even on a published day. */
  readonly windows: readonly TimeWindow[];
  /** The rules that had to be set aside to find any window. */
  readonly relaxed: readonly WindowRule[];
}

export interface MuhuratWindow extends TimeWindow {
  readonly nakshatras: readonly number[];
  readonly tithis: readonly number[];
}

/** One ceremony's auspicious day. */
export interface Muhurat extends MuhuratDay {
  /** "2083-10-04-bibaha". A possible day keeps its id when it is later published. */
  readonly id: string;
  readonly bsDate: string;
  readonly ceremony: Ceremony;
  /** The first window's start and end, as Nepal "HH:MM". */
  readonly startTime: string;
  readonly endTime: string;
  /** The first window's reason in English. Screens word their own from `windows`. */
  readonly note: string;
  readonly rite: Rite;
  readonly standing: 'published' | 'possible';
  readonly windows: readonly MuhuratWindow[];
}

export interface MuhuratSource {
  readonly publisher: Bilingual;
  /** The copy that we hold may lack some days. */
  readonly partial: boolean;
}

export interface Muhurats {
  /** The day's published muhurats. */
  on(day: DayNumber): readonly Muhurat[];
  published(bsYear: number, ceremony: Ceremony): readonly Muhurat[];
  /** A rite's first published day from that one on, in its year or the next. */
  nextPublished(rite: Rite, from: DayNumber): Muhurat | undefined;
  /** Days found by rule alone. The pack has them only where it has no published list, and for some years. */
  possible(bsYear: number, ceremony: Ceremony): readonly Muhurat[];
  /** Published or possible. */
  find(day: DayNumber, rite: Rite): Muhurat | undefined;
  sources(bsYear: number, ceremony: Ceremony): readonly MuhuratSource[];
  /** Whether the calendar dots the day: it is published for one of the rarer ceremonies. */
  isMarked(day: DayNumber): boolean;
}
