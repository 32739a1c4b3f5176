import * as z from 'zod/mini';

import { dayNumberSchema } from '../dates/schemas';
import { addDays, type DayNumber } from '../dates/types';
import type { Almanac } from '../almanac/pack/types';
import { nextOccurrences, occurrencesBetween, SAME_YEAR_DAYS } from './occurrences';
import type { Reminder } from './reminder';

/** As many dates as the form showed. */
const DATES_WATCHED = 3;

/** Dates stay on record on both sides of today, since the clock may be wrong and be put right later. */
const DATES_KEPT = 2 * DATES_WATCHED;

/** A date that a new pack or release moved, or took away if there is no `to`. */
const shiftSchema = z.object({ from: dayNumberSchema, to: z.optional(dayNumberSchema) });

const entrySchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  days: z.array(dayNumberSchema),
  /** Stays until the user has seen it. */
  shift: z.optional(shiftSchema),
});
type Entry = z.infer<typeof entrySchema>;

/** The days that the user was told to expect, and the pack that gave them. */
export const expectedDatesSchema = z.object({ packVersion: z.int(), entries: z.array(entrySchema) });
export type ExpectedDates = z.infer<typeof expectedDatesSchema>;

function firstShift(almanac: Almanac, reminder: Reminder, expected: DayNumber[], next: DayNumber[]) {
  for (const from of expected.filter((day) => !next.includes(day))) {
    const first = addDays(from, -SAME_YEAR_DAYS);
    const last = addDays(from, SAME_YEAR_DAYS);
    const near = occurrencesBetween(almanac, reminder, first, last)
      .map(({ day }) => day)
      .sort((a, b) => Math.abs(a - from) - Math.abs(b - from));
    if (near[0] !== from) return { from, to: near.find((day) => !expected.includes(day)) ?? near[0] };
  }
  return undefined;
}

function reviewed(entry: Entry | undefined, reminder: Reminder, almanac: Almanac, today: DayNumber): Entry {
  const { id, updatedAt } = reminder;
  const next = nextOccurrences(almanac, reminder, today, DATES_WATCHED).map(({ day }) => day);
  if (entry?.updatedAt !== updatedAt) return { id, updatedAt, days: [...new Set(next)] };

  const passed = entry.days.filter((day) => day < today);
  const expected = entry.days.filter((day) => day >= today);
  const shift = firstShift(almanac, reminder, expected, next);
  const ahead = [...new Set(shift ? next : [...next, ...expected])];
  const days = [...passed.slice(-DATES_KEPT), ...ahead.slice(0, DATES_KEPT)];
  return days.join() === entry.days.join() ? entry : { id, updatedAt, days, shift: shift ?? entry.shift };
}

/** Brings the expected dates up to date and notes those that have moved. Returns `known` if it holds. */
export function reviewDates(
  known: ExpectedDates | undefined,
  reminders: readonly Reminder[],
  almanac: Almanac,
  today: DayNumber,
): ExpectedDates | undefined {
  const byId = new Map(known?.entries.map((entry) => [entry.id, entry]));
  const entries = reminders.map((reminder) => reviewed(byId.get(reminder.id), reminder, almanac, today));
  const holds = byId.size === entries.length && entries.every((entry) => entry === byId.get(entry.id));
  return holds ? known : { packVersion: almanac.version, entries };
}
