import { useStore } from 'zustand';
import { DEFAULT_REGION, withScope } from '@/core/almanac/festivals/scopes';
import { definePreferences, useRuntime } from '@/lib/runtime/runtime';
import { isString } from '@/lib/runtime/stored-record';

const holidayGroupsOf = definePreferences<{ scopes: readonly string[] }>({
  key: 'holiday-groups',
  version: 1,
  defaults: { scopes: [DEFAULT_REGION] },
  accepts: { scopes: (value) => Array.isArray(value) && value.every(isString) },
});

/** The ids of the region and groups whose holidays the user has off, and a way to switch one. */
export function useHolidayGroups() {
  const { store, loaded, update } = holidayGroupsOf(useRuntime());
  async function choose(id: string, on: boolean) {
    await loaded;
    const { scopes } = store.getState();
    await update({ scopes: on ? withScope(scopes, id) : scopes.filter((other) => other !== id) });
  }
  return { scopes: useStore(store).scopes, choose };
}
