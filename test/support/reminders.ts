import { reminderSchema } from '@/core/reminders/reminder';

/** A one-off reminder for 07:00 on 10 Magh 2083, unless `fields` say otherwise. */
export const aReminder = (fields = {}) =>
  reminderSchema.parse({
    id: 'a',
    title: 'Puja',
    bsDate: '2083-10-10',
    time: '07:00',
    leadMinutes: 0,
    repeat: 'none',
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  });

/** Puts reminders into a storage stand-in, as an earlier run of the app would have. */
export function storeReminders({ items }, ...reminders) {
  for (const reminder of reminders)
    items.set(`reminder.${reminder.id}`, JSON.stringify({ version: 1, ...reminder }));
}
