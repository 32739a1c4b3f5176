import { pakshaOf, type Paksha } from '../almanac/panchanga/names';
import type { LunarMonth } from '../almanac/panchanga/types';
import { oncePerDay, type Day } from './day';
import { courseOf } from './elements';

export interface DayTithi {
  /** 1–30, at sunrise in Kathmandu. */
  readonly number: number;
  readonly paksha: Paksha;
  /** A kshaya tithi: the next one, if it ends before the next sunrise. */
  readonly skipped?: number;
}

export const tithiOf = oncePerDay((day): DayTithi => {
  const { atSunrise, skipped } = courseOf(day, 'tithi');
  return { number: atSunrise.number, paksha: pakshaOf(atSunrise.number), skipped: skipped[0]?.number };
});

/** The amanta month at sunrise in Kathmandu. */
export const lunarMonthOf = ({ almanac: { panchanga }, number }: Day): LunarMonth =>
  panchanga.lunarMonthAt(panchanga.sunrise(number));
