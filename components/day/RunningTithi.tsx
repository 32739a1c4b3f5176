import { Text, type TextProps } from '@/components/ui/Text';
import type { Day } from '@/core/day/day';
import { runningTithiLine } from '@/lib/day/words/running';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useNowOn } from '@/lib/time/use-time';

/** The tithi that runs now. It shows only on today, while that is not the day's own. */
export function RunningTithi({ day, ...text }: TextProps & { day: Day }) {
  const f = useFormat();
  const now = useNowOn(day.number);
  const running = now && runningTithiLine(day, now, f);
  return running ? (
    <Text variant="link" {...text}>
      {running}
    </Text>
  ) : null;
}
