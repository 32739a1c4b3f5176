import { shownMonthName } from '@/core/almanac/panchanga/lunar-date';
import { PAKSHA_NAMES, tithiName, tithiNameNumber } from '@/core/almanac/panchanga/names';
import type { Day } from '@/core/day/day';
import { lunarMonthOf, tithiOf } from '@/core/day/tithi';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { elementStrings } from './elements';
import type { FactWords } from './fact';

const strings = defineStrings({
  en: { lunarMonth: 'Lunar month' },
  ne: { lunarMonth: 'चान्द्रमास' },
});

/** The two English names that are too wide for a phone's cell. */
const SHORT_NAMES: Record<number, string> = { 13: 'Trayod.', 14: 'Chaturd.' };

export interface TithiWords {
  /** "Shukla". */
  readonly paksha: string;
  /** "Purnima", or on a day with a skipped tithi "Purnima" and "then Pratipada". */
  readonly names: readonly string[];
}

export function tithiWords(day: Day, f: Formatter): TithiWords {
  const { number, paksha, skipped } = tithiOf(day);
  const names = [f.name(tithiName(number))];
  if (skipped) names.push(elementStrings[f.language].followedBy(f.name(tithiName(skipped))));
  return { paksha: f.name(PAKSHA_NAMES[paksha]), names };
}

/** The same names for a grid's cell: "Purnima" and "+Pratipada". */
export function tithiCellNames(day: Day, f: Formatter, { narrow }: { narrow: boolean }): [string, string?] {
  const { number, skipped } = tithiOf(day);
  const nameOf = (tithi: number) =>
    (narrow && f.language === 'en' && SHORT_NAMES[tithiNameNumber(tithi)]) || f.name(tithiName(tithi));
  return skipped ? [nameOf(number), `+${nameOf(skipped)}`] : [nameOf(number)];
}

export const lunarMonthWords = (day: Day, f: Formatter): FactWords => ({
  label: strings[f.language].lunarMonth,
  value: f.name(shownMonthName(lunarMonthOf(day), tithiOf(day).number)),
});

/** "Margashirsha Shukla Purnima, then Pratipada". */
export function lunarDateLine(day: Day, f: Formatter): string {
  const { paksha, names } = tithiWords(day, f);
  return `${lunarMonthWords(day, f).value} ${paksha} ${names.join(', ')}`;
}
