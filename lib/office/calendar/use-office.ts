import { useStore } from 'zustand';
import { officeOf } from '@/lib/day/office';
import { useRuntime } from '@/lib/runtime/runtime';

/** The office as it is being edited: the government's, until the user changes something. */
export function useOffice() {
  const { store, update } = officeOf(useRuntime());
  return { office: useStore(store), update };
}
