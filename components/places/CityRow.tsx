import { useState } from 'react';
import { Row } from '@/components/ui/Rows';
import { useCity } from '@/lib/places/city';
import { placeStrings } from '@/lib/places/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { CitySheet } from './CitySheet';

export function CityRow() {
  const t = useStrings(placeStrings);
  const f = useFormat();
  const city = useCity();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="sunny-outline"
        title={t.city}
        detail={city ? `${f.name(city.name)}, ${f.name(city.region)}` : t.kathmanduOnly}
        onPress={() => setOpen(true)}
      />
      <CitySheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
