import { useState, type ReactNode } from 'react';
import { useOpenDay } from '@/components/day/use-open-day';
import { LaterPart } from '@/components/shell/LaterPart';
import { Screen } from '@/components/shell/Screen';
import { LastLinkKeeper } from '@/components/tools/last-link';
import { Notice, Skeleton } from '@/components/ui/States';
import { View } from '@/components/ui/View';
import type { DayNumber } from '@/core/dates/types';
import { calendarStrings } from '@/lib/calendar/strings';
import { useChosenMonth } from '@/lib/calendar/use-chosen-month';
import { useLayout } from '@/lib/theme/use-theme';
import { MonthEvents } from './MonthEvents';
import { MonthHeader } from './MonthHeader';
import { MonthCard, useMonthWidth } from './MonthPanel';
import { ShownMonth, useShown } from './ShownMonth';
import { SlidingMonths } from './SlidingMonths';

export function CalendarScreen() {
  const { isTablet } = useLayout();
  return (
    <ChosenMonth>
      <Screen kind="tab" width="full" title={isTablet ? null : <MonthHeader level={1} />}>
        <LastLinkKeeper />
        <BadLinkNotice />
        {isTablet ? <MonthInCard /> : <MonthEdgeToEdge />}
      </Screen>
    </ChosenMonth>
  );
}

function ChosenMonth({ children }: { children: ReactNode }) {
  return (
    <ShownMonth state={useChosenMonth()} width={useMonthWidth()}>
      {children}
    </ShownMonth>
  );
}

function BadLinkNotice() {
  const { badLink, f } = useShown();
  return badLink && <Notice message={calendarStrings[f.language].badMonth} />;
}

function MonthEdgeToEdge() {
  const openDay = useOpenDay();
  return (
    <>
      <View className="-mx-4 border-y border-hairline bg-card">
        <SlidingMonths withBadge onPress={openDay} />
      </View>
      <MonthEvents onPress={openDay} />
    </>
  );
}

/** On a wide screen the chosen day stands beside the month, and carries the badge. */
function MonthInCard() {
  const { isWide } = useLayout();
  const openDay = useOpenDay();
  const [picked, setPicked] = useState<DayNumber>();
  const cells = useShown().model?.weeks.flatMap((week) => week.cells) ?? [];
  const beside = isWide
    ? (cells.find(({ day }) => day.number === picked) ?? cells.find(({ isToday }) => isToday) ?? cells[0])
        ?.day
    : undefined;
  const choose = isWide ? setPicked : openDay;
  return (
    <View className="flex-row items-start gap-5 pt-4">
      <View className="flex-1 gap-3">
        <MonthCard level={1} withBadge={!isWide} selected={beside?.number} onPress={choose} />
        <MonthEvents onPress={choose} />
      </View>
      {beside && (
        <View className="w-[376px] gap-3">
          <LaterPart meanwhile={<Skeleton blocks={['h-40', 'h-24']} />}>
            {({ DayDetail }) => <DayDetail dated day={beside} />}
          </LaterPart>
        </View>
      )}
    </View>
  );
}
