import type { RateHistory, RateTable } from '@/core/api/forex';
import { LINE_NAMES, type Hand, type PalmResponse } from '@/core/api/palm';
import type { Period, Rashifal } from '@/core/api/rashifal';
import pack from '@/assets/pack.json';
import { openPack } from '@/core/almanac/pack/open';
import { nextKey } from '@/core/api/rashifal-period';
import { historyOf } from '@/core/forex/history';

/** Part of Nepal Rastra Bank's table for that day. */
export const RATES: RateTable = {
  publishedOn: '2026-04-01',
  rates: [
    { currency: 'INR', unit: 100, buy: 160, sell: 160.15 },
    { currency: 'USD', unit: 1, buy: 151.44, sell: 152.04 },
    { currency: 'EUR', unit: 1, buy: 173.69, sell: 174.38 },
    { currency: 'GBP', unit: 1, buy: 200.06, sell: 200.85 },
    { currency: 'AUD', unit: 1, buy: 104.1, sell: 104.51 },
    { currency: 'JPY', unit: 10, buy: 9.49, sell: 9.53 },
    { currency: 'KWD', unit: 1, buy: 493.37, sell: 495.32 },
  ],
};

export function rateHistory(tables: RateTable[], currency: string): RateHistory {
  return historyOf(
    tables,
    tables.at(-1)!.rates.find((rate) => rate.currency === currency)!,
  );
}

export const rashifalTexts = (period: Period, periodKey: string): Rashifal[] =>
  Array.from({ length: 12 }, (_, index) => ({
    sign: index + 1,
    period,
    periodKey,
    textNe: `राशि ${index + 1} को ${periodKey} को फल।`,
    textEn: `The ${period} reading of sign ${index + 1} for ${periodKey}.`,
  }));

export function rashifalAhead(period: Period, key: string, ahead = 0): Rashifal[] {
  const next = ahead > 0 && nextKey(openPack(pack).calendar, period, key);
  return [...rashifalTexts(period, key), ...(next ? rashifalAhead(period, next, ahead - 1) : [])];
}

export const NO_HAND: PalmResponse = { handFound: false, reason: 'no-hand' };

export const palmReading = (hand: Hand): PalmResponse => ({
  handFound: true,
  otherHand: false,
  hand,
  landmarks: Array.from({ length: 21 }, (_, index) => ({
    x: 0.2 + 0.12 * Math.ceil(index / 4),
    y: index === 0 ? 0.9 : 0.5 - 0.1 * ((index - 1) % 4),
    label: `point-${index}`,
    inFrame: true,
  })),
  lines: LINE_NAMES.map((name, index) => ({
    name,
    clarity: 'clear',
    points: [0.35, 0.5, 0.7].map((x) => ({ x, y: 0.55 + 0.07 * index })),
    summary: `The ${name} line is clear.`,
    summaryNe: 'यो रेखा स्पष्ट छ।',
  })),
  fingers: 'The fingers are long.',
  fingersNe: 'औँलाहरू लामा छन्।',
  thumb: 'The thumb opens wide.',
  thumbNe: 'बुढी औँला फराकिलो खुल्छ।',
});
