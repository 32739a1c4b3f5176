import { router } from 'expo-router';
import type { FestivalDay } from '@/core/almanac/festivals/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';

export function useOpenFestival() {
  const { calendar } = useAlmanac();
  return ({ festival, day }: FestivalDay) =>
    router.navigate(`/festival/${festival.id}?year=${calendar.toBs(day).year}`);
}
