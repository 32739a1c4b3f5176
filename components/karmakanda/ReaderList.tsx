import { memo, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { useContentStyle } from '@/components/shell/Screen';
import { View } from '@/components/ui/View';
import type { KarmakandaText } from '@/core/karmakanda/open';
import type { RiteListItem } from '@/lib/karmakanda/rows';
import { useGrowingList } from '@/lib/karmakanda/use-growing-list';
import { About } from './About';
import { Materials } from './Materials';
import { useReading } from './reading';
import { SankalpaCard } from './SankalpaCard';
import { StepHeading, VerseBlock } from './Steps';
import { ChapterEnd, ChapterStart, Paragraph, StoryLanguage } from './swasthani/ChapterParts';

const RowView = memo(function RowView({ row }: { row: RiteListItem }) {
  switch (row.kind) {
    case 'about':
      return <About />;
    case 'materials':
      return <Materials />;
    case 'step':
      return <StepHeading step={row.step} number={row.number} />;
    case 'sankalpa':
      return <SankalpaCard form={row.form} />;
    case 'verse':
      return (
        <VerseBlock verse={row.verse} number={row.number} source={row.source} vernacular={row.vernacular} />
      );
    case 'chapterStart':
      return <ChapterStart storyKey={row.storyKey} />;
    case 'storyLanguage':
      return <StoryLanguage />;
    case 'paragraph':
      return <Paragraph words={row.words} />;
    case 'chapterEnd':
      return <ChapterEnd chapter={row.chapter} />;
  }
});

/** As on a wide screen at the smallest size, where no line wraps. */
function leastHeight(row: RiteListItem, { materials }: KarmakandaText): number {
  if (row.kind === 'about') return 150;
  if (row.kind === 'materials') return 120 + 45 * materials.length;
  if (row.kind === 'verse') return 30 + 28 * row.verse.lines.length;
  return 70;
}

interface ReaderListProps {
  rows: readonly RiteListItem[];
  /** The row to open at. Later values are ignored. */
  startAt: number;
  onPlace(key: string): void;
}

export function ReaderList({ rows, startAt, onPlace }: ReaderListProps) {
  const content = useContentStyle();
  const { text } = useReading();
  const heights = useMemo(() => rows.map((row) => leastHeight(row, text)), [rows, text]);
  const { from, to, arrived, onRowLayout, scrollProps } = useGrowingList(heights, startAt, (index) =>
    onPlace(rows[index]!.key),
  );

  return (
    <ScrollView
      {...scrollProps}
      testID="reader"
      tabIndex={0}
      style={{ opacity: arrived ? 1 : 0 }}
      contentContainerStyle={[content, { paddingBottom: 48 }]}
    >
      {rows.slice(from, to).map((row, place) => (
        <View key={row.key} collapsable={false} onLayout={(event) => onRowLayout(from + place, event)}>
          <RowView row={row} />
        </View>
      ))}
    </ScrollView>
  );
}
