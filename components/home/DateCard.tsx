import { Art } from '@/components/art/Art';
import { PresentMoon } from '@/components/day/DayMoon';
import { RunningTithi } from '@/components/day/RunningTithi';
import { useOpenDay } from '@/components/day/use-open-day';
import { Card } from '@/components/ui/Card';
import { LeadingBox } from '@/components/ui/LeadingBox';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { sunArc } from '@/lib/art/sky';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useColours } from '@/lib/theme/use-theme';
import { SunTimes, useSunProgress } from './SunTimes';
import { TodayTithi } from './TodayTithi';

function SmallArc({ day }: { day: Day }) {
  return (
    <View className="flex-1">
      <Art drawing={sunArc(100, 34, useSunProgress(day), useColours().soft)} width="100%" />
    </View>
  );
}

/** Today's dates, tithi and sun, while a festival has the hero. */
export function DateCard({ day }: { day: Day }) {
  const f = useFormat();
  const openDay = useOpenDay();
  const { date, number } = day;
  return (
    <Card className="px-3.5 pb-1.5 pt-2.5" onPress={() => openDay(number)}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="max-w-full">
          <Text variant="title">
            {`${f.month('BS', date.month)} ${f.number(date.day)} `}
            <Text variant="caption" tone="soft">
              {f.number(date.year)}
            </Text>
          </Text>
          <Text variant="caption" tone="soft">{`${f.weekdayShort(number)}, ${f.ad(number)}`}</Text>
        </View>
        <View className="max-w-full grow basis-[8.5rem] flex-row items-center gap-2">
          <TodayTithi day={day} />
          <LeadingBox round ground="night" size={32}>
            <PresentMoon day={day} size={24} />
          </LeadingBox>
        </View>
      </View>
      <RunningTithi day={day} tone="brand" className="pt-1 text-right" />
      <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-1">
        <SunTimes day={day}>
          <SmallArc day={day} />
        </SunTimes>
      </View>
    </Card>
  );
}
