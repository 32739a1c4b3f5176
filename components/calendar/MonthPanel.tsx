import { useWindowDimensions } from 'react-native';
import { useOpenDay } from '@/components/day/use-open-day';
import { useContentStyle } from '@/components/shell/Screen';
import { RAIL_WIDTH } from '@/components/shell/SideRail';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/View';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useLayout } from '@/lib/theme/use-theme';
import { MonthHeader } from './MonthHeader';
import { ShownMonth } from './ShownMonth';
import { SlidingMonths, type SlidingMonthsProps } from './SlidingMonths';

const GUTTERS = 32;

/** On a wide screen a day's column of 376 stands beside the month, 20 away. */
const BESIDE = 396;

/** The grid's width. It is reckoned, since measuring it would draw the month twice. */
export function useMonthWidth(): number {
  const { width } = useWindowDimensions();
  const { isTablet, isWide } = useLayout();
  const widest = Number(useContentStyle('full').maxWidth);
  if (isWide) return Math.min(width - RAIL_WIDTH, widest) - GUTTERS - BESIDE;
  return isTablet ? width - GUTTERS : width;
}

/** The shown month in a card, under its own header. */
export function MonthCard({ level, ...months }: SlidingMonthsProps & { level: 1 | 2 }) {
  return (
    <Card className="overflow-hidden rounded-2xl p-0 pb-1">
      <View className="flex-row px-1.5 pt-3">
        <MonthHeader level={level} />
      </View>
      <SlidingMonths {...months} />
    </Card>
  );
}

/** The month for another screen, such as a wide Home. It turns by itself, and a day opens its page. */
export function MonthPanel({ withBadge = false }: { withBadge?: boolean }) {
  return (
    <ShownMonth state={useKeptState<string>('month-panel.month')} width={useMonthWidth()}>
      <MonthCard level={2} withBadge={withBadge} onPress={useOpenDay()} />
    </ShownMonth>
  );
}
