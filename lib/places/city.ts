import * as z from 'zod/mini';
import { useStore } from 'zustand';
import { KATHMANDU_ID } from '@/core/day/sun';
import type { City } from '@/core/places/types';
import { useRuntime } from '@/lib/runtime/runtime';
import { defineRecord } from '@/lib/storage/define';

const bilingual = z.object({ ne: z.string(), en: z.string() });
const degrees = (limit: number) => z.number().check(z.gte(-limit), z.lte(limit));

const citySchema: z.ZodMiniType<City> = z.object({
  id: z.string(),
  name: bilingual,
  region: bilingual,
  zone: z.string(),
  latitude: degrees(90),
  longitude: degrees(180),
});

/** The whole city is stored, so that Home needs no list to show it. Null until the user has chosen. */
export const cityChoiceOf = defineRecord({
  key: 'city',
  version: 1,
  schema: z.object({ city: z.nullable(citySchema) }),
  defaults: { city: null },
  backup: { name: { en: 'City', ne: 'सहर' } },
});

/** The city whose times show beside Kathmandu's, if any. */
export const otherCity = ({ city }: { city: City | null }) =>
  city && city.id !== KATHMANDU_ID ? city : undefined;

export const useCity = () => useStore(cityChoiceOf(useRuntime()).store, otherCity);
