import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useContentStyle } from '@/components/shell/Screen';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { LineName, PalmAnalysis } from '@/core/api/palm';
import { useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';
import { useReducedMotion } from '@/lib/theme/use-theme';
import { Findings, LineRow } from './Findings';
import { Overlay, type ShownPhoto } from './Overlay';
import { Portrait } from './Portrait';

interface ReadingViewProps {
  photo: ShownPhoto;
  analysis: PalmAnalysis;
  /** Until it is saved, a reading stands above a footer, which keeps it clear of the tabs. */
  savedAt?: string;
  /** About the photo, and shown after it. */
  notices?: ReactNode;
  /** What comes last. */
  children?: ReactNode;
}

/** The portrait, the marked photo and the three sections. On a wide screen the photo stands beside the rest. */
export function ReadingView({ photo, analysis, savedAt, notices, children }: ReadingViewProps) {
  const t = useStrings(palmStrings);
  const content = useContentStyle('cards');
  const window = useWindowDimensions();
  const still = useReducedMotion();
  const [highlighted, setHighlighted] = useState<LineName>();
  const scroller = useRef<ScrollView>(null);
  const portraitHeight = useRef(0);
  const sideBySide = window.width > window.height;
  const paddingBottom = savedAt ? content.paddingBottom : 12;

  function toggle(name: LineName) {
    setHighlighted(name === highlighted ? undefined : name);
    if (name !== highlighted && !sideBySide)
      scroller.current?.scrollTo({ y: portraitHeight.current + 8, animated: !still });
  }

  const marked = (
    <View
      accessible
      role="img"
      aria-label={highlighted ? t.overlayOf(t.lineNames[highlighted]) : t.overlay}
      className="overflow-hidden rounded-xl border border-hairline bg-well"
      style={
        sideBySide
          ? { width: '44%', maxHeight: 620, marginLeft: 16, marginTop: 4, marginBottom: paddingBottom }
          : { height: Math.min(window.width, 0.48 * window.height) }
      }
    >
      <Overlay photo={photo} analysis={analysis} highlighted={highlighted} />
    </View>
  );

  return (
    <View className="w-full flex-1 flex-row self-center" style={{ maxWidth: content.maxWidth }}>
      {sideBySide && marked}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        style={{ flex: 1 }}
        contentContainerStyle={[content, { gap: 12, paddingBottom }]}
      >
        <View onLayout={({ nativeEvent }) => (portraitHeight.current = nativeEvent.layout.height)}>
          <Portrait analysis={analysis} savedAt={savedAt} />
        </View>
        {!sideBySide && marked}
        {notices}
        <Section
          title={t.lines}
          action={
            <Text variant="caption" tone="soft" className="pt-1.5">
              {t.tapLine}
            </Text>
          }
        >
          <RowsCard>
            {analysis.lines.map((line) => (
              <LineRow
                key={line.name}
                line={line}
                highlighted={line.name === highlighted}
                onPress={() => toggle(line.name)}
              />
            ))}
          </RowsCard>
        </Section>
        <Section title={t.fingers}>
          <Card className="gap-1">
            <Findings en={analysis.fingers} ne={analysis.fingersNe} />
          </Card>
        </Section>
        <Section title={t.thumb}>
          <Card className="gap-1">
            <Findings en={analysis.thumb} ne={analysis.thumbNe} />
          </Card>
        </Section>
        <QuietBadge label={t.traditionBadge} notes={[t.tradition, t.method]} />
        {children}
      </ScrollView>
    </View>
  );
}
