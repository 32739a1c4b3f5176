import { useState } from 'react';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { usePlace } from '@/lib/places/city';
import { placeStrings } from '@/lib/places/strings';
import { DEVICE_ZONE } from '@/lib/runtime/settings';
import { useSetting } from '@/lib/runtime/use-settings';
import { PlaceSheet } from './PlaceSheet';

export function PlaceRow() {
  const t = useStrings(placeStrings);
  const f = useFormat();
  const { name, city, clockName } = usePlace();
  const zone = useSetting('timeZone');
  const located = useSetting('useLocation');
  const [open, setOpen] = useState(false);
  const details = [
    city ? `${f.name(name)}, ${f.name(city.region)}` : f.name(name),
    !clockName && !f.zoneLabel.startsWith(f.name(name)) && f.zoneLabel,
    zone === f.zone ? located && t.fromLocation : t.fromDevice,
  ];
  return (
    <>
      <Row
        icon="location-outline"
        title={t.title}
        detail={details.filter(Boolean).join(' · ')}
        onPress={() => setOpen(true)}
      >
        {zone !== DEVICE_ZONE && zone !== f.zone && (
          <Text variant="caption" tone="red">
            {t.unknownZone}
          </Text>
        )}
      </Row>
      <PlaceSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
