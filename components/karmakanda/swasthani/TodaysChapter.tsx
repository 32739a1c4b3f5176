import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/LeadingBox';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { chapterPath, chapterTitle, chapterToOpen } from '@/lib/karmakanda/swasthani/chapters';
import { useChaptersRead } from '@/lib/karmakanda/swasthani/progress';
import { swasthaniStrings } from '@/lib/karmakanda/swasthani/strings';
import { Count } from './Count';

export function TodaysChapter({ chapters }: { chapters: readonly number[] }) {
  const t = useStrings(swasthaniStrings);
  const f = useFormat();
  const { read } = useChaptersRead();
  const chapter = chapterToOpen(chapters, read);
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={() => router.navigate(chapterPath(chapter))}>
      <IconBox icon={read.includes(chapter) ? 'checkmark-outline' : 'book-outline'} tone="saffron" />
      <View className="flex-1">
        <Text variant="caption" tone="saffron">
          {t.todays(chapters.map((number) => f.number(number)))}
        </Text>
        <Text variant="row">{f.name(chapterTitle(chapter))}</Text>
        <Count />
      </View>
      <Icon name="chevron-forward-outline" tone="soft" size={16} />
    </Card>
  );
}
