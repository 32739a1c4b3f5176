import type { Rate } from '@/core/api/forex';
import { readTable } from '@/core/files/csv/table';
import { DateError } from '@/core/dates/errors';
import { daysInAdMonth } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import { isDateProblem, parseDate, type DateOrder } from '@/core/dates/parse';
import type { ReadRates } from './bank-json';
import { currencyCode } from './currency-code';
import { addRate, at, checkYear, RatesError } from './rate-fields';

const SHAPE = {
  required: ['currency', 'unit', 'buy', 'sell'],
  optional: ['date'],
  aliases: {
    date: ['published on', 'ad date', 'मिति'],
    currency: ['currency code', 'code', 'iso3', 'मुद्रा'],
    unit: ['units', 'एकाइ', 'इकाई'],
    buy: ['buying', 'buy rate', 'buying rate', 'buying/rs', 'खरिद', 'खरिद दर'],
    sell: ['selling', 'sell rate', 'selling rate', 'selling/rs', 'बिक्री', 'बिक्री दर'],
  },
} as const;

export interface DateOptions {
  /** The day of a file that has no dates of its own. */
  date?: string;
  order?: DateOrder;
}

function readDate(text: string, order?: DateOrder): string {
  const date = parseDate(text, 'AD', order);
  if (isDateProblem(date)) {
    const advice = date.kind === 'ambiguous-order' ? ' Or add --order day-first or --order month-first.' : '';
    throw new RatesError(`date "${text}": ${new DateError(date).message}${advice}`);
  }
  if (date.day < 1 || date.day > daysInAdMonth(date.year, date.month)) {
    throw new RatesError(`date "${text}" is not a day of the AD calendar.`);
  }
  checkYear(date.year);
  return isoDate(date);
}

/** The days up to `today` in a CSV. Its author is at hand, so any wrong row refuses the file. */
export function readSpreadsheet(text: string, today: string, { date, order }: DateOptions = {}): ReadRates {
  const days = new Map<string, Rate[]>();
  let day = date && readDate(date, order);

  for (const { line, values } of readTable(text, SHAPE).rows) {
    const filled = Object.values(values).filter(Boolean);
    const isNote = filled.length <= 1 && !currencyCode(values.currency) && !looksLikeDate(values.date);
    if (isNote) continue;
    at(`Line ${line}`, () => {
      if (values.date && date) throw new RatesError('The file has its own dates. Leave out --date.');
      // A date holds until the next, as in a merged cell.
      if (values.date) day = readDate(values.date, order);
      if (values.date && filled.length === 1) return;
      if (!day) throw new RatesError('The rates have no date. Add a "date" column, or --date YYYY-MM-DD.');
      const rates = days.get(day) ?? [];
      addRate(rates, values);
      days.set(day, rates);
    });
  }

  const newestFirst = [...days].sort(([a], [b]) => b.localeCompare(a));
  const passedOver = newestFirst.flatMap(([later]) =>
    later > today ? `${later}: it has not begun in Nepal.` : [],
  );
  const [table, ...earlier] = newestFirst
    .slice(passedOver.length)
    .map(([publishedOn, rates]) => ({ publishedOn, rates }));
  if (table) return { table, earlier, passedOver };
  throw new RatesError(days.size ? `${passedOver[0]} Dates must be AD, not BS.` : 'The file lists no rates.');
}

function looksLikeDate(text: string): boolean {
  const date = parseDate(text, 'AD');
  return !isDateProblem(date) || date.kind !== 'unreadable' || /^[\d०-९]/.test(text);
}
