import { RowsCard, Section } from '@/components/ui/Card';
import type { Day } from '@/core/day/day';
import { dayStrings } from '@/lib/day/strings';
import { elementWords } from '@/lib/day/words/elements';
import { lunarMonthWords } from '@/lib/day/words/tithi';
import { nepalSambatWords, seasonWords } from '@/lib/day/words/year';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { FactRow } from './FactRow';

export function MoonAndSeason({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  return (
    <Section title={t.moonAndSeason}>
      <RowsCard>
        <FactRow {...lunarMonthWords(day, f)} />
        <FactRow {...elementWords(day, 'moonSign', f)} />
        <FactRow {...seasonWords(day, f)} />
        <FactRow {...nepalSambatWords(day, f)} />
      </RowsCard>
    </Section>
  );
}
