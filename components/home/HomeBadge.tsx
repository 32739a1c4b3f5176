import { SourceBadge } from '@/components/sources/SourceBadge';
import type { Day } from '@/core/day/day';
import { festivalMayMove } from '@/core/day/festivals';
import { keptFestivals } from '@/core/day/kept';
import { yearStatusOf } from '@/core/day/year';
import { polarNote } from '@/lib/day/words/both-days';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

/** Home has a badge only while something on it may yet change. */
export function HomeBadge({ day }: { day: Day }) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const { year } = day.date;
  const { holidays } = day.almanac;
  const notes = [
    year > holidays.firstYear && !holidays.hasNotice(year) && t.noticeNotOut(f.number(year)),
    festivalMayMove(day) && t.unsettled,
    polarNote(day, keptFestivals(day), f),
  ];
  const isSettled = yearStatusOf(day).months === 'published' && !notes.some(Boolean);
  return isSettled ? null : <SourceBadge year={year} notes={notes} className="-my-2" />;
}
