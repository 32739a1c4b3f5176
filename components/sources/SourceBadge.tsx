import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';
import { cautionOf, standingOf } from '@/lib/sources/status-text';

/** Says how far a year can be trusted, and opens the page on sources. */
export const SourceBadge = memo(function SourceBadge({ year }: { year: number }) {
  const f = useFormat();
  const status = useAlmanac().status(year);
  const caution = cautionOf(status, f);
  const tone = status.approval ? 'brand' : 'soft';
  return (
    <Touch
      role="link"
      onPress={() => router.navigate('/sources')}
      className="min-h-11 flex-row items-center gap-2"
    >
      <Icon name={status.approval ? 'ribbon-outline' : 'information-circle-outline'} tone={tone} />
      <View className="flex-1">
        <Text variant="caption" tone={tone}>
          {standingOf(status, f)}
        </Text>
        {caution && (
          <Text variant="caption" tone="soft">
            {caution}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward-outline" tone="soft" size={16} />
    </Touch>
  );
});
