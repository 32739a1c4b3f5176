import { GOVERNMENT_OFFICE } from '@/core/day/office';
import { officeSchema } from '@/core/office/calendar/schema';
import { defineRecord } from '@/lib/storage/define';

export const officeOf = defineRecord({
  // The key under which users' holiday groups are already stored.
  key: 'holiday-groups',
  version: 1,
  schema: officeSchema,
  defaults: GOVERNMENT_OFFICE,
  // Joining two lists could name two regions, or leave no working day.
  backup: { name: { en: 'My office', ne: 'मेरो कार्यालय' }, takenWhole: [['scopes'], ['weeklyOff']] },
});
