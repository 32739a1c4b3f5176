import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { calendarStrings } from '@/lib/calendar/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';

/** A tear-off calendar leaf that returns to today. */
export function TodayLeaf({ onPress }: { onPress(): void }) {
  const t = useStrings(calendarStrings);
  const { today } = useStrings(commonStrings);
  const f = useFormat();
  const { day } = useAlmanac().calendar.toBs(useStartDay());
  return (
    <Touch
      aria-label={`${today} ${f.number(day)}, ${t.goToToday}`}
      onPress={onPress}
      className="min-h-11 min-w-11 self-center overflow-hidden rounded-lg border border-hairline bg-card"
    >
      <Text variant="cell" tone="on-brand" className="bg-brand px-1 text-center font-semibold">
        {today}
      </Text>
      <Text variant="heading" className="px-1 pt-px text-center">
        {f.number(day)}
      </Text>
    </Touch>
  );
}
