import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import { nameSyllables } from '@/core/almanac/panchanga/rashi-names';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { signTitle } from '@/lib/rashifal/sign-title';
import { rashifalStrings } from '@/lib/rashifal/strings';
import type { Reading } from '@/lib/rashifal/use-reading';
import { SignGlyph } from './SignGlyph';

/** Up to three words and a colon, such as "Money and study:". */
const RUN_IN_HEADING = /^(?:[^\s:]+ ){0,2}[^\s:]+:(?= )/;

function Paragraph({ text }: { text: string }) {
  const heading = RUN_IN_HEADING.exec(text)?.[0] ?? '';
  return (
    <Text variant="heading" className="font-normal" selectable>
      {!!heading && (
        <Text variant="heading" tone="brand">
          {heading}
        </Text>
      )}
      {text.slice(heading.length)}
    </Text>
  );
}

/** Without a reading, it pulses. */
export function ReadingCard({ sign, reading }: { sign: number; reading?: Reading }) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-brand-wash">
          <SignGlyph sign={sign} size={28} />
        </View>
        <View className="flex-1">
          <Text variant="heading" level={2}>
            {f.name(signTitle(sign))}
          </Text>
          <Text variant="caption" tone="soft">
            {t.syllables(f.name(nameSyllables(sign)))}
          </Text>
        </View>
      </View>
      {reading ? (
        <>
          <View className="flex-row">
            <Pill
              icon="calendar-outline"
              tone={reading.current ? 'soft' : 'saffron'}
              label={reading.current ? reading.date : t.earlier(reading.date)}
            />
          </View>
          {reading.text.split(/\s*\n\s*/).map((paragraph, index) => (
            <Paragraph key={index} text={paragraph} />
          ))}
        </>
      ) : (
        <Skeleton blocks={['h-6 w-1/3', 'h-4', 'h-4', 'h-4', 'h-4', 'h-4 w-2/3']} />
      )}
    </Card>
  );
}
