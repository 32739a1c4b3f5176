import { addDays, MINUTE_MS, type DayNumber } from '@/core/dates/types';
import { writeIcs, type IcsEvent } from '@/core/files/ics';
import { earliestDay, eventInstant, isAhead, ringOf, ringsOn, type Present } from '@/core/reminders/agenda';
import { isProvisional, occurrencesBetween } from '@/core/reminders/occurrences';
import { occurrenceId } from '@/core/reminders/plan';
import type { Reminder } from '@/core/reminders/reminder';
import type { Formatter } from '@/lib/i18n/formatter';

import { reminderStrings } from './strings';
import { headline, joined, repeatLabel, yearsLabel } from './wording';

export const YEARS_EXPORTED = 10;

/** The reminders' dates in the coming `days`, in words for another calendar. */
export function reminderEvents(reminders: readonly Reminder[], present: Present, days: number, f: Formatter) {
  const { almanac, now, zone } = present;
  const t = reminderStrings[f.language];
  const from = earliestDay(now);
  const to = addDays(from, days);
  const events: (IcsEvent & { day: DayNumber })[] = [];
  for (const reminder of reminders) {
    for (const occurrence of occurrencesBetween(present, reminder, from, to)) {
      const { day } = occurrence;
      if (!isAhead(reminder, day, present)) continue;
      const start = eventInstant(reminder, day, zone);
      const item = { reminder, occurrence };
      const about = joined(
        f.bs(day),
        yearsLabel(item, almanac, f),
        repeatLabel(item, almanac, f),
        isProvisional(almanac, day) && t.provisional,
      );
      events.push({
        id: occurrenceId(reminder, occurrence),
        day,
        title: headline(item, f),
        description: reminder.note ? `${about}\n${reminder.note}` : about,
        ...(ringsOn(reminder, occurrence)
          ? { when: { start }, alarmMinutesBefore: (start - ringOf(reminder, day, present).at) / MINUTE_MS }
          : { when: { day } }),
      });
    }
  }
  return events;
}

/** The reminders' coming dates as an .ics file, or undefined if they have none. */
export function remindersAsIcs(reminders: readonly Reminder[], present: Present, f: Formatter) {
  const events = reminderEvents(reminders, present, YEARS_EXPORTED * 366, f);
  const name = reminderStrings[f.language].channels.reminders;
  return events.length > 0 ? writeIcs({ name, now: present.now, events }) : undefined;
}
