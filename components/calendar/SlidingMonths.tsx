import { AwaitedYears } from '@/components/packs/AwaitedYears';
import { EmptyState } from '@/components/ui/States';
import { SwipePages } from '@/components/ui/swipe/SwipePages';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { monthAfter, rangeOf } from '@/lib/calendar/months';
import { commonStrings } from '@/lib/i18n/common-strings';
import { isAwaited } from '@/lib/packs/bundled';
import { MonthGrid } from './grid/MonthGrid';
import { useMonthActions, useShown } from './ShownMonth';

export interface SlidingMonthsProps {
  selected?: DayNumber;
  withBadge: boolean;
  onPress(day: DayNumber): void;
}

/** The shown month's grid, with its neighbours a swipe away. */
export function SlidingMonths({ selected, withBadge, onPress }: SlidingMonthsProps) {
  const { month, models, eclipses, hasPrevious, hasNext, styles, f } = useShown();
  const { calendar } = useAlmanac();
  return (
    <SwipePages name="month" hasPrevious={hasPrevious} hasNext={hasNext} onStep={useMonthActions().step}>
      {(offset) => {
        const page = monthAfter(month, offset);
        if (isAwaited(rangeOf(calendar, page))) return <AwaitedYears />;
        const model = models(page);
        return model ? (
          <MonthGrid
            model={model}
            eclipses={offset === 0 && eclipses.size > 0 ? eclipses : undefined}
            selected={selected}
            withBadge={withBadge}
            styles={styles}
            onPress={onPress}
          />
        ) : (
          <EmptyState icon="calendar-outline" message={commonStrings[f.language].yearUnavailable} />
        );
      }}
    </SwipePages>
  );
}
