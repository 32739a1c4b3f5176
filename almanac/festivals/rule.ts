import type { Era } from '@/core/dates/types';
import { daysInAdMonth } from '@/core/dates/gregorian';
import { lunarMonthName } from '@/core/almanac/panchanga/names';
import { toAmanta } from '@/core/almanac/panchanga/lunar-date';
import { DAY_PARTS } from '@/core/almanac/observance/observance';
import type { Rule, TithiRule } from '@/core/almanac/observance/rule';
import { toLatinDigits } from '@/core/text/digits';
import { InputError } from '../errors';
import * as cell from '../tables/cells';

const MONTHS = Array.from({ length: 12 }, (_, index) => lunarMonthName(index + 1).en);
const COMMON_YEAR = 2001;
const dayPart = cell.choice(DAY_PARTS);

/** Only a day that the month has in every year will do. */
function yearlyDate(era: Era, monthText: string, dayText: string) {
  const month = cell.integer(1, 12)(monthText);
  return { month, day: cell.integer(1, era === 'BS' ? 29 : daysInAdMonth(COMMON_YEAR, month))(dayText) };
}

function tithiNumber(words: string): number {
  if (words === 'purnima') return 15;
  if (words === 'aunsi') return 30;
  const [paksha, number = ''] = words.split(' ');
  return cell.integer(1, 15)(number) + (paksha === 'krishna' ? 15 : 0);
}

function tithiRule(monthText: string, tithiText: string, rest: string): TithiRule {
  const [part = '', ...notes] = rest.split(/ ?[;,] ?/);
  const options = notes.map(cell.choice(['later day', 'adhik first']));
  const name = cell.choice([...MONTHS, 'every', 'adhik'])(monthText);
  const tithi = tithiNumber(tithiText);
  return {
    kind: 'tithi',
    month: name === 'every' || name === 'adhik' ? name : toAmanta(MONTHS.indexOf(name) + 1, tithi),
    tithi,
    part: dayPart(part),
    ...(options.includes('later day') && { laterDay: true }),
    ...(options.includes('adhik first') && { adhikFirst: true }),
  };
}

const PHRASES: readonly (readonly [RegExp, (...words: string[]) => Rule])[] = [
  [/^(\w+) (purnima|aunsi|(?:shukla|krishna) \d+) by (.+)$/, tithiRule],
  [/^bs (\d+)-(\d+)$/, (month, day) => ({ kind: 'date', era: 'BS', ...yearlyDate('BS', month, day) })],
  [/^ad (\d+)-(\d+)$/, (month, day) => ({ kind: 'date', era: 'AD', ...yearlyDate('AD', month, day) })],
  [
    /^last tithi (\d+) up to bs (\d+)-(\d+) by (\w+)$/,
    (tithi, month, day, part) => ({
      kind: 'last-tithi',
      tithi: cell.integer(1, 15)(tithi),
      part: dayPart(part),
      ...yearlyDate('BS', month, day),
    }),
  ],
  [/^with (\S+)$/, (to) => ({ kind: 'relative', to, days: 0 })],
  [/^(\d\d?) days? after (\S+)$/, (days, to) => ({ kind: 'relative', to, days: Number(days) })],
  [/^(\d\d?) days? before (\S+)$/, (days, to) => ({ kind: 'relative', to, days: -Number(days) })],
  [/^vaishnava day of (\S+)$/, (to) => ({ kind: 'vaishnava', to })],
  [/^easter sunday$/, () => ({ kind: 'easter' })],
  [/^announced$/, () => ({ kind: 'announced' })],
];

/** Reads the phrase in which a table says when something falls. Months are purnimanta, as patros print them. */
export function readRule(text: string): Rule {
  const phrase = toLatinDigits(text).toLowerCase().replace(/\s+/g, ' ').trim();
  for (const [pattern, build] of PHRASES) {
    const match = pattern.exec(phrase);
    if (match) return build(...match.slice(1));
  }
  throw new InputError(
    'Expected a rule such as "Ashwin Shukla 10 by sunrise", "BS 01-01", "1 day before teej" or "announced".',
  );
}
