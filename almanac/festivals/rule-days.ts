import { adToDay, dayToAd, weekdayOf } from '@/core/dates/gregorian';
import type { DateProblem } from '@/core/dates/errors';
import { addDays, addMs, bsDate, type DayNumber, type Era, MINUTE_MS } from '@/core/dates/types';
import type { LunarMonth } from '@/core/almanac/panchanga/types';
import {
  dayKeeping,
  monthKeeping,
  partOfDay,
  type DayPart,
  type LunarCalendar,
} from '@/core/almanac/observance/observance';
import type { Rule, TithiRule } from './rule';

/** Arunodaya: four ghadis before sunrise. */
const FIRST_LIGHT_MS = 96 * MINUTE_MS;
const DASHAMI = 10;
const DWADASHI = 12;

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

function yearsOf({ calendar }: LunarCalendar, era: Era): number[] {
  return era === 'BS'
    ? range(calendar.firstYear, calendar.lastYear)
    : range(dayToAd(calendar.firstDay).year, dayToAd(calendar.lastDay).year);
}

/** The calendar opens in the last month of the lunar year before its first. */
export const lunarYearsOf = ({ calendar }: LunarCalendar) => range(calendar.firstYear - 1, calendar.lastYear);

function monthsOf({ panchanga }: LunarCalendar, lunarYear: number, rule: TithiRule): readonly LunarMonth[] {
  if (rule.month === 'every') return panchanga.lunarMonths(lunarYear);
  if (rule.month === 'adhik') return panchanga.lunarMonths(lunarYear).filter(({ adhik }) => adhik);
  const month = monthKeeping(panchanga, lunarYear, rule.month, rule.adhikFirst);
  return month ? [month] : [];
}

function tithiDay(almanac: LunarCalendar, month: LunarMonth, rule: TithiRule) {
  const { panchanga } = almanac;
  const span = panchanga.tithiOf(month, rule.tithi);
  const day = dayKeeping(almanac, span, rule.part);
  if (day === undefined) return undefined;
  const next = addDays(day, 1);
  return rule.laterDay && partOfDay(panchanga, next, rule.part).start < span.end ? next : day;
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
function vaishnavasWait({ panchanga }: LunarCalendar, ekadashi: DayNumber): boolean {
  const tithiAt = (day: DayNumber, early = 0) =>
    panchanga.at('tithi', addMs(panchanga.sunrise(day), -early)).number % 15;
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
): (DayNumber | DateProblem | undefined)[] {
  const { calendar } = almanac;
  switch (rule.kind) {
    case 'tithi':
      return lunarYearsOf(almanac)
        .flatMap((year) => monthsOf(almanac, year, rule))
        .map((month) => tithiDay(almanac, month, rule));
    case 'date':
      return yearsOf(almanac, rule.era).map((year) => calendar.locate({ ...rule, year }));
    case 'last-tithi':
      return yearsOf(almanac, 'BS').map((year) =>
        lastTithiDay(almanac, calendar.toDay(bsDate(year, rule.month, rule.day)), rule.tithi, rule.part),
      );
    case 'relative':
      return daysOf(rule.to).map((day) => addDays(day, rule.days));
    case 'vaishnava':
      return daysOf(rule.to)
        .filter((day) => vaishnavasWait(almanac, day))
        .map((day) => addDays(day, 1));
    case 'easter':
      return yearsOf(almanac, 'AD').map(easterSunday);
    case 'announced':
      return [];
  }
}

/** Every day of the calendar that a rule gives, in order. `daysOf` gives those of a festival that it names. */
export function ruleDays(
  almanac: LunarCalendar,
  rule: Rule,
  daysOf: (id: string) => readonly DayNumber[],
): DayNumber[] {
  return candidates(almanac, rule, daysOf).filter(
    (day): day is DayNumber => typeof day === 'number' && almanac.calendar.hasDay(day),
  );
}
