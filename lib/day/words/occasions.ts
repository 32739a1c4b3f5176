import { NATIONAL } from '@/core/almanac/festivals/types';
import type { Day } from '@/core/day/day';
import { festivalsOf, mainFestivals } from '@/core/day/festivals';
import { declaredHolidays } from '@/core/day/holidays';
import { occasionsOf } from '@/core/day/occasions';
import type { Formatter } from '@/lib/i18n/formatter';

/** What the hero, the grid and the month's list call the day. */
export const occasionNames = (day: Day, f: Formatter) => occasionsOf(day).map(({ name }) => f.name(name));

/** Every festival, minor ones too. */
export const festivalNames = (day: Day, f: Formatter) =>
  festivalsOf(day).map(({ festival }) => f.name(festival.name));

export interface EventWords {
  readonly name: string;
  readonly isHoliday: boolean;
  /** Whom a holiday is for. The nation goes unsaid. */
  readonly groups: readonly string[];
}

/** Festivals, then holidays, as one list. A festival that has a holiday appears only as that. */
export function eventWords(day: Day, f: Formatter, { withMinor = false } = {}): EventWords[] {
  const holidays = declaredHolidays(day);
  const festivals = (withMinor ? festivalsOf(day).map(({ festival }) => festival) : mainFestivals(day))
    .filter(({ id }) => !holidays.some(({ festivalId }) => festivalId === id))
    .map(({ name }) => ({ name: f.name(name), isHoliday: false, groups: [] }));
  const daysOff = [...new Set(holidays.map(({ name }) => f.name(name)))].map((name) => ({
    name,
    isHoliday: true,
    groups: holidays
      .filter((each) => f.name(each.name) === name && each.scope.id !== NATIONAL)
      .map(({ scope }) => f.name(scope.name)),
  }));
  return [...festivals, ...daysOff];
}
