import { router, usePathname } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useLastLink } from './last-link';
import { TOOLS } from './tools';

/** The list of tools beside a tool on a wide screen. */
export function ToolMenu() {
  const { screens } = useStrings(commonStrings);
  const lastLink = useLastLink();
  const path = usePathname();
  return (
    <View role="navigation" aria-label={screens.tools} className="w-56 border-r border-hairline">
      <ScrollView contentContainerClassName="gap-0.5 p-3 pb-24">
        {TOOLS.map(({ key, href, icon }) => {
          const current = path === href;
          return (
            <Touch
              key={key}
              role="link"
              aria-current={current ? 'page' : undefined}
              onPress={() => !current && router.replace(lastLink(href))}
              className={classes(
                'min-h-11 flex-row items-center gap-3 rounded-lg px-3',
                current ? 'bg-saffron-wash' : 'bg-page',
              )}
            >
              <Icon name={icon} tone={current ? 'saffron' : 'soft'} />
              <Text
                variant={current ? 'label' : 'body'}
                tone={current ? 'saffron' : 'ink'}
                className="shrink"
              >
                {screens[key]}
              </Text>
            </Touch>
          );
        })}
      </ScrollView>
    </View>
  );
}
