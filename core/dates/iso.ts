import { twoDigits } from '../text/digits';
import type { CivilDate } from './types';

/** "YYYY-MM-DD", the form in which dates of either era are stored and linked. */
export function isoDate({ year, month, day }: CivilDate): string {
  return `${isoMonth(year, month)}-${twoDigits(day)}`;
}

export function isoMonth(year: number, month: number): string {
  return `${year}-${twoDigits(month)}`;
}

/** "HH:MM" for a count of minutes after midnight. */
export function isoTime(minute: number): string {
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

/** Reads exactly "YYYY-MM-DD". Whether that day exists is for the calendar to say. */
export function fromIsoDate<E extends CivilDate['era']>(era: E, text: string): CivilDate<E> | undefined {
  const match = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  return match ? { era, year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) } : undefined;
}
