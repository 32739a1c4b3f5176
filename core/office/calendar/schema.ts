import * as z from 'zod/mini';
import { OFFICE_KINDS } from '../../day/office';

export const OFFICE_LIMITS = { nameLength: 60, entries: 500, entryDays: 180 };

const bsIso = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[0-2])$/));
const name = z.string().check(z.maxLength(OFFICE_LIMITS.nameLength));

/** The office as it is stored. A restored backup may take it past the limit on entries, and loses none. */
export const officeSchema = z.object({
  name,
  weeklyOff: z.nullable(z.array(z.int().check(z.gte(0), z.lte(6))).check(z.maxLength(6))),
  scopes: z.array(z.string()),
  entries: z.array(z.object({ kind: z.enum(OFFICE_KINDS), name, from: bsIso, to: bsIso })),
});

export type StoredOffice = z.infer<typeof officeSchema>;
