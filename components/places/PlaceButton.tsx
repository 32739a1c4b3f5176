import { useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { usePlace } from '@/lib/places/city';
import { placeStrings } from '@/lib/places/strings';
import { PlaceSheet } from './PlaceSheet';

/** Names the user's place in a header, one tap from changing it. */
export function PlaceButton() {
  const t = useStrings(placeStrings);
  const name = useFormat().name(usePlace().name);
  // Undefined until the first tap, which keeps the sheet's code out of start-up.
  const [open, setOpen] = useState<boolean>();
  return (
    <>
      <Touch
        aria-label={t.change(name)}
        className="min-h-11 max-w-full flex-row items-center gap-1 rounded-lg px-2.5"
        onPress={() => setOpen(true)}
      >
        <Icon name="location-outline" tone="brand" size={16} />
        <Text variant="link" tone="brand" className="shrink pt-0.5">
          {name}
        </Text>
      </Touch>
      {open !== undefined && <PlaceSheet visible={open} onClose={() => setOpen(false)} />}
    </>
  );
}
