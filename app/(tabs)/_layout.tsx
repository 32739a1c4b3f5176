import { memo } from 'react';
import { TabPages } from '@/components/shell/TabPages';

/**
 * The shell draws the tab bar, so that it also floats over the screens that open from a tab.
 * This and each tab are in `memo`, or the router would draw them all again beneath every new page.
 */
export default memo(function TabsLayout() {
  return <TabPages />;
});
