import type { Section } from '../panchanga/section';
import { fillFestivals, fillHolidays } from './fill';
import { openFestivals, openHolidays } from './open';
import { checkFestivals, checkHolidays } from './check';
import { festivalsSchema, holidaysSchema, type FestivalsSection, type HolidaysSection } from './schema';
import type { Festivals, Holidays } from './types';

export const festivals: Section<FestivalsSection, Festivals> = {
  schema: festivalsSchema,
  check: checkFestivals,
  open: openFestivals,
  fill: fillFestivals,
};

export const holidays: Section<HolidaysSection, Holidays> = {
  schema: holidaysSchema,
  check: checkHolidays,
  open: openHolidays,
  fill: fillHolidays,
};
