import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Ceremony } from '@/core/almanac/muhurat/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { calculatedNote } from '@/lib/muhurat/wording';

/** Who published the days, and that their times are ours. */
export function PublishedNote({ ceremony, year }: { ceremony: Ceremony; year: number }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const sources = useAlmanac().muhurats.sources(year, ceremony);
  if (sources.length === 0) return null;
  // A publisher's name keeps its own digits.
  const publishers = [...new Set(sources.map(({ publisher }) => publisher[f.language]))].join(', ');
  const partial = sources.some((source) => source.partial) ? [t.partial] : [];
  return (
    <Text variant="caption" tone="soft">
      {[t.publishedBy(t.meanings[ceremony], publishers), ...partial, calculatedNote(f)].join(' ')}
    </Text>
  );
}

export function PossibleNote() {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  return (
    <Section title={t.possibleDays}>
      <Notice message={t.possibleNote} />
      <Text variant="caption" tone="soft">
        {calculatedNote(f)}
      </Text>
    </Section>
  );
}
