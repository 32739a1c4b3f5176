import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useOpenDay } from '@/components/day/use-open-day';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spokenLabel } from '@/components/ui/spoken-label';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { dayToAd } from '@/core/dates/gregorian';
import { dayAfter, type Day } from '@/core/day/day';
import { dayOffOf, officeEntriesOf, type DayOff } from '@/core/day/holidays';
import { holidayLabel } from '@/lib/day/words/holidays';
import { occasionNames } from '@/lib/day/words/occasions';
import { homeStrings } from '@/lib/home/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useOwnEvents } from '@/lib/reminders/use-own-events';
import { classes } from '@/lib/theme/classes';

const DAYS_AHEAD = [0, 1, 2, 3, 4, 5, 6];

/** In a narrower window the strip takes from the gutters, so that each day stays wide enough for a thumb. */
const LEAST_ROOMY_WINDOW = 352;

/** As in the month's grid: short for some groups' holiday, and dashed for an expected one. */
function HolidayFoot({ holiday, expected }: DayOff) {
  const dashes = !expected ? 1 : holiday === 'mine' ? 4 : 2;
  return (
    <View className={classes('absolute bottom-0 flex-row gap-[3px]', holiday === 'mine' ? 'w-6' : 'w-3')}>
      {Array.from({ length: dashes }, (_, index) => (
        <View key={index} className="h-0.5 flex-1 rounded-sm bg-red" />
      ))}
    </View>
  );
}

interface WeekDayProps {
  day: Day;
  isToday: boolean;
  hasEvent: boolean;
}

const WeekDay = memo(function WeekDay({ day, isToday, hasEvent }: WeekDayProps) {
  const f = useFormat();
  const openDay = useOpenDay();
  const { number, date } = day;
  const off = dayOffOf(day);
  const shown = [
    isToday ? f.daysAway(0) : f.weekdayShort(number),
    f.number(date.day),
    f.number(dayToAd(number).day),
  ];
  const label = [
    f.weekday(number),
    f.bsShort(number),
    ...occasionNames(day, f),
    holidayLabel(day, f),
    hasEvent && homeStrings[f.language].ownEvent,
  ];
  const small = isToday ? 'on-brand' : 'soft';
  return (
    <Touch
      aria-label={spokenLabel(label.filter(Boolean).join(', '), shown)}
      onPress={() => openDay(number)}
      className={classes(
        'min-h-[62px] flex-1 items-center justify-center rounded-lg pb-0.5 pt-1',
        isToday ? 'bg-brand' : off.holiday === 'mine' && !off.expected && 'bg-red-wash',
      )}
    >
      <Text variant="cell" tone={small} className={isToday ? 'font-semibold' : undefined}>
        {shown[0]}
      </Text>
      <Text
        variant="numeral"
        tone={isToday ? 'on-brand' : off.isOff ? 'red' : 'ink'}
        className="-mb-1 -mt-0.5"
      >
        {shown[1]}
      </Text>
      <View className="flex-row items-center gap-0.5">
        {hasEvent && <Icon name="bookmark" size={10} tone={isToday ? 'on-brand' : 'brand'} />}
        <Text variant="cell" tone={small}>
          {shown[2]}
        </Text>
      </View>
      {off.holiday && !isToday && <HolidayFoot {...off} />}
    </Touch>
  );
});

/** Seven days from today, so that a Saturday shows Monday's holiday. */
export function WeekStrip({ today }: { today: Day }) {
  const t = useStrings(homeStrings);
  const own = useOwnEvents();
  const days = useMemo(() => DAYS_AHEAD.flatMap((count) => dayAfter(today, count) ?? []), [today]);
  const narrow = useWindowDimensions().width < LEAST_ROOMY_WINDOW;
  return (
    <Card
      testID="week"
      role="group"
      aria-label={t.week}
      className={classes('flex-row p-1', narrow && '-mx-3 px-0')}
    >
      {days.map((day) => (
        <WeekDay
          key={day.number}
          day={day}
          isToday={day.number === today.number}
          hasEvent={own.has(day.number) || officeEntriesOf(day).some(({ kind }) => kind === 'event')}
        />
      ))}
    </Card>
  );
}
