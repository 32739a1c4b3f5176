import { Text } from '@/components/ui/Text';
import type { DayNumber } from '@/core/dates/types';
import { isWeeklyDayOff } from '@/core/day/holidays';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat } from '@/lib/i18n/use-i18n';

/** "Sat, 19 Jun 2027", in red on a weekend. */
export function AdDate({ day }: { day: DayNumber }) {
  const f = useFormat();
  const isWeekend = isWeeklyDayOff({ ...useDayContext(), number: day });
  return (
    <Text variant="caption" tone={isWeekend ? 'red' : 'soft'}>
      {f.adLine(day)}
    </Text>
  );
}
