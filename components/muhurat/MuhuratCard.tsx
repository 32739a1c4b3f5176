import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { FeedingMonth } from '@/core/almanac/muhurat/pasni';
import { nakshatraName } from '@/core/almanac/panchanga/names';
import type { HeldMuhurat } from '@/core/muhurat/held';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { AdDate } from './AdDate';
import { openDayOf } from './open-day';
import { ReasonsSheet } from './ReasonsSheet';
import { RemindButton } from './RemindButton';
import { StarButton } from './StarButton';
import { Windows } from './Windows';

interface MuhuratCardProps {
  muhurat: HeldMuhurat;
  monthOfLife?: FeedingMonth['nth'];
  hasPassed: boolean;
  onShortlisted(): void;
}

/** The date opens the day, and the times open their reasons. */
export function MuhuratCard({ muhurat, monthOfLife, hasPassed, onShortlisted }: MuhuratCardProps) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const [explaining, setExplaining] = useState(false);
  const nakshatras = [...new Set(muhurat.windows.flatMap((window) => window.nakshatras))];
  const details = [nakshatras.map((each) => f.name(nakshatraName(each))).join(', '), hasPassed && t.passed];
  const tag =
    muhurat.ceremony === 'other'
      ? f.name(CEREMONY_NAMES[muhurat.rite])
      : monthOfLife && t.monthsOfLife[monthOfLife];

  return (
    <Card testID="muhurat-card" className="grow p-1.5 pt-0">
      <View className="flex-row items-center">
        <Touch className="flex-1 py-1.5 pl-2" onPress={() => openDayOf(muhurat)}>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="heading">{f.bsShort(muhurat.day)}</Text>
            {!!tag && (
              <Text variant="link" tone="saffron">
                {tag}
              </Text>
            )}
          </View>
          <Text variant="caption" tone="soft">
            <AdDate day={muhurat.day} />
            {details.map((detail) => (detail ? ` · ${detail}` : '')).join('')}
          </Text>
        </Touch>
        <RemindButton muhurat={muhurat} />
        <StarButton muhurat={muhurat} onShortlisted={onShortlisted} />
      </View>
      <Windows muhurat={muhurat} onPress={() => setExplaining(true)} />
      <ReasonsSheet muhurat={muhurat} visible={explaining} onClose={() => setExplaining(false)} />
    </Card>
  );
}
