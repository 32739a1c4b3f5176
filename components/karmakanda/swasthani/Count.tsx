import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { CHAPTER_COUNT } from '@/core/karmakanda/swasthani-month';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useChaptersRead } from '@/lib/karmakanda/swasthani/progress';
import { swasthaniStrings } from '@/lib/karmakanda/swasthani/strings';

/** How many of the chapters have been read this year. */
export function Count() {
  const t = useStrings(swasthaniStrings);
  const f = useFormat();
  const { read } = useChaptersRead();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      <Text variant="caption" tone="soft" className="pt-0.5">
        {t.count(f.number(read.length), f.number(CHAPTER_COUNT))}
      </Text>
      <View className="min-w-11 flex-1">
        <Meter shape="bar" value={read.length} max={CHAPTER_COUNT} />
      </View>
    </View>
  );
}
