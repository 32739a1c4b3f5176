import { Sheet } from '@/components/ui/Sheet';
import { useStrings } from '@/lib/i18n/use-i18n';
import { placeStrings } from '@/lib/places/strings';
import { PlaceChoices } from './PlaceChoices';

/** The one place setting. A choice applies at once, and closes the sheet. */
export function PlaceSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const t = useStrings(placeStrings);
  return (
    <Sheet tall visible={visible} title={t.title} onClose={onClose}>
      <PlaceChoices onChosen={onClose} />
    </Sheet>
  );
}
