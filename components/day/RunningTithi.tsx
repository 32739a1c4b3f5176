import { Text, type TextProps } from '@/components/ui/Text';
import type { Day } from '@/core/day/day';
import { runningTithiWords } from '@/lib/day/words/running-tithi';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useNow, useToday } from '@/lib/time/use-time';

/** The tithi that runs now. It shows only on today, once the day's own has ended. */
export function RunningTithi({ day, ...text }: TextProps & { day: Day }) {
  const f = useFormat();
  const now = useNow();
  const running = useToday() === day.number && runningTithiWords(day, now, f);
  return running ? (
    <Text variant="link" {...text}>
      {running.line}
    </Text>
  ) : null;
}
