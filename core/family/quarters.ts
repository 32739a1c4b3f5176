import type { China } from './person';

// The zodiac has 108 quarters (padas), counted here from 0: four to a nakshatra and nine to a rashi.
// Everything is read from the quarter, so that a rashi and a nakshatra cannot disagree.

export const QUARTER_DEGREES = 360 / 108;
export const NAKSHATRA_DEGREES = 360 / 27;

const QUARTERS = Array.from({ length: 108 }, (_, quarter) => quarter);

export const quarterAt = (longitude: number) => Math.floor((longitude * 108) / 360) % 108;
export const rashiOf = (quarter: number) => Math.floor(quarter / 9) + 1;
export const nakshatraOf = (quarter: number) => Math.floor(quarter / 4) + 1;
export const padaOf = (quarter: number) => (quarter % 4) + 1;
export const navamsaOf = (quarter: number) => (quarter % 12) + 1;

export const fitsChina = ({ rashi, nakshatra, pada }: China, quarter: number) =>
  (!rashi || rashiOf(quarter) === rashi) &&
  (!nakshatra || (nakshatraOf(quarter) === nakshatra && (!pada || padaOf(quarter) === pada)));

export const quartersOfChina = (china: China) => QUARTERS.filter((quarter) => fitsChina(china, quarter));

/** Each value once, in the order of the quarters. */
export const valuesOf = <T>(quarters: readonly number[], valueOf: (quarter: number) => T): T[] => [
  ...new Set(quarters.map(valueOf)),
];

/** The value of a list that leaves no doubt. */
export const only = <T>(values: readonly T[]) => (values.length === 1 ? values[0] : undefined);
