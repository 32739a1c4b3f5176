import { DAY_MS, type DayNumber, type Instant } from '../dates/types';
import { instantAt, wallClock } from '../dates/zone';
import { earliestDay, ringOf, type Present } from './agenda';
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

export const YEARS_AHEAD = 10;

/** How many days ahead to look. A longer look is taken only when the shorter leaves room. */
const LOOKS = [30, 400, YEARS_AHEAD * 366];

export const YEAR_MS = 366 * DAY_MS;
const FEWEST_MORNINGS = 14;
const MOST_MORNINGS = 45;

export const occurrenceId = ({ notificationId }: Reminder, occurrence: Occurrence) =>
  notificationId + occurrenceKey(occurrence);

function nearestRings(reminders: readonly Reminder[], limit: number, present: Present): Ring[] {
  const { almanac, now } = present;
  let rings: Ring[] = [];
  for (const days of LOOKS) {
    const until = now + days * DAY_MS;
    const lastDay = earliestDay(until) + 2 + MAX_LEAD_DAYS;
    rings = [];
    for (const reminder of reminders) {
      for (const occurrence of occurrencesBetween(almanac, reminder, earliestDay(now), lastDay)) {
        const { at, leadPassed } = ringOf(reminder, occurrence.day, present);
        if (at <= now || at > until) continue;
        // Under another id, so that it does not replace a lead that the system is late with.
        const id = occurrenceId(reminder, occurrence) + (leadPassed ? '.event' : '');
        rings.push({ id, at, reminder, occurrence });
      }
    }
    if (rings.length >= limit) break;
  }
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
export function planNotifications(
  reminders: readonly Reminder[],
  morningTime: string | undefined,
  limit: number,
  present: Present,
): Plan {
  const rings = nearestRings(reminders, limit, present);
  if (morningTime === undefined) return { rings, mornings: [] };

  const isSpare = (ring: Ring) =>
    ring.at > present.now + YEAR_MS &&
    rings.some(
      ({ reminder, occurrence, at }) =>
        reminder === ring.reminder && !occurrence.sorha === !ring.occurrence.sorha && at < ring.at,
    );
  const free = limit - rings.length;
  const spare = rings.filter(isSpare).reverse();
  const room = Math.min(Math.max(free, FEWEST_MORNINGS), free + spare.length, MOST_MORNINGS);
  const mornings = nextMornings(morningTime, room, present);
  const deferred = spare.slice(0, Math.max(mornings.length - free, 0));
  return { rings: rings.filter((ring) => !deferred.includes(ring)), mornings };
}
