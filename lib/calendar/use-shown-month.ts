import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { isoMonth } from '@/core/dates/iso';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useStartDay } from '@/lib/time/use-time';
import { addMonths, parseMonth, type YearMonth } from '@/core/dates/months';

/** The month as a link names it, which may be nonsense, and the way to change it. */
type MonthState = [month: unknown, setMonth: (month?: string) => void];

/** In a browser the address holds the month, so that it can be reloaded and shared. */
function useMonthInLink(): MonthState {
  const navigation = useNavigation<{ setParams(params: { month?: string }): void }>();
  return [useLocalSearchParams().month, (month) => navigation.setParams({ month })];
}

/** A phone has no address bar, and changing a link redraws every navigator, so memory holds the month. */
function useMonthInMemory(): MonthState {
  const [linked, setLinked] = useMonthInLink();
  const [month, setMonth] = useKeptState<unknown>('calendar.month');
  // A link's month is taken out of it, so that the same link works a second time.
  useEffect(() => {
    if (linked === undefined) return;
    setMonth(linked);
    setLinked(undefined);
  });
  return [linked ?? month, setMonth];
}

const useChosenMonth = Platform.OS === 'web' ? useMonthInLink : useMonthInMemory;

/** The month last chosen or linked to. Without one it follows today. */
export function useShownMonth() {
  const { calendar } = useAlmanac();
  const current = calendar.toBs(useStartDay());
  const [link, setLink] = useChosenMonth();
  const linked = parseMonth(link);
  const shown: YearMonth = linked ?? current;
  const show = (month?: YearMonth) => setLink(month && isoMonth(month.year, month.month));
  const canStep = (count: number) => {
    const { year } = addMonths(shown, count);
    return year >= calendar.firstYear - 1 && year <= calendar.lastYear + 1;
  };
  return {
    shown,
    badLink: !!link && !linked,
    show,
    canStep,
    step: (count: number) => canStep(count) && show(addMonths(shown, count)),
  };
}
