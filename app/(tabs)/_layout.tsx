import { Tabs } from 'expo-router/js-tabs';
import { memo } from 'react';
import { Platform } from 'react-native';

/** A browser's Back retraces the tabs. Android's goes to Home, also from a tab that a link opened. */
const BACK = Platform.OS === 'web' ? 'history' : 'firstRoute';

/** Not `freezeOnBlur`: with a frozen tab, React never stops rendering. */
const OPTIONS = { headerShown: false };

/**
 * The shell draws the tab bar, so that it also floats over the screens that open from a tab.
 * This and each tab are in `memo`, or the router would draw them all again beneath every new page.
 */
export default memo(function TabsLayout() {
  return <Tabs backBehavior={BACK} tabBar={() => null} screenOptions={OPTIONS} />;
});
