import Big from 'big.js';
import type { Rate, RateHistory, RateTable } from '../api/forex';
import { adToDay } from '../dates/gregorian';
import { fromIsoDate } from '../dates/iso';

export const SPANS = ['week', 'month', 'year'] as const;
export type Span = (typeof SPANS)[number];
export const SPAN_DAYS: Record<Span, number> = { week: 7, month: 30, year: 365 };

/** The day of a table's date, which has passed the schema. */
export const dayOfRates = (publishedOn: string) => adToDay(fromIsoDate('AD', publishedOn)!);

/** The bank may change the unit in which it quotes a currency. */
const forUnit = (rate: Rate, side: 'buy' | 'sell', unit: number) =>
  rate.unit === unit ? rate[side] : new Big(rate[side]).times(unit).div(rate.unit).round(8).toNumber();

/** Exact, where 148.67 − 151.44 in floating point is not. */
const priceMove = (from: number, to: number) => new Big(to).minus(from).toNumber();

/** How far the buying rate has moved since an earlier table, if that lists the currency. */
export function moveSince(earlier: RateTable | undefined, rate: Rate): number | undefined {
  const before = earlier?.rates.find(({ currency }) => currency === rate.currency);
  return before && priceMove(forUnit(before, 'buy', rate.unit), rate.buy);
}

/** A currency's prices in those of `tables` that list it. */
export function historyOf(tables: readonly RateTable[], { currency, unit }: Rate): RateHistory {
  const days = tables.flatMap(({ publishedOn, rates }) => {
    const rate = rates.find((each) => each.currency === currency);
    return rate ? { publishedOn, buy: forUnit(rate, 'buy', unit), sell: forUnit(rate, 'sell', unit) } : [];
  });
  return { currency, unit, days };
}

/** The buying rates in the span that ends on the last published day, with their extremes and whole move. */
export function trendOver({ days }: RateHistory, span: Span) {
  const all = days
    .slice(-SPAN_DAYS[span])
    .map(({ publishedOn, buy }) => ({ day: dayOfRates(publishedOn), buy }));
  const last = all.at(-1)!;
  const points = all.filter(({ day }) => last.day - day < SPAN_DAYS[span]);
  const first = points[0]!;
  const prices = points.map(({ buy }) => buy);
  const move = priceMove(first.buy, last.buy);
  return { points, first, last, move, low: Math.min(...prices), high: Math.max(...prices) };
}

export type Trend = ReturnType<typeof trendOver>;
