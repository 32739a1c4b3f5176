import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { homeStrings } from '@/lib/home/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { MARK } from '@/lib/theme/mark';
import palette from '@/lib/theme/palette.json';

export function Wordmark() {
  const { name } = useStrings(homeStrings);
  return (
    <View className="flex-1 flex-row items-center justify-center gap-2.5">
      <Svg aria-hidden width={38} height={38} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={palette.light.brand} />
        <Path d={MARK.sun + MARK.bowl} fill={palette.fixed.gold} />
        <Path
          d={MARK.water}
          fill="none"
          stroke={palette.light.page}
          strokeWidth={MARK.waterWidth}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="title" level={1}>
        <Text variant="title" tone="brand">
          {name[0]}
        </Text>
        {name[1]}
      </Text>
    </View>
  );
}
