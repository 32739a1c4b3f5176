import { formatPrice } from '@/core/forex/amount';
import type { Formatter } from '@/lib/i18n/formatter';

export const priceWords = (price: number, f: Formatter) => f.digits(formatPrice(price));

/** "+0.35", "−2.77" or "±0.00". */
export const signedPrice = (move: number, f: Formatter) =>
  (move > 0 ? '+' : move < 0 ? '−' : '±') + priceWords(Math.abs(move), f);
