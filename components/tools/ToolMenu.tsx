import { router, usePathname } from 'expo-router';
import { Fragment } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { toolStrings } from '@/lib/tools/strings';
import { useLastLink } from './last-link';
import { TOOL_GROUPS, type Tool } from './tools';

function MenuLink({ tool: { key, href, icon }, current }: { tool: Tool; current: boolean }) {
  const { screens } = useStrings(commonStrings);
  const lastLink = useLastLink();
  return (
    <Touch
      role="link"
      aria-current={current ? 'page' : undefined}
      onPress={() => !current && router.replace(lastLink(href))}
      className={classes(
        'min-h-11 flex-row items-center gap-3 rounded-lg px-3',
        current ? 'bg-saffron-wash' : 'bg-page',
      )}
    >
      <Icon name={icon} tone={current ? 'saffron' : 'soft'} />
      <Text variant={current ? 'label' : 'body'} tone={current ? 'saffron' : 'ink'} className="shrink pt-0.5">
        {screens[key]}
      </Text>
    </Touch>
  );
}

/** The list of tools beside a tool on a wide screen. */
export function ToolMenu() {
  const { screens } = useStrings(commonStrings);
  const { groups } = useStrings(toolStrings);
  const path = usePathname();
  return (
    <View role="navigation" aria-label={screens.tools} className="w-52 border-r border-hairline">
      <ScrollView contentContainerClassName="p-2.5">
        {TOOL_GROUPS.map(([group, tools]) => (
          <Fragment key={group}>
            <Text variant="caption" tone="soft" className="px-3 pb-0.5 pt-2.5 font-semibold">
              {groups[group]}
            </Text>
            {tools.map((tool) => (
              <MenuLink key={tool.key} tool={tool} current={path === tool.href} />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
