import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import type { PalmLine } from '@/core/api/palm';
import type { Bilingual } from '@/core/text/language';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { LINE_COLOURS } from '@/lib/palm/line-colours';
import { palmStrings } from '@/lib/palm/strings';
import { classes } from '@/lib/theme/classes';

/** What was seen comes first, in soft ink; its meaning follows. */
export function Findings(text: Bilingual) {
  return useFormat()
    .name(text)
    .split('\n')
    .map((paragraph, index) => (
      <Text key={index} tone={index === 1 ? 'ink' : 'soft'}>
        {paragraph}
      </Text>
    ));
}

export function LineRow({
  line,
  highlighted,
  onPress,
}: {
  line: PalmLine;
  highlighted: boolean;
  onPress(): void;
}) {
  const t = useStrings(palmStrings);
  const seen = line.points.length > 0;
  const look = classes('gap-1 px-4 py-3', highlighted ? 'bg-brand-wash' : 'bg-card');
  const content = (
    <>
      <View className="flex-row items-center gap-2">
        <View
          className={classes('h-2 w-5 rounded-full border', seen ? 'border-night' : 'border-outline')}
          style={seen && { backgroundColor: LINE_COLOURS[line.name] }}
        />
        <Text variant="row" className="flex-1 pt-0.5">
          {t.lineNames[line.name]}
        </Text>
        {seen && <Icon name={highlighted ? 'eye' : 'eye-outline'} tone="brand" />}
      </View>
      <Findings en={line.summary} ne={line.summaryNe} />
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
