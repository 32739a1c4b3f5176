import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { isoMonth } from '@/core/dates/iso';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useStartDay } from '@/lib/time/use-time';
import { addMonths, parseMonth, type YearMonth } from '@/core/dates/months';

const LINK_DELAY_MS = 150;

/** Changing a link redraws every navigator, so the grid changes first and the link follows. */
function useMonthLink() {
  const navigation = useNavigation<{ setParams(params: { month: unknown }): void }>();
  const inRoute: unknown = useLocalSearchParams().month;
  const [month, setMonth] = useState(inRoute);
  const [seen, setSeen] = useState(inRoute);
  if (String(seen) !== String(inRoute)) {
    setSeen(inRoute);
    // The tab's own link names no month, and leaves the Calendar where it was.
    if (inRoute !== undefined) setMonth(inRoute);
  }
  useEffect(() => {
    if (month === seen) return;
    const timer = setTimeout(() => navigation.setParams({ month }), LINK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [month, navigation, seen]);
  return [month, setMonth] as const;
}

/** The month last chosen or linked to. Without one it follows today. */
export function useShownMonth() {
  const { calendar } = useAlmanac();
  const current = calendar.toBs(useStartDay());
  const [link, setLink] = useMonthLink();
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
