import * as z from 'zod/mini';

/** The bounds keep every price in plain decimal notation, which a JSON number carries exactly. */
const priceSchema = z.number().check(z.gte(0.0001, 'is under 0.0001'), z.lte(1e6, 'is over a million'));

/** `buy` and `sell` are rupees for `unit` of the currency. */
export const rateSchema = z
  .object({
    currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
    unit: z.int('is not a whole number').check(z.positive()),
    buy: priceSchema,
    sell: priceSchema,
  })
  .check(z.refine(({ buy, sell }) => buy <= sell, { path: ['buy'], error: 'is above the selling rate' }));

/** One day's rates. `publishedOn` is the AD day on which the rates apply. */
export const rateTableSchema = z.object({
  publishedOn: z.iso.date(),
  rates: z.array(rateSchema).check(
    z.minLength(1),
    z.refine((rates) => new Set(rates.map((rate) => rate.currency)).size === rates.length),
  ),
});

/** The answer to `GET /forex`. `previous` is the last table published before it. */
export const latestRatesSchema = z.extend(rateTableSchema, { previous: z.optional(rateTableSchema) });

const CODE_RULE = 'must be a three-letter code, such as USD';
const DAY_RULE = 'must be an AD day from 2000 on, such as 2026-04-01';

/** The query of `GET /forex/history`. */
export const historyQuerySchema = z.object({
  currency: z.string(CODE_RULE).check(z.regex(/^[a-z]{3}$/i, CODE_RULE), z.toUpperCase()),
  to: z.optional(z.iso.date(DAY_RULE).check(z.startsWith('2', DAY_RULE))),
});

/** A year of one currency's published days, oldest first, all for the same `unit`. */
export const rateHistorySchema = z.object({
  currency: rateSchema.shape.currency,
  unit: rateSchema.shape.unit,
  days: z.array(z.object({ publishedOn: z.iso.date(), buy: priceSchema, sell: priceSchema })).check(
    z.minLength(1),
    z.refine((days) =>
      days.every((day, index) => index === 0 || days[index - 1]!.publishedOn < day.publishedOn),
    ),
  ),
});

export type LatestRates = z.infer<typeof latestRatesSchema>;
export type RateHistory = z.infer<typeof rateHistorySchema>;
export type Rate = z.infer<typeof rateSchema>;
export type RateTable = z.infer<typeof rateTableSchema>;
