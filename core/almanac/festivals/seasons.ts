import * as z from 'zod/mini';
import { fillList, type Section } from '../panchanga/section';
import { bilingual } from './schema';

/** Festivals that are kept as one run of days, such as Dashain. */
const seasonsSchema = z.lazy(() =>
  z.array(
    z.object({
      id: z.string(),
      name: bilingual,
      /** The festival of its main day, and the word by which people ask for that day: "Tika". */
      main: z.string(),
      mainName: bilingual,
      /** In order. */
      days: z.array(
        z.object({
          festival: z.string(),
          /** What is done, in a few words. */
          words: bilingual,
          /** The same for any days between this festival and the next. */
          afterwards: z.optional(bilingual),
        }),
      ),
    }),
  ),
);

export type SeasonsSection = z.infer<typeof seasonsSchema>;
export type FestivalSeason = SeasonsSection[number];

export const seasons: Section<SeasonsSection, readonly FestivalSeason[]> = {
  schema: seasonsSchema,
  check(stored) {
    const odd = stored.find(({ main, days }) => !days.some(({ festival }) => festival === main));
    if (odd) throw new Error(`The main day of ${odd.id} is not one of its days.`);
  },
  open: (stored) => stored,
  fill: fillList,
};
