import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { weekdayOf } from '@/core/dates/gregorian';
import { addDays, consecutiveDays, type DayNumber } from '@/core/dates/types';
import { holidayRuns } from '@/core/almanac/festivals/holiday-runs';
import type { HolidayScope } from '@/core/almanac/festivals/types';
import { isWeeklyDayOff } from '@/core/day/holidays';
import { listedDays, OFFICE_SCOPE } from '@/core/office/calendar/year';
import { useDayContext } from '@/lib/day/use-day';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';
import { useContentStyle } from '../shell/Screen';
import { RowsCard, Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { HolidayRow } from './HolidayRow';

const UNDATED = 0;

interface HolidayListProps {
  year: number;
  scope: HolidayScope | undefined;
}

/** A year's holidays by month. This year's list opens at the month of the next one. */
export function HolidayList({ year, scope }: HolidayListProps) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const context = useDayContext();
  const { almanac } = context;
  const { calendar } = almanac;
  const content = useContentStyle();
  const today = useStartDay();
  const scroller = useRef<ScrollView>(null);
  const opened = useRef(false);

  const office = scope === OFFICE_SCOPE ? context.office : undefined;
  const runs = holidayRuns(listedDays(context, year, scope));
  const monthOf = ({ day }: { day?: DayNumber }) => (day === undefined ? UNDATED : calendar.toBs(day).month);
  const months = [...new Set(runs.map(monthOf))];
  const thisYear = calendar.toBs(today).year;
  const upcoming = year === thisYear && runs.find(({ day, days }) => day !== undefined && day + days > today);
  const monday = addDays(today, 1 - weekdayOf(today));
  const weekend = consecutiveDays(monday, 7).filter((number) => isWeeklyDayOff({ almanac, office, number }));

  function openAt({ nativeEvent }: LayoutChangeEvent) {
    if (!opened.current) scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    opened.current = true;
  }

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={[content, { paddingTop: 8, gap: 12 }]}>
      {months.map((month) => (
        <View key={month} onLayout={upcoming && month === monthOf(upcoming) ? openAt : undefined}>
          <Section title={month === UNDATED ? t.undated : f.month('BS', month)}>
            <RowsCard>
              {runs
                .filter((run) => monthOf(run) === month)
                .map((run) => (
                  <HolidayRow key={`${run.id} ${run.day}`} run={run} />
                ))}
            </RowsCard>
          </Section>
        </View>
      ))}
      {year >= thisYear && weekend.length > 0 && (
        <Text variant="caption" tone="soft" className="text-center">
          {t.weekend(weekend.map(f.weekday).join(', '))}
        </Text>
      )}
    </ScrollView>
  );
}
