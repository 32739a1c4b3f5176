import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Muhurat } from '@/core/muhurat/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { definePreferences, useRuntime, type Runtime } from '@/lib/runtime/runtime';
import { isString } from '@/lib/runtime/stored-record';

/** Only ids are stored, so a shortlisted day follows the pack when its list is published. */
const shortlistOf = definePreferences<{ ids: readonly string[] }>({
  key: 'muhurat-shortlist',
  version: 1,
  defaults: { ids: [] },
  accepts: { ids: (value) => Array.isArray(value) && value.every(isString) },
});

export async function setShortlisted(runtime: Runtime, changed: readonly string[], listed: boolean) {
  const { store, loaded, update } = shortlistOf(runtime);
  await loaded;
  const others = store.getState().ids.filter((id) => !changed.includes(id));
  return update({ ids: listed ? [...others, ...changed] : others });
}

export const useIsShortlisted = (id: string) =>
  useStore(shortlistOf(useRuntime()).store, ({ ids }) => ids.includes(id));

/** In order of date. A possible day that a published list has since left out is no longer among them. */
export function useShortlist(): Muhurat[] {
  const { muhurats } = useAlmanac();
  const { ids } = useStore(shortlistOf(useRuntime()).store);
  return useMemo(
    () => ids.flatMap((id) => muhurats.byId(id) ?? []).sort((a, b) => a.day - b.day),
    [ids, muhurats],
  );
}
