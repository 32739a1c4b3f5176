import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Step } from '@/core/karmakanda/open';
import type { Verse } from '@/core/karmakanda/schema';
import type { Bilingual } from '@/core/text/language';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useReaderType, useReading } from './reading';

/** A danda must not be left alone on a line. A verse number may: tied to a long word, it would be split. */
export const holdDandas = (text: string) => text.replace(/ (?=[।॥])/g, '\u00a0');

export function StepHeading({ step, number }: { step: Step; number?: number }) {
  const f = useFormat();
  const type = useReaderType();
  return (
    <View className="gap-1 pb-1 pt-6">
      <Text variant="title" level={2} style={type.heading}>
        {number && <Text variant="title" tone="saffron" style={type.heading}>{`${f.number(number)}. `}</Text>}
        {f.name(step.title)}
      </Text>
      {step.instruction && <Text style={type.prose}>{f.name(step.instruction)}</Text>}
    </View>
  );
}

/** The same words in Roman letters, while those are on. */
export function Roman({ of, vernacular }: { of: string; vernacular?: boolean }) {
  const { toRoman } = useReading();
  const type = useReaderType();
  if (!toRoman) return null;
  return (
    <Text tone="brand" style={type.prose}>
      {toRoman(of.replace(/ [।॥]$/gm, '').replace(/ ।/g, ','), { vernacular })}
    </Text>
  );
}

interface VerseBlockProps {
  verse: Verse;
  /** Its place in a hymn. A mantra said on its own has none, and shows its meaning instead. */
  number?: number;
  source?: Bilingual;
  vernacular?: boolean;
}

export function VerseBlock({ verse: { lead, lines, meaning }, number, source, vernacular }: VerseBlockProps) {
  const f = useFormat();
  const type = useReaderType();
  const words = (lead ? [lead, ...lines] : lines).join('\n');
  return (
    <View className="py-1">
      <Card className="gap-1 px-3.5 py-2.5">
        {source && (
          <Text variant="caption" tone="saffron">
            {f.name(source)}
          </Text>
        )}
        <Text testID="verse" style={type.verse}>
          {number ? `${holdDandas(words)} ॥\u2060${f.number(number)}॥` : holdDandas(`${words} ॥`)}
        </Text>
        <Roman of={words} vernacular={vernacular} />
        {meaning && !number && (
          <Text tone="soft" style={type.note}>
            {f.name(meaning)}
          </Text>
        )}
      </Card>
    </View>
  );
}
