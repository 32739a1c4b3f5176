import { ChoiceChips } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/States';
import { addDays } from '@/core/dates/types';
import { toLatinDigits } from '@/core/text/digits';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useDuration } from '@/lib/office/date-tools/use-duration';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Answer, DateFields, type ToolProps } from './parts';

const WHOLE_NUMBER = /^\d+(,\d{3})?$/;

export function ShiftTool({ entries, onChange }: ToolProps) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const duration = useDuration();
  const { calendar } = useAlmanac();
  const { era, from, count, direction } = entries;
  const typed = toLatinDigits(count).trim();
  const valid = WHOLE_NUMBER.test(typed);
  const days = Number(typed.replace(',', ''));
  const day = addDays(from, direction * days);

  return (
    <>
      <DateFields entries={entries} onChange={onChange} labels={{ from: t.date }} />
      <ChoiceChips<1 | -1>
        fill
        label={t.direction}
        options={[
          { value: 1, label: t.add },
          { value: -1, label: t.subtract },
        ]}
        value={direction}
        onChange={(value) => onChange({ direction: value })}
      />
      <Field
        label={t.count}
        inputMode="numeric"
        value={count}
        onChangeText={(text) => onChange({ count: text })}
        error={typed && !valid ? t.badCount : undefined}
      />
      {valid &&
        (calendar.hasDay(day) ? (
          <Answer
            label={(direction > 0 ? t.later : t.earlier)(duration({ days }))}
            value={f.date(calendar.toDate(era, day))}
            hint={`${f.weekday(day)}, ${era === 'BS' ? f.ad(day) : f.bs(day)}`}
            days={[from, day]}
          />
        ) : (
          <Notice error message={f.problem(calendar.outOfRange(era))} />
        ))}
    </>
  );
}
