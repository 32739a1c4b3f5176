import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';

/** A browser's Back retraces the tabs. Android's goes to Home, also from a tab that a link opened. */
const BACK = Platform.OS === 'web' ? 'history' : 'firstRoute';

/** The shell draws the tab bar, so that it also floats over the screens that open from a tab. */
export default function TabsLayout() {
  return <Tabs backBehavior={BACK} tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
