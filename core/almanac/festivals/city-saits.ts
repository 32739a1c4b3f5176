import * as z from 'zod/mini';
import { dayNumberSchema } from '../../dates/schemas';
import type { Section } from '../panchanga/section';

/** A festival's day as it was announced for a city abroad, with its sait if that was reported. */
const citySaitsSchema = z.lazy(() =>
  z.array(
    z.object({
      id: z.string(),
      city: z.string(),
      day: dayNumberSchema,
      /** After midnight, on the city's own clock. */
      minute: z.optional(z.int()),
    }),
  ),
);

export type CitySaitsSection = z.infer<typeof citySaitsSchema>;

/** Announcements this close together are for the same year's festival. */
const SAME_YEAR_DAYS = 60;

export const citySaits: Section<CitySaitsSection, Readonly<CitySaitsSection>> = {
  schema: citySaitsSchema,
  open: (stored) => stored,
  // A pack that knows of a year's announcement has the last word on it, so a row that it withdrew stays away.
  fill: (own, bundled) => [
    ...own,
    ...bundled.filter(
      ({ id, day }) => !own.some((each) => each.id === id && Math.abs(each.day - day) <= SAME_YEAR_DAYS),
    ),
  ],
};
