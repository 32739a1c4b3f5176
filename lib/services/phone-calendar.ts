import type { IcsEvent } from '@/core/files/ics';

export interface CalendarEvent extends Omit<IcsEvent, 'id'> {
  /** The route of its day. */
  readonly path: string;
}

/** A calendar of our own among the phone's. No other calendar's events are read or changed. */
export interface PhoneCalendar {
  /** Shows the system's prompt, if it still will. Nothing else here asks. */
  requestAccess(): Promise<boolean>;
  /** Makes the calendar hold just these, which lie within the last year and the next two. Rejects without access. */
  keep(events: readonly CalendarEvent[]): Promise<void>;
  /** Deletes the calendar, if there is one. Rejects if it is known to exist but access has been taken away. */
  remove(): Promise<void>;
}
