import { useMemo } from 'react';
import { DetailRow } from '@/components/ui/Rows';
import type { DayNumber } from '@/core/dates/types';
import { workingDays } from '@/core/office/date-tools/working-days';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useHolidayDoubts } from '@/lib/office/date-tools/use-doubts';
import { useDuration } from '@/lib/office/date-tools/use-duration';
import { OfficeRules } from '../calendar/OfficeRules';
import { DaysOff } from './DaysOff';
import { Answer, DateFields, type ToolProps } from './parts';

export function WorkingDaysTool(props: ToolProps) {
  const t = useStrings(dateToolStrings);
  const { from, to } = props.entries;
  return (
    <>
      <DateFields {...props} labels={{ from: t.from, to: t.to }} />
      {to !== undefined && <Count from={from} to={to} />}
      <OfficeRules linked />
    </>
  );
}

function Count({ from, to }: { from: DayNumber; to: DayNumber }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const duration = useDuration();
  const context = useDayContext();
  const count = useMemo(() => workingDays(context, from, to), [context, from, to]);
  return (
    <>
      <Answer
        label={t.tools.working}
        value={duration({ days: count.working })}
        days={[from, to]}
        doubts={useHolidayDoubts(count)}
      >
        <DetailRow label={t.total} value={f.number(count.total)} />
        <DetailRow label={t.weeklyOff} value={f.number(count.weeklyDaysOff.length)} />
        <DetailRow label={t.holidays} value={f.number(count.closures.length)} />
      </Answer>
      <DaysOff count={count} />
    </>
  );
}
