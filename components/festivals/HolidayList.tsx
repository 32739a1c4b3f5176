import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { Blank, HEADING_HEIGHT, ROW_HEIGHT } from '@/components/ui/first-screenful';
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
import { View } from '../ui/View';
import { HolidayRow } from './HolidayRow';
import { useListOpenedAt } from './use-list-opened-at';

const UNDATED = 0;

/** The header, the year and the badge. */
const LEAST_ABOVE = 150;

interface HolidayListProps {
  year: number;
  scope: HolidayScope | undefined;
}

/** A year's holidays by month. This year's list opens at the month of the next one, or else the last. */
export function HolidayList({ year, scope }: HolidayListProps) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const context = useDayContext();
  const { almanac } = context;
  const { calendar } = almanac;
  const content = useContentStyle();
  const today = useStartDay();

  const office = scope === OFFICE_SCOPE ? context.office : undefined;
  const runs = useMemo(() => holidayRuns(listedDays(context, year, scope)), [context, year, scope]);
  const monthOf = ({ day }: { day?: DayNumber }) => (day === undefined ? UNDATED : calendar.toBs(day).month);
  const months = [...new Set(runs.map(monthOf))];
  const thisYear = calendar.toBs(today).year;
  const dated = runs.filter(({ day }) => day !== undefined);
  const upcoming = year === thisYear && (dated.find(({ day, days }) => day! + days > today) ?? dated.at(-1));
  const monday = addDays(today, 1 - weekdayOf(today));
  const weekend = consecutiveDays(monday, 7).filter((number) => isWeeklyDayOff({ almanac, office, number }));

  const runsByMonth = months.map((month) => runs.filter((run) => monthOf(run) === month));
  const heights = runsByMonth.map(({ length }) => HEADING_HEIGHT + length * ROW_HEIGHT);
  const start = upcoming ? months.indexOf(monthOf(upcoming)) : undefined;
  const { isDrawn, onLayoutOf, scrollProps } = useListOpenedAt(start, LEAST_ABOVE, heights);

  return (
    <ScrollView {...scrollProps} tabIndex={0} contentContainerStyle={[content, { paddingTop: 8, gap: 12 }]}>
      {months.map((month, place) => (
        <View key={month} collapsable={false} onLayout={onLayoutOf(place)}>
          {isDrawn(place) ? (
            <Section title={month === UNDATED ? t.undated : f.month('BS', month)}>
              <RowsCard>
                {runsByMonth[place]!.map((run) => (
                  <HolidayRow key={`${run.id} ${run.day}`} run={run} />
                ))}
              </RowsCard>
            </Section>
          ) : (
            <Blank height={heights[place]!} />
          )}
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
