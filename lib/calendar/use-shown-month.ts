import { useLayoutEffect, useMemo, useRef } from 'react';
import type { Era } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';
import { useStartDay } from '@/lib/time/use-time';
import { canReach, inOtherEra, linkedMonth, monthAfter, monthHolding, monthLink, type Month } from './months';
import type { MonthState } from './use-chosen-month';

/** These stay the same from month to month, so a button that uses one is not drawn again. */
export interface MonthActions {
  shown(): Month;
  /** Without a month, goes back to following today. */
  show(month?: Month): void;
  step(count: number): void;
  /** Changes calendar, and remembers the choice. */
  turnTo(era: Era): void;
}

/** The month last chosen or linked to. Without one it follows today, in the calendar that the user prefers. */
export function useShownMonth([link, setLink]: MonthState) {
  const { calendar } = useAlmanac();
  const today = useStartDay();
  const preferred = useSetting('monthEra');
  const updateSettings = useUpdateSettings();
  const linked = useMemo(() => linkedMonth(link), [link]);
  const month = useMemo(
    () => linked ?? monthHolding(calendar, preferred, today),
    [calendar, linked, preferred, today],
  );

  const latest = useRef({ month, setLink });
  useLayoutEffect(() => {
    latest.current = { month, setLink };
  });

  const actions = useMemo((): MonthActions => {
    const shown = () => latest.current.month;
    const show = (next?: Month) => latest.current.setLink(next && monthLink(next));
    return {
      shown,
      show,
      step(count) {
        const next = monthAfter(shown(), count);
        if (canReach(calendar, next)) show(next);
      },
      turnTo(era) {
        void updateSettings({ monthEra: era });
        if (era === shown().era) return;
        const next = inOtherEra(calendar, shown(), today);
        show(monthLink(next) === monthLink(monthHolding(calendar, era, today)) ? undefined : next);
      },
    };
  }, [calendar, today, updateSettings]);

  return { month, badLink: !!link && !linked, actions };
}
