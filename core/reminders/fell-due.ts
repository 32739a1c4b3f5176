import { addDays, asInstant, type Instant } from '../dates/types';
import { earliestDay, eventInstant, ringsOn, type Present } from './agenda';
import { occurrencesBetween } from './occurrences';
import type { OwnEvent } from './own-events';
import { YEAR_MS } from './plan';
import type { Reminder } from './reminder';

export interface DueEvent extends OwnEvent {
  readonly at: Instant;
}

/** Each ringing reminder whose time came after `since` and within the last year: once, latest first. */
export function fellDue(reminders: readonly Reminder[], since: Instant, present: Present): DueEvent[] {
  const { now, zone } = present;
  const lastDay = addDays(earliestDay(now), 2);
  return reminders
    .flatMap((reminder) => {
      // A time that had passed when the reminder was saved was never going to ring.
      const from = asInstant(Math.max(since, Date.parse(reminder.updatedAt), now - YEAR_MS));
      return occurrencesBetween(present, reminder, earliestDay(from), lastDay)
        .filter((occurrence) => ringsOn(reminder, occurrence))
        .map((occurrence) => ({ reminder, occurrence, at: eventInstant(reminder, occurrence.day, zone) }))
        .filter(({ at }) => at > from && at <= now)
        .slice(-1);
    })
    .sort((a, b) => b.at - a.at);
}
