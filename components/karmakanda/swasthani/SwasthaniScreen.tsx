import { router } from 'expo-router';
import { HeroCard } from '@/components/art/HeroCard';
import { Medallion } from '@/components/art/Motif';
import { goBack, Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { useFirstScreenful } from '@/components/ui/first-screenful';
import { LeadingBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import type { DayNumber } from '@/core/dates/types';
import {
  allChapters,
  chaptersOn,
  dayOfChapter,
  nextSwasthaniMonth,
  type SwasthaniMonth,
} from '@/core/karmakanda/swasthani-month';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { entryById, relatedTo } from '@/lib/karmakanda/catalog';
import { chapterPath, chapterTitle, chapterToOpen } from '@/lib/karmakanda/swasthani/chapters';
import { useChaptersRead } from '@/lib/karmakanda/swasthani/progress';
import { swasthaniStrings } from '@/lib/karmakanda/swasthani/strings';
import { useToday } from '@/lib/time/use-time';
import { Entries } from '../Entries';
import { FavouriteButton } from '../FavouriteButton';
import { Count } from './Count';
import { RetellingBadge } from './RetellingBadge';

function Hero({ month, chapter }: { month?: SwasthaniMonth; chapter: number }) {
  const t = useStrings(swasthaniStrings);
  const f = useFormat();
  const today = useToday();
  const open = () => router.navigate(chapterPath(chapter));
  return (
    <HeroCard
      sky="festival"
      toran
      className="flex-row flex-wrap items-center gap-3 px-5 pb-4 pt-10"
      foot={<Button variant="gold" icon="book-outline" label={t.read(f.number(chapter))} onPress={open} />}
    >
      <View className="min-w-[8rem] flex-1 items-start gap-1">
        {month && <Pill tone="on-hero" label={f.daysAway(dayOfChapter(month, chapter) - today)} />}
        <Text variant="title" tone="white">
          {f.name(chapterTitle(chapter))}
        </Text>
        {month && (
          <Text variant="caption" tone="hero-soft">{`${f.bsShort(month.first)} – ${f.bs(month.last)}`}</Text>
        )}
      </View>
      <Medallion name="kalash" size={88} />
    </HeroCard>
  );
}

function ChapterRow({ chapter, day, isRead }: { chapter: number; day?: DayNumber; isRead: boolean }) {
  const t = useStrings(swasthaniStrings);
  const f = useFormat();
  const isToday = day === useToday();
  return (
    <Row
      leading={
        <LeadingBox ground={isToday ? 'saffron' : 'brand'}>
          <Text variant="heading" tone={isToday ? 'saffron' : 'brand'} className="pt-0.5">
            {f.number(chapter)}
          </Text>
        </LeadingBox>
      }
      title={f.name(chapterTitle(chapter))}
      detail={day !== undefined && `${f.bsShort(day)} · ${f.adShort(day)}`}
      aside={
        isRead ? (
          <Pill icon="checkmark-outline" label={t.done} />
        ) : (
          isToday && <Pill tone="saffron" label={t.today} />
        )
      }
      onPress={() => router.navigate(chapterPath(chapter))}
    />
  );
}

/** The header, the hero, the badge, the puja's row and the heading. */
const LEAST_ABOVE = 400;

function Chapters({ month, read }: { month?: SwasthaniMonth; read: readonly number[] }) {
  const rows = allChapters().map((chapter) => (
    <ChapterRow
      key={chapter}
      chapter={chapter}
      day={month && dayOfChapter(month, chapter)}
      isRead={read.includes(chapter)}
    />
  ));
  return <RowsCard inset="box">{useFirstScreenful(rows, LEAST_ABOVE)}</RowsCard>;
}

/** The month at a glance: the chapter to read now, the count, and each chapter with its evening. */
export function SwasthaniScreen() {
  const t = useStrings(swasthaniStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const today = useToday();
  const { read } = useChaptersRead();
  const entry = entryById('swasthani')!;
  const month = nextSwasthaniMonth(almanac, today);
  const todays = chaptersOn(almanac, today);
  return (
    <Screen
      title={f.name(entry.title)}
      action={<FavouriteButton id={entry.id} />}
      onBack={() => goBack('/karmakanda')}
    >
      <Hero month={month} chapter={chapterToOpen(todays.length > 0 ? todays : allChapters(), read)} />
      <RetellingBadge />
      <Entries entries={relatedTo(entry)} />
      <Section title={t.chapters}>
        <Count />
        <Chapters month={month} read={read} />
      </Section>
    </Screen>
  );
}
