import { View } from 'react-native';
import { nextMajorFestival } from '@/core/almanac/festivals/next-major';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useToday } from '@/lib/time/use-time';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DateBlock, Pill } from '../ui/Tiles';
import { Sait } from './Sait';
import { useOpenDay } from '@/components/day/use-open-day';

export function NextFestivalCard() {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const today = useToday();
  const openDay = useOpenDay();
  const next = nextMajorFestival(useAlmanac().festivals, today);
  if (!next) return null;
  const { festival, day, sait, unsettled } = next;
  return (
    <Card className="gap-3" onPress={() => openDay(day)}>
      <View className="flex-row flex-wrap items-center gap-3">
        <DateBlock day={day} />
        <View className="min-w-[7.5rem] flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="caption" tone="soft">
              {t.nextFestival}
            </Text>
            <Pill tone="saffron" label={f.daysAway(day - today)} />
          </View>
          <Text variant="heading">{f.name(festival.name)}</Text>
          <Text variant="caption" tone="soft">
            {`${f.weekday(day)}, ${f.ad(day)}${unsettled ? ` · ${t.mayMove}` : ''}`}
          </Text>
        </View>
      </View>
      {sait !== undefined && <Sait at={sait} day={day} />}
    </Card>
  );
}
