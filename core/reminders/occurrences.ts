import type { Calendar } from '../dates/calendar';
import { fromIsoDate } from '../dates/iso';
import { addDays, bsDate, type BsDate, type DayNumber, earliest, END_OF_TIME } from '../dates/types';
import type { Festival } from '../almanac/festivals/types';
import { tithiName } from '../almanac/panchanga/names';
import type { Almanac } from '../almanac/pack/types';
import { observanceDay, observanceIn, type DayPart } from '../almanac/observance/observance';
import type { Move, Rule } from './reminder';
import { fromTithiKey } from './tithi-key';

/** One day on which a reminder falls. */
export interface Occurrence {
  readonly day: DayNumber;
  /** The day in Sorha Shraddha, as opposed to the annual one. */
  readonly sorha?: boolean;
  readonly festival?: Festival;
  /** The family's move, and the day that the rule gives. */
  readonly move?: Move;
  readonly ruleDay?: DayNumber;
}

/** Tells a rule's dates apart, even two on one day. */
export const occurrenceKey = ({ day, sorha }: Occurrence) => `${day}${sorha ? '.sorha' : ''}`;

type DaysOfYear = (year: number) => readonly Occurrence[];

/**
 * Dates this close are the same year's observance. It leaves room for a priest or a new pack to differ
 * by a lunar month, and is far from the next year's.
 */
export const SAME_YEAR_DAYS = 60;

/** Sorha Shraddha is the dark fortnight of amanta Bhadra. */
const SORHA_MONTH = 5;

/** A day that the month lacks, such as 32 in a month of 31, falls on the month's last. */
function dayInYear(calendar: Calendar, { month, day }: BsDate, year: number): DayNumber | undefined {
  const length = calendar.daysInMonth('BS', year, month);
  return length === undefined ? undefined : calendar.toDay(bsDate(year, month, Math.min(day, length)));
}

/** The day of a saved BS date, even where a new pack has shortened its month. */
export function savedDay(calendar: Calendar, bsIso: string): DayNumber | undefined {
  const date = fromIsoDate('BS', bsIso);
  return date && dayInYear(calendar, date, date.year);
}

/** Whether the day's year is yet to be published, so that a new pack may move what falls on it. */
export function isProvisional(almanac: Almanac, day: DayNumber): boolean {
  const { months, panchanga } = almanac.status(almanac.calendar.toBs(day).year);
  return months === 'provisional' || panchanga === 'provisional';
}

const on = (day: DayNumber | undefined, sorha?: true): Occurrence[] =>
  day === undefined ? [] : [sorha ? { day, sorha } : { day }];

/** The fortnight has no Purnima, so that shraddha goes to Aunsi, the day of all ancestors. */
function sorhaDay(almanac: Almanac, ownTithi: number, year: number): DayNumber | undefined {
  const tithi = ownTithi > 15 ? ownTithi : ownTithi + 15;
  const day = observanceDay(almanac, year, { month: SORHA_MONTH, tithi, part: 'afternoon' });
  if (day === undefined) return undefined;
  // Where a patro printed another day than the rule's, the calendar shows that one, and so must we.
  const id = tithi === 30 ? 'pitri-aunsi' : `${tithiName(tithi).en.toLowerCase()}-shraddha`;
  const listed = almanac.festivals.next(id, addDays(day, -SAME_YEAR_DAYS))?.day;
  return listed !== undefined && listed <= day + SAME_YEAR_DAYS ? listed : day;
}

type Years = Map<number, readonly Occurrence[]>;

const workedOut = new WeakMap<Almanac, Map<string, Years>>();

function rememberedYears(almanac: Almanac, name: string): Years {
  if (!workedOut.has(almanac)) workedOut.set(almanac, new Map());
  const rules = workedOut.get(almanac)!;
  if (!rules.has(name)) rules.set(name, new Map());
  return rules.get(name)!;
}

/** Reminders that keep the same tithi or festival share its days, which are worked out once for a pack. */
function shared(almanac: Almanac, name: string, inYear: DaysOfYear) {
  const years = rememberedYears(almanac, name);
  return (year: number) => {
    if (!years.has(year)) years.set(year, inYear(year));
    return years.get(year)!;
  };
}

const decidingPart = ({ rite }: Rule): DayPart => (rite === 'shraddha' ? 'midday' : 'sunrise');

/** The first day of the date's BS month that keeps the tithi. A short month may have none. */
function inCalendarMonth(almanac: Almanac, rule: Rule, first: BsDate): DaysOfYear {
  const { calendar, panchanga } = almanac;
  const { tithi } = fromTithiKey(rule.tithiKey!);
  const part = decidingPart(rule);
  const monthly = shared(almanac, `monthly ${part} ${tithi}`, (lunarYear) =>
    panchanga.lunarMonths(lunarYear).flatMap((month) => on(observanceIn(almanac, month, tithi, part))),
  );
  return (year) => {
    if (!calendar.hasYear(year)) return [];
    const { firstDay, days } = calendar.month(year, first.month);
    // A month can hold a tithi twice. In the first year, the one at the user's own date is meant.
    const ownDay = firstDay + first.day - 1;
    const [from, to] = year === first.year ? [ownDay - 2, ownDay + 2] : [firstDay, firstDay + days - 1];
    return on([...monthly(year - 1), ...monthly(year)].find(({ day }) => day >= from && day <= to)?.day);
  };
}

/** Of the next `count` years, those in which "same calendar month" finds no day. No other rule skips one. */
export function skippedYears(almanac: Almanac, rule: Rule, today: DayNumber, count: number): number[] {
  const { calendar } = almanac;
  if (rule.repeat !== 'yearlyTithi' || rule.monthRule !== 'calendar' || !calendar.hasDay(today)) return [];
  const first = fromIsoDate('BS', rule.bsDate)!;
  const inYear = inCalendarMonth(almanac, rule, first);
  const now = calendar.toBs(today);
  const start = Math.max(now.month > first.month ? now.year + 1 : now.year, first.year + 1);
  return Array.from({ length: count }, (_, index) => start + index).filter(
    (year) => calendar.hasYear(year) && inYear(year).length === 0,
  );
}

function byTithi(almanac: Almanac, rule: Rule, first: BsDate): DaysOfYear {
  const { month, tithi, adhik } = fromTithiKey(rule.tithiKey!);
  const part = decidingPart(rule);
  const annual =
    rule.monthRule === 'calendar'
      ? inCalendarMonth(almanac, rule, first)
      : shared(almanac, `${part} ${rule.tithiKey}`, (year) =>
          on(observanceDay(almanac, year, { month, tithi, adhik, part })),
        );
  const sorha =
    rule.sorha && shared(almanac, `sorha ${tithi}`, (year) => on(sorhaDay(almanac, tithi, year), true));
  const ownDay = dayInYear(almanac.calendar, first, first.year) ?? -Infinity;

  return (year) => {
    const days = annual(year).filter(({ day }) => day >= ownDay - SAME_YEAR_DAYS);
    if (sorha) days.push(...sorha(year));
    // The tithi of a death often runs on into the next day, which is no anniversary of it.
    return rule.fromDeath ? days.filter(({ day }) => day > ownDay + SAME_YEAR_DAYS) : days;
  };
}

/** One for each day, under its highest-ranking festival. */
function festivalDays({ calendar, festivals }: Almanac, { repeat, festivalId }: Rule, year: number) {
  // A Vaishnava fast is listed only in a year when it is not on the Smarta day.
  const smarta = festivals.byId(festivalId ?? '')?.vaishnavaOf;
  return (calendar.hasYear(year) ? festivals.inYear(year) : [])
    .filter(({ day, festival: { id, rank, series } }) => {
      if (id === smarta) return festivals.next(festivalId!, day)?.day !== day + 1;
      if (repeat === 'festival') return id === festivalId;
      return repeat === 'majorFestivals' ? rank === 'major' : series === repeat;
    })
    .filter(({ day }, index, days) => day !== days[index - 1]?.day);
}

/** A rule as a function from a BS year, or the lunar year that begins in it, to its days. */
function yearly(almanac: Almanac, rule: Rule, first: BsDate): DaysOfYear {
  switch (rule.repeat) {
    case 'none':
    case 'yearlyBs':
      return (year) => (year >= first.year ? on(dayInYear(almanac.calendar, first, year)) : []);
    case 'yearlyTithi':
      return byTithi(almanac, rule, first);
    default:
      return shared(almanac, `${rule.repeat} ${rule.festivalId}`, (year) =>
        festivalDays(almanac, rule, year),
      );
  }
}

/** The BS year of a day, or the nearest year that can have a day in the pack. */
function yearOf(calendar: Calendar, day: DayNumber): number {
  return day < calendar.firstDay
    ? calendar.firstYear - 1
    : calendar.toBs(earliest(day, calendar.lastDay)).year;
}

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
      .filter((occurrence) => !move.sorha === !occurrence.sorha && distance(occurrence) <= SAME_YEAR_DAYS)
      .sort((a, b) => distance(a) - distance(b));
    if (meant) moved.set(occurrenceKey(meant), { day, move });
  }
  return moved;
}

/** A rule's days from `from` to `to`, both included, in order: the first `count` that `wanted` takes. */
export function occurrencesBetween(
  almanac: Almanac,
  rule: Rule,
  from: DayNumber,
  to: DayNumber,
  count = Infinity,
  wanted?: (occurrence: Occurrence) => boolean,
): Occurrence[] {
  const { calendar } = almanac;
  const first = fromIsoDate('BS', rule.bsDate)!;
  const inYear = yearly(almanac, rule, first);
  const lastYear = Math.min(
    yearOf(calendar, addDays(to, SAME_YEAR_DAYS)),
    rule.repeat === 'none' ? first.year : Infinity,
  );
  const moved = rule.moves && movedDates(calendar, rule.moves, inYear);
  const found: Occurrence[] = [];
  // A lunar year runs on into the next BS year, and a moved date can lie further on still.
  for (
    let year = yearOf(calendar, addDays(from, -2 * SAME_YEAR_DAYS));
    year <= lastYear && found.length < count;
    year++
  ) {
    for (const byRule of inYear(year)) {
      const change = moved?.get(occurrenceKey(byRule));
      const occurrence = change ? { ...byRule, ...change, ruleDay: byRule.day } : byRule;
      if (occurrence.day >= from && occurrence.day <= to && (!wanted || wanted(occurrence)))
        found.push(occurrence);
    }
  }
  return found.sort((a, b) => a.day - b.day).slice(0, count);
}

export function nextOccurrences(almanac: Almanac, rule: Rule, from: DayNumber, count: number): Occurrence[] {
  return occurrencesBetween(almanac, rule, from, END_OF_TIME, count);
}
