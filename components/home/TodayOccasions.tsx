import { OccasionRow, OfficeRow } from '@/components/day/OccasionRows';
import { RowsCard } from '@/components/ui/Card';
import type { Day } from '@/core/day/day';
import { isNeededOnWaking } from '@/core/day/festivals';
import { officeEntriesOf } from '@/core/day/holidays';
import { majorFestivalToday } from '@/core/day/leading';
import { listedOn } from '@/core/day/listed';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';

/** Today's festivals, holidays and office days that the hero does not tell. On most days there are none. */
export function TodayOccasions({ day }: { day: Day }) {
  const { today } = useStrings(commonStrings);
  const inHero = majorFestivalToday(day);
  const entries = officeEntriesOf(day);
  const others = listedOn(day).filter(({ kept, holidays }) =>
    kept && isNeededOnWaking(kept.festival) ? kept !== inHero : holidays.length > 0 && !inHero,
  );
  if (others.length + entries.length === 0) return null;
  return (
    <RowsCard testID="today-occasions" inset="box">
      {others.map((listed) => (
        <OccasionRow
          key={listed.id}
          day={day}
          listed={listed}
          aside={(listed.kept?.cityDay ?? day.number) === day.number && today}
        />
      ))}
      {entries.map((entry, index) => (
        <OfficeRow key={index} entry={entry} aside={today} />
      ))}
    </RowsCard>
  );
}
