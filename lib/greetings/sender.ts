import * as z from 'zod/mini';
import { defineRecord } from '@/lib/storage/define';

/** More would shrink past reading on the card's one line. */
export const LONGEST_SENDER = 60;

export const greetingSenderOf = defineRecord({
  key: 'greetings',
  version: 1,
  schema: z.object({ sender: z.string() }),
  defaults: { sender: '' },
  backup: { name: { en: 'Name on greeting cards', ne: 'शुभकामना कार्डमा लेखिने नाम' } },
});
