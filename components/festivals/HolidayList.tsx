import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { weekdayOf } from '@/core/dates/gregorian';
import { addDays, consecutiveDays, type DayNumber } from '@/core/dates/types';
import { holidayRuns } from '@/core/almanac/festivals/holiday-runs';
import { holidaysFor } from '@/core/almanac/festivals/scopes';
import type { HolidayScope } from '@/core/almanac/festivals/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';
import { useContentStyle } from '../shell/Screen';
import { RowsCard, Section } from '../ui/Card';
import { Notice } from '../ui/States';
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
  const { calendar, festivals, holidays } = useAlmanac();
  const content = useContentStyle();
  const today = useStartDay();
  const scroller = useRef<ScrollView>(null);
  const opened = useRef(false);

  const source = holidays.source(year);
  const runs = holidayRuns(holidaysFor(holidays, year, scope));
  const monthOf = ({ day }: { day?: DayNumber }) => (day === undefined ? UNDATED : calendar.toBs(day).month);
  const months = [...new Set(runs.map(monthOf))];
  const thisYear = calendar.toBs(today).year;
  // Without a notice the list stays at its top, where it says so.
  const upcoming =
    source && year === thisYear && runs.find(({ day, days }) => day !== undefined && day + days > today);
  const monday = addDays(today, 1 - weekdayOf(today));
  const weekend = consecutiveDays(monday, 7).filter(holidays.isWeeklyDayOff);

  function openAt({ nativeEvent }: LayoutChangeEvent) {
    if (!opened.current) scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    opened.current = true;
  }

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={[content, { paddingTop: 4, gap: 8 }]}>
      {!source && <Notice message={t.noticeNotOut(f.number(year))} />}
      {!source && festivals.inYear(year).some(({ unsettled }) => unsettled) && (
        <Notice message={t.unsettled} />
      )}
      {months.map((month) => (
        <View key={month} onLayout={upcoming && month === monthOf(upcoming) ? openAt : undefined}>
          <Section title={month === UNDATED ? t.undated : f.month('BS', month)}>
            <RowsCard>
              {runs
                .filter((run) => monthOf(run) === month)
                .map((run) => (
                  <HolidayRow key={`${run.id} ${run.day}`} {...run} />
                ))}
            </RowsCard>
          </Section>
        </View>
      ))}
      <View className="mt-2 gap-1">
        {year >= thisYear && (
          <Text variant="caption" tone="soft">
            {t.weekend(weekend.map(f.weekday).join(', '))}
          </Text>
        )}
        {source && (
          <Text variant="caption" tone="soft">
            {t.source(f.name(source), f.number(year))}
          </Text>
        )}
      </View>
    </ScrollView>
  );
}
