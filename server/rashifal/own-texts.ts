import { readTable } from '@/core/files/csv/table';
import type { Calendar } from '@/core/dates/calendar';
import { DateError } from '@/core/dates/errors';
import { isDateProblem, parseDate } from '@/core/dates/parse';
import { rashiName } from '@/core/almanac/panchanga/names';
import { PERIOD_NAMES, periodKeyOf, PERIODS, SIGNS, type Period } from '@/core/api/rashifal-period';
import { WESTERN_NAMES } from '@/core/almanac/panchanga/rashi-names';
import { toLatinDigits } from '@/core/text/digits';
import type { Bilingual } from '@/core/text/language';
import { foldSpelling } from '@/core/text/spelling';

export const OWN_TEXTS_FILE = 'rashifal.csv';

/** Twelve of these in both languages still fit what the app will download and keep. */
const LONGEST_TEXT = 10_000;

export interface OwnText extends Bilingual {
  readonly line: number;
}

export interface OwnTexts {
  /** By `slotOf`. A language that the astrologer left out is empty. */
  readonly texts: ReadonlyMap<string, OwnText>;
  /** The rows that were passed over, each with its line and cause. */
  readonly faults: readonly string[];
}

class RowError extends Error {}

export const slotOf = (periodKey: string, sign: number) => `${periodKey} ${rashiName(sign).en}`;

const OTHER_NAMES: Readonly<Record<number, string[]>> = { 2: ['Vrishabha'], 4: ['Karka'], 5: ['Singha'] };

const SIGNS_BY_NAME = new Map(
  SIGNS.flatMap((sign) =>
    [...Object.values(rashiName(sign)), WESTERN_NAMES[sign - 1]!, ...(OTHER_NAMES[sign] ?? [])].map(
      (name) => [foldSpelling(name), sign] as const,
    ),
  ),
);

function readSign(text: string): number {
  const number = Number(toLatinDigits(text));
  const sign = SIGNS.includes(number) ? number : SIGNS_BY_NAME.get(foldSpelling(text));
  if (!sign) throw new RowError(`The sign "${text}" is neither a number from 1 to 12 nor a rashi's name.`);
  return sign;
}

function readPeriod(text: string): Period {
  const period = PERIODS.find((name) => name === text.toLowerCase() || PERIOD_NAMES[name].ne === text);
  if (!period) throw new RowError(`The period "${text}" is not daily, monthly or yearly.`);
  return period;
}

/** A month or year may be given by itself, or by any day in it, which is what a spreadsheet makes of "2083-09". */
function readKey(period: Period, text: string, calendar: Calendar): string {
  let whole = toLatinDigits(text);
  if (period === 'yearly') whole = whole.replace(/^\d{4}$/, '$&-1-1');
  if (period === 'monthly')
    whole = whole.replace(/^(\d{4})\W(\d\d?|\D+)$/, '$1-$2-1').replace(/^\D+\d{4}$/, '1 $&');
  const date = parseDate(whole, 'BS', undefined, calendar);
  const found = isDateProblem(date) ? date : calendar.locate(date);
  if (typeof found !== 'number') throw new RowError(`The date is "${text}". ${new DateError(found).message}`);
  return periodKeyOf(period, calendar.toBs(found));
}

/** Throws a `CsvError` for a file that is not such a table. */
export function readOwnTable(csv: string) {
  return readTable(csv, {
    required: ['period', 'date', 'sign', 'nepali', 'english'],
    aliases: { date: ['key', 'periodKey'], sign: ['rashi'], nepali: ['textNe'], english: ['textEn'] },
  }).rows;
}

export type OwnTable = ReturnType<typeof readOwnTable>;

/** An astrologer's texts. A bad row costs only itself. */
export function readOwnTexts(rows: OwnTable, calendar: Calendar): OwnTexts {
  const texts = new Map<string, OwnText>();
  const faults: string[] = [];
  for (const { line, values } of rows) {
    const { nepali: ne, english: en } = values;
    if (!ne && !en) continue;
    try {
      const slot = slotOf(readKey(readPeriod(values.period), values.date, calendar), readSign(values.sign));
      if (texts.has(slot)) throw new RowError(`${slot} is already on line ${texts.get(slot)!.line}.`);
      if (Math.max(ne.length, en.length) > LONGEST_TEXT)
        throw new RowError(`A text may have at most ${LONGEST_TEXT} characters.`);
      texts.set(slot, { ne, en, line });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      faults.push(`Line ${line}: ${error.message}`);
    }
  }
  return { texts, faults };
}
