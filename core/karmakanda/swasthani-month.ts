import type { Almanac } from '../almanac/pack/types';
import { addDays, type DayNumber } from '../dates/types';

export const CHAPTER_COUNT = 31;

/** The days on which the Swasthani is read: Poush Purnima to Magh Purnima, both included. */
export interface SwasthaniMonth {
  readonly year: number;
  readonly first: DayNumber;
  readonly last: DayNumber;
}

const POUSH = 9;
const FALGUN = 11;

/** The month of reading that holds `from`, or else the next one. */
export function nextSwasthaniMonth(
  { calendar, festivals }: Almanac,
  from: DayNumber,
): SwasthaniMonth | undefined {
  if (!calendar.hasDay(from)) return undefined;
  const last = festivals.next('swasthani-end', from)?.day;
  if (last === undefined) return undefined;
  const { year } = calendar.toBs(last);
  const first = festivals.inYear(year).find(({ festival }) => festival.id === 'swasthani-start')?.day;
  return first === undefined ? undefined : { year, first, last };
}

/** One chapter a day. The month is often a day short, so its last day takes all that remain. */
export const dayOfChapter = ({ first, last }: SwasthaniMonth, chapter: number): DayNumber =>
  addDays(first, Math.min(chapter - 1, last - first));

export const allChapters = () => Array.from({ length: CHAPTER_COUNT }, (_, index) => index + 1);

/** The chapters that are read on a day: none outside the month. */
export function chaptersOn(almanac: Almanac, day: DayNumber): number[] {
  if (!almanac.calendar.hasDay(day)) return [];
  // Home asks every day, and for most of the year need not look at the festivals.
  const bs = almanac.calendar.toBs(day);
  const month = bs.month >= POUSH && bs.month <= FALGUN && nextSwasthaniMonth(almanac, day);
  return month ? allChapters().filter((chapter) => dayOfChapter(month, chapter) === day) : [];
}
