import { useStore } from 'zustand';
import { KATHMANDU_ID } from '@/core/day/sun';
import type { City } from '@/core/places/types';
import { definePreferences, useRuntime } from '@/lib/runtime/runtime';
import { isString } from '@/lib/runtime/stored-record';

const isWithin = (degrees: unknown, limit: number) =>
  typeof degrees === 'number' && Math.abs(degrees) <= limit;

function isCity(value: unknown): boolean {
  const { id, name, region, zone, latitude, longitude } = (value ?? {}) as Partial<City>;
  const texts = [id, zone, name?.ne, name?.en, region?.ne, region?.en];
  return texts.every(isString) && isWithin(latitude, 90) && isWithin(longitude, 180);
}

/** The whole city is stored, so that Home needs no list to show it. Null until the user has chosen. */
export const cityChoiceOf = definePreferences<{ city: City | null }>({
  key: 'city',
  version: 1,
  defaults: { city: null },
  accepts: { city: isCity },
});

/** The city whose times show beside Kathmandu's, if any. */
export function useCity(): City | undefined {
  return useStore(cityChoiceOf(useRuntime()).store, ({ city }) =>
    city && city.id !== KATHMANDU_ID ? city : undefined,
  );
}
