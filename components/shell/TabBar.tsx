import { router, usePathname, type Href } from 'expo-router';
import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLastLink } from '@/components/tools/last-link';
import { TOOLS } from '@/components/tools/tools';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { SHADOWS, useIsDark, useLayout } from '@/lib/theme/use-theme';
import { leaveOrAsk } from './use-leave-guard';

/** `holds` lists the other routes under which a tab shows as current. */
const TABS = [
  { key: 'home', href: '/', icon: 'home', holds: [] },
  { key: 'calendar', href: '/calendar', icon: 'calendar', holds: ['/day', '/year'] },
  {
    key: 'tools',
    href: '/tools',
    icon: 'grid',
    holds: [...TOOLS.map((tool) => tool.href), '/festival', '/season'],
  },
  { key: 'reminders', href: '/reminders', icon: 'notifications', holds: [] },
  {
    key: 'settings',
    href: '/settings',
    icon: 'settings',
    holds: ['/sources', '/privacy', '/credits'],
  },
] as const;

/** The ritual reader is a plain page, and a form is left by Save or Back. */
const WITHOUT_TABS = /^\/(karmakanda\/(?!swasthani$).|reminder\/.|first-year|family\/edit)/;

export const useHasTabs = () => !WITHOUT_TABS.test(usePathname());

const HEIGHT = 62;

/** How far the tab bar's top edge is from the bottom of the screen. A wide screen has a rail instead. */
export function useTabBarTop() {
  const { bottom } = useSafeAreaInsets();
  return useLayout().isWide ? bottom : Math.max(16, bottom + 6) + HEIGHT;
}

/** Goes to a tab from anywhere, closing the screens that lie over the tabs. */
export function openTab(href: Href) {
  leaveOrAsk(() => {
    // After a link there are no tabs beneath, and this puts them in the screen's place.
    router.dismissTo(href);
    // Among the tabs themselves there is nothing to dismiss, and only this has an effect.
    router.navigate(href);
  });
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  current: boolean;
  /** The tab's own screen is in front, and none of those that it holds. */
  isOpen: boolean;
  inRail?: boolean;
}

const TabButton = memo(function TabButton({
  tab: { key, href, icon },
  current,
  isOpen,
  inRail,
}: TabButtonProps) {
  const t = useStrings(commonStrings);
  const lastLink = useLastLink();
  const tone = current ? 'saffron' : 'soft';
  return (
    <Touch
      key={key}
      role="tab"
      aria-selected={current}
      onPress={() => !isOpen && openTab(lastLink(href))}
      className={classes(
        'items-center justify-center pt-1',
        inRail ? 'min-h-[62px] gap-0.5 rounded-xl' : 'flex-1 rounded-[22px]',
        inRail && key === 'settings' && 'absolute inset-x-2 bottom-0',
        current ? 'bg-saffron-wash' : 'bg-transparent',
      )}
    >
      <Icon name={current ? icon : `${icon}-outline`} tone={tone} size={22} />
      <Text fit variant="cell" tone={tone} className={classes('max-w-none', current && 'font-bold')}>
        {t.screens[key]}
      </Text>
    </Touch>
  );
});

export function TabButtons({ inRail }: { inRail?: boolean }) {
  const path = usePathname();
  const section = `/${path.split('/')[1]}`;
  return TABS.map((tab) => (
    <TabButton
      key={tab.key}
      tab={tab}
      current={[tab.href, ...tab.holds].some((held) => held === section)}
      isOpen={path === tab.href}
      inRail={inRail}
    />
  ));
}

export function TabBar() {
  const top = useTabBarTop();
  const dark = useIsDark();
  if (!useHasTabs()) return null;
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={{ bottom: top - HEIGHT }}
    >
      <View
        role="tablist"
        className={classes(
          'w-full max-w-[560px] flex-row rounded-3xl border border-hairline p-1',
          dark ? 'bg-night' : 'bg-card',
        )}
        style={[SHADOWS.floating, { minHeight: HEIGHT }]}
      >
        <TabButtons />
      </View>
    </View>
  );
}
