import { IconButton } from '@/components/ui/Button';
import { useStrings } from '@/lib/i18n/use-i18n';
import { usePreference, usePreferences } from '@/lib/karmakanda/preferences';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { withListed } from '@/lib/storage/record';

export function FavouriteButton({ id }: { id: string }) {
  const t = useStrings(karmakandaStrings);
  const { update } = usePreferences();
  const favourites = usePreference('favourites');
  const chosen = favourites.includes(id);
  return (
    <IconButton
      label={chosen ? t.removeFavourite : t.addFavourite}
      icon={chosen ? 'star' : 'star-outline'}
      onPress={() => update((saved) => ({ favourites: withListed(saved.favourites, [id], !chosen) }))}
    />
  );
}
