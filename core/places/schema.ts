import * as z from 'zod/mini';
import type { City } from './types';

const bilingual = z.object({ ne: z.string(), en: z.string() });
const degrees = (limit: number) => z.number().check(z.gte(-limit), z.lte(limit));

/** A city as it is stored. */
export const citySchema: z.ZodMiniType<City> = z.object({
  id: z.string(),
  name: bilingual,
  region: bilingual,
  zone: z.string(),
  latitude: degrees(90),
  longitude: degrees(180),
});
