import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance, Platform, useWindowDimensions } from 'react-native';
import { useSetting } from '@/lib/runtime/use-settings';
import palette from '@/lib/theme/palette.json';
import { SharedStyles } from '@/lib/theme/shared-styles';
import { TEXT_SCALES, TextScaleContext } from '@/lib/theme/text-size';
import { SchemeContext } from '@/lib/theme/use-theme';

const inBrowser = Platform.OS === 'web';

// Read on every render, since Chromium sends no event for a change that has already been read.
const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

function onSchemeChange(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Applies the chosen theme to classes, navigation, the status bar and, in a browser, the page. */
export function Themed({ children }: { children: ReactNode }) {
  const theme = useSetting('theme');
  const language = useSetting('language');
  const system = useSyncExternalStore(onSchemeChange, systemScheme);
  const scheme = theme === 'system' ? system : theme;

  useLayoutEffect(() => {
    // In a browser NativeWind cannot follow the system by itself; on a phone it must be left to.
    colorScheme.set(inBrowser ? scheme : theme);
    void setBackgroundColorAsync(palette[scheme].page);
    if (!inBrowser) return;
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = language;
  }, [language, scheme, theme]);

  const { fontScale } = useWindowDimensions();
  const textScale = TEXT_SCALES[useSetting('textSize')];
  useLayoutEffect(() => {
    // A percentage builds on the browser's own size.
    if (inBrowser) document.documentElement.style.fontSize = `${100 * textScale}%`;
  }, [textScale]);
  // On a phone, rem only widens the room for text.
  const remSize = 16 * fontScale * textScale;

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palette[scheme].page },
    }),
    [scheme],
  );
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>
        <TextScaleContext value={textScale}>
          {inBrowser ? children : <SharedStyles remSize={remSize}>{children}</SharedStyles>}
        </TextScaleContext>
      </ThemeProvider>
    </SchemeContext>
  );
}
