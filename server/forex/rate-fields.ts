import { rateSchema, type Rate } from '@/core/api/forex';
import { parseAmount } from '@/core/forex/amount';
import { RUPEE } from '@/core/forex/currencies';
import { currencyCode } from './currency-code';

/** What is wrong with a file or a feed's answer, in words for the operator. */
export class RatesError extends Error {
  override name = 'RatesError';
}

export type RateFields = Readonly<Record<keyof Rate, string>>;

function readNumber(field: keyof Rate, text: string): number {
  if (/^[1-9१-९][\d०-९]{0,2},[\d०-९]{3}$/.test(text) && field !== 'unit') {
    throw new RatesError(
      `${field} "${text}" could hold decimals or thousands. Write it with a decimal point.`,
    );
  }
  const isScientific = /^\d(\.\d+)?e[+-]?\d+$/i.test(text);
  const amount = parseAmount(isScientific ? `${Number(text)}` : text);
  if (amount.kind === 'empty') throw new RatesError(`${field} is missing.`);
  if (amount.kind !== 'amount' || amount.value === '0') {
    throw new RatesError(`${field} "${text}" is not a number above zero.`);
  }
  return Number(amount.value);
}

/** Checks one currency's row and adds it to its day's `rates`. */
export function addRate(rates: Rate[], fields: RateFields): void {
  if (!fields.currency) throw new RatesError('currency is missing.');
  const currency = currencyCode(fields.currency);
  if (!currency || currency === RUPEE) {
    throw new RatesError(`"${fields.currency}" is not a foreign currency. Use its code, such as USD.`);
  }
  if (rates.some((rate) => rate.currency === currency)) {
    throw new RatesError(`${currency} is listed twice for one day.`);
  }
  const rate = {
    currency,
    unit: readNumber('unit', fields.unit),
    buy: readNumber('buy', fields.buy),
    sell: readNumber('sell', fields.sell),
  };
  const [issue] = rateSchema.safeParse(rate).error?.issues ?? [];
  if (issue) {
    const field = issue.path[0] as keyof Rate;
    throw new RatesError(`${field} "${fields[field]}" ${issue.message}.`);
  }
  rates.push(rate);
}

/** Nobody publishes rates this old as current, so an earlier year is a slip. */
const FIRST_YEAR = 2000;

export function checkYear(year: number): void {
  if (year < FIRST_YEAR) throw new RatesError(`the year ${year} is before ${FIRST_YEAR}.`);
}

/** Runs `read`, and puts `place` before the cause if it refuses. */
export function at<T>(place: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof RatesError ? new RatesError(`${place}: ${error.message}`) : error;
  }
}
