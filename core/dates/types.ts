// Day numbers and instants are plain numbers when the code runs. Their `unit` exists only for the
// compiler, which then refuses one in place of the other, and a bare number in place of either.
// The hottest conversions in this folder cast instead of calling these helpers: Hermes has no JIT.

/** Whole days since AD 1970-01-01. Both calendars convert through it. */
export type DayNumber = number & { readonly unit: 'day' };

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number & { readonly unit: 'millisecond' };

export const ERAS = ['BS', 'AD'] as const;

export type Era = (typeof ERAS)[number];

export const otherEra = (era: Era): Era => (era === 'BS' ? 'AD' : 'BS');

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

/** For a number that comes from outside: a file, a library or a formula. Otherwise use `addDays`. */
export const asDayNumber = (days: number) => days as DayNumber;

/** For a number that comes from outside: the clock, a file or a formula. Otherwise use `addMs`. */
export const asInstant = (ms: number) => ms as Instant;

/** The last day of a range that has no end. */
export const END_OF_TIME = asDayNumber(Infinity);

export const addDays = (day: DayNumber, days: number) => (day + days) as DayNumber;

export const addMs = (instant: Instant, ms: number) => (instant + ms) as Instant;

export const addMinutes = (instant: Instant, minutes: number) => (instant + minutes * MINUTE_MS) as Instant;

export const midpoint = (one: Instant, other: Instant) => ((one + other) / 2) as Instant;

export const nearestMinute = (instant: Instant) => (Math.round(instant / MINUTE_MS) * MINUTE_MS) as Instant;

export const earliest = <T extends DayNumber | Instant>(one: T, other: NoInfer<T>) =>
  Math.min(one, other) as T;

export const latest = <T extends DayNumber | Instant>(one: T, other: NoInfer<T>) => Math.max(one, other) as T;

/** The day itself, or the nearer end of a range that it lies outside. */
export const clampDay = (day: DayNumber, range: { firstDay: DayNumber; lastDay: DayNumber }) =>
  earliest(latest(day, range.firstDay), range.lastDay);

export const consecutiveDays = (first: DayNumber, count: number): DayNumber[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));
