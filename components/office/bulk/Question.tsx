import { ChoiceChips, type ChoiceProps } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

export function Question<T>(props: ChoiceProps<T> & { fill?: boolean }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{props.label}</Text>
      <ChoiceChips {...props} />
    </View>
  );
}
