import Big from 'big.js';
import type { Rate } from '../api/forex';
import type { Decimal } from './amount';
import { decimalsOf, RUPEE } from './currencies';

export type Direction = 'to-rupees' | 'from-rupees';

/** What is handed over, what comes back, and at which price. The bank buys and sells the foreign money. */
export function exchangeOf({ currency }: Rate, direction: Direction) {
  return direction === 'to-rupees'
    ? ({ from: currency, to: RUPEE, price: 'buy' } as const)
    : ({ from: RUPEE, to: currency, price: 'sell' } as const);
}

/** What `amount` fetches, rounded half up to the smallest coin of the currency received. */
export function convert(amount: Decimal, rate: Rate, direction: Direction): Decimal {
  const sum = new Big(amount);
  const exact =
    direction === 'to-rupees' ? sum.times(rate.buy).div(rate.unit) : sum.times(rate.unit).div(rate.sell);
  return exact.toFixed(decimalsOf(exchangeOf(rate, direction).to), Big.roundHalfUp);
}
