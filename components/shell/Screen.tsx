import { router, useIsFocused } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LastLinkKeeper } from '@/components/tools/last-link';
import { ToolMenu } from '@/components/tools/ToolMenu';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useLayout } from '@/lib/theme/use-theme';
import { useTabBarTop } from './TabBar';
import { useSystemBack } from './use-system-back';

const WIDTHS = { prose: 680, cards: 1040, full: 1400 };

/** The gutters, width and tab bar clearance of scrolling content: a list's `contentContainerStyle`. */
export function useContentStyle(width: keyof typeof WIDTHS = 'prose'): ViewStyle {
  return {
    width: '100%',
    maxWidth: WIDTHS[width],
    alignSelf: 'center',
    padding: 16,
    paddingBottom: useTabBarTop() + 24,
  };
}

/** Goes back, or to `fallback` where the screen was opened from a link. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface ScreenProps {
  /** A string, or Home's mark. */
  title: ReactNode;
  /** A tab has no Back button; a tool has the tools menu on wide screens. */
  kind?: 'tab' | 'tool' | 'page';
  /** The header's one action. */
  action?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** False where the children bring their own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, keyboard and scrolling, with 12 between children. */
export function Screen({
  title,
  kind = 'page',
  action,
  width,
  scroll = true,
  scrollRef,
  onBack,
  children,
}: ScreenProps) {
  const t = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const content = useContentStyle(width);
  // A browser would otherwise let the keyboard reach the screens that lie beneath this one.
  const focused = useIsFocused();
  const back = onBack ?? (() => goBack(kind === 'tool' ? '/tools' : '/'));
  useSystemBack(focused && kind !== 'tab' ? back : undefined);

  return (
    <View
      role="main"
      className={classes('flex-1 bg-page', !focused && 'web:invisible')}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {kind === 'tool' && <LastLinkKeeper />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="min-h-16 flex-row items-center gap-1 border-b border-hairline px-2 py-1">
          {kind !== 'tab' && <IconButton label={t.back} icon="arrow-back-outline" onPress={back} />}
          {typeof title === 'string' ? (
            <Text variant="title" level={1} className={classes('flex-1', kind === 'tab' && 'pl-2')}>
              {title}
            </Text>
          ) : (
            title
          )}
          {action}
        </View>
        <View className="flex-1 flex-row">
          {kind === 'tool' && isWide && <ToolMenu />}
          <View className="flex-1">
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[content, { gap: 12 }]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
