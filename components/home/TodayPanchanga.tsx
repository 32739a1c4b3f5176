import { router } from 'expo-router';
import { PlaceButton } from '@/components/places/PlaceButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FactTile, FactTiles } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { citySun, kathmanduSun } from '@/core/day/sun';
import { dayStrings } from '@/lib/day/strings';
import { tileWords } from '@/lib/day/words/running';
import { ownSunWords } from '@/lib/day/words/sun';
import { homeStrings } from '@/lib/home/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useNow } from '@/lib/time/use-time';

function RahuKaalTile({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const now = useNow();
  const { rahuKaal } = citySun(day) ?? kathmanduSun(day);
  const { label, value, hint } = ownSunWords(day, useFormat()).facts.find(({ kind }) => kind === 'rahuKaal')!;
  const isNow = rahuKaal && now >= rahuKaal.start && now < rahuKaal.end;
  return <FactTile label={label} value={value} hint={isNow ? t.now : hint} />;
}

/** A wide Home has room for the other elements. It has no header, so the place is named here. */
export function TodayPanchanga({ day }: { day: Day }) {
  const t = useStrings(homeStrings);
  const f = useFormat();
  const now = useNow();
  return (
    <View className="-mt-2">
      <View className="-mr-2 flex-row flex-wrap items-center justify-between pl-0.5">
        <Text variant="heading" level={1} className="pt-0.5">
          {t.panchanga}
        </Text>
        <PlaceButton />
      </View>
      <Card className="p-1.5" onPress={() => router.navigate('/panchanga')}>
        <FactTiles>
          {(['nakshatra', 'yoga', 'karana'] as const).map((series) => {
            const { label, value, details } = tileWords(day, series, f, now);
            return <FactTile key={series} label={label} value={value} hint={details?.join('\n')} />;
          })}
          <RahuKaalTile day={day} />
        </FactTiles>
      </Card>
    </View>
  );
}
