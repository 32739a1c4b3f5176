import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/shell/Screen';
import { openTab } from '@/components/shell/TabBar';
import { EmptyState } from '@/components/ui/States';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { linkedDay } from '@/lib/day/linked-day';
import { dayStrings } from '@/lib/day/strings';
import { useDay } from '@/lib/day/use-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { DayDetail } from './DayDetail';
import { ShareDayButton } from './ShareDayButton';

function FoundDay({ number }: { number: DayNumber }) {
  const t = useStrings(dayStrings);
  const day = useDay(number);
  return (
    <Screen title={t.title} action={<ShareDayButton day={day} />}>
      <DayDetail day={day} />
    </Screen>
  );
}

export function DayScreen() {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const linked = linkedDay(useAlmanac().calendar, useLocalSearchParams().date);
  if (typeof linked === 'number') return <FoundDay number={linked} />;
  return (
    <Screen title={t.title}>
      <EmptyState
        icon="calendar-outline"
        message={f.problem(linked)}
        action={{ label: t.openCalendar, onPress: () => openTab('/calendar') }}
      />
    </Screen>
  );
}
