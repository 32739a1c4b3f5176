import * as z from 'zod/mini';
import { METHODS, MONTH_STATUSES, PANCHANGA_STATUSES } from './format';

const filled = z.string().check(z.minLength(1));

const approvalSchema = z.object({
  authority: filled,
  reference: filled,
  date: z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[0-2])$/)),
});

const yearSchema = z.object({
  year: z.int().check(z.gte(1000), z.lte(9999)),
  months: z.string().check(z.regex(/^[0-3]{12}$/)),
  status: z.object({
    months: z.enum(MONTH_STATUSES),
    panchanga: z.enum(PANCHANGA_STATUSES),
    method: z.enum(METHODS),
    approval: z.optional(approvalSchema),
  }),
  sunrise: filled,
  sunset: filled,
  karana: filled,
  nakshatra: filled,
  yoga: filled,
  moonSign: filled,
  sunSign: filled,
  jupiterSign: filled,
  lunarMonth: filled,
});

/** The part of a pack on which its sections stand. */
export const baseSchema = z.object({
  adStart: z.iso.date(),
  years: z.array(yearSchema).check(z.minLength(1)),
});

export type PackYear = z.infer<typeof yearSchema>;
export type PackBase = z.infer<typeof baseSchema>;
