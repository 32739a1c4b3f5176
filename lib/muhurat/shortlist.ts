import { useMemo } from 'react';
import * as z from 'zod/mini';
import { useStore } from 'zustand';
import { fromIsoDate } from '@/core/dates/iso';
import { RITES, type Muhurat } from '@/core/almanac/muhurat/types';
import type { Almanac } from '@/core/almanac/pack/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useRuntime, type Runtime } from '@/lib/runtime/runtime';
import { defineRecord } from '@/lib/storage/define';
import { withListed } from '@/lib/storage/record';

/** Only ids are stored, so a shortlisted day follows the pack when its list is published. */
export const shortlistOf = defineRecord({
  key: 'muhurat-shortlist',
  version: 1,
  schema: z.object({ ids: z.array(z.string()) }),
  defaults: { ids: [] },
  backup: { name: { en: 'Muhurat shortlist', ne: 'रोजेका साइत' } },
});

export const setShortlisted = (runtime: Runtime, changed: readonly string[], listed: boolean) =>
  shortlistOf(runtime).update(({ ids }) => ({ ids: withListed(ids, changed, listed) }));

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
