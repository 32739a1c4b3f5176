/** Whole days since AD 1970-01-01. Both calendars convert through it. */
export type DayNumber = number & { readonly unit?: 'day' };

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number & { readonly unit?: 'millisecond' };

export type Era = 'BS' | 'AD';

/** How sure a BS year's month lengths are. */
export type TableStatus = 'published' | 'disputed' | 'provisional';

/** A date as it is written. Months and days count from 1. */
export interface CivilDate<E extends Era = Era> {
  readonly era: E;
  readonly year: number;
  readonly month: number;
  readonly day: number;
}

export type BsDate = CivilDate<'BS'>;
export type AdDate = CivilDate<'AD'>;

/** A stretch of time; `end` is not part of it. */
export interface Interval {
  readonly start: Instant;
  readonly end: Instant;
}

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = 86_400_000;

export const bsDate = (year: number, month: number, day: number): BsDate => ({ era: 'BS', year, month, day });
export const adDate = (year: number, month: number, day: number): AdDate => ({ era: 'AD', year, month, day });
