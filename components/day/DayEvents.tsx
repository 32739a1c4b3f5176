import { Motif } from '@/components/art/Motif';
import { OwnEventRow } from '@/components/reminders/OwnEventRow';
import { RowsCard } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { IconBox, LeadingBox } from '@/components/ui/LeadingBox';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { officeEntriesOf } from '@/core/day/holidays';
import { leadingFestival } from '@/core/day/leading';
import { listedOn, type Listed } from '@/core/day/listed';
import { muhuratsOf } from '@/core/day/muhurats';
import { occurrenceId } from '@/core/reminders/plan';
import { emblemOf } from '@/lib/art/festival-motif';
import { isAlwaysRed } from '@/lib/art/motif';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useOwnEvents } from '@/lib/reminders/use-own-events';
import { FestivalBell } from './FestivalBell';
import { MuhuratRow } from './MuhuratRow';
import { OccasionRow, OfficeRow } from './OccasionRows';

const EVENTS_IN_VIEW = 3;

/** As small as the marks of the rows beside it. */
function SmallEmblem({ kept }: Listed) {
  if (!kept) return <IconBox round icon="calendar-clear-outline" tone="red" />;
  const emblem = emblemOf(kept.festival);
  if (!emblem || emblem === 'moon')
    return <IconBox round icon={emblem ? 'moon-outline' : 'calendar-clear-outline'} tone="soft" />;
  return (
    <LeadingBox round ground={isAlwaysRed(emblem) ? 'paper' : 'saffron'}>
      <Motif name={emblem} size={26} />
    </LeadingBox>
  );
}

function WithBell({ day, listed }: { day: Day; listed: Listed }) {
  return (
    <View className="flex-row items-center pr-1">
      <OccasionRow
        day={day}
        listed={listed}
        leading={<SmallEmblem {...listed} />}
        trailing={false}
        className="flex-1 pr-0"
      />
      {listed.kept && <FestivalBell day={day} festival={listed.kept.festival} />}
    </View>
  );
}

/**
 * What else the day holds: its other festivals, the user's own events and its muhurats.
 * Long runs of rows fold, so that the actions beneath stay in the first screen.
 */
export function DayEvents({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const own = useOwnEvents();
  const lead = leadingFestival(day);
  const others = listedOn(day).filter(({ id }) => id !== lead?.festival.id);
  // A festival that has two days is never folded away.
  const agreed = others.filter(({ kept }) => !kept?.differs);
  const folded = agreed.length > 1 ? agreed : [];
  const occasionRow = (listed: Listed) => <WithBell key={listed.id} day={day} listed={listed} />;
  const events = (own.has(day.number) ? own.between(day.number, day.number) : []).map((event) => (
    <OwnEventRow key={occurrenceId(event.reminder, event.occurrence)} event={event} />
  ));
  const inView = events.length > EVENTS_IN_VIEW + 1 ? EVENTS_IN_VIEW : events.length;

  const rows = [
    ...others.filter((each) => !folded.includes(each)).map(occasionRow),
    folded.length > 0 && (
      <Fold
        key="festivals"
        name="other-festivals"
        icon="calendar-outline"
        title={t.alsoThisDay}
        summary={folded.map(({ name }) => f.name(name)).join(' · ')}
      >
        {folded.map(occasionRow)}
      </Fold>
    ),
    ...officeEntriesOf(day).map((entry, index) => <OfficeRow key={index} entry={entry} round />),
    ...events.slice(0, inView),
    events.length > inView && (
      <Fold
        key="events"
        name="more-events"
        icon="bookmarks-outline"
        title={t.moreEvents(f.number(events.length - inView))}
      >
        {events.slice(inView)}
      </Fold>
    ),
    ...muhuratsOf(day).map((muhurat) => <MuhuratRow key={muhurat.id} muhurat={muhurat} />),
  ].filter(Boolean);
  return rows.length > 0 ? (
    <RowsCard testID="day-events" inset="icon">
      {rows}
    </RowsCard>
  ) : null;
}
