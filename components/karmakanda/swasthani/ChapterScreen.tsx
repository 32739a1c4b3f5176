import { router, useLocalSearchParams } from 'expo-router';
import { goBack, Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { openChapter } from '@/core/karmakanda/open';
import { allChapters } from '@/core/karmakanda/swasthani-month';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { entryById } from '@/lib/karmakanda/catalog';
import { BUNDLED_FILES } from '@/lib/karmakanda/files';
import { chapterTitle, SWASTHANI_PATH } from '@/lib/karmakanda/swasthani/chapters';
import { swasthaniProgressOf } from '@/lib/karmakanda/swasthani/progress';
import { swasthaniStrings } from '@/lib/karmakanda/swasthani/strings';
import { useRuntime } from '@/lib/runtime/runtime';
import { TextLoader } from '../TextLoader';

const back = () => goBack(SWASTHANI_PATH);
const showChapters = () => router.dismissTo(SWASTHANI_PATH);

/** One evening's reading: the opening verses, a chapter and the closing verses. */
export function ChapterScreen() {
  const t = useStrings(swasthaniStrings);
  const f = useFormat();
  const { loaded } = swasthaniProgressOf(useRuntime());
  const params = useLocalSearchParams();
  const number = allChapters().find((each) => String(each) === params.chapter);
  if (!number)
    return (
      <Screen title={t.name} onBack={back}>
        <EmptyState
          icon="book-outline"
          message={t.noSuchChapter}
          action={{ label: t.allChapters, onPress: showChapters }}
        />
      </Screen>
    );
  const chapter = { number, title: chapterTitle(number) };
  const open = () => loaded.then(() => openChapter(entryById('swasthani')!, chapter, BUNDLED_FILES));
  return (
    <Screen
      title={f.name(chapter.title)}
      subtitle={`${t.name} · ${t.chapter(f.number(number))}`}
      scroll={false}
      action={<IconButton icon="albums-outline" label={t.allChapters} onPress={showChapters} />}
      onBack={back}
    >
      <TextLoader name={`swasthani/${number}`} open={open} />
    </Screen>
  );
}
