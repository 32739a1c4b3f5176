import { DateField } from '@/components/ui/date-sheet/DateControls';
import { isoDate } from '@/core/dates/iso';
import type { Draft, DraftChange } from '@/core/reminders/draft';
import { savedDay } from '@/core/reminders/occurrences';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';

export interface DraftProps {
  draft: Draft;
  onChange(change: DraftChange): void;
}

export function DraftDateField({ draft, onChange, className }: DraftProps & { className?: string }) {
  const t = useStrings(formStrings);
  const { calendar } = useAlmanac();
  return (
    <DateField
      label={t.date}
      className={className}
      value={savedDay(calendar, draft.bsDate)}
      onChange={(day) => onChange({ bsDate: isoDate(calendar.toBs(day)) })}
    />
  );
}
