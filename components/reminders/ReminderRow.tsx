import { View } from 'react-native';

import { NoDateBlock } from '@/components/festivals/NoDateBlock';
import { Text } from '@/components/ui/Text';
import { DateBlock } from '@/components/ui/Tiles';
import { Touch, type TouchProps } from '@/components/ui/Touch';
import { eventClock, type AgendaItem } from '@/core/reminders/agenda';
import { skippedYears } from '@/core/reminders/occurrences';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { reminderStrings } from '@/lib/reminders/strings';
import { headline, joined, nepalTimeNote, repeatLabel, skipNote } from '@/lib/reminders/wording';
import { useToday } from '@/lib/time/use-time';

const SOON_DAYS = 7;

/** When a reminder next falls, on the user's own clock, and why. */
function When({ reminder, occurrence }: Required<AgendaItem>) {
  const f = useFormat();
  const today = useToday();
  const almanac = useAlmanac();
  const repeat = repeatLabel({ reminder, occurrence }, almanac, f);
  const skips = skipNote(reminder, skippedYears({ almanac }, reminder, today, 1), f);
  const { day, minute } = eventClock(reminder, occurrence.day, f.zone);
  return (
    <>
      <Text variant="caption" tone="soft">
        {joined(
          `${f.weekdayShort(day)}, ${f.ad(day)}`,
          f.clockOnDate(minute),
          nepalTimeNote(reminder, occurrence.day, f),
        )}
      </Text>
      <Text variant="caption" tone="soft">
        <Text
          variant="caption"
          tone={day < today ? 'soft' : day - today <= SOON_DAYS ? 'saffron' : 'brand'}
          className="font-semibold"
        >
          {f.daysAway(day - today)}
        </Text>
        {repeat && ` · ${repeat}`}
      </Text>
      {!!skips && (
        <Text variant="caption" tone="saffron">
          {skips}
        </Text>
      )}
    </>
  );
}

export function ReminderRow({ item, ...touch }: { item: AgendaItem } & Omit<TouchProps, 'children'>) {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const { reminder, occurrence } = item;
  return (
    <Touch className="flex-row flex-wrap items-center gap-3 px-4 py-3" {...touch}>
      {occurrence ? <DateBlock day={occurrence.day} /> : <NoDateBlock />}
      <View className="min-w-[7.5rem] flex-1">
        <Text variant="heading">{headline(item, f)}</Text>
        {occurrence ? (
          <When reminder={reminder} occurrence={occurrence} />
        ) : (
          <Text variant="caption" tone="soft">
            {t.noDate}
          </Text>
        )}
      </View>
    </Touch>
  );
}
