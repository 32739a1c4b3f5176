import type { Almanac } from '../almanac/pack/types';
import { birthOf } from '../family/birth';
import type { Participant } from './checks';
import type { HeldMuhurat } from './held';

const JESTHA = 2;

export type FirstBornCustom = 'jestha' | 'month' | 'nakshatra' | 'tithi';

/** What a first-born would avoid in a wedding or bratabandha day. Families differ, so it moves no rank. */
export function firstBornCustoms(
  almanac: Almanac,
  { rite, day, windows }: HeldMuhurat,
  { star, person }: Participant,
): FirstBornCustom[] {
  if (rite !== 'bibaha' && rite !== 'bratabandha') return [];
  const { calendar, panchanga } = almanac;
  const { month } = calendar.toBs(day);
  const birth = birthOf(almanac, person?.birth);
  const birthTithi = birth?.at === undefined ? undefined : panchanga.at('tithi', birth.at).number;
  const applies: Record<FirstBornCustom, boolean> = {
    jestha: month === JESTHA,
    month: !!birth && calendar.toBs(birth.day).month === month,
    nakshatra: windows.some(({ nakshatras }) => nakshatras.some((each) => each === star.nakshatra)),
    tithi: windows.some(({ tithis }) => tithis.some((each) => each === birthTithi)),
  };
  return (Object.keys(applies) as FirstBornCustom[]).filter((custom) => applies[custom]);
}
