import { useLocalSearchParams } from 'expo-router';
import { ShareDayButton } from './ShareDayButton';
import { Screen } from '@/components/shell/Screen';
import { openTab } from '@/components/shell/TabBar';
import { EmptyState } from '@/components/ui/States';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { linkedDay } from '@/lib/day/linked-day';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { DayDetail } from './DayDetail';

export function DayScreen() {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const day = linkedDay(useAlmanac().calendar, useLocalSearchParams().date);
  const found = typeof day === 'number';
  return (
    <Screen title={t.title} action={found && <ShareDayButton day={day} />}>
      {found ? (
        <DayDetail day={day} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          message={f.problem(day)}
          action={{ label: t.openCalendar, onPress: () => openTab('/calendar') }}
        />
      )}
    </Screen>
  );
}
