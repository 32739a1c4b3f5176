import * as z from 'zod/mini';
import { dayNumberSchema } from '../../dates/schemas';
import { ruleSchema } from '../observance/rule';
import { FESTIVAL_RANKS, FESTIVAL_SERIES } from './types';

const filled = z.string().check(z.minLength(1));
export const bilingual = z.object({ ne: filled, en: filled });

export const festivalsSchema = z.lazy(() =>
  z.object({
    /** Highest rank first. */
    list: z.array(
      z.object({
        id: filled,
        name: bilingual,
        shortName: z.optional(bilingual),
        rank: z.enum(FESTIVAL_RANKS),
        about: z.optional(bilingual),
        alsoCalled: z.optional(z.array(filled)),
        series: z.optional(z.enum(FESTIVAL_SERIES)),
        vaishnavaOf: z.optional(filled),
        dating: z.optional(z.enum(['lunar', 'announced'])),
        rule: z.optional(ruleSchema),
        nepalOnly: z.optional(z.boolean()),
        hasSait: z.optional(z.boolean()),
      }),
    ),
    /** A column for every year; see `columns.ts`. */
    years: z.array(z.string()),
    saits: z.array(z.object({ id: filled, day: dayNumberSchema, minute: z.int() })),
    unsettled: z.array(z.object({ from: dayNumberSchema, to: dayNumberSchema })),
  }),
);

export const holidaysSchema = z.lazy(() =>
  z.object({
    scopes: z.array(z.object({ id: filled, name: bilingual, province: z.optional(filled) })),
    list: z.array(z.object({ id: filled, name: bilingual, scope: filled, festivalId: z.optional(filled) })),
    /** From the first notice on; a year without a source has none. `days` is a column. */
    years: z.array(z.object({ year: z.int(), source: z.optional(bilingual), days: z.string() })),
    /** In order. Each holds until the next. */
    weekends: z.array(
      z.object({ from: dayNumberSchema, weekdays: z.array(z.int().check(z.gte(0), z.lte(6))) }),
    ),
  }),
);

export type FestivalsSection = Omit<z.infer<typeof festivalsSchema>, 'years'> & {
  /** Not always an array: a section filled from two packs makes each column when asked. */
  years: Pick<string[], 'at' | 'length'>;
};
export type HolidaysSection = z.infer<typeof holidaysSchema>;
