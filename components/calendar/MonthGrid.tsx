import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { weekdayOf } from '@/core/dates/gregorian';
import type { DayNumber } from '@/core/dates/types';
import { weekdayShortName } from '@/core/names/calendar';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import type { DayGlance } from '@/lib/calendar/month';
import { calendarStrings } from '@/lib/calendar/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useLayout } from '@/lib/theme/use-theme';
import { useToday } from '@/lib/time/use-time';
import { DayCell, MARKS } from './DayCell';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface MonthGridProps {
  days: readonly DayGlance[];
  selected?: DayNumber;
  onPress(day: DayNumber): void;
}

export function MonthGrid({ days, selected, onPress }: MonthGridProps) {
  const f = useFormat();
  const today = useToday();
  const { holidays, muhurats } = useAlmanac();
  const { isTablet } = useLayout();
  const blanks = weekdayOf(days[0]!.day);

  // Cells are keyed by place, so a change of month rewrites them and mounts almost nothing.
  function cell(week: number, weekday: number) {
    const index = week * 7 + weekday - blanks;
    const glance = days[index];
    if (!glance) return <View key={weekday} className="flex-1 bg-well" />;
    const { day } = glance;
    return (
      <DayCell
        key={weekday}
        glance={glance}
        bsDay={index + 1}
        dayOff={holidays.isWeeklyDayOff(day)}
        muhurat={muhurats.isMarked(day)}
        today={day === today}
        selected={day === selected}
        roomy={isTablet}
        f={f}
        onPress={onPress}
      />
    );
  }

  return (
    <View
      testID="month-grid"
      className="gap-px overflow-hidden border-y border-hairline bg-hairline web:select-none md:rounded-xl md:border"
    >
      <View aria-hidden className="flex-row bg-well py-1.5">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="cell" tone="soft" className="flex-1 text-center font-semibold">
            {f.name(weekdayShortName(weekday))}
          </Text>
        ))}
      </View>
      {WEEKDAYS.slice(0, Math.ceil((blanks + days.length) / 7)).map((week) => (
        <View key={week} className="flex-row gap-px">
          {WEEKDAYS.map((weekday) => cell(week, weekday))}
        </View>
      ))}
    </View>
  );
}

export function Legend() {
  const t = useStrings(calendarStrings);
  const entries = [
    [t.holiday, `w-4 ${MARKS.holiday}`],
    [t.groupHoliday, `w-1.5 ${MARKS.holiday}`],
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
}
