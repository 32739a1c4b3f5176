import * as z from 'zod/mini';
import { instantSchema } from '@/core/dates/schemas';
import { asInstant } from '@/core/dates/types';
import { defineRecord } from '@/lib/storage/define';

/** When the backend was last asked for a newer pack. */
export const packChecksOf = defineRecord({
  key: 'pack-checks',
  version: 1,
  schema: z.object({ checkedAt: instantSchema }),
  defaults: { checkedAt: asInstant(0) },
  backup: { leftOut: 'Losing this time only brings the next check forward.' },
});
