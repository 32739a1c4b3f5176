import { PlaceRow } from '@/components/places/PlaceRow';
import { HomeSignRow } from '@/components/rashifal/HomeSignRow';
import { RowsCard, Section } from '@/components/ui/Card';
import { useStrings } from '@/lib/i18n/use-i18n';
import { settingsStrings } from '@/lib/settings/strings';

export function PlaceSettings() {
  const t = useStrings(settingsStrings);
  return (
    <Section title={t.you}>
      <RowsCard>
        <PlaceRow />
        <HomeSignRow />
      </RowsCard>
    </Section>
  );
}
