import * as z from 'zod/mini';
import { KEY_FORMS, PERIODS } from './rashifal-period';

export type { Period } from './rashifal-period';

const SIGN_RULE = 'must be a whole number from 1 to 12';
const KEY_RULE = 'must be a BS day (2083-09-23), month (2083-09) or year (2083), to match the period';

const signSchema = z.int(SIGN_RULE).check(z.gte(1, SIGN_RULE), z.lte(12, SIGN_RULE));
const periodSchema = z.enum(PERIODS, 'must be daily, monthly or yearly');

/** The query of `GET /rashifal`. Whether the key's day exists is for the calendar to say. */
export const rashifalQuerySchema = z
  .object({
    sign: z.optional(z.pipe(z.coerce.number(SIGN_RULE), signSchema)),
    period: periodSchema,
    key: z.string(KEY_RULE),
  })
  .check(z.refine(({ period, key }) => KEY_FORMS[period].test(key), { path: ['key'], error: KEY_RULE }));

/** The answer for one sign. */
export const rashifalSchema = z.object({
  sign: signSchema,
  period: periodSchema,
  periodKey: z.string(),
  textNe: z.string().check(z.minLength(1)),
  textEn: z.string().check(z.minLength(1)),
});

/** The answer without `sign`: all twelve, from Mesha to Mina. */
export const rashifalSetSchema = z
  .array(rashifalSchema)
  .check(z.refine((texts) => texts.length === 12 && texts.every(({ sign }, index) => sign === index + 1)));

export type RashifalQuery = z.infer<typeof rashifalQuerySchema>;
export type Rashifal = z.infer<typeof rashifalSchema>;
