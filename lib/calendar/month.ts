import type { DayNumber } from '@/core/dates/types';
import { NATIONAL, type Festival, type Holiday } from '@/core/almanac/festivals/types';
import type { Almanac } from '@/core/almanac/pack/types';
import { toLatinDigits } from '@/core/text/digits';
import type { Bilingual } from '@/core/text/language';

export interface YearMonth {
  readonly year: number;
  readonly month: number;
}

/** Reads a link's "2083-09". */
export function parseMonth(text: unknown): YearMonth | undefined {
  const match = typeof text === 'string' && /^(\d{4})[-/.](0?[1-9]|1[0-2])$/.exec(toLatinDigits(text.trim()));
  return match ? { year: Number(match[1]), month: Number(match[2]) } : undefined;
}

export function addMonths({ year, month }: YearMonth, count: number): YearMonth {
  const index = year * 12 + month - 1 + count;
  return { year: Math.floor(index / 12), month: (index % 12) + 1 };
}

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
  const { firstDay, days } = almanac.calendar.month(year, month);
  return Array.from({ length: days }, (_, index) => glanceAt(almanac, firstDay + index));
}
