import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { DayDetail } from '@/components/day/DayDetail';
import { useOpenDay } from '@/components/day/use-open-day';
import { Screen } from '@/components/shell/Screen';
import { SourceBadge } from '@/components/sources/SourceBadge';
import { LastLinkKeeper } from '@/components/tools/last-link';
import { IconButton } from '@/components/ui/Button';
import { EmptyState, Notice } from '@/components/ui/States';
import type { DayNumber } from '@/core/dates/types';
import { monthAt } from '@/core/day/day';
import { calendarStrings } from '@/lib/calendar/strings';
import { useShownMonth } from '@/lib/calendar/use-shown-month';
import { useDayContext } from '@/lib/day/use-day';
import { festivalStrings } from '@/lib/festivals/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useLayout } from '@/lib/theme/use-theme';
import { useToday } from '@/lib/time/use-time';
import { DateBar } from './DateBar';
import { MonthEvents } from './MonthEvents';
import { Legend, MonthGrid } from './MonthGrid';
import { MonthSwipe } from './MonthSwipe';

export function CalendarScreen() {
  const { screens } = useStrings(commonStrings);
  const { search } = useStrings(festivalStrings);
  return (
    <Screen
      kind="tab"
      width="full"
      title={screens.calendar}
      action={
        <IconButton label={search} icon="search-outline" onPress={() => router.navigate('/festivals')} />
      }
    >
      <LastLinkKeeper />
      <Month />
    </Screen>
  );
}

function Month() {
  const t = useStrings(calendarStrings);
  const { yearUnavailable } = useStrings(commonStrings);
  const context = useDayContext();
  const today = useToday();
  const { isWide } = useLayout();
  const openDay = useOpenDay();
  const [picked, setPicked] = useState<DayNumber>();
  const navigation = useShownMonth();
  const { year, month } = navigation.shown;

  const days = useMemo(
    () => (context.almanac.calendar.hasYear(year) ? monthAt(context, { year, month }) : []),
    [context, month, year],
  );
  // The grid is drawn first; the list beneath it follows a moment later.
  const listed = useDeferredValue(days, []);
  const inPane = isWide ? (days.find(({ number }) => number === (picked ?? today)) ?? days[0]) : undefined;
  const choose = isWide ? setPicked : openDay;

  function goToToday() {
    setPicked(undefined);
    navigation.show();
  }

  return (
    <View className="flex-row items-start gap-6">
      <View className="flex-1 gap-3">
        <DateBar {...navigation} onToday={goToToday} />
        {navigation.badLink && <Notice message={t.badMonth} />}
        <MonthSwipe onStep={navigation.step}>
          {days.length > 0 ? (
            <MonthGrid days={days} selected={inPane?.number} onPress={choose} />
          ) : (
            <EmptyState icon="calendar-outline" message={yearUnavailable} />
          )}
        </MonthSwipe>
        {days.length > 0 && (
          <>
            <Legend />
            <SourceBadge year={year} />
            <MonthEvents days={listed} onPress={choose} />
          </>
        )}
      </View>
      {inPane && (
        <View className="w-[360px] gap-3">
          <DayDetail day={inPane} />
        </View>
      )}
    </View>
  );
}
