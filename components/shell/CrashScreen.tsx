import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Mark } from '@/components/art/Mark';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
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
      contentContainerClassName="w-full max-w-[480px] grow justify-center gap-3 self-center px-4 py-24"
    >
      <View className="items-center pb-2">
        <Mark size={64} />
      </View>
      <RowsCard>
        {LANGUAGES.map((language) => (
          <View key={language} className="p-4">
            <Text variant="title" level={1}>
              {faultStrings[language].crashed}
            </Text>
            <Text tone="soft">{faultStrings[language].dataIsSafe}</Text>
          </View>
        ))}
      </RowsCard>
      <Text variant="caption" tone="red" className="rounded-lg bg-red-wash px-4 py-3" selectable>
        {error.message}
      </Text>
      <Button variant="primary" label={inBoth('retry')} onPress={retry} />
      <Button label={inBoth('goHome')} onPress={goHome} />
    </ScrollView>
  );
}
