import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark } from '@/components/art/Mark';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { homeStrings } from '@/lib/home/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { TabButtons, useHasTabs } from './TabBar';

export const RAIL_WIDTH = 92;

/** The tabs of a wide screen. */
export function SideRail() {
  const { name } = useStrings(homeStrings);
  const { top, bottom, left } = useSafeAreaInsets();
  if (!useHasTabs()) return null;
  return (
    <View
      role="navigation"
      className="items-center border-r border-hairline bg-card"
      style={{
        width: RAIL_WIDTH + left,
        paddingLeft: left,
        paddingTop: top + 22,
        paddingBottom: bottom + 16,
      }}
    >
      <Mark size={42} />
      <Text variant="cell" className="mb-6 mt-2 font-bold">
        <Text variant="cell" tone="brand" className="font-bold">
          {name[0]}
        </Text>
        {name[1]}
      </Text>
      <View role="tablist" className="flex-1 gap-1.5 self-stretch px-2">
        <TabButtons inRail />
      </View>
    </View>
  );
}
