import type { DayContext } from '@/core/day/day';
import { ownEventsOf, type OwnEvents } from '@/core/reminders/own-events';
import type { Reminder } from '@/core/reminders/reminder';
import { useDayContext } from '@/lib/day/use-day';

import { useReminders } from './use-reminders';

const laidOut = new WeakMap<readonly Reminder[], { context: DayContext; events: OwnEvents }>();

function sharedEvents(reminders: readonly Reminder[], context: DayContext): OwnEvents {
  if (laidOut.get(reminders)?.context !== context)
    laidOut.set(reminders, { context, events: ownEventsOf(reminders, context) });
  return laidOut.get(reminders)!.events;
}

/** The user's reminders and notes by day. All screens share one, until a reminder, the pack or the place changes. */
export const useOwnEvents = () => sharedEvents(useReminders('reminders'), useDayContext());
