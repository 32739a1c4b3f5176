import { DateField } from '@/components/ui/date-sheet/DateControls';
import { adToDay } from '@/core/dates/gregorian';
import { fromIsoDate, isoDate } from '@/core/dates/iso';
import type { Draft, DraftChange } from '@/core/reminders/draft';
import { savedDay } from '@/core/reminders/occurrences';
import { AD_REPEATS } from '@/core/reminders/reminder';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';

export interface DraftProps {
  draft: Draft;
  onChange(change: DraftChange): void;
}

export function DraftDateField({
  draft,
  onChange,
  label,
  className,
}: DraftProps & { label?: string; className?: string }) {
  const t = useStrings(formStrings);
  const { calendar } = useAlmanac();
  return (
    <DateField
      label={label ?? t.date}
      era={draft.repeat === 'yearlyAd' ? 'AD' : 'BS'}
      className={className}
      value={
        draft.adDate && AD_REPEATS.includes(draft.repeat)
          ? adToDay(fromIsoDate('AD', draft.adDate)!)
          : savedDay(calendar, draft.bsDate)
      }
      onChange={(day) => onChange({ bsDate: isoDate(calendar.toBs(day)), adDate: undefined })}
    />
  );
}
