import { Tabs } from 'expo-router/js-tabs';

/** The shell draws the tab bar, so that it also floats over the screens that open from a tab. */
export default function TabsLayout() {
  return <Tabs backBehavior="history" tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
