import { router, usePathname, type Href } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLastLink } from '@/components/tools/last-link';
import { TOOLS } from '@/components/tools/tools';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { SHADOWS } from '@/lib/theme/use-theme';

/** `holds` lists the other routes under which a tab shows as current. */
const TABS = [
  { key: 'home', href: '/', icon: 'home-outline', holds: [] },
  { key: 'calendar', href: '/calendar', icon: 'calendar-outline', holds: ['/day'] },
  { key: 'tools', href: '/tools', icon: 'grid-outline', holds: TOOLS.map((tool) => tool.href) },
  { key: 'reminders', href: '/reminders', icon: 'notifications-outline', holds: [] },
  {
    key: 'settings',
    href: '/settings',
    icon: 'settings-outline',
    holds: ['/sources', '/privacy', '/credits'],
  },
] as const;

/** The ritual reader is a plain page, and a form is left by Save or Back. */
const WITHOUT_TABS = /^\/(karmakanda|reminder)\/./;

export const useHasTabs = () => !WITHOUT_TABS.test(usePathname());

const HEIGHT = 60;
const LIFT = 6;

/** How far the tab bar's top edge is from the bottom of the screen. */
export const useTabBarTop = () => useSafeAreaInsets().bottom + LIFT + HEIGHT;

/** Goes to a tab from anywhere, closing the screens that lie over the tabs. */
export function openTab(href: Href) {
  // After a link there are no tabs beneath, and this puts them in the screen's place.
  router.dismissTo(href);
  // Among the tabs themselves there is nothing to dismiss, and only this has an effect.
  router.navigate(href);
}

export function TabBar() {
  const t = useStrings(commonStrings);
  const path = usePathname();
  const top = useTabBarTop();
  const lastLink = useLastLink();
  if (WITHOUT_TABS.test(path)) return null;
  const section = `/${path.split('/')[1]}`;

  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={{ bottom: top - HEIGHT }}
    >
      <View
        role="tablist"
        className="w-full max-w-[720px] flex-row rounded-3xl border border-hairline bg-card p-1"
        style={[SHADOWS.floating, { minHeight: HEIGHT }]}
      >
        {TABS.map(({ key, href, icon, holds }) => {
          const current = [href, ...holds].some((held) => held === section);
          const tone = current ? 'saffron' : 'soft';
          return (
            <Touch
              key={key}
              role="tab"
              aria-selected={current}
              onPress={() => path !== href && openTab(lastLink(href))}
              className={classes(
                'flex-1 items-center justify-center rounded-[20px] pt-1',
                current ? 'bg-saffron-wash' : 'bg-card',
              )}
            >
              <Icon name={icon} tone={tone} />
              <Text fit variant="cell" tone={tone} className={classes('max-w-none', current && 'font-bold')}>
                {t.screens[key]}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
