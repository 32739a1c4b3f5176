import * as z from 'zod/mini';

import type { DayNumber } from '../dates/types';
import type { Almanac } from '../pack/types';
import { nextOccurrences, occurrencesBetween, SAME_YEAR_DAYS } from './occurrences';
import type { Reminder } from './reminder';

/** As many dates as the form showed. */
const DATES_WATCHED = 3;

/** A date that a new pack moved, or took away if there is no `to`. */
const shiftSchema = z.object({ from: z.int(), to: z.optional(z.int()) });

const entrySchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  days: z.array(z.int()),
  /** Stays until the user has seen it. */
  shift: z.optional(shiftSchema),
});
type Entry = z.infer<typeof entrySchema>;

/** The days that the user was told to expect, and the pack that gave them. */
export const expectedDatesSchema = z.object({ packVersion: z.int(), entries: z.array(entrySchema) });
export type ExpectedDates = z.infer<typeof expectedDatesSchema>;

function firstShift(almanac: Almanac, reminder: Reminder, expected: readonly DayNumber[], today: DayNumber) {
  for (const from of expected.filter((day) => day >= today)) {
    const near = occurrencesBetween(almanac, reminder, from - SAME_YEAR_DAYS, from + SAME_YEAR_DAYS)
      .map(({ day }) => day)
      .sort((a, b) => Math.abs(a - from) - Math.abs(b - from));
    if (near[0] !== from) return { from, to: near.find((day) => !expected.includes(day)) ?? near[0] };
  }
  return undefined;
}

/** Brings the expected dates up to date and notes those that a new pack moved. Returns `known` if it holds. */
export function reviewDates(
  known: ExpectedDates | undefined,
  reminders: readonly Reminder[],
  almanac: Almanac,
  today: DayNumber,
): ExpectedDates | undefined {
  const samePack = known?.packVersion === almanac.version;
  const byId = new Map(known?.entries.map((entry) => [entry.id, entry]));
  let changed = byId.size !== reminders.length;

  const entries = reminders.map((reminder): Entry => {
    const { id, updatedAt } = reminder;
    const found = byId.get(id);
    const entry = found?.updatedAt === updatedAt ? found : undefined;
    if (entry && samePack && (entry.days[0] ?? today) >= today) return entry;
    changed = true;
    const days = nextOccurrences(almanac, reminder, today, DATES_WATCHED).map(({ day }) => day);
    const shift = entry && !samePack ? firstShift(almanac, reminder, entry.days, today) : undefined;
    return { id, updatedAt, days, shift: shift ?? entry?.shift };
  });
  return changed ? { packVersion: almanac.version, entries } : known;
}
