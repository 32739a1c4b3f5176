import { Card, RowsCard, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/LeadingBox';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Outline } from '@/core/api/rashifal';
import { TOPICS } from '@/core/api/rashifal-period';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { rashifalStrings } from '@/lib/rashifal/strings';
import type { Reading } from '@/lib/rashifal/use-reading';

const ICONS = {
  work: 'briefcase-outline',
  money: 'wallet-outline',
  family: 'people-outline',
  health: 'leaf-outline',
} as const;

/** Up to three words and a colon, such as "Money and study:". */
const RUN_IN_HEADING = /^(?:[^\s:]+ ){0,2}[^\s:]+:(?= )/;

const CHIP =
  'min-h-9 max-w-full flex-row items-center gap-1.5 rounded-[18px] border border-hairline bg-card px-3';

function Paragraph({ text }: { text: string }) {
  const heading = RUN_IN_HEADING.exec(text)?.[0] ?? '';
  return (
    <Text variant="row" className="font-normal" selectable>
      {!!heading && (
        <Text variant="row" tone="brand">
          {heading}
        </Text>
      )}
      {text.slice(heading.length)}
    </Text>
  );
}

function Prose({ text }: { text: string }) {
  return (
    <Card className="gap-3">
      {text.split(/\s*\n\s*/).map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
    </Card>
  );
}

function LuckyChips({ outline: { colour, number } }: { outline: Outline }) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className={CHIP}>
        <View
          className="h-4 w-4 rounded-full border border-outline"
          style={{ backgroundColor: colour.hex }}
        />
        <Text variant="link" className="shrink pt-0.5">
          {t.luckyColour(f.name(colour))}
        </Text>
      </View>
      <View className={CHIP}>
        <Icon name="sparkles-outline" tone="saffron" size={16} />
        <Text variant="link" className="shrink pt-0.5">
          {t.luckyNumber(f.number(number))}
        </Text>
      </View>
    </View>
  );
}

/** What follows the verdict: the short lines first and the astrology last. An astrologer's text stands as written. */
export function ReadingCards({ reading: { text, outline } }: { reading: Reading }) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  if (!outline) return <Prose text={text} />;
  return (
    <>
      <RowsCard inset="icon">
        {TOPICS.map((topic) => (
          <View key={topic} className="flex-row items-center gap-3 px-3 py-2.5">
            <IconBox round icon={ICONS[topic]} />
            <View className="flex-1">
              <Text variant="link" tone="brand">
                {t.topics[topic]}
              </Text>
              <Text selectable>{f.name(outline.lines[topic])}</Text>
            </View>
          </View>
        ))}
      </RowsCard>
      <LuckyChips outline={outline} />
      <Section title={t.astrology}>
        <Prose text={outline.astrology ? f.name(outline.astrology) : text} />
      </Section>
    </>
  );
}
