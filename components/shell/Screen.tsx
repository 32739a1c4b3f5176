import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, type ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LastLinkKeeper } from '@/components/tools/last-link';
import { ListsScrollView } from '@/components/ui/first-screenful';
import { View } from '@/components/ui/View';
import { classes } from '@/lib/theme/classes';
import { useLayout } from '@/lib/theme/use-theme';
import { Header, HeroHeader, type HeaderProps } from './Header';
import { LaterPart } from './LaterPart';
import { usePinnedBar } from './pinned-bar';
import { useHasTabs, useTabBarTop } from './TabBar';
import { useSystemBack } from './use-system-back';

const WIDTHS = { prose: 680, cards: 1040, full: 1400 };

/** The gutters, width and tab bar clearance of scrolling content: a list's `contentContainerStyle`. */
export function useContentStyle(width: keyof typeof WIDTHS = 'prose'): ViewStyle {
  return {
    width: '100%',
    maxWidth: WIDTHS[width],
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: useTabBarTop() + 24,
  };
}

/** Goes back, or to `fallback` where the screen was opened from a link. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

function Footer({ maxWidth, children }: { maxWidth: number; children: ReactNode }) {
  const tabBarTop = useTabBarTop();
  const { bottom } = useSafeAreaInsets();
  const measure = usePinnedBar();
  return (
    <View
      onLayout={measure}
      className="border-t border-hairline"
      style={{ paddingBottom: useHasTabs() ? tabBarTop : bottom }}
    >
      <View className="w-full gap-2 self-center px-4 py-2.5" style={{ maxWidth }}>
        {children}
      </View>
    </View>
  );
}

/** The only part of a screen that is drawn again when it gains or loses the focus. */
function Page({ hasHero, onBack, children }: { hasHero: boolean; onBack?: () => void; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const focused = useIsFocused();
  useSystemBack(focused ? onBack : undefined);
  return (
    <View
      role="main"
      className={classes(
        'flex-1 flex-row bg-page',
        hasHero ? 'border-hero-top' : 'border-page',
        // A browser would otherwise let the keyboard reach the screens that lie beneath this one.
        !focused && 'web:invisible',
      )}
      // The top border lies under the status bar, and carries a hero's sky up there.
      style={{
        borderTopWidth: insets.top,
        paddingLeft: isWide ? 0 : insets.left,
        paddingRight: insets.right,
      }}
    >
      {hasHero && focused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  /** A tab has no Back button; a tool has the tools menu on wide screens. */
  kind?: 'tab' | 'tool' | 'page';
  /** A `<HeroCard bleed>` that holds the heading. It replaces the header and scrolls with the children. */
  hero?: ReactNode;
  /** Stays in view under the content, such as a form's Save. */
  footer?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** False where the children bring their own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, keyboard and scrolling, with 12 between children. */
export function Screen({
  kind = 'page',
  hero,
  footer,
  width = 'prose',
  scroll = true,
  scrollRef,
  onBack,
  children,
  ...header
}: ScreenProps) {
  const { isWide } = useLayout();
  const content = [useContentStyle(width), { gap: 12 }, !!footer && { paddingBottom: 16 }];
  const maxWidth = WIDTHS[width];
  const back = kind === 'tab' ? undefined : (onBack ?? (() => goBack(kind === 'tool' ? '/tools' : '/')));

  return (
    <Page hasHero={!!hero} onBack={back}>
      {kind === 'tool' && <LastLinkKeeper />}
      {kind === 'tool' && isWide && <LaterPart>{({ ToolMenu }) => <ToolMenu />}</LaterPart>}
      <KeyboardAvoidingView cssInterop={false} behavior="padding" style={{ flex: 1 }}>
        {!hero && header.title !== null && (
          <View className="w-full self-center" style={{ maxWidth }}>
            <Header {...header} onBack={back} />
          </View>
        )}
        {scroll ? (
          <ListsScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!hero && content}
          >
            {hero ? (
              <>
                <View className="mb-2 w-full self-center" style={{ maxWidth }}>
                  <HeroHeader action={header.action} onBack={back} />
                  {hero}
                </View>
                <View style={content}>{children}</View>
              </>
            ) : (
              children
            )}
          </ListsScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <Footer maxWidth={maxWidth}>{footer}</Footer>}
      </KeyboardAvoidingView>
    </Page>
  );
}
