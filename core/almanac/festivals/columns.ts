import { addDays, type DayNumber } from '../../dates/types';
import { decodeIntegers, encodeIntegers } from '../columns/column';
import { HOLIDAY_BASES, type HolidayBasis } from './types';

export interface FestivalEntry {
  readonly day: DayNumber;
  /** In the section's list. */
  readonly place: number;
}

export interface HolidayEntry {
  readonly day?: DayNumber;
  readonly place: number;
  readonly basis: HolidayBasis;
}

/** A year's column holds pairs: days since the entry before (or the new year), and a place. */
export function encodeFestivals(entries: readonly FestivalEntry[], firstDay: DayNumber): string {
  const sorted = [...entries].sort((a, b) => a.day - b.day || a.place - b.place);
  return encodeIntegers(
    sorted.flatMap(({ day, place }, at) => [day - (sorted[at - 1]?.day ?? firstDay), place]),
  );
}

export function decodeFestivals(column: string, firstDay: DayNumber): FestivalEntry[] {
  const numbers = decodeIntegers(column);
  const entries: FestivalEntry[] = [];
  for (let at = 0, day = firstDay; at < numbers.length; at += 2) {
    day = addDays(day, numbers[at]!);
    entries.push({ day, place: numbers[at + 1]! });
  }
  return entries;
}

/** Whether the column has each place. */
export function placesListed(column: string, places: number): Uint8Array {
  const numbers = decodeIntegers(column);
  const listed = new Uint8Array(places);
  for (let at = 1; at < numbers.length; at += 2) listed[numbers[at]!] = 1;
  return listed;
}

/** A year's column holds triples: the day of the year from 1 (0 when undated), a place, and a basis. */
export function encodeHolidays(
  entries: readonly HolidayEntry[],
  { firstDay, lastDay }: { firstDay: DayNumber; lastDay: DayNumber },
): string {
  const order = ({ day }: HolidayEntry) => day ?? lastDay + 1;
  return encodeIntegers(
    [...entries]
      .sort((a, b) => order(a) - order(b) || a.place - b.place)
      .flatMap(({ day, place, basis }) => [
        day === undefined ? 0 : day - firstDay + 1,
        place,
        HOLIDAY_BASES.indexOf(basis),
      ]),
  );
}

export function decodeHolidays(column: string, firstDay: DayNumber): HolidayEntry[] {
  const numbers = decodeIntegers(column);
  const entries: HolidayEntry[] = [];
  for (let at = 0; at < numbers.length; at += 3) {
    entries.push({
      day: numbers[at] ? addDays(firstDay, numbers[at]! - 1) : undefined,
      place: numbers[at + 1]!,
      basis: HOLIDAY_BASES[numbers[at + 2]!]!,
    });
  }
  return entries;
}
