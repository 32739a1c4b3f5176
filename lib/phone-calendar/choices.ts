import * as z from 'zod/mini';
import { defineRecord } from '@/lib/storage/define';

const schema = z.object({ reminders: z.boolean(), alerts: z.boolean(), festivals: z.boolean() });

export type CalendarChoices = z.infer<typeof schema>;

/** What the user wants kept in the phone's own calendar. */
export const calendarChoicesOf = defineRecord({
  key: 'phone-calendar',
  version: 1,
  schema,
  defaults: { reminders: false, alerts: false, festivals: false },
  backup: { leftOut: 'It rests on a permission, which each phone gives for itself.' },
});

export const wantsCalendar = ({ reminders, festivals }: CalendarChoices) => reminders || festivals;
