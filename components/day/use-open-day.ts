import { router } from 'expo-router';
import { useCallback } from 'react';
import { isoDate } from '@/core/dates/iso';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';

export function useOpenDay() {
  const { calendar } = useAlmanac();
  return useCallback((day: DayNumber) => router.navigate(`/day/${isoDate(calendar.toBs(day))}`), [calendar]);
}
