import { LaterPart } from '@/components/shell/LaterPart';
import { Later } from '@/components/ui/Later';
import { Text } from '@/components/ui/Text';
import type { DayNumber } from '@/core/dates/types';
import { NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import { majorFestivalToday } from '@/core/day/leading';
import { useDay } from '@/lib/day/use-day';
import { homeStrings } from '@/lib/home/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useSetting } from '@/lib/runtime/use-settings';
import { useLayout } from '@/lib/theme/use-theme';
import { useNow } from '@/lib/time/use-time';
import { ComingUp } from './ComingUp';
import { FestivalHero } from './FestivalHero';
import { FirstRunCard } from './FirstRunCard';
import { HomeBadge } from './HomeBadge';
import { SkyHero } from './SkyHero';
import { TodayOccasions } from './TodayOccasions';
import { TodayPanchanga } from './TodayPanchanga';
import { WeekStrip } from './WeekStrip';

/** Shown only while Nepal is on another date. */
function NepalDate({ today }: { today: DayNumber }) {
  const t = useStrings(homeStrings);
  const f = useFormat();
  const { day, minute } = wallClock(useNow(), NEPAL_ZONE);
  if (day === today) return null;
  return (
    <Text variant="caption" tone="soft" className="-my-1 text-center">
      {t.inNepal(`${f.weekday(day)}, ${f.bsShort(day)}`, f.clockOnDate(minute))}
    </Text>
  );
}

/** Today and what is coming. A wide screen has the whole month beside it, and so no week strip. */
export function Today({ today }: { today: DayNumber }) {
  const day = useDay(today);
  const welcomed = useSetting('welcomed');
  const { isWide } = useLayout();
  const festival = majorFestivalToday(day);
  return (
    <>
      {festival ? <FestivalHero day={day} kept={festival} /> : <SkyHero day={day} />}
      <NepalDate today={today} />
      <LaterPart>{({ FellDueCard }) => <FellDueCard />}</LaterPart>
      {!welcomed && <FirstRunCard />}
      {!festival && <TodayOccasions day={day} />}
      {isWide ? <TodayPanchanga day={day} /> : <WeekStrip today={day} />}
      {festival && <TodayOccasions day={day} />}
      <LaterPart>{({ SwasthaniCard }) => <SwasthaniCard />}</LaterPart>
      <LaterPart>{({ PatroCards }) => <PatroCards day={day} ahead />}</LaterPart>
      <ComingUp today={day} />
      <Later>
        <HomeBadge day={day} />
      </Later>
    </>
  );
}
