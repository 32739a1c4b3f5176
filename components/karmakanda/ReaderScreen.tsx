import { router, useLocalSearchParams } from 'expo-router';
import { goBack, Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/States';
import { openText } from '@/core/karmakanda/open';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { entryById } from '@/lib/karmakanda/catalog';
import { BUNDLED_FILES } from '@/lib/karmakanda/files';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { FavouriteButton } from './FavouriteButton';
import { TextLoader } from './TextLoader';

const backToLibrary = () => goBack('/karmakanda');

export function ReaderScreen() {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const { screens } = useStrings(commonStrings);
  const entry = entryById(String(useLocalSearchParams().id));
  if (!entry)
    return (
      <Screen title={screens.karmakanda} onBack={backToLibrary}>
        <EmptyState
          icon="book-outline"
          message={t.notFound}
          action={{ label: t.allTexts, onPress: () => router.replace('/karmakanda') }}
        />
      </Screen>
    );
  return (
    <Screen
      title={f.name(entry.title)}
      subtitle={t.groups[entry.group]}
      scroll={false}
      action={<FavouriteButton id={entry.id} />}
      onBack={backToLibrary}
    >
      <TextLoader name={entry.id} open={() => openText(entry, BUNDLED_FILES)} />
    </Screen>
  );
}
