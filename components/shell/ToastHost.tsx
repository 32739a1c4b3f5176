import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { useRuntime } from '@/lib/runtime/runtime';
import { SHADOWS } from '@/lib/theme/use-theme';
import { usePinnedBarHeight } from './pinned-bar';
import { useTabBarTop } from './TabBar';

/** A passing message above the tab bar, or the screen's own. One with an action or an error stays longer. */
export function ToastHost() {
  const { toasts } = useRuntime();
  const toast = useStore(toasts, (state) => state.toast);
  const bottom = Math.max(useTabBarTop(), usePinnedBarHeight()) + 8;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => toasts.setState({ toast: undefined }),
      toast.action || toast.tone ? 8000 : 3500,
    );
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  function act() {
    toasts.setState({ toast: undefined });
    toast?.action?.onPress();
  }

  return (
    <View
      role="status"
      testID="toasts"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom }}
    >
      {toast && (
        <View
          className="min-h-12 w-full max-w-[480px] flex-row items-center gap-2 rounded-xl border border-white/20 bg-night pl-4 pr-2"
          style={SHADOWS.floating}
        >
          {toast.tone && <Icon name="alert-circle-outline" tone="hero-red" />}
          <Text tone="white" className="flex-1 py-2">
            {toast.message}
          </Text>
          {toast.action && (
            <Touch onPress={act} className="min-h-11 min-w-11 max-w-[50%] justify-center px-2">
              <Text variant="label" tone="gold">
                {toast.action.label}
              </Text>
            </Touch>
          )}
        </View>
      )}
    </View>
  );
}
