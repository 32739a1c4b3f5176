import { View } from 'react-native';
import { RowsCard, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { DayNumber } from '@/core/dates/types';
import { CEREMONY_NAMES } from '@/core/muhurat/names';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { calculatedNote } from '@/lib/muhurat/wording';
import { RemindButton } from './RemindButton';
import { Windows } from './Windows';

/** Day Detail's published muhurats. */
export function DayMuhurats({ day }: { day: DayNumber }) {
  const { screens } = useStrings(commonStrings);
  const f = useFormat();
  const muhurats = useAlmanac().muhurats.on(day);
  if (muhurats.length === 0) return null;
  return (
    <Section title={screens.muhurat}>
      <RowsCard>
        {muhurats.map((muhurat) => (
          <View key={muhurat.id} className="px-4 pb-3 pt-1">
            <View className="-mr-3 flex-row items-center justify-between">
              <Text variant="label" className="shrink">
                {f.name(CEREMONY_NAMES[muhurat.rite])}
              </Text>
              <RemindButton muhurat={muhurat} />
            </View>
            <Windows muhurat={muhurat} />
          </View>
        ))}
      </RowsCard>
      <Text variant="caption" tone="soft">
        {calculatedNote(f)}
      </Text>
    </Section>
  );
}
