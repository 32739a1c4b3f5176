import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { SectionHeading } from '@/components/ui/Card';
import { View } from '@/components/ui/View';
import type { DayNumber } from '@/core/dates/types';
import { holidayCount, listedDays } from '@/lib/calendar/month-list';
import type { MonthModel } from '@/lib/calendar/month-model';
import { seasonsOf } from '@/lib/calendar/month-seasons';
import { calendarStrings } from '@/lib/calendar/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { MonthList } from './MonthList';
import { SeasonCards } from './SeasonCards';
import { useShown } from './ShownMonth';
import { ViewChoices } from './ViewChoices';

interface EventsProps {
  model?: MonthModel;
  eclipses?: ReadonlyMap<DayNumber, string>;
  onPress(day: DayNumber): void;
}

const Heading = memo(function Heading({ count, year }: { count?: string; year: number }) {
  const link = count ? { label: count, onPress: () => router.navigate(`/holidays?year=${year}`) } : undefined;
  return (
    <View className="-my-2.5">
      <SectionHeading title={useStrings(calendarStrings).thisMonth} link={link} />
    </View>
  );
});

const Events = memo(function Events({ model, eclipses, onPress }: EventsProps) {
  if (!model || !eclipses) return null;
  const seasons = seasonsOf(model);
  const { year } = model.cells.at(-1)!.day.date;
  return (
    <>
      {seasons.length > 0 && <SeasonCards seasons={seasons} />}
      <ViewChoices />
      <Heading count={holidayCount(model)} year={year} />
      <MonthList days={listedDays(model, eclipses)} weekCount={model.weeks.length} onPress={onPress} />
    </>
  );
});

/** All that lies under the grid. The grid is drawn first, and this follows a moment later. */
export function MonthEvents({ onPress }: Pick<EventsProps, 'onPress'>) {
  const shown = useDeferredValue<Omit<EventsProps, 'onPress'>>(useShown(), {});
  return <Events model={shown.model} eclipses={shown.eclipses} onPress={onPress} />;
}
