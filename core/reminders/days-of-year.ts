import type { Calendar } from '../dates/calendar';
import { fromIsoDate } from '../dates/iso';
import { bsDate, type BsDate, type DayNumber } from '../dates/types';
import type { Festival } from '../almanac/festivals/types';
import type { Almanac } from '../almanac/pack/types';
import type { Move } from './reminder';

/** One rite of the first year after a death. */
export interface Step {
  readonly kind: 'day' | 'unaMasik' | 'masik' | 'adhikMasik' | 'halfYear' | 'unabdik' | 'barakhi';
  /** Which day, or which month. */
  readonly number: number;
  /** The tithi that fixes it, where one does. */
  readonly tithiKey?: string;
}

/** One day on which a reminder falls. */
export interface Occurrence {
  readonly day: DayNumber;
  /** The day in Sorha Shraddha, as opposed to the annual one. */
  readonly sorha?: boolean;
  /** For a Sorha that is kept on another tithi than its own, the day of its own. */
  readonly insteadOf?: DayNumber;
  readonly festival?: Festival;
  readonly step?: Step;
  /** The family's move, and the day that the rule gives. */
  readonly move?: Move;
  readonly ruleDay?: DayNumber;
}

/** A rule as a function from a BS year, or the lunar or AD year that begins in it, to its days. */
export type DaysOfYear = (year: number) => readonly Occurrence[];

export const stepName = ({ kind, number }: Step) => `${kind}-${number}`;

/** Tells a rule's dates apart, even two on one day. */
export const occurrenceKey = ({ day, sorha, step }: Occurrence) =>
  step ? `${day}.${stepName(step)}` : `${day}${sorha ? '.sorha' : ''}`;

/**
 * Dates this close are the same year's observance. It leaves room for a priest or a new pack to differ
 * by a lunar month, and is far from the next year's.
 */
export const SAME_YEAR_DAYS = 60;

export const on = (day: DayNumber | undefined): Occurrence[] => (day === undefined ? [] : [{ day }]);

/** A day that the month lacks, such as 32 in a month of 31, falls on the month's last. */
export function dayInYear(
  calendar: Calendar,
  { month, day }: Pick<BsDate, 'month' | 'day'>,
  year: number,
): DayNumber | undefined {
  const length = calendar.daysInMonth('BS', year, month);
  return length === undefined ? undefined : calendar.toDay(bsDate(year, month, Math.min(day, length)));
}

/** The day of a saved BS date, even where a new pack has shortened its month. */
export function savedDay(calendar: Calendar, bsIso: string): DayNumber | undefined {
  const date = fromIsoDate('BS', bsIso);
  return date && dayInYear(calendar, date, date.year);
}

type Years = Map<number, readonly Occurrence[]>;

const workedOut = new WeakMap<Almanac, Map<string, Years>>();

function rememberedYears(almanac: Almanac, name: string): Years {
  let rules = workedOut.get(almanac);
  if (!rules) workedOut.set(almanac, (rules = new Map<string, Years>()));
  let years = rules.get(name);
  if (!years) rules.set(name, (years = new Map()));
  return years;
}

/** Reminders with the same rule share its days, which are worked out once for a pack and a place. */
export function shared(almanac: Almanac, name: string, inYear: DaysOfYear): DaysOfYear {
  const years = rememberedYears(almanac, name);
  return (year) => {
    let days = years.get(year);
    if (!days) years.set(year, (days = inYear(year)));
    return days;
  };
}
