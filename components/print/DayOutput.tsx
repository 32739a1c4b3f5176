import { useMemo, useState } from 'react';
import { WithPatro } from '@/components/patro/WithPatro';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Skeleton } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { addDays, type BsDate, type DayNumber } from '@/core/dates/types';
import { dayStrings } from '@/lib/day/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import type { Patro } from '@/lib/patro/use-patro';
import { printPage, type PrintContext } from '@/lib/print/page';
import { PrintButtons } from './OutputButtons';
import type { OutputProps } from './Outputs';
import { Preview } from './Preview';

function DaySheet({ patro, context, day }: { patro: Patro; context: PrintContext; day: DayNumber }) {
  const job = useMemo(() => printPage(...patro.daySheet(context, day)), [patro, context, day]);
  return (
    <>
      <Preview job={job} />
      <PrintButtons job={job} />
    </>
  );
}

export function DayOutput({ context, selection, onChange }: OutputProps) {
  const t = useStrings(dayStrings);
  const { choose } = useStrings(commonStrings);
  const f = useFormat();
  const [choosing, setChoosing] = useState(false);
  const { calendar } = context.almanac;
  const month = calendar.month(selection.year, selection.month);
  const shown = addDays(month.firstDay, Math.min(selection.day, month.days) - 1);
  const goTo = (date: BsDate) => onChange({ year: date.year, month: date.month, day: date.day });
  const stepBy = (label: string, days: number) => ({
    label,
    disabled: !calendar.hasDay(addDays(shown, days)),
    onPress: () => goTo(calendar.toBs(addDays(shown, days))),
  });
  return (
    <>
      <Stepper
        value={f.bs(shown)}
        previous={stepBy(t.previousDay, -1)}
        next={stepBy(t.nextDay, 1)}
        choose={{ label: choose.day, onPress: () => setChoosing(true) }}
      />
      <DateSheet
        visible={choosing}
        mode="day"
        value={calendar.toBs(shown)}
        onDone={goTo}
        onClose={() => setChoosing(false)}
      />
      <WithPatro meanwhile={<Skeleton blocks={['h-96']} />}>
        {(patro) => <DaySheet patro={patro} context={context} day={shown} />}
      </WithPatro>
    </>
  );
}
