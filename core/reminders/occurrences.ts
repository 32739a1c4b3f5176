import type { Calendar } from '../dates/calendar';
import { adToDay, weekdayOf } from '../dates/gregorian';
import { fromIsoDate } from '../dates/iso';
import { addDays, type BsDate, type DayNumber, earliest, END_OF_TIME, latest } from '../dates/types';
import { almanacAt } from '../almanac/pack/at-city';
import type { Almanac } from '../almanac/pack/types';
import type { DayContext } from '../day/day';
import { isFromBirth, type Move, type Repeat, type Rule } from './reminder';
import { eachAdYear, eachMonth, eachWeek, MONTH_END } from './by-date';
import { byFestival } from './by-festival';
import { eachLunarMonth, eachLunarYear, yearsWithoutDay } from './by-tithi';
import { firstYear } from './first-year';
import {
  dayInYear,
  occurrenceKey,
  on,
  SAME_YEAR_DAYS,
  savedDay,
  stepName,
  type DaysOfYear,
  type Occurrence,
} from './days-of-year';

export { occurrenceKey, SAME_YEAR_DAYS, savedDay, type Occurrence };

/** Whether the day's year is yet to be published, so that a new pack may move what falls on it. */
export function isProvisional(almanac: Almanac, day: DayNumber): boolean {
  const { months, panchanga } = almanac.status(almanac.calendar.toBs(day).year);
  return months === 'provisional' || panchanga === 'provisional';
}

/** A rule keeps Nepal's day unless the user chose the city's for it. */
export const placeOf = ({ almanac, city }: DayContext, { follows }: Pick<Rule, 'follows'>) =>
  follows === 'city' ? almanacAt(almanac, city) : almanac;

export const skippedYears = (context: DayContext, rule: Rule, today: DayNumber, count: number) =>
  yearsWithoutDay(placeOf(context, rule), rule, today, count);

const adDateOf = ({ adDate }: Rule) => fromIsoDate('AD', adDate!)!;

function yearly(almanac: Almanac, rule: Rule, first: BsDate): DaysOfYear {
  switch (rule.repeat) {
    case 'none':
    case 'yearlyBs':
      return (year) => (year >= first.year ? on(dayInYear(almanac.calendar, first, year)) : []);
    case 'yearlyAd':
      return eachAdYear(almanac, adDateOf(rule));
    case 'yearlyTithi':
      return eachLunarYear(almanac, rule, first);
    case 'monthlyBs':
      return eachMonth(almanac, first.day);
    case 'monthEnd':
      return eachMonth(almanac, MONTH_END);
    case 'sankranti':
      return eachMonth(almanac, 1);
    case 'monthlyTithi':
      return eachLunarMonth(almanac, rule);
    case 'weekly':
      return eachWeek(almanac, weekdayOf(adToDay(adDateOf(rule))));
    case 'firstYear':
      return firstYear(almanac, rule);
    default:
      return byFestival(almanac, rule);
  }
}

/** Where a birthday, or a repeat that comes several times a year, begins. */
function firstDayOf(calendar: Calendar, rule: Rule, first: BsDate): DayNumber | undefined {
  switch (rule.repeat) {
    case 'weekly':
      return adToDay(adDateOf(rule));
    case 'monthlyBs':
    case 'monthEnd':
    case 'sankranti':
    case 'firstYear':
      return dayInYear(calendar, first, first.year);
    case 'monthlyTithi': {
      // The tithi of the date that was picked may be kept on the day before it.
      const picked = dayInYear(calendar, first, first.year);
      return picked === undefined ? undefined : addDays(picked, -1);
    }
    default: {
      // A birth's tithi can hold the next sunrise too, or return straight after an adhik month.
      const born = isFromBirth(rule) ? dayInYear(calendar, first, first.year) : undefined;
      return born === undefined ? undefined : addDays(born, SAME_YEAR_DAYS);
    }
  }
}

/** How many BS years past its date's a rule can reach, where it ends by itself. */
const YEARS_REACHED: Partial<Record<Repeat, number>> = { none: 0, firstYear: 2 };

/** The BS year of a day, or the nearest year that can have a day in the pack. */
function yearOf(calendar: Calendar, day: DayNumber): number {
  return day < calendar.firstDay
    ? calendar.firstYear - 1
    : calendar.toBs(earliest(day, calendar.lastDay)).year;
}

const isOfKind = (move: Move, { sorha, step }: Occurrence) =>
  !move.sorha === !sorha && move.step === (step && stepName(step));

/**
 * The dates that a family moved, by the rule's own day. Each move takes only the one nearest to the date
 * that it was made from, so that a monthly observance keeps its other months.
 */
function movedDates(calendar: Calendar, moves: readonly Move[], inYear: DaysOfYear) {
  const moved = new Map<string, { day: DayNumber; move: Move }>();
  for (const move of moves) {
    const [from, day] = [savedDay(calendar, move.from), savedDay(calendar, move.to)];
    if (from === undefined || day === undefined) continue;
    const distance = (occurrence: Occurrence) => Math.abs(occurrence.day - from);
    const [meant] = [-1, 0, 1]
      .flatMap((step) => inYear(yearOf(calendar, from) + step))
      .filter((occurrence) => isOfKind(move, occurrence) && distance(occurrence) <= SAME_YEAR_DAYS)
      .sort((a, b) => distance(a) - distance(b));
    if (meant) moved.set(occurrenceKey(meant), { day, move });
  }
  return moved;
}

/** All that does not depend on which days are asked for. */
function prepare(almanac: Almanac, rule: Rule) {
  const { calendar } = almanac;
  const first = fromIsoDate('BS', rule.bsDate)!;
  const inYear = yearly(almanac, rule, first);
  return {
    almanac,
    inYear,
    start: firstDayOf(calendar, rule, first) ?? calendar.firstDay,
    end: (rule.until ? savedDay(calendar, rule.until) : undefined) ?? END_OF_TIME,
    lastYearReached: first.year + (YEARS_REACHED[rule.repeat] ?? Infinity),
    moved: rule.moves && movedDates(calendar, rule.moves, inYear),
  };
}

/** The list, the calendar and the notifications all ask about the same reminders. */
const prepared = new WeakMap<Rule, ReturnType<typeof prepare>>();

function preparedFor(almanac: Almanac, rule: Rule) {
  let known = prepared.get(rule);
  if (known?.almanac !== almanac) prepared.set(rule, (known = prepare(almanac, rule)));
  return known;
}

/** A rule's days from `from` to `to`, both included, in order: the first `count` that `wanted` takes. */
export function occurrencesBetween(
  context: DayContext,
  rule: Rule,
  from: DayNumber,
  to: DayNumber,
  count = Infinity,
  wanted?: (occurrence: Occurrence) => boolean,
): Occurrence[] {
  const { calendar } = context.almanac;
  const { inYear, start, end, lastYearReached, moved } = preparedFor(placeOf(context, rule), rule);
  const lastYear = Math.min(yearOf(calendar, addDays(earliest(to, end), SAME_YEAR_DAYS)), lastYearReached);
  const found: Occurrence[] = [];
  // A lunar year runs on into the next BS year, and a moved date can lie further on still.
  for (
    let year = yearOf(calendar, addDays(latest(from, start), -2 * SAME_YEAR_DAYS));
    year <= lastYear && found.length < count;
    year++
  ) {
    for (const byRule of inYear(year)) {
      if (byRule.day < start || byRule.day > end) continue;
      const change = moved?.get(occurrenceKey(byRule));
      const occurrence = change ? { ...byRule, ...change, ruleDay: byRule.day } : byRule;
      if (occurrence.day >= from && occurrence.day <= to && (!wanted || wanted(occurrence)))
        found.push(occurrence);
    }
  }
  return found.length > 1 ? found.sort((a, b) => a.day - b.day).slice(0, count) : found;
}

/** A rule's next days in Nepal. */
export function nextOccurrences(almanac: Almanac, rule: Rule, from: DayNumber, count: number): Occurrence[] {
  return occurrencesBetween({ almanac }, rule, from, END_OF_TIME, count);
}
