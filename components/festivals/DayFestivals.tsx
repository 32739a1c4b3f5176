import { View } from 'react-native';
import { isoDate } from '@/core/dates/iso';
import { NATIONAL, type Holiday } from '@/core/almanac/festivals/types';
import type { Day } from '@/core/day/day';
import { festivalMayMove, vaishnavasFastNextDay } from '@/core/day/festivals';
import { holidaysOf } from '@/core/day/holidays';
import { keptFestivals, type KeptFestival } from '@/core/day/kept';
import { polarNote } from '@/lib/day/words/both-days';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { RiteLink } from '../karmakanda/RiteLink';
import { ReminderBell } from '../reminders/ReminderBell';
import { RowsCard, Section } from '../ui/Card';
import { Notice } from '../ui/States';
import { Text } from '../ui/Text';
import { Pill } from '../ui/Tiles';
import { KeptNotes } from './KeptNotes';

/** Every festival of a day. A holiday shows under its festival, or alone where it has none. */
export function DayFestivals({ day }: { day: Day }) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const kept = keptFestivals(day);
  const polar = polarNote(day, kept, f);
  const daysOff = holidaysOf(day);
  if (kept.length + daysOff.length === 0) return null;
  const alone = daysOff.filter(({ festivalId }) => !kept.some(({ festival }) => festival.id === festivalId));
  return (
    <Section title={daysOff.length > 0 ? t.festivalsAndHolidays : t.festivals}>
      {festivalMayMove(day) && <Notice message={t.unsettled} />}
      {polar && <Notice icon="location-outline" message={polar} />}
      <RowsCard>
        {alone.map((holiday) => (
          <View
            key={holiday.id}
            className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-3"
          >
            <Text variant="label">{f.name(holiday.name)}</Text>
            <HolidayPills holidays={[holiday]} />
          </View>
        ))}
        {kept.map((each) => (
          <FestivalEntry
            key={each.festival.id}
            kept={each}
            day={day}
            holidays={daysOff.filter(({ festivalId }) => festivalId === each.festival.id)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

interface FestivalEntryProps {
  kept: KeptFestival;
  day: Day;
  holidays: readonly Holiday[];
}

function FestivalEntry({ kept, day, holidays }: FestivalEntryProps) {
  const { festival } = kept;
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const name = f.name(festival.name);
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Text variant={festival.rank === 'major' ? 'heading' : 'label'} level={3} className="flex-1">
          {name}
        </Text>
        <ReminderBell
          link={{ date: isoDate(day.date), festival: festival.id }}
          subject={name}
          addLabel={t.remind}
          className="-my-2.5 -mr-2.5"
        />
      </View>
      {holidays.length > 0 && <HolidayPills holidays={holidays} />}
      {festival.about && <Text tone="soft">{f.name(festival.about)}</Text>}
      {vaishnavasFastNextDay(day, festival) && <Text tone="soft">{t.smartaDay}</Text>}
      <KeptNotes context={day} kept={kept} />
      <RiteLink festival={festival.id} />
    </View>
  );
}

function HolidayPills({ holidays }: { holidays: readonly Holiday[] }) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {holidays.map(({ id, scope, basis }) => (
        <Pill
          key={id}
          tone={scope.id === NATIONAL && basis !== 'expected' ? 'red' : 'soft'}
          label={(basis === 'expected' ? t.expectedFor : t.holidayFor)(f.name(scope.name))}
        />
      ))}
      {holidays.some(({ basis }) => basis === 'reported') && <Pill tone="soft" label={t.reported} />}
    </View>
  );
}
