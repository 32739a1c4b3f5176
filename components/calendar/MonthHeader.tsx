import { router } from 'expo-router';
import { memo } from 'react';
import { Arrows } from '@/components/shell/Header';
import { IconButton } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Tiles';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { calendarStrings } from '@/lib/calendar/strings';
import { festivalStrings } from '@/lib/festivals/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { MonthTitle } from './MonthTitle';
import { useMonthActions, useShown } from './ShownMonth';

interface ButtonsProps {
  holdsToday: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
}

const Buttons = memo(function Buttons({ holdsToday, hasPrevious, hasNext }: ButtonsProps) {
  const t = useStrings(calendarStrings);
  const { today } = useStrings(commonStrings);
  const { search } = useStrings(festivalStrings);
  const { show, step } = useMonthActions();
  return (
    <View className="ml-auto flex-row items-center">
      {!holdsToday && (
        <Touch
          aria-label={`${today}, ${t.goToToday}`}
          onPress={show}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          <Pill label={today} />
        </Touch>
      )}
      <Arrows
        plain
        previous={{ label: t.previousMonth, disabled: !hasPrevious, onPress: () => step(-1) }}
        next={{ label: t.nextMonth, disabled: !hasNext, onPress: () => step(1) }}
      />
      <IconButton label={search} icon="search-outline" onPress={() => router.navigate('/festivals')} />
    </View>
  );
});

function ShownButtons() {
  const { holdsToday, hasPrevious, hasNext } = useShown();
  return <Buttons holdsToday={holdsToday} hasPrevious={hasPrevious} hasNext={hasNext} />;
}

/** The month's name, Today, the arrows and search. Under large text the buttons move below the name. */
export function MonthHeader({ level }: { level: 1 | 2 }) {
  return (
    <View className="shrink grow flex-row flex-wrap items-center">
      <View role="heading" aria-level={level} aria-live="polite" className="min-w-[7.5rem] flex-1 pl-2.5">
        <MonthTitle />
      </View>
      <ShownButtons />
    </View>
  );
}
