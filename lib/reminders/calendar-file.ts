import { addDays, MINUTE_MS } from '@/core/dates/types';
import { writeIcs, type IcsEvent } from '@/core/files/ics';
import { earliestDay, eventInstant, isAhead, ringOf, ringsOn, type Present } from '@/core/reminders/agenda';
import { isProvisional, occurrencesBetween } from '@/core/reminders/occurrences';
import { occurrenceId } from '@/core/reminders/plan';
import type { Reminder } from '@/core/reminders/reminder';
import type { Formatter } from '@/lib/i18n/formatter';

import { reminderStrings } from './strings';
import { headline, joined, repeatLabel, yearsLabel } from './wording';

export const YEARS_EXPORTED = 10;

/** The reminders' coming dates as an .ics file, or undefined if they have none. */
export function remindersAsIcs(reminders: readonly Reminder[], present: Present, f: Formatter) {
  const { almanac, now, zone } = present;
  const t = reminderStrings[f.language];
  const from = earliestDay(now);
  const to = addDays(from, YEARS_EXPORTED * 366);
  const events: IcsEvent[] = [];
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
        title: headline(item, f),
        description: reminder.note ? `${about}\n${reminder.note}` : about,
        ...(ringsOn(reminder, occurrence)
          ? { when: { start }, alarmMinutesBefore: (start - ringOf(reminder, day, present).at) / MINUTE_MS }
          : { when: { day } }),
      });
    }
  }
  return events.length > 0 ? writeIcs({ name: t.channels.reminders, now, events }) : undefined;
}
