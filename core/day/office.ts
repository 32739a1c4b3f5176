import { DEFAULT_REGION } from '../almanac/festivals/scopes';
import type { Calendar } from '../dates/calendar';
import { fromIsoDate } from '../dates/iso';
import { addDays, consecutiveDays, type DayNumber } from '../dates/types';
import type { Bilingual } from '../text/language';

/** The first two close the office. A `working` day opens it, even on a public holiday or a weekly day off. */
export const OFFICE_KINDS = ['holiday', 'vacation', 'event', 'working'] as const;
export type OfficeKind = (typeof OFFICE_KINDS)[number];

export const OFFICE_KIND_NAMES: Record<OfficeKind, Bilingual> = {
  holiday: { en: 'Office holiday', ne: 'कार्यालयको बिदा' },
  vacation: { en: 'Vacation', ne: 'लामो बिदा' },
  event: { en: 'Event', ne: 'कार्यक्रम' },
  working: { en: 'Office open', ne: 'कार्यालय खुल्ने' },
};

export interface OfficeEntry {
  readonly kind: OfficeKind;
  /** The user's own text. */
  readonly name: string;
  /** BS dates, both included: they stay what the office wrote if a provisional year is corrected. */
  readonly from: string;
  readonly to: string;
}

/** The calendar of the user's office or school. */
export interface Office {
  readonly name: string;
  /** Weekdays from Sunday as 0, or null to follow the government's. */
  readonly weeklyOff: readonly number[] | null;
  /** The ids of the region and groups whose holidays it keeps, besides the nation's. */
  readonly scopes: readonly string[];
  readonly entries: readonly OfficeEntry[];
}

export const GOVERNMENT_OFFICE = {
  name: '',
  weeklyOff: null,
  scopes: [DEFAULT_REGION],
  entries: [],
} satisfies Office;

/** The office, unless nothing about it has been chosen. */
export function ownOffice(office: Office): Office | undefined {
  const { name, weeklyOff, scopes, entries } = office;
  return name || weeklyOff || entries.length > 0 || scopes.some((id) => id !== DEFAULT_REGION)
    ? office
    : undefined;
}

/** A day 32 that a later pack takes away becomes its month's last day. */
function dayOf(calendar: Calendar, iso: string): DayNumber | undefined {
  const date = fromIsoDate('BS', iso);
  if (!date || !calendar.hasYear(date.year)) return undefined;
  const { firstDay, days } = calendar.month(date.year, date.month);
  return addDays(firstDay, Math.min(date.day, days) - 1);
}

/** None, if the pack lacks the entry's year. */
export function daysOfEntry(calendar: Calendar, { from, to }: OfficeEntry): DayNumber[] {
  const [first, last] = [dayOf(calendar, from), dayOf(calendar, to)];
  return first === undefined || last === undefined ? [] : consecutiveDays(first, last - first + 1);
}

type EntriesByDay = Map<DayNumber, OfficeEntry[]>;
const indexes = new WeakMap<Office['entries'], { calendar: Calendar; byDay: EntriesByDay }>();

export function entriesByDay(calendar: Calendar, { entries }: Office): EntriesByDay {
  const known = indexes.get(entries);
  if (known?.calendar === calendar) return known.byDay;
  const byDay: EntriesByDay = new Map();
  for (const entry of entries)
    for (const day of daysOfEntry(calendar, entry)) {
      if (!byDay.has(day)) byDay.set(day, []);
      byDay.get(day)!.push(entry);
    }
  indexes.set(entries, { calendar, byDay });
  return byDay;
}
