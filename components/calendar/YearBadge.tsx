import { memo } from 'react';
import { SourceBadge } from '@/components/sources/SourceBadge';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { calendarStrings } from '@/lib/calendar/strings';
import { useStrings } from '@/lib/i18n/use-i18n';

/** How far a BS year's dates and holidays can be trusted. */
export const YearBadge = memo(function YearBadge({ year }: { year: number }) {
  const t = useStrings(calendarStrings);
  const { holidays } = useAlmanac();
  const note = year < holidays.firstYear ? t.noNotice : !holidays.hasNotice(year) && t.onlyExpected;
  return <SourceBadge year={year} notes={[note]} className="self-auto" />;
});
