import Constants from 'expo-constants';
import { router } from 'expo-router';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { aboutStrings } from '@/lib/about/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { settingsStrings } from '@/lib/settings/strings';
import { sourcesStrings } from '@/lib/sources/strings';

export function AboutSettings() {
  const t = useStrings(settingsStrings);
  const { privacy, credits } = useStrings(aboutStrings);
  const sources = useStrings(sourcesStrings);
  const f = useFormat();
  return (
    <Section title={t.about}>
      <RowsCard>
        <Row icon="ribbon-outline" title={sources.title} onPress={() => router.navigate('/sources')} />
        <Row icon="lock-closed-outline" title={privacy.title} onPress={() => router.navigate('/privacy')} />
        <Row
          icon="heart-outline"
          title={credits.title}
          detail={t.version(f.digits(Constants.expoConfig?.version ?? ''))}
          onPress={() => router.navigate('/credits')}
        />
      </RowsCard>
    </Section>
  );
}
