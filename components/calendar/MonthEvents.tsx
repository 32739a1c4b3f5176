import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { SectionHeading } from '@/components/ui/Card';
import { DRAWS_LISTS_WHOLE } from '@/components/ui/first-screenful';
import { View } from '@/components/ui/View';
import type { DayNumber } from '@/core/dates/types';
import { holidayCount, listedDays } from '@/lib/calendar/month-list';
import type { MonthModel } from '@/lib/calendar/month-model';
import { seasonsOf } from '@/lib/calendar/month-seasons';
import { calendarStrings } from '@/lib/calendar/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import type { GridStyles } from './grid/styles';
import { MonthList } from './MonthList';
import { SeasonCards } from './SeasonCards';
import { useShown } from './ShownMonth';
import { ViewChoices } from './ViewChoices';

interface EventsProps {
  model: MonthModel;
  eclipses: ReadonlyMap<DayNumber, string>;
  styles: GridStyles;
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

/** The least heights of the season cards, and of all but them and the weeks that lies above the list. */
const LEAST = { seasons: 80, rest: 200 };

const Events = memo(function Events({ model, eclipses, styles, onPress }: EventsProps) {
  const seasons = seasonsOf(model);
  const { year } = model.cells.at(-1)!.day.date;
  const above = LEAST.rest + model.weeks.length * styles.weekHeight + (seasons.length && LEAST.seasons);
  return (
    <>
      {seasons.length > 0 && <SeasonCards seasons={seasons} />}
      <ViewChoices />
      <Heading count={holidayCount(model)} year={year} />
      <MonthList days={listedDays(model, eclipses)} above={above} onPress={onPress} />
    </>
  );
});

const useShownLater = () => useDeferredValue<ReturnType<typeof useShown> | null>(useShown(), null);

/** A whole list would hold up the grid, so it follows a moment later. */
const useListed = DRAWS_LISTS_WHOLE ? useShownLater : useShown;

/** All that lies under the grid. */
export function MonthEvents({ onPress }: Pick<EventsProps, 'onPress'>) {
  const shown = useListed();
  if (!shown?.model) return null;
  return <Events model={shown.model} eclipses={shown.eclipses} styles={shown.styles} onPress={onPress} />;
}
