import { daysOfMonth, type YearMonth } from '@/core/dates/months';
import type { DayNumber } from '@/core/dates/types';
import { NATIONAL, type Festival, type Holiday } from '@/core/almanac/festivals/types';
import type { Almanac } from '@/core/almanac/pack/types';
import type { Bilingual } from '@/core/text/language';

/** What the grid and the hero show of a day. Minor observances are left to Day Detail. */
export interface DayGlance {
  readonly day: DayNumber;
  readonly tithi: number;
  readonly festivals: readonly Festival[];
  readonly holidays: readonly Holiday[];
  readonly holiday?: 'national' | 'group';
  /** The festivals' names or, without any, the holiday's. */
  readonly occasions: readonly Bilingual[];
}

export function glanceAt(almanac: Almanac, day: DayNumber): DayGlance {
  const { panchanga } = almanac;
  const festivals = almanac.festivals
    .on(day)
    .flatMap(({ festival }) => (festival.rank === 'minor' ? [] : festival));
  const holidays = almanac.holidays.on(day);
  return {
    day,
    tithi: panchanga.at('tithi', panchanga.sunrise(day)).number,
    festivals,
    holidays,
    holiday: holidays[0] && (holidays[0].scope.id === NATIONAL ? 'national' : 'group'),
    occasions: (festivals.length > 0 ? festivals : holidays.slice(0, 1)).map(({ name }) => name),
  };
}

export function glanceAtMonth(almanac: Almanac, { year, month }: YearMonth): DayGlance[] {
  return daysOfMonth(almanac.calendar.month(year, month)).map((day) => glanceAt(almanac, day));
}
