import { useState } from 'react';
import { CityRow } from '@/components/places/CityRow';
import { HomeSignRow } from '@/components/rashifal/HomeSignRow';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { DEVICE_ZONE } from '@/lib/runtime/settings';
import { useSetting } from '@/lib/runtime/use-settings';
import { settingsStrings } from '@/lib/settings/strings';
import { ZoneChoices } from './ZoneChoices';

function ZoneRow() {
  const t = useStrings(settingsStrings);
  const f = useFormat();
  const chosen = useSetting('timeZone');
  const located = useSetting('useLocation');
  const [open, setOpen] = useState(false);
  const source = chosen === f.zone ? located && t.fromLocation : t.fromDevice;
  return (
    <>
      <Row
        icon="globe-outline"
        title={t.timeZone}
        detail={source ? `${f.zoneLabel} · ${source}` : f.zoneLabel}
        onPress={() => setOpen(true)}
      >
        {chosen !== DEVICE_ZONE && chosen !== f.zone && (
          <Text variant="caption" tone="red">
            {t.unknownZone}
          </Text>
        )}
      </Row>
      <Sheet tall visible={open} title={t.timeZone} onClose={() => setOpen(false)}>
        <ZoneChoices onChosen={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

export function PlaceSettings() {
  const t = useStrings(settingsStrings);
  return (
    <Section title={t.you}>
      <RowsCard>
        <ZoneRow />
        <CityRow />
        <HomeSignRow />
      </RowsCard>
    </Section>
  );
}
