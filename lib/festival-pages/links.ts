import { router, useLocalSearchParams } from 'expo-router';
import { toLatinDigits } from '@/core/text/digits';

/** The BS year that the link asks for, if any. What is no number gives NaN, which no pack holds. */
export function useLinkedYear(): number | undefined {
  const { year } = useLocalSearchParams();
  return year ? Number(toLatinDigits(`${year}`)) : undefined;
}

/** Without a year, the page shows the present or next turn. */
export const openFestival = (id: string, year?: number) =>
  router.navigate(`/festival/${id}${year === undefined ? '' : `?year=${year}`}`);

export const openGreeting = (id: string, year: number) =>
  router.navigate(`/greetings?festival=${id}&year=${year}`);
