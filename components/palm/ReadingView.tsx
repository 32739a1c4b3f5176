import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useContentStyle } from '@/components/shell/Screen';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import { Touch } from '@/components/ui/Touch';
import type { LineName, PalmAnalysis, PalmLine } from '@/core/api/palm';
import type { Bilingual } from '@/core/text/language';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';
import { classes } from '@/lib/theme/classes';
import { Overlay, type ShownPhoto } from './Overlay';

/** What was seen comes first, in soft ink; its meaning follows. */
function Paragraphs(text: Bilingual) {
  return useFormat()
    .name(text)
    .split('\n')
    .map((paragraph, index) => (
      <Text key={index} tone={index === 1 ? 'ink' : 'soft'}>
        {paragraph}
      </Text>
    ));
}

function LineRow({ line, highlighted, onPress }: { line: PalmLine; highlighted: boolean; onPress(): void }) {
  const t = useStrings(palmStrings);
  const seen = line.points.length > 0;
  const look = classes('gap-1.5 px-4 py-3', highlighted ? 'bg-brand-wash' : 'bg-card');
  const content = (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {t.lineNames[line.name]}
        </Text>
        {seen && <Icon name={highlighted ? 'eye' : 'eye-outline'} tone="brand" />}
      </View>
      <Paragraphs en={line.summary} ne={line.summaryNe} />
    </>
  );
  return seen ? (
    <Touch role="checkbox" aria-checked={highlighted} onPress={onPress} className={look}>
      {content}
    </Touch>
  ) : (
    <View className={look}>{content}</View>
  );
}

interface ReadingViewProps {
  photo: ShownPhoto;
  analysis: PalmAnalysis;
  /** What comes before the three sections. */
  lead?: ReactNode;
  /** What comes after them. */
  children: ReactNode;
}

/** The photo stays in view while the text scrolls, so that a tapped line is seen to light up. */
export function ReadingView({ photo, analysis, lead, children }: ReadingViewProps) {
  const t = useStrings(palmStrings);
  const content = useContentStyle();
  const window = useWindowDimensions();
  const [highlighted, setHighlighted] = useState<LineName>();
  const sideBySide = window.width > window.height;

  return (
    <View className={classes('flex-1', sideBySide && 'flex-row')}>
      <View
        accessible
        role="img"
        aria-label={highlighted ? t.overlayOf(t.lineNames[highlighted]) : t.overlay}
        className={classes(
          'overflow-hidden border-hairline bg-well',
          sideBySide ? 'ml-4 mt-4 rounded-xl border' : 'border-b',
        )}
        style={sideBySide ? { width: '44%', marginBottom: content.paddingBottom } : { height: '42%' }}
      >
        <Overlay photo={photo} analysis={analysis} highlighted={highlighted} />
        <View className="absolute bottom-2 left-2 right-2 items-start">
          <Pill label={highlighted ? t.lineNames[highlighted] : t.hands[analysis.hand]} />
        </View>
      </View>

      <ScrollView
        tabIndex={0}
        style={{ flex: 1 }}
        contentContainerStyle={[content, { gap: 12, paddingTop: lead ? 16 : 4 }]}
      >
        {lead}
        <Section title={t.lines}>
          <Text variant="caption" tone="soft" className="-mt-2">
            {t.tapLine}
          </Text>
          <RowsCard>
            {analysis.lines.map((line) => (
              <LineRow
                key={line.name}
                line={line}
                highlighted={line.name === highlighted}
                onPress={() => setHighlighted(line.name === highlighted ? undefined : line.name)}
              />
            ))}
          </RowsCard>
        </Section>
        <Section title={t.fingers}>
          <Card className="gap-1.5">
            <Paragraphs en={analysis.fingers} ne={analysis.fingersNe} />
          </Card>
        </Section>
        <Section title={t.thumb}>
          <Card className="gap-1.5">
            <Paragraphs en={analysis.thumb} ne={analysis.thumbNe} />
          </Card>
        </Section>
        <Text variant="caption" tone="soft">
          {t.tradition}
        </Text>
        {children}
      </ScrollView>
    </View>
  );
}
