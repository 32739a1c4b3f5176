import type { HolidayScope } from '@/core/almanac/festivals/types';
import { coversProvince, OFFICE_SCOPE } from '@/core/office/calendar/year';
import { useDayContext } from '@/lib/day/use-day';
import { holidayListNotes, holidayStrings } from '@/lib/festivals/holiday-words';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { QuietBadge } from '../ui/QuietBadge';

/** How sure a year's list of holidays is. */
export function HolidaysBadge({ year, scope }: { year: number; scope: HolidayScope | undefined }) {
  const t = useStrings(holidayStrings);
  const context = useDayContext();
  const doubts = [
    !context.almanac.holidays.hasNotice(year) && t.expectedList,
    scope && coversProvince(context, scope) && t.partialList,
  ].filter(Boolean);
  return (
    <QuietBadge
      label={doubts.join(' · ') || (scope === OFFICE_SCOPE ? t.about : t.fromNotice)}
      tone={doubts.length > 0 ? 'saffron' : 'soft'}
      title={t.about}
      notes={holidayListNotes(context, year, scope, useFormat())}
    />
  );
}
