import * as z from 'zod/mini';

import { dayNumberSchema } from '../dates/schemas';
import { addDays, type DayNumber, END_OF_TIME } from '../dates/types';
import type { DayContext } from '../day/day';
import { occurrencesBetween, SAME_YEAR_DAYS, type Occurrence } from './occurrences';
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

function firstShift(context: DayContext, reminder: Reminder, known: DayNumber[], gone: DayNumber[]) {
  for (const from of gone) {
    const first = addDays(from, -SAME_YEAR_DAYS);
    const last = addDays(from, SAME_YEAR_DAYS);
    const near = occurrencesBetween(context, reminder, first, last)
      .map(({ day }) => day)
      .sort((a, b) => Math.abs(a - from) - Math.abs(b - from));
    if (near[0] !== from) return { from, to: near.find((day) => !known.includes(day)) };
  }
  return undefined;
}

/** A Sorha that has left the annual shraddha's day takes no day away, and shows only as a new one. */
function partedSorha(expected: DayNumber[], next: readonly Occurrence[]) {
  const isNew = (day: DayNumber) => !expected.includes(day) && day < Math.max(...expected);
  const parted = next.find(({ day, insteadOf }) => insteadOf !== undefined && isNew(day));
  return parted && { from: parted.insteadOf!, to: parted.day };
}

function reviewed(
  entry: Entry | undefined,
  reminder: Reminder,
  context: DayContext,
  today: DayNumber,
): Entry {
  const { id, updatedAt } = reminder;
  const coming = occurrencesBetween(context, reminder, today, END_OF_TIME, DATES_WATCHED);
  const next = coming.map(({ day }) => day);
  if (entry?.updatedAt !== updatedAt) return { id, updatedAt, days: [...new Set(next)] };

  const passed = entry.days.filter((day) => day < today);
  const expected = entry.days.filter((day) => day >= today);
  const gone = expected.filter((day) => !next.includes(day));
  const shift = firstShift(context, reminder, entry.days, gone) ?? partedSorha(expected, coming);
  const ahead = [...new Set(shift ? next : [...next, ...expected])];
  const days = [...passed.slice(-DATES_KEPT), ...ahead.slice(0, DATES_KEPT)];
  return days.join() === entry.days.join() ? entry : { id, updatedAt, days, shift: shift ?? entry.shift };
}

/** Brings the expected dates up to date and notes those that have moved. Returns `known` if it holds. */
export function reviewDates(
  known: ExpectedDates | undefined,
  reminders: readonly Reminder[],
  context: DayContext,
  today: DayNumber,
): ExpectedDates | undefined {
  const byId = new Map(known?.entries.map((entry) => [entry.id, entry]));
  const entries = reminders.map((reminder) => reviewed(byId.get(reminder.id), reminder, context, today));
  const holds = byId.size === entries.length && entries.every((entry) => entry === byId.get(entry.id));
  return holds ? known : { packVersion: context.almanac.version, entries };
}
