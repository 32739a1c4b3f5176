import { View } from 'react-native';
import { RowsCard, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { Day } from '@/core/day/day';
import { muhuratsOf } from '@/core/day/muhurats';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { calculatedNote } from '@/lib/muhurat/wording';
import { RemindButton } from './RemindButton';
import { Windows } from './Windows';

/** Day Detail's muhurats. A possible day keeps its label. */
export function DayMuhurats({ day }: { day: Day }) {
  const t = useStrings(muhuratStrings);
  const { screens } = useStrings(commonStrings);
  const f = useFormat();
  const muhurats = muhuratsOf(day);
  if (muhurats.length === 0) return null;
  return (
    <Section title={screens.muhurat}>
      <RowsCard>
        {muhurats.map((muhurat) => (
          <View key={muhurat.id} className="px-4 pb-3 pt-1">
            <View className="-mr-3 flex-row items-center justify-between">
              <View className="shrink flex-row flex-wrap items-center gap-x-2">
                <Text variant="label">{f.name(CEREMONY_NAMES[muhurat.rite])}</Text>
                {muhurat.standing === 'possible' && (
                  <View>
                    <Pill tone="saffron" label={t.possibleDay} />
                  </View>
                )}
              </View>
              <RemindButton muhurat={muhurat} />
            </View>
            <Windows muhurat={muhurat} />
          </View>
        ))}
      </RowsCard>
      <Text variant="caption" tone="soft">
        {muhurats.some(({ standing }) => standing === 'possible') && `${t.possibleDayNote} `}
        {calculatedNote(f)}
      </Text>
    </Section>
  );
}
