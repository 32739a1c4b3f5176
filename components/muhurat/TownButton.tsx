import { useState } from 'react';
import { CityList } from '@/components/places/CityList';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { KATHMANDU_ID } from '@/core/day/sun';
import type { City } from '@/core/places/types';
import { useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { ceremonyTownOf, useVenue } from '@/lib/muhurat/venue';
import { useCity } from '@/lib/places/city';
import { useRuntime } from '@/lib/runtime/runtime';

/** Names the town whose lagna the windows follow. Choosing another leaves the user's own place as it is. */
export function TownButton() {
  const t = useStrings(muhuratStrings);
  const runtime = useRuntime();
  const ownId = useCity()?.id ?? KATHMANDU_ID;
  const { town, name } = useVenue();
  const [open, setOpen] = useState(false);

  function choose(chosen: City) {
    setOpen(false);
    // The user's own town is not stored, so that it goes on following their place.
    void ceremonyTownOf(runtime).update(() => ({ town: chosen.id === ownId ? null : chosen }));
  }

  return (
    <>
      <Button
        variant="quiet"
        icon="location-outline"
        label={name}
        aria-label={t.town(name)}
        className="gap-1 px-0"
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={t.whichTown} onClose={() => setOpen(false)}>
        <CityList label={t.whichTown} chosenId={town?.id ?? KATHMANDU_ID} onChoose={choose} />
      </Sheet>
    </>
  );
}
