import { ReminderBell } from '@/components/reminders/ReminderBell';
import type { Festival } from '@/core/almanac/festivals/types';
import { isoDate } from '@/core/dates/iso';
import type { Day } from '@/core/day/day';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

interface FestivalBellProps {
  day: Day;
  festival: Festival;
  variant?: 'quiet-on-hero';
}

export function FestivalBell({ day, festival, variant }: FestivalBellProps) {
  return (
    <ReminderBell
      link={{ date: isoDate(day.date), festival: festival.id }}
      subject={useFormat().name(festival.name)}
      addLabel={useStrings(festivalStrings).remind}
      variant={variant}
    />
  );
}
