import { useMemo } from 'react';
import { Segments } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { DetailRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { addDays, type DayNumber } from '@/core/dates/types';
import { addWorkingDays, workingDays } from '@/core/office/date-tools/working-days';
import { toLatinDigits } from '@/core/text/digits';
import { useDayContext } from '@/lib/day/use-day';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useHolidayDoubts } from '@/lib/office/date-tools/use-doubts';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { OfficeRules } from '../calendar/OfficeRules';
import { DaysOff } from './DaysOff';
import { Answer, DateFields, type AnswerProps, type Entries, type ToolProps } from './parts';

const WHOLE_NUMBER = /^\d+(,\d{3})?$/;

export function ShiftTool({ entries, onChange }: ToolProps) {
  const t = useStrings(dateToolStrings);
  const { count, direction, unit } = entries;
  const typed = toLatinDigits(count).trim();
  const valid = WHOLE_NUMBER.test(typed);

  return (
    <>
      <DateFields entries={entries} onChange={onChange} labels={{ from: t.date }} />
      <Segments<Entries['direction']>
        label={t.direction}
        options={[
          { value: 1, label: t.add },
          { value: -1, label: t.subtract },
        ]}
        value={direction}
        onChange={(value) => onChange({ direction: value })}
      />
      <Segments<Entries['unit']>
        label={t.unit}
        options={[
          { value: 'days', label: t.everyDay },
          { value: 'workingDays', label: t.skipDaysOff },
        ]}
        value={unit}
        onChange={(value) => onChange({ unit: value })}
      />
      <Field
        label={unit === 'days' ? t.count : t.workingCount}
        inputMode="numeric"
        value={count}
        onChangeText={(text) => onChange({ count: text })}
        error={typed && !valid ? t.badCount : undefined}
      />
      {valid && <Shifted {...entries} days={Number(typed.replace(',', ''))} />}
      {unit === 'workingDays' && <OfficeRules linked />}
    </>
  );
}

function Shifted({ from, direction, unit, days }: Entries & { days: number }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const context = useDayContext();
  const { calendar } = context.almanac;
  const day =
    unit === 'days' ? addDays(from, direction * days) : addWorkingDays(context, from, direction * days);
  if (day === undefined || !calendar.hasDay(day))
    return <Notice error message={f.problem(calendar.outOfRange('BS'))} />;
  const answer = {
    label: (direction > 0 ? t.later : t.earlier)(f.digits(t[unit](days))),
    value: f.bs(day),
    hint: `${f.weekday(day)}, ${f.ad(day)}`,
    days: [from, day],
  };
  return unit === 'days' || days === 0 ? (
    <Answer {...answer} />
  ) : (
    <WorkingAnswer {...answer} first={addDays(from, direction)} last={day} />
  );
}

function WorkingAnswer({ first, last, ...answer }: AnswerProps & { first: DayNumber; last: DayNumber }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const context = useDayContext();
  const count = useMemo(() => workingDays(context, first, last), [context, first, last]);
  return (
    <>
      <Answer {...answer} doubts={useHolidayDoubts(count)}>
        <DetailRow label={t.countedFrom} value={f.bs(first)} />
        <DetailRow label={t.passedOver} value={f.number(count.total - count.working)} />
      </Answer>
      <DaysOff count={count} />
    </>
  );
}
