import { router, useLocalSearchParams } from 'expo-router';
import { isoMonth } from '@/core/dates/iso';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useStartDay } from '@/lib/time/use-time';
import { addMonths, parseMonth, type YearMonth } from './month';

/** The month in the Calendar's link. Without one it follows today. */
export function useShownMonth() {
  const { calendar } = useAlmanac();
  const current = calendar.toBs(useStartDay());
  const link = useLocalSearchParams().month;
  const linked = parseMonth(link);
  const shown: YearMonth = linked ?? current;
  const show = (month?: YearMonth) => router.setParams({ month: month && isoMonth(month.year, month.month) });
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
