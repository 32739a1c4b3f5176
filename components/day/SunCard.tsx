import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FactLabel, FactTile, FactTiles } from '@/components/ui/Tiles';
import type { Day } from '@/core/day/day';
import { ownSunWords, sunWords, type PlaceFacts, type SunFact } from '@/lib/day/words/sun';
import { useFormat } from '@/lib/i18n/use-i18n';

const ICONS: Record<SunFact['kind'], IconName> = {
  sunrise: 'sunny-outline',
  sunset: 'moon-outline',
  rahuKaal: 'remove-circle-outline',
  abhijit: 'sparkles-outline',
};

function OnePlace({ place, clock, facts }: PlaceFacts) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{place}</Text>
        <Text variant="caption" tone="soft">
          {clock}
        </Text>
      </View>
      <FactTiles>
        {facts.map(({ kind, hint, inNepal, ...fact }) => (
          <FactTile
            key={kind}
            icon={ICONS[kind]}
            hint={[hint, inNepal].filter(Boolean).join('\n')}
            {...fact}
          />
        ))}
      </FactTiles>
    </View>
  );
}

function PlaceColumn({ place, clock, facts }: PlaceFacts) {
  return (
    <View className="min-w-[8rem] flex-1 gap-2 rounded-lg bg-well px-3 py-2.5">
      <View className="border-b border-hairline pb-1.5">
        <Text variant="label" tone="brand">
          {place}
        </Text>
        <Text variant="caption" tone="soft">
          {clock}
        </Text>
      </View>
      {facts.map(({ kind, label, value, hint }) => (
        <View key={kind}>
          <FactLabel label={label} icon={ICONS[kind]} />
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="heading">{value}</Text>
            {!!hint && (
              <Text variant="caption" tone="soft">
                {hint}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

interface SunCardProps {
  day: Day;
  abhijit?: boolean;
  /** Leaves out Kathmandu's times where the user is elsewhere. */
  ownOnly?: boolean;
  onPress?: () => void;
}

/** Sunrise, sunset and Rahu kaal in Kathmandu, and beside them the user's city's. */
export function SunCard({ day, abhijit, ownOnly, onPress }: SunCardProps) {
  const f = useFormat();
  const places = ownOnly ? [ownSunWords(day, f)] : sunWords(day, f);
  const Place = places.length > 1 ? PlaceColumn : OnePlace;
  return (
    <Card onPress={onPress} className={places.length > 1 ? 'flex-row flex-wrap gap-2 p-3' : undefined}>
      {places.map(({ facts, ...names }) => (
        <Place
          key={names.place}
          {...names}
          facts={facts.filter(({ kind }) => abhijit || kind !== 'abhijit')}
        />
      ))}
    </Card>
  );
}
