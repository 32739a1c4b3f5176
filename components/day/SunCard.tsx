import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FactTiles } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { isNepalZone } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { dayStrings } from '@/lib/day/strings';
import { sunWords, type PlaceFacts } from '@/lib/day/words/sun';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

function PlaceColumn({ place, clock, facts }: PlaceFacts) {
  return (
    <View className="min-w-[8rem] flex-1 gap-1.5 rounded-lg bg-well px-3 py-2.5">
      <View className="border-b border-hairline pb-1.5">
        <Text variant="row" tone="brand">
          {place}
        </Text>
        <Text variant="caption" tone="soft">
          {clock}
        </Text>
      </View>
      {facts
        .filter(({ kind }) => kind !== 'rahuKaal')
        .map(({ kind, label, value, hint, inNepal }) => (
          <View key={kind}>
            <Text variant="caption" tone="soft">
              {[label, hint, inNepal].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
    </View>
  );
}

/** At least, with its heading. */
export const SUN_CARD_HEIGHT = 200;

/** Away from Kathmandu: the city's sun, and beside it Kathmandu's on the user's clock. Rahu kaal is in the full patro. */
export function SunCard({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  if (!day.city && isNepalZone(f.zone)) return null;
  return (
    <Section title={t.sunTimes}>
      <Card testID="sun-times" className="p-1.5">
        <FactTiles>
          {sunWords(day, f).map((facts) => (
            <PlaceColumn key={facts.place} {...facts} />
          ))}
        </FactTiles>
      </Card>
    </Section>
  );
}
