import type { CellValue } from './types';

/** Spreadsheets keep a time or a duration as a moment in the first days of their count. */
export const isTimeOfDay = (date: Date) => date.getUTCFullYear() < 1900;

/** A date gives the digits that were typed, whichever calendar they were meant in. */
export function cellText(value: CellValue): string {
  if (!(value instanceof Date)) return `${value ?? ''}`;
  const iso = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? '';
  const [date, time] = [iso.slice(0, 10), iso.slice(11, 16)];
  if (isTimeOfDay(value)) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}
