import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { memo, useDeferredValue, useEffect } from 'react';
import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';
import { View } from '@/components/ui/View';
import { DaysProvider } from '@/lib/day/DaysProvider';
import { WordsProvider } from '@/lib/i18n/WordsProvider';
import { RuntimeContext } from '@/lib/runtime/runtime';
import { useStartedRuntime } from '@/lib/startup/use-started-runtime';
import { useLayout } from '@/lib/theme/use-theme';
import { CrashScreen } from './CrashScreen';
import { useLaterScreens } from './LaterPart';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';
import { Themed } from './Themed';
import { ToastHost } from './ToastHost';
import { useFontsSettled } from './use-fonts';

/** Fetches the rest of the app before the user asks for it. Reminders ring even if that fails. */
function AfterFirstScreen() {
  const isDrawn = useDeferredValue(true, false);
  const { code } = useLaterScreens(isDrawn);
  return (
    isDrawn && (
      <>
        <ReminderScheduler />
        {code && <code.BackgroundWork />}
      </>
    )
  );
}

function Frame() {
  const { isWide } = useLayout();
  useEffect(() => void hideSplash(), []);
  return (
    <View className="flex-1 flex-row bg-page">
      {isWide && <SideRail />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
        {!isWide && <TabBar />}
        <ToastHost />
      </View>
    </View>
  );
}

/**
 * Holds the splash screen until the settings, the pack and the fonts are in, then frames every route.
 * Without `memo`, the router would draw it again for every link.
 */
export const AppShell = memo(function AppShell() {
  const fontsSettled = useFontsSettled();
  const started = useStartedRuntime();
  if (!started || !fontsSettled) return null;

  return (
    <RuntimeContext key={started.generation} value={started.runtime}>
      <Themed>
        <DaysProvider>
          <WordsProvider>
            <Frame />
            <AfterFirstScreen />
          </WordsProvider>
        </DaysProvider>
      </Themed>
    </RuntimeContext>
  );
});
