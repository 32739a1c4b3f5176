import type { Festival } from './types';

const GREATEST = new Set(['vijaya-dashami', 'laxmi-puja', 'bhai-tika', 'chhath', 'teej']);

/** Sorts the festivals of one day. Laxmi Puja often shares Kukur Tihar's, and it is the one that names the day. */
export const greatestFirst = (a: { festival: Festival }, b: { festival: Festival }) =>
  Number(GREATEST.has(b.festival.id)) - Number(GREATEST.has(a.festival.id));
