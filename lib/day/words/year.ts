import { AYANA_NAMES } from '@/core/almanac/panchanga/day-parts';
import { rituName } from '@/core/almanac/panchanga/names';
import type { Day } from '@/core/day/day';
import { nepalSambatOf, seasonOf } from '@/core/day/year';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import type { FactWords } from './fact';

const strings = defineStrings({
  en: { ritu: 'Ritu', nepalSambat: 'Nepal Sambat' },
  ne: { ritu: 'ऋतु', nepalSambat: 'नेपाल संवत्' },
});

export function seasonWords(day: Day, f: Formatter): FactWords {
  const { ritu, ayana } = seasonOf(day);
  const label = strings[f.language].ritu;
  return { label, value: f.name(rituName(ritu)), details: [f.name(AYANA_NAMES[ayana])] };
}

export function nepalSambatWords(day: Day, f: Formatter): Required<FactWords> {
  const { year, name } = nepalSambatOf(day);
  return { label: strings[f.language].nepalSambat, value: f.number(year), details: [f.name(name)] };
}

/** "Nepal Sambat 1147, Thinlaga Amai": a date, and so without the colon of other lines. */
export function nepalSambatLine(day: Day, f: Formatter): string {
  const { label, value, details } = nepalSambatWords(day, f);
  return [`${label} ${value}`, ...details].join(', ');
}
