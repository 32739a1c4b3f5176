import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { DateBlock } from '@/components/ui/Tiles';
import { NATIONAL } from '@/core/almanac/festivals/types';
import { OFFICE_KIND_NAMES } from '@/core/day/office';
import type { DayOfHolidays, WorkingDays } from '@/core/office/date-tools/working-days';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { dateToolStrings } from '@/lib/office/date-tools/strings';

/** About a year's holidays. A working life has a thousand. */
const AT_A_TIME = 40;

const once = (words: readonly (string | false | undefined)[]) => [...new Set(words.filter(Boolean))];

interface LongListProps<T> {
  title: string;
  items: readonly T[];
  children(shown: readonly T[]): ReactNode;
}

function LongList<T>({ title, items, children }: LongListProps<T>) {
  const t = useStrings(dateToolStrings);
  const [shown, setShown] = useState(AT_A_TIME);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {children(items.slice(0, shown))}
      {items.length > shown && <Button label={t.showMore} onPress={() => setShown(shown + AT_A_TIME)} />}
    </Section>
  );
}

/** The days that a count of working days passed over, and the holidays that it did not. */
export function DaysOff({ count }: { count: WorkingDays }) {
  const t = useStrings(dateToolStrings);
  const { expected } = useStrings(festivalStrings);
  const f = useFormat();
  const rows = (days: readonly DayOfHolidays[], isOff: boolean) => (
    <RowsCard inset="box">
      {days.map(({ day, holidays, ruling }) => (
        <Row
          key={day}
          leading={<DateBlock day={day} holiday={isOff} />}
          title={once([ruling?.name, ...holidays.map(({ name }) => f.name(name))]).join(', ')}
          detail={once([
            `${f.weekday(day)}, ${f.bs(day)}`,
            ruling && f.name(OFFICE_KIND_NAMES[ruling.kind]),
            ...holidays.map(({ scope }) => scope.id !== NATIONAL && f.name(scope.name)),
            ...holidays.map(({ basis }) => basis === 'expected' && expected),
          ]).join(' · ')}
        />
      ))}
    </RowsCard>
  );
  return (
    <>
      <LongList title={t.holidays} items={count.closures}>
        {(days) => rows(days, true)}
      </LongList>
      <LongList title={t.weeklyOffPassed} items={count.weeklyDaysOff}>
        {(days) => (
          <Card>
            <Text tone="soft">{days.map((day) => f.bsShort(day).replace(' ', '\u00a0')).join(', ')}</Text>
          </Card>
        )}
      </LongList>
      <LongList title={t.offForOthers} items={count.offForOthers}>
        {(days) => rows(days, false)}
      </LongList>
    </>
  );
}
