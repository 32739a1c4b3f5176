import { router } from 'expo-router';
import { isoDate } from '@/core/dates/iso';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';

export function useOpenDay() {
  const { calendar } = useAlmanac();
  return (day: DayNumber) => router.navigate(`/day/${isoDate(calendar.toBs(day))}`);
}
