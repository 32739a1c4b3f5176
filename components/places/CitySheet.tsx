import { Sheet } from '@/components/ui/Sheet';
import { placeStrings } from '@/lib/places/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { CityChoices } from './CityChoices';

export function CitySheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const t = useStrings(placeStrings);
  return (
    <Sheet tall visible={visible} title={t.city} onClose={onClose}>
      <CityChoices onChosen={onClose} />
    </Sheet>
  );
}
