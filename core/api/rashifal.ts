import * as z from 'zod/mini';
import { KEY_FORMS, MOST_AHEAD, PERIODS, TOP_RATING } from './rashifal-period';

export type { Period } from './rashifal-period';

const SIGN_RULE = 'must be a whole number from 1 to 12';
const KEY_RULE = 'must be a BS day (2083-09-23), month (2083-09) or year (2083), to match the period';
const AHEAD_RULE =
  'must be a whole number, at most 7 for days and 1 for months or years, and needs all signs';

const signSchema = z.int(SIGN_RULE).check(z.gte(1, SIGN_RULE), z.lte(12, SIGN_RULE));
const periodSchema = z.enum(PERIODS, 'must be daily, monthly or yearly');

/** The query of `GET /rashifal`. Whether the key's day exists is for the calendar to say. */
export const rashifalQuerySchema = z
  .object({
    sign: z.optional(z.pipe(z.coerce.number(SIGN_RULE), signSchema)),
    period: periodSchema,
    key: z.string(KEY_RULE),
    ahead: z.optional(z.pipe(z.coerce.number(AHEAD_RULE), z.int(AHEAD_RULE).check(z.gte(0, AHEAD_RULE)))),
  })
  .check(
    z.refine(({ period, key }) => KEY_FORMS[period].test(key), { path: ['key'], error: KEY_RULE }),
    z.refine(({ sign, period, ahead = 0 }) => ahead <= (sign ? 0 : MOST_AHEAD[period]), {
      path: ['ahead'],
      error: AHEAD_RULE,
    }),
  );

const wordsSchema = z.object({ ne: z.string(), en: z.string() });

/** A composed reading in parts. Without `astrology`, the whole text gives the reasons. */
const outlineSchema = z.object({
  rating: z.int().check(z.gte(1), z.lte(TOP_RATING)),
  lines: z.object({ work: wordsSchema, money: wordsSchema, family: wordsSchema, health: wordsSchema }),
  colour: z.extend(wordsSchema, { hex: z.string().check(z.regex(/^#[\da-f]{6}$/)) }),
  number: z.int(),
  astrology: z.optional(wordsSchema),
});

/** The answer for one sign. An astrologer's own text has no outline, which might contradict it. */
export const rashifalSchema = z.object({
  sign: signSchema,
  period: periodSchema,
  periodKey: z.string(),
  textNe: z.string().check(z.minLength(1)),
  textEn: z.string().check(z.minLength(1)),
  outline: z.optional(outlineSchema),
});

/** The answer without `sign`: all twelve, from Mesha to Mina, then twelve for each period ahead. */
export const rashifalSetSchema = z.array(rashifalSchema).check(
  z.minLength(12),
  z.refine((texts) => texts.length % 12 === 0 && texts.every(({ sign }, index) => sign === (index % 12) + 1)),
);

export type Outline = z.infer<typeof outlineSchema>;
export type RashifalQuery = z.infer<typeof rashifalQuerySchema>;
export type Rashifal = z.infer<typeof rashifalSchema>;
