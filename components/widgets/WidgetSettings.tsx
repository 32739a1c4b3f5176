import { router } from 'expo-router';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { useStrings } from '@/lib/i18n/use-i18n';
import { widgetStrings } from '@/lib/widgets/strings';

export function WidgetSettings() {
  const t = useStrings(widgetStrings);
  return (
    <Section title={t.title}>
      <RowsCard>
        <Row icon="apps-outline" title={t.row} detail={t.hint} onPress={() => router.navigate('/widgets')} />
      </RowsCard>
    </Section>
  );
}
