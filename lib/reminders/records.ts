import * as z from 'zod/mini';

import { followsSchema, MAX_REMINDERS, reminderSchema, timeSchema } from '@/core/reminders/reminder';
import { expectedDatesSchema } from '@/core/reminders/shifts';
import { defineCollection, defineRecord } from '@/lib/storage/define';

export const storedRemindersOf = defineCollection({
  key: 'reminder',
  // Version 2 only adds fields, but an earlier release would drop a note and ring a silent entry.
  version: 2,
  migrations: { 2: (fields) => fields },
  schema: reminderSchema,
  limit: MAX_REMINDERS,
  backup: { name: { en: 'Reminders', ne: 'सम्झना' }, titleOf: ({ title }) => title },
});

export const morningOf = defineRecord({
  key: 'reminders.morning',
  version: 1,
  schema: z.object({ enabled: z.boolean(), time: timeSchema }),
  defaults: { enabled: false, time: '06:00' },
  backup: { name: { en: 'Morning notification', ne: 'बिहानको सूचना' }, takenWhole: [['enabled', 'time']] },
});

/** Whose day a new reminder keeps abroad. Null until the user has been asked. */
export const dayChoiceOf = defineRecord({
  key: 'reminders.day',
  version: 1,
  schema: z.object({ follows: z.nullable(followsSchema) }),
  defaults: { follows: null },
  backup: { name: { en: 'Reminders’ day abroad', ne: 'विदेशमा सम्झनाको दिन' } },
});

export const expectedDatesOf = defineRecord({
  key: 'reminders.expected',
  version: 1,
  schema: expectedDatesSchema,
  defaults: { packVersion: 0, entries: [] },
  backup: { leftOut: 'The dates are worked out again from the reminders.' },
});
