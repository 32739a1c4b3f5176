import { chartsAt, type Chart } from '@/core/sky/chart';
import { GRAHAS, houseFrom, type Graha } from '@/core/sky/grahas';
import type { DayNumber } from '@/core/dates/types';
import type { Panchanga } from '@/core/almanac/panchanga/types';

/** One graha, as a rashi meets it. */
export interface Transit {
  readonly graha: Graha;
  readonly sign: number;
  /** Counted from the rashi, which is 1. */
  readonly house: number;
  readonly favourable: boolean;
  /** The graha that cancels a favourable transit. */
  readonly vedha?: Graha;
}

const NO_VEDHA = 0;

/** Verse 2 gives both nodes the Sun's houses. No verse lists a vedha for them. */
const NODE_HOUSES = { 3: NO_VEDHA, 6: NO_VEDHA, 10: NO_VEDHA, 11: NO_VEDHA };

/**
 * Each graha's favourable houses, and the house from which another graha cancels each. The rest are adverse.
 * From Mantreshvara's Phaladipika, chapter 26: the houses are in verse 2, and their vedhas in verses 3–8.
 * Wikisource's text of verse 6 pairs Mercury's 11th house with itself; we take the usual reading, the 12th.
 */
const FAVOURABLE: Record<Graha, Readonly<Record<number, number>>> = {
  sun: { 3: 9, 6: 12, 10: 4, 11: 5 },
  moon: { 1: 5, 3: 9, 6: 12, 7: 2, 10: 4, 11: 8 },
  mars: { 3: 12, 6: 9, 11: 5 },
  mercury: { 2: 5, 4: 3, 6: 9, 8: 1, 10: 8, 11: 12 },
  jupiter: { 2: 12, 5: 4, 7: 3, 9: 10, 11: 8 },
  venus: { 1: 8, 2: 7, 3: 1, 4: 10, 5: 9, 8: 5, 9: 11, 11: 3, 12: 6 },
  saturn: { 3: 12, 6: 9, 11: 5 },
  rahu: NODE_HOUSES,
  ketu: NODE_HOUSES,
};

/** Father and son never obstruct each other (verses 3–6). */
const KIN: Partial<Record<Graha, Graha>> = { sun: 'saturn', saturn: 'sun', moon: 'mercury', mercury: 'moon' };

const WEAKEST_HOUSES = [4, 8, 12];

/**
 * A chart for each of `days`, which must be in order, at sunrise in Kathmandu. The Sun and Moon are the
 * pack's, so a reading agrees with the app's panchanga.
 */
export function chartsOn(panchanga: Panchanga, days: readonly DayNumber[]): Chart[] {
  const sunrises = days.map((day) => panchanga.sunrise(day));
  return chartsAt(sunrises, (luminary, sunrise) => panchanga.at(`${luminary}Sign`, sunrise).number);
}

export function transitOf(chart: Chart, graha: Graha, rashi: number): Transit {
  const houseOf = (other: Graha) => houseFrom(rashi, chart[other]);
  const house = houseOf(graha);
  const cancelledFrom = FAVOURABLE[graha][house];
  const vedha = cancelledFrom
    ? GRAHAS.find((other) => other !== KIN[graha] && houseOf(other) === cancelledFrom)
    : undefined;
  return { graha, sign: chart[graha], house, favourable: cancelledFrom !== undefined, vedha };
}

/** 2 when favourable, 1 when that is cancelled, 0 when adverse and −1 when adverse in a weak house. */
export function strengthOf({ house, favourable, vedha }: Transit): number {
  if (favourable) return vedha ? 1 : 2;
  return WEAKEST_HOUSES.includes(house) ? -1 : 0;
}
