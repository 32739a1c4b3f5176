import { addMs, DAY_MS, type Instant, type Interval } from '../dates/types';
import type { Graha } from '../sky/grahas';
import { NAKSHATRA_DEGREES } from './quarters';

export const YEAR_MS = 365.256364 * DAY_MS;

export const DASHA_SYSTEMS = ['vimshottari', 'tribhagi', 'yogini'] as const;
export type DashaSystem = (typeof DASHA_SYSTEMS)[number];

// prettier-ignore
const GRAHA_YEARS: Record<Graha, number> =
  { ketu: 7, venus: 20, sun: 6, moon: 10, mars: 7, rahu: 18, jupiter: 16, saturn: 19, mercury: 17 };
// prettier-ignore
const YOGINI_YEARS =
  { mangala: 1, pingala: 2, dhanya: 3, bhramari: 4, bhadrika: 5, ulka: 6, siddha: 7, sankata: 8 };

export type Yogini = keyof typeof YOGINI_YEARS;
export type Lord = Graha | Yogini;

const shares = (years: Partial<Record<Lord, number>>, whole: number) =>
  Object.entries(years).map(([lord, own]) => ({ lord: lord as Lord, share: own / whole }));

/** `ashwini` is the place, among the lords, of the one who rules a birth in the first nakshatra. */
const SYSTEMS = {
  vimshottari: { years: 120, lords: shares(GRAHA_YEARS, 120), ashwini: 0 },
  tribhagi: { years: 80, lords: shares(GRAHA_YEARS, 120), ashwini: 0 },
  yogini: { years: 36, lords: shares(YOGINI_YEARS, 36), ashwini: 3 },
};

export const cycleYears = (system: DashaSystem) => SYSTEMS[system].years;

export interface Dasha extends Interval {
  readonly lord: Lord;
}

/** Shares a stretch of time among all the lords, from the one at `first`. */
function divide(system: DashaSystem, first: number, start: Instant, length: number): Dasha[] {
  const { lords } = SYSTEMS[system];
  let end = start;
  return lords.map((_, step) => {
    const { lord, share } = lords[(first + step) % lords.length]!;
    return { lord, start: end, end: (end = addMs(end, share * length)) };
  });
}

/** The periods of 120 years of life. The first began before the birth, by the share of its nakshatra that had passed. */
export function dashasOf(system: DashaSystem, born: Instant, moon: number): Dasha[] {
  const { years, lords, ashwini } = SYSTEMS[system];
  const nakshatras = moon / NAKSHATRA_DEGREES;
  const first = (Math.floor(nakshatras) + ashwini) % lords.length;
  const [cycle, last] = [years * YEAR_MS, born + 120 * YEAR_MS];
  const periods: Dasha[] = [];
  const spent = (nakshatras % 1) * lords[first]!.share * cycle;
  for (let start = addMs(born, -spent); start < last; start = periods.at(-1)!.end)
    periods.push(...divide(system, first, start, cycle));
  return periods.filter(({ start }) => start < last);
}

export function antardashasOf(system: DashaSystem, { lord, start, end }: Dasha): Dasha[] {
  const first = SYSTEMS[system].lords.findIndex((each) => each.lord === lord);
  return divide(system, first, start, end - start);
}
