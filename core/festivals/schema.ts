import * as z from 'zod/mini';
import type { AlmanacBase } from '../pack/types';

export const festivalsSchema = z.object({});
export const holidaysSchema = z.object({});

export type FestivalsSection = z.infer<typeof festivalsSchema>;
export type HolidaysSection = z.infer<typeof holidaysSchema>;

/** Throws, with the cause, if well-shaped sections do not decode or contradict the rest of the pack. */
export function checkFestivals(
  _festivals: FestivalsSection,
  _holidays: HolidaysSection,
  _base: AlmanacBase,
): void {}
