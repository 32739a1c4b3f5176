import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { DetailRow, Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { workingDays, type DayOfHolidays, type YearRun } from '@/core/office/date-tools/working-days';
import type { DayNumber } from '@/core/dates/types';
import { NATIONAL } from '@/core/almanac/festivals/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useDuration } from '@/lib/office/date-tools/use-duration';
import { useOffice } from '@/lib/office/calendar/use-office';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { HolidayGroupsField } from './HolidayGroupsField';
import { Answer, DateFields, type ToolProps } from './parts';

/** About a year's holidays. A working life has a thousand. */
const ROWS_AT_A_TIME = 40;

export function WorkingDaysTool(props: ToolProps) {
  const t = useStrings(dateToolStrings);
  const { from, to } = props.entries;
  return (
    <>
      <DateFields {...props} labels={{ from: t.from, to: t.to }} />
      <HolidayGroupsField />
      {to !== undefined && <Count from={from} to={to} />}
    </>
  );
}

function Count({ from, to }: { from: DayNumber; to: DayNumber }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const duration = useDuration();
  const almanac = useAlmanac();
  const { scopes } = useOffice().office;
  const count = useMemo(() => workingDays(almanac, from, to, scopes), [almanac, from, to, scopes]);
  const yearsIn = (runs: readonly YearRun[]) =>
    f.digits(runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', '));
  const undated = count.undated.map(({ holiday, years }) => `${f.name(holiday.name)} ${yearsIn(years)}`);

  return (
    <>
      <Answer label={t.tools.working} value={duration({ days: count.working })} days={[from, to]}>
        <DetailRow label={t.total} value={f.number(count.total)} />
        <DetailRow label={t.weeklyOff} value={f.number(count.weeklyDaysOff)} />
        <DetailRow label={t.holidays} value={f.number(count.closures.length)} />
      </Answer>
      {count.unknownYears.length > 0 && <Notice message={t.unknown(yearsIn(count.unknownYears))} />}
      {count.expectedYears.length > 0 && <Notice message={t.expected(yearsIn(count.expectedYears))} />}
      {undated.length > 0 && <Notice message={t.undated(undated.join('; '))} />}
      <HolidayDays title={t.holidays} days={count.closures} />
      <HolidayDays title={t.offForOthers} days={count.offForOthers} />
    </>
  );
}

const once = (words: readonly (string | false)[]) => [...new Set(words.filter(Boolean))];

function HolidayDays({ title, days }: { title: string; days: readonly DayOfHolidays[] }) {
  const t = useStrings(dateToolStrings);
  const { expected } = useStrings(festivalStrings);
  const f = useFormat();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (days.length === 0) return null;
  return (
    <Section title={title}>
      <RowsCard>
        {days.slice(0, shown).map(({ day, holidays }) => (
          <Row
            key={day}
            title={once(holidays.map(({ name }) => f.name(name))).join(', ')}
            detail={once([
              `${f.weekday(day)}, ${f.bs(day)}`,
              ...holidays.map(({ scope }) => scope.id !== NATIONAL && f.name(scope.name)),
              ...holidays.map(({ basis }) => basis === 'expected' && expected),
            ]).join(' · ')}
          />
        ))}
      </RowsCard>
      {days.length > shown && <Button label={t.showMore} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />}
    </Section>
  );
}
