import { addMs, type DayNumber, type Interval, nearestMinute } from '../../dates/types';
import type { Bilingual } from '../../text/language';
import type { Panchanga } from './types';

export type Ayana = 'uttarayana' | 'dakshinayana';

export const AYANA_NAMES: Record<Ayana, Bilingual> = {
  uttarayana: { ne: 'उत्तरायण', en: 'Uttarayana' },
  dakshinayana: { ne: 'दक्षिणायन', en: 'Dakshinayana' },
};

/** Which eighth of daylight is Rahu's, from Sunday. */
const RAHU_EIGHTHS = [8, 2, 7, 5, 6, 4, 3];

/** Sunrise to sunset in Kathmandu. */
export function daylightOf(panchanga: Panchanga, day: DayNumber): Interval {
  return { start: panchanga.sunrise(day), end: panchanga.sunset(day) };
}

/** The `nth` of `parts` equal parts, counted from 1, to the nearest minute. */
export function partOf({ start, end }: Interval, nth: number, parts: number): Interval {
  const bound = (count: number) => nearestMinute(addMs(start, ((end - start) * count) / parts));
  return { start: bound(nth - 1), end: bound(nth) };
}

/** `weekday` is 0 for Sunday. */
export const rahuKaal = (daylight: Interval, weekday: number) => partOf(daylight, RAHU_EIGHTHS[weekday]!, 8);

export const abhijit = (daylight: Interval) => partOf(daylight, 8, 15);

/** Ritus are pairs of BS months; 1 is Basanta, which is Chaitra and Baisakh. */
export const rituOf = (bsMonth: number) => Math.floor((bsMonth % 12) / 2) + 1;

/** Uttarayana starts with Magh, and Dakshinayana with Shrawan. */
export const ayanaOf = (bsMonth: number): Ayana =>
  bsMonth >= 4 && bsMonth <= 9 ? 'dakshinayana' : 'uttarayana';
