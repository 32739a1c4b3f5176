import type { DateProblem } from '../../dates/errors';
import { adToDay, dayToAd, weekdayOf } from '../../dates/gregorian';
import { addDays, addMs, bsDate, clampDay, type DayNumber, type Era, MINUTE_MS } from '../../dates/types';
import { packInstant } from '../../dates/zone';
import type { LunarMonth } from '../panchanga/types';
import {
  dayKeeping,
  monthKeeping,
  partOfDay,
  SUN_REACH,
  sunDuring,
  sunNear,
  type DayPart,
  type LunarCalendar,
} from './observance';
import type { Rule, TithiRule } from './rule';

interface Days {
  readonly firstDay: DayNumber;
  readonly lastDay: DayNumber;
}

/** A ruling on an adhik month can move a festival by one lunar month from its rule's day, and no further. */
export const FURTHEST_MOVE = 35;

/** Arunodaya: four ghadis before sunrise. */
const FIRST_LIGHT_MS = 96 * MINUTE_MS;
const DASHAMI = 10;
const DWADASHI = 12;

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

function yearsOf({ calendar }: LunarCalendar, era: Era, { firstDay, lastDay }: Days): number[] {
  const yearOf = (day: DayNumber) => (era === 'BS' ? calendar.toBs(day) : dayToAd(day)).year;
  return range(yearOf(clampDay(firstDay, calendar)), yearOf(clampDay(lastDay, calendar)));
}

/** A BS year opens in the last month of the lunar year before it. */
export function lunarYearsOf(almanac: LunarCalendar, { firstDay, lastDay }: Days = almanac.calendar) {
  // The next lunar year can begin a little before the BS year ends, as the month table is not the Sun's.
  const years = yearsOf(almanac, 'BS', { firstDay, lastDay: addDays(lastDay, SUN_REACH) });
  return [years[0]! - 1, ...years];
}

function monthsOf({ panchanga }: LunarCalendar, lunarYear: number, rule: TithiRule): readonly LunarMonth[] {
  if (rule.month === 'every') return panchanga.lunarMonths(lunarYear);
  if (rule.month === 'adhik') return panchanga.lunarMonths(lunarYear).filter(({ adhik }) => adhik);
  const month = monthKeeping(panchanga, lunarYear, rule.month, rule.adhikFirst);
  return month ? [month] : [];
}

function tithiDay(almanac: LunarCalendar, month: LunarMonth, rule: TithiRule) {
  const span = almanac.panchanga.tithiOf(month, rule.tithi);
  const day = dayKeeping(almanac, span, rule.part);
  if (day === undefined) return undefined;
  const next = addDays(day, 1);
  return rule.laterDay && partOfDay(sunDuring(almanac, span), next, rule.part).start < span.end ? next : day;
}

/** The last day, up to `limit`, that keeps a tithi of either fortnight. */
function lastTithiDay(almanac: LunarCalendar, limit: DayNumber, tithi: number, part: DayPart) {
  const { panchanga } = almanac;
  return panchanga
    .during('tithi', {
      start: panchanga.sunrise(addDays(limit, -17)),
      end: panchanga.sunrise(addDays(limit, 1)),
    })
    .filter(({ number }) => number % 15 === tithi % 15)
    .map((span) => dayKeeping(almanac, span, part))
    .findLast((day) => day !== undefined && day <= limit);
}

/**
 * Vaishnavas will not fast on a day that Dashami touches at first light, and they prefer a Dwadashi that
 * holds two sunrises (Vanjuli Mahadwadashi) to the Ekadashi before it.
 */
export function vaishnavasWait(almanac: LunarCalendar, ekadashi: DayNumber): boolean {
  const sun = sunNear(almanac, ekadashi);
  const tithiAt = (day: DayNumber, early = 0) =>
    almanac.panchanga.at('tithi', addMs(sun.sunrise(day), -early)).number % 15;
  return (
    tithiAt(ekadashi, FIRST_LIGHT_MS) === DASHAMI ||
    (tithiAt(addDays(ekadashi, 1)) === DWADASHI && tithiAt(addDays(ekadashi, 2)) === DWADASHI)
  );
}

/** The Gregorian computus, in Lichtenberg's form of Gauss's formula. */
function easterSunday(year: number): DayNumber {
  const century = Math.floor(year / 100);
  const droppedLeapDays = Math.floor((3 * century + 3) / 4);
  const golden = year % 19;
  const seed = (19 * golden + 15 + droppedLeapDays - Math.floor((8 * century + 13) / 25)) % 30;
  const fullMoon = addDays(
    adToDay({ year, month: 3, day: 21 }),
    seed - Math.floor((seed + Math.floor(golden / 11)) / 29),
  );
  return addDays(fullMoon, 7 - weekdayOf(fullMoon));
}

function candidates(
  almanac: LunarCalendar,
  rule: Rule,
  daysOf: (id: string) => readonly DayNumber[],
  within: Days,
): (DayNumber | DateProblem | undefined)[] {
  const { calendar } = almanac;
  switch (rule.kind) {
    case 'tithi': {
      const from = packInstant(addDays(within.firstDay, -SUN_REACH), 0);
      const to = packInstant(addDays(within.lastDay, SUN_REACH), 0);
      return lunarYearsOf(almanac, within)
        .flatMap((year) => monthsOf(almanac, year, rule))
        .filter(({ start, end }) => end > from && start < to)
        .map((month) => tithiDay(almanac, month, rule));
    }
    case 'date':
      return yearsOf(almanac, rule.era, within).map((year) => calendar.locate({ ...rule, year }));
    case 'last-tithi':
      return yearsOf(almanac, 'BS', within).map((year) =>
        lastTithiDay(almanac, calendar.toDay(bsDate(year, rule.month, rule.day)), rule.tithi, rule.part),
      );
    case 'relative':
      return daysOf(rule.to).map((day) => addDays(day, rule.days));
    case 'vaishnava':
      return daysOf(rule.to)
        .filter((day) => vaishnavasWait(almanac, day))
        .map((day) => addDays(day, 1));
    case 'easter':
      return yearsOf(almanac, 'AD', within).map(easterSunday);
    case 'announced':
      return [];
  }
}

/**
 * Every day that a rule gives, in order, by the almanac's sun: Kathmandu's in the builder, and a city's own
 * on the phone. `daysOf` gives the days of a festival that the rule names.
 */
export function ruleDays(
  almanac: LunarCalendar,
  rule: Rule,
  daysOf: (id: string) => readonly DayNumber[],
  within: Days = almanac.calendar,
): DayNumber[] {
  return candidates(almanac, rule, daysOf, within).filter(
    (day): day is DayNumber =>
      typeof day === 'number' &&
      day >= within.firstDay &&
      day <= within.lastDay &&
      almanac.calendar.hasDay(day),
  );
}

export const nearestDay = (days: readonly DayNumber[], to: DayNumber): DayNumber | undefined =>
  [...days].sort((a, b) => Math.abs(a - to) - Math.abs(b - to))[0];
