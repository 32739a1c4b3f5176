import { useStore } from 'zustand';
import { clampDay, type DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useRuntime } from '@/lib/runtime/runtime';

/** The civil date in the chosen zone. A wrong clock can put it outside the pack. */
export const useToday = () => useStore(useRuntime().present, (present) => present.today);

export const useZone = () => useStore(useRuntime().present, (present) => present.zone);

/** Redraws its screen each minute. */
export const useNow = () => useStore(useRuntime().present, (present) => present.now);

/** The same if `day` is today. Any other day has no "now", and is not redrawn. */
export const useNowOn = (day: DayNumber) =>
  useStore(useRuntime().present, ({ today, now }) => (today === day ? now : undefined));

/** Today, or the nearest day that the pack covers: where pickers and lists start. */
export function useStartDay() {
  const { calendar } = useAlmanac();
  return clampDay(useToday(), calendar);
}
