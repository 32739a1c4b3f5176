import { addDays, addMs, DAY_MS, type DayNumber, type Instant } from '../dates/types';
import { instantAt, wallClock } from '../dates/zone';
import { coming, earliestDay, ringOf, ringsOn, type Present } from './agenda';
import { occurrenceKey, occurrencesBetween, type Occurrence } from './occurrences';
import { MAX_LEAD_DAYS, minuteOf, type Reminder } from './reminder';

export interface Ring {
  readonly id: string;
  readonly at: Instant;
  readonly reminder: Reminder;
  readonly occurrence: Occurrence;
}

export interface Morning {
  readonly at: Instant;
  readonly day: DayNumber;
}

export interface Plan {
  readonly rings: readonly Ring[];
  readonly mornings: readonly Morning[];
}

const YEAR_DAYS = 366;
export const YEAR_MS = YEAR_DAYS * DAY_MS;

/** With many reminders this many days fill the system's room, and the rest of the year needs no look. */
const FIRST_LOOK_DAYS = 30;

/** A date this long after the one before it is the next year's, even where a priest moved one of them. */
const NEXT_YEAR_GAP_DAYS = 200;

const MOST_MORNINGS = 45;

export const occurrenceId = ({ notificationId }: Reminder, occurrence: Occurrence) =>
  notificationId + occurrenceKey(occurrence);

function ringFor(reminder: Reminder, occurrence: Occurrence, present: Present): Ring {
  const { at, leadPassed } = ringOf(reminder, occurrence.day, present);
  // Under another id, so that it does not replace a lead that the system is late with.
  const id = occurrenceId(reminder, occurrence) + (leadPassed ? '.event' : '');
  return { id, at, reminder, occurrence };
}

/** A yearly date has one ring, though a lunar year is short enough to bring it round twice. */
function ringsWithin(days: number, reminder: Reminder, present: Present): Ring[] {
  const { now } = present;
  const until = addMs(now, days * DAY_MS);
  const lastDay = addDays(earliestDay(until), 2 + MAX_LEAD_DAYS);
  const rings: Ring[] = [];
  for (const occurrence of occurrencesBetween(present, reminder, earliestDay(now), lastDay)) {
    if (!ringsOn(reminder, occurrence)) continue;
    const previous = rings.findLast((ring) => ring.occurrence.sorha === occurrence.sorha)?.occurrence;
    if (previous && occurrence.day - previous.day > NEXT_YEAR_GAP_DAYS) continue;
    const ring = ringFor(reminder, occurrence, present);
    if (ring.at > now && ring.at <= until) rings.push(ring);
  }
  return rings;
}

/** The coming year's rings or, failing those, the next one, however far off. */
function ringsOfYear(reminder: Reminder, present: Present): Ring[] {
  const rings = ringsWithin(YEAR_DAYS, reminder, present);
  return rings.length > 0
    ? rings
    : coming(reminder, 1, present).map((occurrence) => ringFor(reminder, occurrence, present));
}

function nearestRings(reminders: readonly Reminder[], limit: number, present: Present): Ring[] {
  const soon = reminders.flatMap((reminder) => ringsWithin(FIRST_LOOK_DAYS, reminder, present));
  const rings = soon.length >= limit ? soon : reminders.flatMap((reminder) => ringsOfYear(reminder, present));
  return rings.sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1)).slice(0, limit);
}

function nextMornings(time: string, count: number, { almanac, now, zone }: Present): Morning[] {
  const mornings: Morning[] = [];
  for (let { day } = wallClock(now, zone); mornings.length < count && almanac.calendar.hasDay(day); day++) {
    const at = instantAt({ day, minute: minuteOf(time) }, zone);
    if (at > now) mornings.push({ at, day });
  }
  return mornings;
}

/**
 * What should be waiting in a system that holds `limit` notifications. Mornings get the room that is left
 * once every reminder has its next date and all its dates of the coming year.
 */
export function chooseNotifications(
  reminders: readonly Reminder[],
  morningTime: string | undefined,
  limit: number,
  present: Present,
): Plan {
  const ringing = reminders.filter(({ silent }) => !silent);
  const rings = nearestRings(ringing, limit, present);
  const room = Math.min(limit - rings.length, MOST_MORNINGS);
  return { rings, mornings: morningTime === undefined ? [] : nextMornings(morningTime, room, present) };
}
