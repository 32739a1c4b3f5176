import { addDays, MINUTE_MS } from '@/core/dates/types';
import { writeIcs, type IcsEvent } from '@/core/files/ics';
import { earliestDay, eventInstant, ringOf, type Present } from '@/core/reminders/agenda';
import { isProvisional, occurrencesBetween } from '@/core/reminders/occurrences';
import { occurrenceId } from '@/core/reminders/plan';
import type { Reminder } from '@/core/reminders/reminder';
import type { Formatter } from '@/lib/i18n/formatter';

import { reminderStrings } from './strings';
import { headline, joined, repeatLabel } from './wording';

export const YEARS_EXPORTED = 10;

/** The reminders' coming dates as an .ics file, or undefined if they have none. */
export function remindersAsIcs(reminders: readonly Reminder[], present: Present, f: Formatter) {
  const { almanac, now, zone } = present;
  const t = reminderStrings[f.language];
  const from = earliestDay(now);
  const to = addDays(from, YEARS_EXPORTED * 366);
  const events: IcsEvent[] = [];
  for (const reminder of reminders) {
    for (const occurrence of occurrencesBetween(almanac, reminder, from, to)) {
      const { day } = occurrence;
      const start = eventInstant(reminder, day, zone);
      if (start <= now) continue;
      const item = { reminder, occurrence };
      const provisional = isProvisional(almanac, day);
      events.push({
        id: occurrenceId(reminder, occurrence),
        title: headline(item, f),
        description: joined(f.bs(day), repeatLabel(item, almanac, f), provisional && t.provisional),
        when: { start },
        alarmMinutesBefore: (start - ringOf(reminder, day, present).at) / MINUTE_MS,
      });
    }
  }
  return events.length > 0 ? writeIcs({ name: t.channels.reminders, now, events }) : undefined;
}
