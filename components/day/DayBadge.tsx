import { SourceBadge } from '@/components/sources/SourceBadge';
import type { Day } from '@/core/day/day';
import { festivalMayMove } from '@/core/day/festivals';
import { holidaysOf } from '@/core/day/holidays';
import { keptFestivals } from '@/core/day/kept';
import { muhuratsOf } from '@/core/day/muhurats';
import { dayStrings } from '@/lib/day/strings';
import { polarNote } from '@/lib/day/words/both-days';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useVenue } from '@/lib/muhurat/venue';
import { calculatedNote } from '@/lib/muhurat/wording';

/** Day Detail's one badge, which holds every caveat about the day. */
export function DayBadge({ day }: { day: Day }) {
  const t = useStrings(festivalStrings);
  const { timesIn } = useStrings(dayStrings);
  const { possibleDayNote } = useStrings(muhuratStrings);
  const f = useFormat();
  const venue = useVenue();
  const { year } = day.date;
  const holidays = holidaysOf(day);
  const muhurats = muhuratsOf(day);
  const notes = [
    timesIn(f.zoneLabel),
    festivalMayMove(day) && t.unsettled,
    polarNote(day, keptFestivals(day), f),
    holidays.some(({ basis }) => basis === 'expected') && t.noticeNotOut(f.number(year)),
    ...holidays.map(({ name, basis }) => basis === 'reported' && `${t.reported}: ${f.name(name)}`),
    muhurats.length > 0 && calculatedNote(venue),
    muhurats.some(({ standing }) => standing === 'possible') && possibleDayNote,
  ];
  return <SourceBadge year={year} notes={notes} />;
}
