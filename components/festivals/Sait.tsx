import { View } from 'react-native';
import type { DayNumber, Instant } from '@/core/dates/types';
import { isNepalZone, NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Text } from '../ui/Text';
import { Pill } from '../ui/Tiles';

/** Nepal's announced moment, on the user's clock. */
export function Sait({ at, day }: { at: Instant; day: DayNumber }) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  return (
    <View className="items-start gap-1">
      <Pill icon="time-outline" label={t.sait(f.time(at, day), f.zoneLabel)} />
      <Text variant="caption" tone="soft">
        {isNepalZone(f.zone) ? t.saitInNepal : t.saitAbroad(f.clock(wallClock(at, NEPAL_ZONE).minute))}
      </Text>
    </View>
  );
}
