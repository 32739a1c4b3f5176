import { DEFAULT_REGION, regionOf } from '../almanac/festivals/scopes';
import { NATIONAL, type Holiday } from '../almanac/festivals/types';
import { weekdayOf } from '../dates/gregorian';
import type { Day } from './day';
import { daysOfEntry, entriesByDay, type Office, type OfficeEntry } from './office';

const NONE: readonly never[] = [];

/** The holidays that a notice declares, national ones first. */
const declaredHolidays = ({ almanac, number }: Day): readonly Holiday[] => almanac.holidays.on(number);

/** The declared holidays or, in a year with no notice yet, the expected ones. */
export const holidaysOf = ({ almanac, number }: Day) => almanac.holidays.declaredOrExpectedOn(number);

/** Whom the day is declared a holiday for, if anyone. It is the same for every user. */
export function holidayReach(day: Day): 'national' | 'group' | undefined {
  const widest = declaredHolidays(day)[0];
  return widest && (widest.scope.id === NATIONAL ? 'national' : 'group');
}

/** The holidays, vacations, events and working days that the user's office has put on the day. */
export const officeEntriesOf = ({ almanac, office, number }: Day): readonly OfficeEntry[] =>
  (office && entriesByDay(almanac.calendar, office).get(number)) ?? NONE;

/** Without an office, only the nation's holidays are known to be the user's. */
export const keepsHoliday = (office: Office | undefined, { scope: { id } }: Holiday) =>
  id === NATIONAL ||
  (!!office && (office.scopes.includes(id) || id === (regionOf(office.scopes) ?? DEFAULT_REGION)));

/** By the office's week, or else the government's at that date. */
export const isWeeklyDayOff = ({ almanac, office, number }: Omit<Day, 'date'>) =>
  office?.weeklyOff?.includes(weekdayOf(number)) ?? almanac.holidays.isWeeklyDayOff(number);

/** The shorter entry is the exception: an exam day in a vacation, or a holiday in a week of extra work. */
function decidingEntry(day: Day): OfficeEntry | undefined {
  const length = (entry: OfficeEntry) => daysOfEntry(day.almanac.calendar, entry).length;
  let deciding: OfficeEntry | undefined;
  for (const entry of officeEntriesOf(day))
    if (entry.kind !== 'event' && (!deciding || length(entry) <= length(deciding))) deciding = entry;
  return deciding;
}

export interface DayOff {
  /** The user does not work: a patro prints the date in red. */
  readonly isOff: boolean;
  readonly weekly: boolean;
  /** `mine` when a holiday, public or the office's, gives the user the day off; `others` when only others have one. */
  readonly holiday?: 'mine' | 'others';
  /** That holiday is a usual one, in a year whose notice is not out. */
  readonly expected: boolean;
  /** The public holidays that the user has off. */
  readonly kept: readonly Holiday[];
  /** The office's own holiday, vacation or working day, which overrules all else. */
  readonly ruling?: OfficeEntry;
}

/** Whether the day is off, for whom, and how surely. The grid, working days and printouts all ask this. */
export function dayOffOf(day: Day): DayOff {
  const all = holidaysOf(day);
  const ruling = day.office && decidingEntry(day);
  const opened = ruling?.kind === 'working';
  const closed = !!ruling && !opened;
  const kept = opened || all.length === 0 ? NONE : all.filter((each) => keepsHoliday(day.office, each));
  const weekly = !opened && isWeeklyDayOff(day);
  const mine = closed || kept.length > 0;
  return {
    isOff: mine || weekly,
    weekly,
    holiday: mine ? 'mine' : all.length > 0 ? 'others' : undefined,
    expected: !closed && all[0]?.basis === 'expected',
    kept,
    ruling,
  };
}

export const isDayOff = (day: Day) => dayOffOf(day).isOff;
