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

/** The answer to `GET /forex`. `publishedOn` is the AD day on which the rates apply. */
export const rateTableSchema = z.object({
  publishedOn: z.iso.date(),
  rates: z.array(rateSchema).check(
    z.minLength(1),
    z.refine((rates) => new Set(rates.map((rate) => rate.currency)).size === rates.length),
  ),
});

export type Rate = z.infer<typeof rateSchema>;
export type RateTable = z.infer<typeof rateTableSchema>;
