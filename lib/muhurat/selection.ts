import type { Calendar } from '@/core/dates/calendar';
import { CEREMONIES, type Ceremony, type Muhurat } from '@/core/almanac/muhurat/types';
import { toLatinDigits } from '@/core/text/digits';

type Parameter = string | string[] | undefined;

const plain = (parameter: Parameter) =>
  toLatinDigits(`${parameter ?? ''}`)
    .trim()
    .toLowerCase();

/** What a link asks for. A missing part takes its default; one that makes no sense is undefined. */
export function readSelection(
  link: { ceremony?: Parameter; year?: Parameter },
  calendar: Calendar,
  thisYear: number,
): { ceremony?: Ceremony; year?: number } {
  const year = plain(link.year) || `${thisYear}`;
  return {
    ceremony: CEREMONIES.find((ceremony) => ceremony === (plain(link.ceremony) || 'bibaha')),
    year: /^\d+$/.test(year) && calendar.hasYear(Number(year)) ? Number(year) : undefined,
  };
}

/** One line of the list: some cards side by side, under their month's name if they open the month. */
export interface ListLine {
  readonly key: string;
  readonly opensMonth: boolean;
  readonly month: number;
  readonly muhurats: Muhurat[];
}

export function listLines(muhurats: readonly Muhurat[], calendar: Calendar, columns: number): ListLine[] {
  const lines: ListLine[] = [];
  for (const muhurat of muhurats) {
    const { month } = calendar.toBs(muhurat.day);
    const last = lines[lines.length - 1];
    if (last?.month === month && last.muhurats.length < columns) last.muhurats.push(muhurat);
    else lines.push({ key: muhurat.id, opensMonth: last?.month !== month, month, muhurats: [muhurat] });
  }
  return lines;
}
