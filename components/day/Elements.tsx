import { RowsCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/core/day/day';
import { dayStrings } from '@/lib/day/strings';
import { elementWords, varaWords } from '@/lib/day/words/elements';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { FactRow } from './FactRow';

export function FiveElements({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  return (
    <>
      <RowsCard testID="elements">
        <FactRow {...elementWords(day, 'tithi', f)} />
        <FactRow {...varaWords(day, f)} />
        <FactRow {...elementWords(day, 'nakshatra', f)} />
        <FactRow {...elementWords(day, 'yoga', f)} />
        <FactRow {...elementWords(day, 'karana', f)} />
      </RowsCard>
      <Text variant="caption" tone="soft">
        {t.timesIn(f.zoneLabel)}
      </Text>
    </>
  );
}
