import { View } from 'react-native';

import { NoDateBlock } from '@/components/festivals/NoDateBlock';
import { Text } from '@/components/ui/Text';
import { DateBlock } from '@/components/ui/Tiles';
import { Touch, type TouchProps } from '@/components/ui/Touch';
import type { AgendaItem } from '@/core/reminders/agenda';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { reminderStrings } from '@/lib/reminders/strings';
import { headline, joined, repeatLabel, timeLabel } from '@/lib/reminders/wording';
import { useToday } from '@/lib/time/use-time';

const SOON_DAYS = 7;

export function ReminderRow({ item, ...touch }: { item: AgendaItem } & Omit<TouchProps, 'children'>) {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const today = useToday();
  const repeat = repeatLabel(item, useAlmanac(), f);
  const day = item.occurrence?.day;
  return (
    <Touch className="flex-row flex-wrap items-center gap-3 px-4 py-3" {...touch}>
      {day === undefined ? <NoDateBlock /> : <DateBlock day={day} />}
      <View className="min-w-[7.5rem] flex-1">
        <Text variant="heading">{headline(item, f)}</Text>
        {day === undefined ? (
          <Text variant="caption" tone="soft">
            {t.noDate}
          </Text>
        ) : (
          <>
            <Text variant="caption" tone="soft">
              {joined(`${f.weekdayShort(day)}, ${f.ad(day)}`, timeLabel(item.reminder, f))}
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
          </>
        )}
      </View>
    </Touch>
  );
}
