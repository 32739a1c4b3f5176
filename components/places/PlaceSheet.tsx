import { LaterPart } from '@/components/shell/LaterPart';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/States';
import { useStrings } from '@/lib/i18n/use-i18n';
import { placeStrings } from '@/lib/places/strings';

/** The one place setting. A choice applies at once, and closes the sheet. */
export function PlaceSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const t = useStrings(placeStrings);
  return (
    <Sheet tall visible={visible} title={t.title} onClose={onClose}>
      <LaterPart meanwhile={<Skeleton blocks={['h-11', 'h-40']} />}>
        {({ PlaceChoices }) => <PlaceChoices onChosen={onClose} />}
      </LaterPart>
    </Sheet>
  );
}
