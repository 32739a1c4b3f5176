import { View } from '@/components/ui/View';
import { Icon } from '../ui/Icon';

/** Stands where a row's date block would, so that undated rows line up with the rest. */
export function NoDateBlock() {
  return (
    <View className="min-w-[3.5rem] items-center rounded-lg bg-well py-3.5">
      <Icon name="hourglass-outline" tone="soft" />
    </View>
  );
}
