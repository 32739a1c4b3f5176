import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DayNumber } from '@/core/dates/types';
import { dayAt, type Day } from '@/core/day/day';
import { useRuntime } from '@/lib/runtime/runtime';
import { dayContextOf } from './context';

export const useDayContext = () => useStore(dayContextOf(useRuntime()).store);

/** The user's view of a day that the pack has. A screen makes one, and hands it to all its parts. */
export function useDay(number: DayNumber): Day {
  const context = useDayContext();
  return useMemo(() => dayAt(context, number), [context, number]);
}
