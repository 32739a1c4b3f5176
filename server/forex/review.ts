import type { Rate, RateTable } from '@/core/api/forex';
import { dayOfRates } from '@/core/forex/history';

/** Rupees for one of each currency in April 2026, rounded. They judge a rate that has no stored one before it. */
// prettier-ignore
const ROUGH_RUPEES: Readonly<Record<string, number>> = {
  AED: 41, AUD: 100, BHD: 400, CAD: 110, CHF: 190, CNY: 22, DKK: 23, EUR: 170, GBP: 200, HKD: 19, INR: 1.6,
  JPY: 0.95, KRW: 0.1, KWD: 490, MYR: 37, OMR: 390, QAR: 42, SAR: 40, SEK: 16, SGD: 120, THB: 4.6, USD: 150,
};

/** Wide enough for many years of drift, and narrow enough to catch a slipped decimal point or unit. */
const MOST_FROM_ROUGH = 3;
const MOST_FROM_STORED = 1.1;
const MOST_SELL_OVER_BUY = 1.1;

/** Over more days than this, a rate may really drift by a tenth. */
export const NEAR_DAYS = 31;

const timesApart = (a: number, b: number) => Math.max(a / b, b / a);
const quote = ({ unit, buy, sell }: Rate) => `${buy}/${sell} for ${unit}`;

function doubtAbout(rate: Rate, before: Rate | undefined, isNear: boolean): string | undefined {
  const { currency, unit, buy, sell } = rate;
  const given = `${currency} at ${quote(rate)}`;
  const rough = ROUGH_RUPEES[currency];
  if (before) {
    const move = (side: 'buy' | 'sell') => timesApart(rate[side] / unit, before[side] / before.unit);
    if (Math.max(move('buy'), move('sell')) > (isNear ? MOST_FROM_STORED : MOST_FROM_ROUGH)) {
      return `${given} is far from the stored ${quote(before)}.`;
    }
  } else if (!rough) {
    return `${currency} is not one of the bank's usual currencies.`;
  } else if (timesApart(buy / unit, rough) > MOST_FROM_ROUGH) {
    return `${given} is far from the usual ${rough} for 1.`;
  }
  if (!(before && isNear) && sell / buy > MOST_SELL_OVER_BUY) {
    return `${given} sells far above its buying rate.`;
  }
  return undefined;
}

/** A table for the stored day is a correction: it changes the currencies that it lists and keeps the rest. */
export function mergeSameDay(stored: RateTable | undefined, table: RateTable): RateTable {
  if (stored?.publishedOn !== table.publishedOn) return table;
  const byCurrency = new Map([...stored.rates, ...table.rates].map((rate) => [rate.currency, rate]));
  return { ...table, rates: [...byCurrency.values()] };
}

/** A sentence for each rate that is more likely a slip than a real price. */
export function wildRates(stored: RateTable | undefined, table: RateTable): string[] {
  const before = new Map(stored?.rates.map((rate) => [rate.currency, rate]));
  const isNear =
    !!stored && Math.abs(dayOfRates(table.publishedOn) - dayOfRates(stored.publishedOn)) <= NEAR_DAYS;
  return table.rates.flatMap((rate) => doubtAbout(rate, before.get(rate.currency), isNear) ?? []);
}

/** A sentence naming the stored currencies that `table` would take away, if there are any. */
export function lostCurrencies(stored: RateTable | undefined, table: RateTable): string | undefined {
  const listed = new Set(table.rates.map(({ currency }) => currency));
  const lost = stored?.rates.map(({ currency }) => currency).filter((currency) => !listed.has(currency));
  return lost?.length ? `The rates for ${table.publishedOn} leave out ${lost.join(', ')}.` : undefined;
}
