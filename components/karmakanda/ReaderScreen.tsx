import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { goBack, Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { EmptyState, Notice } from '@/components/ui/States';
import { openText } from '@/core/karmakanda/open';
import type { CatalogEntry } from '@/core/karmakanda/schema';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { CATALOG } from '@/lib/karmakanda/catalog';
import { BUNDLED_FILES } from '@/lib/karmakanda/files';
import { usePreference, usePreferences } from '@/lib/karmakanda/preferences';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { withListed } from '@/lib/storage/record';
import { Reader } from './Reader';

const backToLibrary = () => goBack('/karmakanda');

function FavouriteButton({ id }: { id: string }) {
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

function TextScreen({ entry }: { entry: CatalogEntry }) {
  const t = useStrings(karmakandaStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { loaded } = usePreferences();
  const {
    data: text,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['karmakanda', 'text', entry.id],
    // The reader waits for the stored size and bookmark, so that it is laid out once.
    queryFn: async () => (await Promise.all([openText(entry, BUNDLED_FILES), loaded]))[0],
    staleTime: Infinity,
  });
  return (
    <Screen
      title={f.name(entry.title)}
      scroll={false}
      action={<FavouriteButton id={entry.id} />}
      onBack={backToLibrary}
    >
      {text && <Reader text={text} />}
      {isError && (
        <View className="p-4">
          <Notice error message={t.notOpened} action={{ label: common.retry, onPress: refetch }} />
        </View>
      )}
    </Screen>
  );
}

export function ReaderScreen() {
  const t = useStrings(karmakandaStrings);
  const { screens } = useStrings(commonStrings);
  const { id } = useLocalSearchParams();
  const entry = CATALOG.find((each) => each.id === id);
  if (entry) return <TextScreen key={entry.id} entry={entry} />;
  return (
    <Screen title={screens.karmakanda} onBack={backToLibrary}>
      <EmptyState
        icon="book-outline"
        message={t.notFound}
        action={{ label: t.allTexts, onPress: () => router.replace('/karmakanda') }}
      />
    </Screen>
  );
}
