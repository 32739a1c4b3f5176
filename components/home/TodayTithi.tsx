import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { tithiEndLines, tithiTitle } from '@/lib/day/words/tithi-lines';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useNow } from '@/lib/time/use-time';

/** The day's own tithi, as a patro prints it, with its end. */
export function TodayTithi({ day, onHero }: { day: Day; onHero?: boolean }) {
  const f = useFormat();
  const now = useNow();
  return (
    <View className="shrink grow basis-[7.5rem]">
      <Text variant="row" tone={onHero ? 'white' : 'ink'} className="text-right">
        {tithiTitle(day, f)}
      </Text>
      <Text variant="caption" tone={onHero ? 'hero-soft' : 'soft'} className="text-right">
        {tithiEndLines(day, f, now).join(', ')}
      </Text>
    </View>
  );
}
