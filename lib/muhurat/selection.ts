import type { Calendar } from '@/core/dates/calendar';
import { CEREMONIES, type Ceremony, type Muhurat } from '@/core/almanac/muhurat/types';
import type { Almanac } from '@/core/almanac/pack/types';
import type { DayNumber } from '@/core/dates/types';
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
  usualYear: (ceremony: Ceremony) => number,
): { ceremony?: Ceremony; year?: number } {
  const ceremony = CEREMONIES.find((each) => each === (plain(link.ceremony) || 'bibaha'));
  const year = plain(link.year) || `${usualYear(ceremony ?? 'bibaha')}`;
  return {
    ceremony,
    year: /^\d+$/.test(year) && calendar.hasYear(Number(year)) ? Number(year) : undefined,
  };
}

/** The published days. A year whose list is still to come has its possible days instead. */
export function listedDays(
  { muhurats, status }: Almanac,
  ceremony: Ceremony,
  year: number,
  thisYear: number,
) {
  const published = muhurats.published(year, ceremony);
  const isAwaited = year > thisYear || status(year).panchanga === 'provisional';
  return published.length === 0 && isAwaited ? muhurats.possible(year, ceremony) : published;
}

/** This year, or the next once this year's dates have all passed, as weddings have by Chaitra. */
export function yearToOpen(almanac: Almanac, ceremony: Ceremony, today: DayNumber): number {
  const { year } = almanac.calendar.toBs(today);
  const last = listedDays(almanac, ceremony, year, year).at(-1);
  // Yesterday's window may lie after midnight.
  const isOver = last && last.day < today - 1 && almanac.calendar.hasYear(year + 1);
  return isOver && listedDays(almanac, ceremony, year + 1, year).length > 0 ? year + 1 : year;
}

export interface MuhuratMonth {
  readonly month: number;
  readonly muhurats: Muhurat[];
}

/** The months that have any of a year's muhurats, which come in order of date. */
export function byMonth(muhurats: readonly Muhurat[], calendar: Calendar): MuhuratMonth[] {
  const months: MuhuratMonth[] = [];
  for (const muhurat of muhurats) {
    const { month } = calendar.toBs(muhurat.day);
    const last = months[months.length - 1];
    if (last?.month === month) last.muhurats.push(muhurat);
    else months.push({ month, muhurats: [muhurat] });
  }
  return months;
}

/** The other months, as runs such as Shrawan to Kartik. */
export function emptyRuns(months: readonly MuhuratMonth[]): { first: number; last: number }[] {
  const edges = [0, ...months.map(({ month }) => month), 13];
  return edges
    .slice(1)
    .map((month, index) => ({ first: edges[index]! + 1, last: month - 1 }))
    .filter(({ first, last }) => first <= last);
}
