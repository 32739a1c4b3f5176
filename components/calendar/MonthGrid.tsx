import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { weekdayOf } from '@/core/dates/gregorian';
import type { DayNumber } from '@/core/dates/types';
import { weekdayShortName } from '@/core/dates/names';
import type { Day } from '@/core/day/day';
import { calendarStrings } from '@/lib/calendar/strings';
import { dayOffStrings } from '@/lib/day/words/holidays';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useLayout } from '@/lib/theme/use-theme';
import { useToday } from '@/lib/time/use-time';
import { CELL, DayCell, MARKS } from './DayCell';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface MonthGridProps {
  days: readonly Day[];
  selected?: DayNumber;
  onPress(day: DayNumber): void;
}

const WeekdayStrip = memo(function WeekdayStrip() {
  const f = useFormat();
  return (
    <View aria-hidden className="flex-row bg-well py-1.5">
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="cell" tone="soft" className="flex-1 text-center font-semibold">
          {f.name(weekdayShortName(weekday))}
        </Text>
      ))}
    </View>
  );
});

const BLANKS = WEEKDAYS.map((key) => <View key={key} className={`${CELL} bg-well`} />);

export function MonthGrid({ days, selected, onPress }: MonthGridProps) {
  const f = useFormat();
  const today = useToday();
  const { isTablet } = useLayout();

  return (
    <View
      testID="month-grid"
      className="overflow-hidden border-y border-hairline web:select-none md:rounded-xl md:border"
    >
      <WeekdayStrip />
      {/* One wrapping row, keyed by BS day, so that a change of month moves the cells and keeps their numerals. */}
      <View className="-ml-px flex-row flex-wrap">
        {BLANKS.slice(0, weekdayOf(days[0]!.number))}
        {days.map((day) => (
          <DayCell
            key={day.date.day}
            day={day}
            today={day.number === today}
            selected={day.number === selected}
            roomy={isTablet}
            f={f}
            onPress={onPress}
          />
        ))}
        {BLANKS.slice(weekdayOf(days[days.length - 1]!.number) + 1)}
      </View>
    </View>
  );
}

export const Legend = memo(function Legend() {
  const t = useStrings(calendarStrings);
  const entries = [
    [t.holiday, `w-4 ${MARKS.holiday}`],
    [t.groupHoliday, `w-1.5 ${MARKS.holiday}`],
    [useStrings(dayOffStrings).expectedHoliday, `w-4 ${MARKS.expected}`],
    [t.festival, MARKS.festival],
    [t.muhurat, MARKS.muhurat],
  ];
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
      {entries.map(([label, mark]) => (
        <View key={mark} className="flex-row items-center gap-1.5">
          <View className={mark} />
          <Text variant="small" tone="soft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
});
