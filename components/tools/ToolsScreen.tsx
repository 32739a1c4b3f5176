import { router } from 'expo-router';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useLastLink } from './last-link';
import { TOOLS } from './tools';

export function ToolsScreen() {
  const { screens } = useStrings(commonStrings);
  const lastLink = useLastLink();
  return (
    <Screen kind="tab" width="cards" title={screens.tools}>
      <View className="flex-row flex-wrap gap-3">
        {TOOLS.map(({ key, href, icon }) => (
          <Card
            key={key}
            onPress={() => router.navigate(lastLink(href))}
            className="min-h-28 min-w-[6rem] grow basis-1/4 items-center gap-2 rounded-2xl px-0 pb-2 pt-4 md:min-h-40 md:basis-1/5 md:pt-10"
          >
            <View className="h-11 w-11 items-center justify-center rounded-full bg-brand-wash">
              <Icon name={icon} tone="brand" size={22} />
            </View>
            <Text variant="label" className="text-center">
              {screens[key]}
            </Text>
          </Card>
        ))}
      </View>
    </Screen>
  );
}
