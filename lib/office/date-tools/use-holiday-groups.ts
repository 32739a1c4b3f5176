import * as z from 'zod/mini';
import { useStore } from 'zustand';
import { DEFAULT_REGION, withScope } from '@/core/almanac/festivals/scopes';
import { useRuntime } from '@/lib/runtime/runtime';
import { defineRecord } from '@/lib/storage/define';
import { withListed } from '@/lib/storage/record';

export const holidayGroupsOf = defineRecord({
  key: 'holiday-groups',
  version: 1,
  schema: z.object({ scopes: z.array(z.string()) }),
  defaults: { scopes: [DEFAULT_REGION] },
  // Joining two lists could name two regions.
  backup: { name: { en: 'Holiday groups', ne: 'बिदा पाउने समूह' }, takenWhole: [['scopes']] },
});

/** The ids of the region and groups whose holidays the user has off, and a way to switch one. */
export function useHolidayGroups() {
  const { store, update } = holidayGroupsOf(useRuntime());
  const choose = (id: string, on: boolean) =>
    update(({ scopes }) => ({ scopes: on ? withScope(scopes, id) : withListed(scopes, [id], false) }));
  return { scopes: useStore(store).scopes, choose };
}
