import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { KeptFestival } from '@/core/day/kept';
import { useDayContext } from '@/lib/day/use-day';
import { otherDayLine } from '@/lib/day/words/both-days';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

/** Under a row's title: its dates, whether it may move, and the city's day where that differs. */
export function TurnDates({ kept, dates }: { kept: KeptFestival; dates: readonly string[] }) {
  const t = useStrings(festivalStrings);
  const otherDay = otherDayLine(useDayContext(), kept, useFormat());
  return (
    <>
      {/* Apart, so that a line never ends between a day and its month. */}
      <View className="flex-row flex-wrap">
        {dates.map((date, place) => (
          <Text key={date} variant="caption" tone="soft">
            {place < dates.length - 1 ? `${date} · ` : date}
          </Text>
        ))}
      </View>
      {kept.unsettled && (
        <Text variant="caption" tone="saffron" className="font-semibold">
          {t.mayMove}
        </Text>
      )}
      {otherDay && (
        <Text variant="caption" tone="brand" className="font-semibold">
          {otherDay}
        </Text>
      )}
    </>
  );
}
