import {
  addDays,
  addMinutes,
  asDayNumber,
  DAY_MINUTES,
  DAY_MS,
  type DayNumber,
  END_OF_TIME,
  type Instant,
} from '../dates/types';
import { instantAt, NEPAL_OFFSET, NEPAL_ZONE, offsetAt, wallClock } from '../dates/zone';
import { cached } from '../almanac/columns/cached';
import type { DayContext } from '../day/day';
import { occurrencesBetween, savedDay, type Occurrence } from './occurrences';
import { minuteOf, type Reminder, type Rule, type Timing } from './reminder';

/** Where and when the user is. */
export interface Present extends DayContext {
  readonly now: Instant;
  readonly zone: string;
}

/** The ten years that are planned, and a little over. */
const DAYS_KEPT = 4096;
const ZONES_KEPT = 4;

/** Remembered, because reading a zone's clock is the slowest step of planning. */
const midnightsIn = cached(
  (zone: string) => cached((day: DayNumber) => instantAt({ day, minute: 0 }, zone), DAYS_KEPT),
  ZONES_KEPT,
);

export function eventInstant({ time, nepalTime }: Timing, day: DayNumber, ownZone: string): Instant {
  const zone = nepalTime ? NEPAL_ZONE : ownZone;
  const minute = minuteOf(time);
  const midnight = midnightsIn(zone);
  const start = midnight(day);
  const clocksChange = midnight(addDays(day, 1)) - start !== DAY_MS;
  return clocksChange ? instantAt({ day, minute }, zone) : addMinutes(start, minute);
}

/** The event on the user's own clock. One that is set in Nepal time can fall on another date there. */
export const eventClock = (timing: Timing, day: DayNumber, zone: string) =>
  wallClock(eventInstant(timing, day, zone), zone);

/** When one of a reminder's days rings: at its lead or, once that has passed, at the event. */
export function ringOf(timing: Timing, day: DayNumber, { now, zone }: Present) {
  const { leadMinutes } = timing;
  // Whole days count on the calendar, so "a day before, at 7" stays at 7 across a clock change.
  const lead =
    leadMinutes % DAY_MINUTES === 0
      ? eventInstant(timing, addDays(day, -leadMinutes / DAY_MINUTES), zone)
      : addMinutes(eventInstant(timing, day, zone), -leadMinutes);
  const leadPassed = leadMinutes > 0 && lead <= now;
  return { at: leadPassed ? eventInstant(timing, day, zone) : lead, leadPassed };
}

/** The earliest day that any zone's calendar can still show. */
export const earliestDay = (now: Instant): DayNumber => asDayNumber(Math.floor(now / DAY_MS) - 1);

/** Whether its time on that day is yet to come. One that does not ring has the whole day. */
export const isAhead = (timing: Timing, day: DayNumber, { now, zone }: Present) =>
  timing.silent ? day >= wallClock(now, zone).day : eventInstant(timing, day, zone) > now;

/** A reminder's next days whose time has not yet come. */
export function coming(reminder: Rule & Timing, count: number, present: Present): Occurrence[] {
  const from = earliestDay(present.now);
  // Reading a zone's clock is slow, and only the days around today need it.
  const wanted = ({ day }: Occurrence) => day > from + 2 || isAhead(reminder, day, present);
  return occurrencesBetween(present, reminder, from, END_OF_TIME, count, wanted);
}

/** A house in mourning needs no alarm to count its first days. */
const FIRST_DAY_THAT_RINGS = 10;

export const ringsOn = ({ silent }: Timing, { step }: Occurrence) =>
  !silent && !(step?.kind === 'day' && step.number < FIRST_DAY_THAT_RINGS);

/** More than any repeat leaves between two of its days. */
const LONGEST_GAP_DAYS = 800;

/** The last day of a reminder that has no more. Undefined for one that only waits for the pack. */
function lastOccurrence(reminder: Reminder, context: DayContext, today: DayNumber): Occurrence | undefined {
  const { repeat, bsDate, until } = reminder;
  const ends = repeat === 'none' || repeat === 'firstYear' ? bsDate : until;
  const day = ends ? savedDay(context.almanac.calendar, ends) : undefined;
  if (day === undefined) return undefined;
  const last = occurrencesBetween(context, reminder, addDays(day, -LONGEST_GAP_DAYS), END_OF_TIME).at(-1);
  if (day < today) return last ?? { day };
  return repeat === 'festival' ? undefined : last;
}

export interface AgendaItem {
  readonly reminder: Reminder;
  /** Missing where the pack has no date for it. */
  readonly occurrence?: Occurrence;
}

/**
 * Every reminder once: upcoming ones nearest first, past ones latest first. A date holds until the user's
 * day ends, behind those of today that are yet to ring. `next` is what Home shows: the upcoming ones, with
 * the one-off reminders that rang today.
 */
export function agendaOf(reminders: readonly Reminder[], present: Present) {
  const { now, zone } = present;
  const nepalAhead = NEPAL_OFFSET - offsetAt(now, zone);
  const today = wallClock(now, zone).day;
  const endOfToday = (today + 1) * DAY_MINUTES - 0.5;
  const next: (Required<AgendaItem> & { order: number; over: boolean })[] = [];
  const past: Required<AgendaItem>[] = [];
  const undated: AgendaItem[] = [];
  for (const reminder of reminders) {
    const once = reminder.repeat === 'none';
    const holds = ({ day }: Occurrence) => day > today + 1 || eventClock(reminder, day, zone).day >= today;
    const [occurrence] = occurrencesBetween(present, reminder, addDays(today, -1), END_OF_TIME, 1, holds);
    if (occurrence) {
      const { day } = occurrence;
      const rung = day <= today + 1 && !isAhead(reminder, day, present);
      const minute = minuteOf(reminder.time) - (reminder.nepalTime ? nepalAhead : 0);
      const over = rung && once;
      next.push({ reminder, occurrence, over, order: rung ? endOfToday : day * DAY_MINUTES + minute });
      if (over) past.push({ reminder, occurrence });
    } else {
      const last = lastOccurrence(reminder, present, today);
      if (last) past.push({ reminder, occurrence: last });
      else undated.push({ reminder });
    }
  }
  next.sort((a, b) => a.order - b.order);
  past.sort((a, b) => b.occurrence.day - a.occurrence.day);
  return { next, upcoming: next.filter(({ over }) => !over), undated, past };
}

export type Agenda = ReturnType<typeof agendaOf>;

/** Whether the agenda of `then` is still that of `now`: the date and clock are the same, and nothing has rung. */
export function stillHolds({ next }: Agenda, then: Present, now: Instant): boolean {
  if (now === then.now) return true;
  const { zone } = then;
  const today = wallClock(now, zone).day;
  if (today !== wallClock(then.now, zone).day || offsetAt(now, zone) !== offsetAt(then.now, zone))
    return false;
  const present = { ...then, now };
  return next.every(
    ({ reminder, occurrence: { day } }) =>
      day > today + 1 || isAhead(reminder, day, then) === isAhead(reminder, day, present),
  );
}
