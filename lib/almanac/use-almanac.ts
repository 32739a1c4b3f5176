import { useStore } from 'zustand';
import { useRuntime } from '@/lib/runtime/runtime';

/** The pack in use. Screens redraw when an update replaces it. */
export const useAlmanac = () => useStore(useRuntime().pack, (pack) => pack.almanac);
