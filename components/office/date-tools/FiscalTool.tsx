import { DetailRow } from '@/components/ui/Rows';
import { fiscalYearOf } from '@/core/office/date-tools/fiscal-year';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useDuration } from '@/lib/office/date-tools/use-duration';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Answer, DateFields, DayRow, type ToolProps } from './parts';

export function FiscalTool(props: ToolProps) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const duration = useDuration();
  const day = props.entries.from;
  const { name, firstDay, lastDay, quarter, trimester } = fiscalYearOf(useAlmanac().calendar, day);
  return (
    <>
      <DateFields {...props} labels={{ from: t.date }} />
      <Answer label={t.tools.fiscal} value={f.digits(name)} days={[firstDay, lastDay]}>
        {firstDay !== undefined && <DayRow label={t.begins} day={firstDay} />}
        {lastDay !== undefined && <DayRow label={t.ends} day={lastDay} />}
        <DetailRow label={t.quarter} value={t.ordinals[quarter - 1]} />
        <DetailRow label={t.trimester} value={t.ordinals[trimester - 1]} />
        {lastDay !== undefined && <DetailRow label={t.daysLeft} value={duration({ days: lastDay - day })} />}
      </Answer>
    </>
  );
}
