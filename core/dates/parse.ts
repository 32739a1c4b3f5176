import { toLatinDigits } from '../text/digits';
import { readDateWord } from './date-words';
import type { DateProblem } from './errors';
import type { CivilDate, Era } from './types';

/** How to read a date of three numbers that ends with its year. */
export type DateOrder = 'day-first' | 'month-first';

const UNREADABLE: DateProblem = { kind: 'unreadable' };
const SHORT_YEAR: DateProblem = { kind: 'short-year' };
const LONGEST_DATE = 100;

const PLAIN = /^(\d{1,4})[-/.।](\d\d?)[-/.।](\d{1,4})$/;

/** Accents, the nukta, and the invisible marks that come along with copied text. */
const IGNORED = /[\u0300-\u036f\u093c\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

/** A time after the date. One in another zone may fall on another day in Nepal, so it is not passed over. */
const TIME = /(?:\s|(\d)t)(?:00:00[:.0]*z|\d\d?:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]\.?m\.?|बजे|\+05:?45)?)\s*$/;

/** Deeds and court papers number the weekday: "रोज ७" is Saturday. */
const NUMBERED_WEEKDAY = /(?:रोज|\broj) ?[1-7](?!\d)(?=\D*$)/;

const ERA_MARKS: readonly (readonly [Era, RegExp])[] = [
  [
    'BS',
    /(?:^|[^a-z])(?:[bv]\.? ?s|[bv]ikram sam[bvw]at)(?![a-z])|[वब]ि\.? ?सं?|(?:[वब]िक्रम |^[इई]ति |^)स(?:ं|म्)[वब]त्?/g,
  ],
  [
    'AD',
    /(?:^|[^a-z])(?:a\.? ?d|c\.? ?e)(?![a-z])|[ईइ]स्[वब]ी(?: स(?:ं|म्)[वब]त्?)?|(?:^|[^ा-ौम])[ईइ](?:\.? ?सं|\.)|सन्/g,
  ],
];

/** A number, a word, or a character that is neither and no separator. */
const TOKEN = /\d+|[a-z\u0900-\u0963]+|[^\s\-/.,:_|\\।()'"‘’\u2010-\u2015\u2212]/g;

export const isDateProblem = (parsed: CivilDate | DateProblem): parsed is DateProblem => 'kind' in parsed;

/** Offices write BS 2078 as 078, which no other year can mean. */
const withFullYear = (era: Era, digits: string) =>
  era === 'BS' && digits.length === 3 && digits[0] === '0' ? `2${digits}` : digits;

function fromParts(era: Era, year: string, month: number, day: string): CivilDate | DateProblem {
  if (year.length > 4 || day.length > 2) return UNREADABLE;
  if (year.length < 4) return SHORT_YEAR;
  if (month < 1 || month > 12) return { kind: 'no-such-month', month };
  return { era, year: Number(year), month, day: Number(day) };
}

function fromNumbers(era: Era, first: string, second: string, third: string, order?: DateOrder) {
  if (second.length > 2) return UNREADABLE;
  if (first.length > 2) return fromParts(era, first, Number(second), third);
  const a = Number(first);
  const b = Number(second);
  if (!order && third.length === 4 && a !== b && a <= 12 && b <= 12)
    return { kind: 'ambiguous-order' } as const;
  const monthFirst = order ? order === 'month-first' : a <= 12 && b > 12;
  return monthFirst ? fromParts(era, third, a, second) : fromParts(era, third, b, first);
}

/** 20780118 or 18012078. The two never look alike, because no month is numbered 19, 20 or 21. */
function fromEightDigits(era: Era, digits: string, order?: DateOrder) {
  const parts =
    /^(\d\d)(\d\d)((?:19|2[01])\d\d)$/.exec(digits) ?? /^((?:19|2[01])\d\d)(\d\d)(\d\d)$/.exec(digits);
  return parts ? fromNumbers(era, parts[1]!, parts[2]!, parts[3]!, order) : UNREADABLE;
}

function fromWords(text: string, era: Era, order?: DateOrder): CivilDate | DateProblem {
  let rest = text
    .normalize('NFKD')
    .replace(IGNORED, '')
    .toLowerCase()
    .replace(TIME, '$1')
    .replace(NUMBERED_WEEKDAY, '');
  let otherEra: Era | undefined;
  for (const [marked, mark] of ERA_MARKS) {
    const unmarked = rest.replace(mark, (found) => `${/^\d/.test(found) ? found[0] : ''} `);
    if (unmarked !== rest && marked !== era) otherEra = marked;
    rest = unmarked;
  }

  const numbers: string[] = [];
  let month: number | undefined;
  for (const token of rest.match(TOKEN) ?? []) {
    if (token[0]! >= '0' && token[0]! <= '9') {
      numbers.push(withFullYear(era, token));
      continue;
    }
    const word = readDateWord(token);
    if (word === 'filler') continue;
    if (!word || month) return UNREADABLE;
    month = word.month;
    if (word.era !== era) otherEra = word.era;
  }

  const [first = '', second = '', third = ''] = numbers;
  let date: CivilDate | DateProblem = UNREADABLE;
  if (month && numbers.length === 2)
    date = first.length > 2 ? fromParts(era, first, month, second) : fromParts(era, second, month, first);
  else if (!month && numbers.length === 3) date = fromNumbers(era, first, second, third, order);
  else if (!month && numbers.length === 1) date = fromEightDigits(era, first, order);
  return otherEra && date !== UNREADABLE ? { kind: 'other-era', written: otherEra } : date;
}

/**
 * Reads a date of the given era as people type it, in either script. It guesses nothing: a year such as 78
 * is refused, and so is 01/02/2078 without an `order`. A leading year is always followed by the month.
 * Whether the day exists is for `Calendar.locate` to say.
 */
export function parseDate(text: string, era: Era, order?: DateOrder): CivilDate | DateProblem {
  const trimmed = text.trim();
  if (trimmed.length > LONGEST_DATE) return UNREADABLE;
  const latin = toLatinDigits(trimmed);
  const plain = PLAIN.exec(latin);
  if (!plain) return fromWords(latin, era, order);
  return fromNumbers(era, withFullYear(era, plain[1]!), plain[2]!, withFullYear(era, plain[3]!), order);
}

/** Reads text as `era`, unless it names the other one, as "1 May 2021" does. */
export function parseEitherDate(text: string, era: Era): CivilDate | DateProblem {
  const parsed = parseDate(text, era);
  return isDateProblem(parsed) && parsed.kind === 'other-era' ? parseDate(text, parsed.written) : parsed;
}
