import * as z from 'zod/mini';
import { DAY_PARTS } from './observance';

const upTo = (most: number) => z.int().check(z.gte(1), z.lte(most));

/** When a festival or a holiday falls. The builder's tables spell each as a phrase. */
export const ruleSchema = z.lazy(() =>
  z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('tithi'),
      /** An amanta month, every month, or adhik months alone. */
      month: z.union([upTo(12), z.enum(['every', 'adhik'])]),
      tithi: upTo(30),
      part: z.enum(DAY_PARTS),
      /** When the tithi touches the deciding part on two days, take the second. */
      laterDay: z.optional(z.boolean()),
      /** In a year with an adhik month of this name, do not wait for the regular one. */
      adhikFirst: z.optional(z.boolean()),
    }),
    z.object({ kind: z.literal('date'), era: z.enum(['BS', 'AD']), month: upTo(12), day: upTo(31) }),
    /** The last day, up to a BS date, that keeps this tithi of either fortnight. */
    z.object({
      kind: z.literal('last-tithi'),
      tithi: upTo(15),
      part: z.enum(DAY_PARTS),
      month: upTo(12),
      day: upTo(29),
    }),
    z.object({ kind: z.literal('relative'), to: z.string(), days: z.int() }),
    z.object({ kind: z.literal('vaishnava'), to: z.string() }),
    z.object({ kind: z.literal('easter') }),
    z.object({ kind: z.literal('announced') }),
  ]),
);

export type Rule = z.infer<typeof ruleSchema>;
export type TithiRule = Extract<Rule, { kind: 'tithi' }>;
