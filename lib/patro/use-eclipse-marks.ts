import { useDeferredValue, useMemo } from 'react';
import type { DayNumber } from '@/core/dates/types';
import { eclipsesNear, type DayRange } from '@/core/day/eclipses-near';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat } from '@/lib/i18n/use-i18n';
import { usePatro } from './use-patro';

const NONE: ReadonlyMap<DayNumber, string> = new Map();

/** The name of each eclipse that the city sees in some days, by its day. Most months load nothing for it. */
export function useEclipseMarks(days?: DayRange): ReadonlyMap<DayNumber, string> {
  const { firstDay, lastDay } = days ?? {};
  const context = useDayContext();
  const f = useFormat();
  const possible = !!days && eclipsesNear(context, days).some(({ kind }) => kind !== 'penumbral');
  const patro = usePatro(possible).data;
  // New days are drawn first, and their search follows.
  const isDue = useDeferredValue(possible && firstDay) === firstDay;
  return useMemo(() => {
    if (!patro || !isDue || firstDay === undefined || lastDay === undefined) return NONE;
    const seen = patro.eclipsesIn(context, { firstDay, lastDay }).filter((eclipse) => eclipse.seen);
    if (seen.length === 0) return NONE;
    return new Map(seen.map((eclipse) => [eclipse.day, patro.eclipseWords(eclipse, context, f).title]));
  }, [patro, isDue, context, firstDay, lastDay, f]);
}
