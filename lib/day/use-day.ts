import { use, useMemo } from 'react';
import type { DayNumber } from '@/core/dates/types';
import { dayAt, type Day } from '@/core/day/day';
import { ShownDaysContext } from '@/lib/almanac/use-almanac';

export const useDayContext = () => use(ShownDaysContext)!;

/** The user's view of a day that the pack has. A screen makes one, and hands it to all its parts. */
export function useDay(number: DayNumber): Day {
  const context = useDayContext();
  return useMemo(() => dayAt(context, number), [context, number]);
}
