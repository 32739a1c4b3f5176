import * as z from 'zod/mini';

import { MAX_REMINDERS, reminderSchema, timeSchema } from '@/core/reminders/reminder';
import { expectedDatesSchema } from '@/core/reminders/shifts';
import { defineCollection, defineRecord } from '@/lib/storage/define';

export const storedRemindersOf = defineCollection({
  key: 'reminder',
  version: 1,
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

export const expectedDatesOf = defineRecord({
  key: 'reminders.expected',
  version: 1,
  schema: expectedDatesSchema,
  defaults: { packVersion: 0, entries: [] },
  backup: { leftOut: 'The dates are worked out again from the reminders.' },
});
