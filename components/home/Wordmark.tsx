import { Mark } from '@/components/art/Mark';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { homeStrings } from '@/lib/home/strings';
import { useStrings } from '@/lib/i18n/use-i18n';

/** The app's name is a logo, so it grows little with the text size. */
export function Wordmark() {
  const { name } = useStrings(homeStrings);
  return (
    <View className="flex-row items-center gap-2.5 pl-2.5">
      <Mark size={30} />
      <Text variant="numeral" level={1}>
        <Text variant="numeral" tone="brand">
          {name[0]}
        </Text>
        {name[1]}
      </Text>
    </View>
  );
}
