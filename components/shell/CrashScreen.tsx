import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { LANGUAGES } from '@/core/text/language';
import { commonStrings } from '@/lib/i18n/common-strings';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { openTab } from './TabBar';

const inBoth = (key: 'retry' | 'goHome') =>
  LANGUAGES.map((language) => commonStrings[language][key]).join(' · ');

/** Stands in for a screen that threw. The settings may be what failed, so it speaks both languages. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplash(), []);
  function goHome() {
    openTab('/');
    void retry();
  }
  return (
    <ScrollView
      role="main"
      className="bg-page"
      contentContainerClassName="w-full max-w-[480px] grow justify-center gap-4 self-center px-6 py-24"
    >
      {LANGUAGES.map((language) => (
        <View key={language}>
          <Text variant="title" level={1}>
            {faultStrings[language].crashed}
          </Text>
          <Text tone="soft">{faultStrings[language].dataIsSafe}</Text>
        </View>
      ))}
      <Text variant="caption" tone="red" selectable>
        {error.message}
      </Text>
      <Button variant="primary" label={inBoth('retry')} onPress={retry} />
      <Button label={inBoth('goHome')} onPress={goHome} />
    </ScrollView>
  );
}
