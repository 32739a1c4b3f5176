import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { SwipePages } from '@/components/ui/swipe/SwipePages';
import { View } from '@/components/ui/View';
import { isoDate } from '@/core/dates/iso';
import { addDays, type DayNumber } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dayStrings } from '@/lib/day/strings';
import { useDay } from '@/lib/day/use-day';
import { useStrings } from '@/lib/i18n/use-i18n';

/** The arrows of a screen whose link holds its `date`. Steps replace the link, so Back leaves the screen. */
export function useDaySteps(shown: DayNumber) {
  const t = useStrings(dayStrings);
  const { calendar } = useAlmanac();
  const stepTo = (day: DayNumber, label: string) => ({
    label,
    disabled: !calendar.hasDay(day),
    // The muhurat that a link named was the first day's.
    onPress: () => router.setParams({ date: isoDate(calendar.toBs(day)), muhurat: undefined }),
  });
  return { previous: stepTo(addDays(shown, -1), t.previousDay), next: stepTo(addDays(shown, 1), t.nextDay) };
}

interface DayPagesProps {
  number: DayNumber;
  Content: ComponentType<{ day: Day }>;
}

function Page({ number, Content }: DayPagesProps) {
  return (
    <View className="gap-3 px-4">
      <Content day={useDay(number)} />
    </View>
  );
}

/** A day's page, with the days before and after it a swipe away. */
export function DayPages({ number, Content }: DayPagesProps) {
  const { calendar } = useAlmanac();
  const { previous, next } = useDaySteps(number);
  return (
    <View className="-mx-4">
      <SwipePages
        name="day"
        hasPrevious={!previous.disabled}
        hasNext={!next.disabled}
        onStep={(count) => (count < 0 ? previous : next).onPress()}
      >
        {(offset) => {
          const day = addDays(number, offset);
          return calendar.hasDay(day) && <Page number={day} Content={Content} />;
        }}
      </SwipePages>
    </View>
  );
}
