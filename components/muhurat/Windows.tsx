import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import { windowReason } from '@/core/almanac/muhurat/names';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import { useFormat } from '@/lib/i18n/use-i18n';
import { relaxedNote } from '@/lib/muhurat/wording';

/** A day's good times, each with its reason, and any rule that was relaxed to find them. */
export function Windows({ muhurat }: { muhurat: Muhurat }) {
  const f = useFormat();
  const relaxed = relaxedNote(muhurat, f);
  return (
    <View className="gap-2">
      {muhurat.windows.map((window) => (
        <View key={window.start} className="items-start gap-0.5">
          <Pill icon="time-outline" label={f.timeRange(window, muhurat.day)} />
          <Text variant="caption" tone="soft">
            {windowReason(muhurat.rite, window, f.language)}
          </Text>
        </View>
      ))}
      {!!relaxed && (
        <Text variant="caption" tone="saffron">
          {relaxed}
        </Text>
      )}
    </View>
  );
}
