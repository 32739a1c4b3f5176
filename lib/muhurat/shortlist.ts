import { useMemo } from 'react';
import { useStore } from 'zustand';
import { fromIsoDate } from '@/core/dates/iso';
import { RITES, type Muhurat } from '@/core/almanac/muhurat/types';
import type { Almanac } from '@/core/almanac/pack/types';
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

export interface ShortlistEntry extends Pick<Muhurat, 'id' | 'day' | 'rite'> {
  /** Missing for a possible day that the published list has since left out. */
  readonly muhurat: Muhurat | undefined;
}

function entryOf({ calendar, muhurats }: Almanac, id: string): ShortlistEntry | undefined {
  const date = fromIsoDate('BS', id.slice(0, 10));
  const day = date && calendar.locate(date);
  const rite = RITES.find((each) => each === id.slice(11));
  return typeof day === 'number' && rite ? { id, day, rite, muhurat: muhurats.find(day, rite) } : undefined;
}

/** In order of date. */
export function useShortlist(): ShortlistEntry[] {
  const almanac = useAlmanac();
  const { ids } = useStore(shortlistOf(useRuntime()).store);
  return useMemo(() => [...ids].sort().flatMap((id) => entryOf(almanac, id) ?? []), [ids, almanac]);
}
