import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { isNepalZone } from '@/core/dates/zone';
import { cityChoiceOf } from '@/lib/places/city';
import { placeStrings } from '@/lib/places/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useRuntime } from '@/lib/runtime/runtime';
import { useZone } from '@/lib/time/use-time';
import { CitySheet } from './CitySheet';

/** Offers a user abroad their own city, until they choose one or "Kathmandu only". */
export function CityInvitation() {
  const t = useStrings(placeStrings);
  const zone = useZone();
  const { store, loaded } = cityChoiceOf(useRuntime());
  const hasChosen = useStore(store, ({ city }) => city !== null);
  const [known, setKnown] = useState(false);
  const [open, setOpen] = useState(false);
  const invited = !hasChosen && !isNepalZone(zone);
  useEffect(() => {
    if (invited) void loaded.then(() => setKnown(true));
  }, [invited, loaded]);

  if (!known || !invited) return null;
  return (
    <>
      <Button variant="quiet" icon="location-outline" label={t.addCity} onPress={() => setOpen(true)} />
      <CitySheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
