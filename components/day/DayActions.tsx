import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { isoDate } from '@/core/dates/iso';
import type { Day } from '@/core/day/day';
import { dayMessage } from '@/lib/day/message';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useShareText } from '@/lib/sharing/use-sharing';
import { AddReminderButton } from './AddReminderButton';

/** Narrow enough for the three to share one row of a phone. */
const COMPACT = 'grow gap-1 px-1.5';

export function DayActions({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const share = useShareText();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <AddReminderButton day={day} label={t.addReminder} className={COMPACT} />
      <Button
        icon="swap-horizontal-outline"
        label={t.convert}
        className={COMPACT}
        onPress={() => router.navigate(`/converter?date=${isoDate(day.date)}`)}
      />
      <Button
        icon="share-social-outline"
        label={t.share}
        aria-label={t.shareDay}
        className={COMPACT}
        onPress={() => void share(dayMessage(day, f))}
      />
    </View>
  );
}
