import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/shell/Screen';
import { openTab } from '@/components/shell/TabBar';
import { EmptyState } from '@/components/ui/States';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { linkedDay } from '@/lib/day/linked-day';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { DayDetail } from './DayDetail';
import { DayPages, useDaySteps } from './DayPages';

function FoundDay({ number }: { number: DayNumber }) {
  const f = useFormat();
  const arrows = useDaySteps(number);
  return (
    <Screen title={f.bs(number)} subtitle={`${f.weekday(number)}, ${f.ad(number)}`} arrows={arrows}>
      <DayPages number={number} Content={DayDetail} />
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
