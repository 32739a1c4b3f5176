import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ShownDaysContext } from '@/lib/almanac/use-almanac';
import { useRuntime } from '@/lib/runtime/runtime';
import { dayContextOf } from './context';

/** Watches the pack, the city and the office, once, for all the views that read them. */
export function DaysProvider({ children }: { children: ReactNode }) {
  return <ShownDaysContext value={useStore(dayContextOf(useRuntime()).store)}>{children}</ShownDaysContext>;
}
