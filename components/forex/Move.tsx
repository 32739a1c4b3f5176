import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { signedPrice } from '@/lib/forex/words';
import { useFormat } from '@/lib/i18n/use-i18n';

/** A rise or fall in rupees. The sign and the arrow say which, so colour is never alone. */
export function Move({ by }: { by: number }) {
  const f = useFormat();
  const tone = by > 0 ? 'brand' : by < 0 ? 'red' : 'soft';
  return (
    <View className="flex-row items-center gap-0.5">
      {by !== 0 && <Icon name={by > 0 ? 'caret-up' : 'caret-down'} tone={tone} size={12} />}
      <Text variant="caption" tone={tone} className="pt-0.5">
        {signedPrice(by, f)}
      </Text>
    </View>
  );
}
