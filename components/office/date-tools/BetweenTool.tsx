import { DetailRow } from '@/components/ui/Rows';
import { spanBetween } from '@/core/dates/months';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useDuration } from '@/lib/office/date-tools/use-duration';
import { useStrings } from '@/lib/i18n/use-i18n';
import { Answer, DateFields, type ToolProps } from './parts';

export function BetweenTool(props: ToolProps) {
  const t = useStrings(dateToolStrings);
  const duration = useDuration();
  const { calendar } = useAlmanac();
  const { from, to } = props.entries;
  const days = Math.abs((to ?? from) - from);
  return (
    <>
      <DateFields {...props} labels={{ from: t.from, to: t.to }} />
      {to !== undefined && (
        <Answer label={t.difference} value={duration({ days })} days={[from, to]}>
          <DetailRow label={t.inBs} value={duration(spanBetween(calendar, from, to))} />
          <DetailRow label={t.inWeeks} value={duration({ weeks: Math.floor(days / 7), days: days % 7 })} />
          <DetailRow label={t.bothDays} value={duration({ days: days + 1 })} />
        </Answer>
      )}
    </>
  );
}
