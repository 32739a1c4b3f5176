import { router } from 'expo-router';
import { Art } from '@/components/art/Art';
import { Medallion } from '@/components/art/Motif';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { INKS } from '@/lib/art/drawing/inks';
import { motifOf } from '@/lib/art/festival-motif';
import { kite } from '@/lib/art/festive';
import type { SeasonWords } from '@/lib/calendar/month-seasons';
import { useLayout } from '@/lib/theme/use-theme';

const KITES = {
  width: 48,
  height: 72,
  shapes: [
    ...kite({ x: 14, y: 18, turn: -16, scale: 0.9 }),
    ...kite({ x: 37, y: 36, turn: 18, scale: 0.62 }, { body: INKS.cream, checks: INKS.gold }),
  ],
};

function SeasonCard({ season, alone }: { season: SeasonWords; alone: boolean }) {
  const { id, year, name, dates, mainDay, brief, inCity } = season;
  return (
    <Touch
      onPress={() => router.navigate(`/season/${id}?year=${year}`)}
      className="max-w-full grow basis-[9.5rem] flex-row flex-wrap content-center items-center gap-x-2.5 overflow-hidden rounded-xl border border-hero-line bg-hero-card p-2.5"
    >
      <Medallion name={motifOf(id)} size={alone ? 62 : 46} />
      <View className="min-w-[4.5rem] flex-1 pt-0.5">
        <Text variant="heading" tone="white">
          {name}
        </Text>
        <Text variant="caption" tone="hero-soft">
          {alone ? [dates, mainDay, inCity].filter(Boolean).join('\n') : brief}
        </Text>
      </View>
      {alone && id === 'dashain' && (
        <View className="-mb-2.5 self-end">
          <Art drawing={KITES} />
        </View>
      )}
      {alone && <Icon name="chevron-forward-outline" tone="white" size={16} />}
    </Touch>
  );
}

/** Leads to the pages of the month's seasons, such as Dashain. */
export function SeasonCards({ seasons }: { seasons: readonly SeasonWords[] }) {
  const inRow = useLayout().isTablet ? 3 : 2;
  return (
    <View className="flex-row flex-wrap gap-2">
      {seasons.map((season, place) => (
        // A card that has a row to itself has room to say more.
        <SeasonCard
          key={season.id}
          season={season}
          alone={place % inRow === 0 && place === seasons.length - 1}
        />
      ))}
    </View>
  );
}
