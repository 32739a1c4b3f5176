import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { DateBlock, Pill } from '@/components/ui/Tiles';
import { Touch } from '@/components/ui/Touch';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { FeedingMonth } from '@/core/almanac/muhurat/pasni';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { setShortlisted, useIsShortlisted } from '@/lib/muhurat/shortlist';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { subjectOf } from '@/lib/muhurat/wording';
import { useRuntime } from '@/lib/runtime/runtime';
import { classes } from '@/lib/theme/classes';
import { RemindButton } from './RemindButton';
import { Windows } from './Windows';

interface MuhuratCardProps {
  muhurat: Muhurat;
  monthOfLife?: FeedingMonth['nth'];
  onShortlisted(): void;
}

/** The whole card opens the day. The star and the bell lie over its corner, since buttons may not nest. */
export const MuhuratCard = memo(function MuhuratCard({
  muhurat,
  monthOfLife,
  onShortlisted,
}: MuhuratCardProps) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const starred = useIsShortlisted(muhurat.id);
  const possible = muhurat.standing === 'possible';
  const tags = [
    possible && t.possibleDay,
    muhurat.ceremony === 'other' && f.name(CEREMONY_NAMES[muhurat.rite]),
    monthOfLife && t.monthsOfLife[monthOfLife],
  ].filter((tag) => typeof tag === 'string');

  const openDay = () => router.navigate(`/day/${muhurat.bsDate}?muhurat=${muhurat.rite}`);

  async function toggleStar() {
    const saved = await setShortlisted(runtime, [muhurat.id], !starred);
    if (saved && !starred) onShortlisted();
  }

  return (
    <Card className={classes('flex-1 p-0', possible && 'border-dashed border-outline')}>
      <Touch className="grow gap-2.5 p-3" onPress={openDay}>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pr-20">
          <DateBlock day={muhurat.day} />
          <View className="min-w-[5.5rem] flex-1">
            <Text variant="label">{f.weekday(muhurat.day)}</Text>
            <Text variant="caption" tone="soft">
              {f.ad(muhurat.day)}
            </Text>
          </View>
        </View>
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {tags.map((tag) => (
              <Pill key={tag} tone="saffron" label={tag} />
            ))}
          </View>
        )}
        <Windows muhurat={muhurat} />
      </Touch>
      <View className="absolute right-1 top-4 flex-row">
        <IconButton
          role="checkbox"
          aria-checked={starred}
          label={`${t.shortlist}: ${subjectOf(muhurat, f)}`}
          icon={starred ? 'star' : 'star-outline'}
          onPress={() => void toggleStar()}
        />
        <RemindButton muhurat={muhurat} />
      </View>
    </Card>
  );
});
