import * as z from 'zod/mini';
import type { AlmanacBase } from '../panchanga/types';
import { openFestivals, openHolidays } from './open';
import { FESTIVAL_RANKS, FESTIVAL_SERIES } from './types';

const filled = z.string().check(z.minLength(1));
const bilingual = z.object({ ne: filled, en: filled });

export const festivalsSchema = z.object({
  /** Highest rank first. */
  list: z.array(
    z.object({
      id: filled,
      name: bilingual,
      rank: z.enum(FESTIVAL_RANKS),
      about: z.optional(bilingual),
      alsoCalled: z.optional(z.array(filled)),
      series: z.optional(z.enum(FESTIVAL_SERIES)),
      vaishnavaOf: z.optional(filled),
      dating: z.optional(z.enum(['lunar', 'announced'])),
    }),
  ),
  /** A column for every year, of pairs: days since the entry before (or the new year), and a place in `list`. */
  years: z.array(z.string()),
  saits: z.array(z.object({ id: filled, day: z.int(), minute: z.int() })),
  unsettled: z.array(z.object({ from: z.int(), to: z.int() })),
});

export const holidaysSchema = z.object({
  scopes: z.array(z.object({ id: filled, name: bilingual })),
  list: z.array(z.object({ id: filled, name: bilingual, scope: filled, festivalId: z.optional(filled) })),
  /**
   * From the first notice on; a year without a source has none. `days` is a column of triples: the day of
   * the year from 1 (0 when undated), a place in `list`, and a place in `HOLIDAY_BASES`.
   */
  years: z.array(z.object({ year: z.int(), source: z.optional(bilingual), days: z.string() })),
  /** In order. Each holds until the next. */
  weekends: z.array(z.object({ from: z.int(), weekdays: z.array(z.int().check(z.gte(0), z.lte(6))) })),
});

export type FestivalsSection = z.infer<typeof festivalsSchema>;
export type HolidaysSection = z.infer<typeof holidaysSchema>;

const rises = (values: readonly number[]) => values.every((value, at) => at === 0 || value > values[at - 1]!);

/** Throws, with the cause, if well-shaped sections do not decode or contradict the rest of the pack. */
export function checkFestivals(
  festivals: FestivalsSection,
  holidays: HolidaysSection,
  base: AlmanacBase,
): void {
  const { firstYear, lastYear } = base.calendar;
  if (festivals.years.length !== lastYear - firstYear + 1) throw new Error('Some years have no festivals.');
  if (new Set(festivals.list.map(({ id }) => id)).size < festivals.list.length)
    throw new Error('Two festivals share an id.');
  if (!rises(holidays.years.map(({ year }) => year)) || !rises(holidays.weekends.map(({ from }) => from)))
    throw new Error('The holiday years or the weekends are out of order.');
  const festivalDays = openFestivals(festivals, base);
  const daysOff = openHolidays(holidays, base);
  for (let year = firstYear; year <= lastYear; year++) {
    const { firstDay, lastDay } = base.calendar.year(year);
    const inYear = (day = firstDay) => day >= firstDay && day <= lastDay;
    if (!festivalDays.inYear(year).every(({ festival, day }) => festival && inYear(day)))
      throw new Error(`The festivals of ${year} do not fit their list or the year.`);
    if (!daysOff.inYear(year).every(({ scope, basis, day }) => scope && basis && inYear(day)))
      throw new Error(`The holidays of ${year} do not fit their list or the year.`);
  }
}
