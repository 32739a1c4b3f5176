import { View } from 'react-native';
import { nextKeptWhere } from '@/core/day/kept';
import { useDayContext } from '@/lib/day/use-day';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useToday } from '@/lib/time/use-time';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DateBlock, Pill } from '../ui/Tiles';
import { KeptNotes } from './KeptNotes';
import { useOpenDay } from '@/components/day/use-open-day';

export function NextFestivalCard() {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const today = useToday();
  const openDay = useOpenDay();
  const context = useDayContext();
  // Today's own festival stays while it has a sait or a second day to tell.
  const next = nextKeptWhere(
    context,
    today,
    ({ rank }) => rank === 'major',
    ({ cityDay, sait, differs }) => cityDay > today || (cityDay === today && (differs || sait !== undefined)),
  );
  if (!next) return null;
  const { festival, day, unsettled } = next;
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
      <KeptNotes context={context} kept={next} />
    </Card>
  );
}
