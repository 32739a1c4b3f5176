import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useKeptState } from '@/lib/runtime/use-kept-state';

/** The month as a link names it, which may be nonsense, and the way to change it. */
export type MonthState = [month: unknown, setMonth: (month?: string) => void];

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

/** The month that the Calendar tab was last turned or linked to. */
export const useChosenMonth = Platform.OS === 'web' ? useMonthInLink : useMonthInMemory;
