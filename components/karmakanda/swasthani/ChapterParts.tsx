import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, Segments } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { CHAPTER_COUNT } from '@/core/karmakanda/swasthani-month';
import type { Bilingual } from '@/core/text/language';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { relatedTo } from '@/lib/karmakanda/catalog';
import { chapterPath, chapterTitle } from '@/lib/karmakanda/swasthani/chapters';
import { useChaptersRead, useStoryLanguage } from '@/lib/karmakanda/swasthani/progress';
import { swasthaniStrings } from '@/lib/karmakanda/swasthani/strings';
import { Entries } from '../Entries';
import { useReaderType, useReading } from '../reading';
import { Count } from './Count';
import { RetellingBadge } from './RetellingBadge';

const LANGUAGES = [
  { value: 'ne', label: 'नेपाली' },
  { value: 'en', label: 'English' },
] as const;

export function ChapterStart({ storyKey }: { storyKey: string }) {
  const t = useStrings(swasthaniStrings);
  const { jumpTo } = useReading();
  return (
    <View className="gap-1">
      <RetellingBadge />
      <Button icon="arrow-down-outline" label={t.toStory} onPress={() => jumpTo(storyKey)} />
    </View>
  );
}

export function StoryLanguage() {
  const t = useStrings(swasthaniStrings);
  const { language, setLanguage } = useStoryLanguage();
  return <Segments label={t.language} options={LANGUAGES} value={language} onChange={setLanguage} />;
}

export function Paragraph({ words }: { words: Bilingual }) {
  const type = useReaderType();
  const { language } = useStoryLanguage();
  return (
    <Text className="pt-4" style={language === 'ne' ? type.verse : type.heading}>
      {words[language]}
    </Text>
  );
}

/** Keeps the count, and leads to the next chapter or, after the last, to the puja. */
export function ChapterEnd({ chapter }: { chapter: number }) {
  const t = useStrings(swasthaniStrings);
  const f = useFormat();
  const { text } = useReading();
  const { read, mark } = useChaptersRead();
  const isRead = read.includes(chapter);
  return (
    <View className="gap-3 pt-5">
      <Card className="gap-3">
        <Chip
          label={t.markRead}
          icon={isRead ? 'checkbox' : 'square-outline'}
          selected={isRead}
          onPress={() => mark(chapter, !isRead)}
        />
        <Count />
      </Card>
      {chapter < CHAPTER_COUNT ? (
        <Button
          icon="arrow-forward-outline"
          label={t.next(f.name(chapterTitle(chapter + 1)))}
          onPress={() => router.replace(chapterPath(chapter + 1))}
        />
      ) : (
        <Entries entries={relatedTo(text)} />
      )}
    </View>
  );
}
