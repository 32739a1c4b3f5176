import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { memo, useDeferredValue, useEffect } from 'react';
import ionicons from '@/assets/fonts/ionicons.ttf';
import { PackWatcher } from '@/components/packs/PackWatcher';
import { PhotoSweeper } from '@/components/palm/PhotoSweeper';
import { ReadingsKeeper } from '@/components/rashifal/ReadingsKeeper';
import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';
import { View } from '@/components/ui/View';
import { DaysProvider } from '@/lib/day/DaysProvider';
import { WordsProvider } from '@/lib/i18n/WordsProvider';
import { QueryProvider } from '@/lib/query/QueryProvider';
import { RuntimeContext } from '@/lib/runtime/runtime';
import { useStartedRuntime } from '@/lib/startup/use-started-runtime';
import { useLayout } from '@/lib/theme/use-theme';
import { CrashScreen } from './CrashScreen';
import { ScreensLoader } from './later-screen';
import { PhoneKeeper } from './PhoneKeeper';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';
import { Themed } from './Themed';
import { ToastHost } from './ToastHost';

/** Starts once the first screen is drawn. */
function BackgroundWork() {
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <ScreensLoader />
      <ReminderScheduler />
      <PackWatcher />
      <PhotoSweeper />
      <ReadingsKeeper />
      <PhoneKeeper />
    </>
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
  const [fontsLoaded, fontError] = useFonts({
    NotoSansDevanagari_400Regular,
    NotoSansDevanagari_600SemiBold,
    NotoSansDevanagari_700Bold,
    ionicons,
  });
  const started = useStartedRuntime();
  if (!started || !(fontsLoaded || fontError)) return null;

  return (
    <RuntimeContext key={started.generation} value={started.runtime}>
      <Themed>
        <QueryProvider>
          <DaysProvider>
            <WordsProvider>
              <Frame />
              <BackgroundWork />
            </WordsProvider>
          </DaysProvider>
        </QueryProvider>
      </Themed>
    </RuntimeContext>
  );
});
