import * as z from 'zod/mini';
import { checkFestivals, festivalsSchema, holidaysSchema } from '../festivals/schema';
import { checkMuhurats, muhuratsSchema } from '../muhurat/schema';
import { checkYears } from './check-years';
import { METHODS, MONTH_STATUSES, PANCHANGA_STATUSES } from './format';
import { openPack, readingPack } from './open';
import type { Almanac } from './types';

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

/** Fields that it does not name are let through, so that a later pack can add some. */
const packSchema = z.object({
  format: z.int(),
  version: z.int().check(z.positive()),
  adStart: z.iso.date(),
  years: z.array(yearSchema).check(z.minLength(1)),
  festivals: festivalsSchema,
  holidays: holidaysSchema,
  muhurats: muhuratsSchema,
});

export type PackYear = z.infer<typeof yearSchema>;
export type Pack = z.infer<typeof packSchema>;

/**
 * Opens a pack from outside, after checking its shape, that every column decodes and that they agree.
 * It reads every year, so it is for a download and not for start-up. Refusals are `PackError`s.
 */
export function validatePack(json: unknown): Almanac {
  return readingPack(json, (pack) => {
    const issue = packSchema.safeParse(pack).error?.issues[0];
    if (issue) throw new Error(`${issue.path.join('.')} is missing or malformed.`);
    const almanac = openPack(pack);
    checkYears(pack.years, almanac.calendar);
    checkFestivals(pack.festivals, pack.holidays, almanac);
    checkMuhurats(pack.muhurats, almanac);
    return almanac;
  });
}
