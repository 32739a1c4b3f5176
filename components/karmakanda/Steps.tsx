import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Step } from '@/core/karmakanda/open';
import type { Verse } from '@/core/karmakanda/schema';
import type { Bilingual } from '@/core/text/language';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useReaderType, useReading } from './reading';

/** A danda or a verse number must not be left alone on a line. */
export const holdDandas = (text: string) => text.replace(/ (?=[।॥])/g, '\u00a0');

export function StepHeading({ step, number }: { step: Step; number: number }) {
  const f = useFormat();
  const type = useReaderType();
  const { text } = useReading();
  return (
    <View className="gap-1 pb-1 pt-6">
      <Text variant="title" tone="brand" level={2} style={type.heading}>
        {text.body.length > 1 && `${f.number(number)}. `}
        {f.name(step.title)}
      </Text>
      <Text style={type.prose}>{f.name(step.instruction)}</Text>
    </View>
  );
}

/** The same words in Roman letters, while those are on. */
export function Roman({ of }: { of: string }) {
  const { toRoman } = useReading();
  const type = useReaderType();
  if (!toRoman) return null;
  return (
    <Text tone="brand" style={type.prose}>
      {toRoman(of.replace(/ [।॥]$/gm, '').replace(/ ।/g, ','))}
    </Text>
  );
}

interface VerseBlockProps {
  verse: Verse;
  /** Its place in a hymn. A mantra said on its own has none, and shows its meaning instead. */
  number?: number;
  source?: Bilingual;
}

export function VerseBlock({ verse: { lead, lines, meaning }, number, source }: VerseBlockProps) {
  const f = useFormat();
  const type = useReaderType();
  const words = (lead ? [lead, ...lines] : lines).join('\n');
  return (
    <View className="py-2">
      <View className="gap-1 border-l-2 border-hairline pl-3">
        {source && (
          <Text variant="caption" tone="saffron">
            {f.name(source)}
          </Text>
        )}
        <Text testID="verse" style={type.verse}>
          {holdDandas(number ? `${words} ॥\u2060${f.number(number)}॥` : `${words} ॥`)}
        </Text>
        <Roman of={words} />
        {meaning && !number && (
          <Text tone="soft" style={type.note}>
            {f.name(meaning)}
          </Text>
        )}
      </View>
    </View>
  );
}
