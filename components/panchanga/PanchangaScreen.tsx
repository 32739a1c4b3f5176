import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { SunCard } from '@/components/day/SunCard';
import { TodayLeaf } from '@/components/calendar/DateBar';
import { FiveElements } from '@/components/day/Elements';
import { MoonAndSeason } from '@/components/day/MoonAndSeason';
import { FullPatro } from '@/components/patro/FullPatro';
import { Screen } from '@/components/shell/Screen';
import { SourceBadge } from '@/components/sources/SourceBadge';
import { Section } from '@/components/ui/Card';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Notice } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import { addDays, type BsDate, type DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { linkedDay } from '@/lib/day/linked-day';
import { dayStrings } from '@/lib/day/strings';
import { useDay } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay, useToday } from '@/lib/time/use-time';
import { Timeline } from './Timeline';

const show = (date?: BsDate) => router.setParams({ date: date && isoDate(date) });

export function PanchangaScreen() {
  const t = useStrings(dayStrings);
  const { screens, choose } = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const today = useToday();
  const startDay = useStartDay();
  const link = useLocalSearchParams().date;
  const [picking, setPicking] = useState(false);

  const wanted = link ? linkedDay(calendar, link) : calendar.locate(dayToAd(today));
  const day = useDay(typeof wanted === 'number' ? wanted : startDay);
  const { date, number } = day;
  const step = (label: string, to: DayNumber) => ({
    label,
    disabled: !calendar.hasDay(to),
    onPress: () => show(calendar.toBs(to)),
  });

  return (
    <Screen kind="tool" title={screens.panchanga}>
      {typeof wanted !== 'number' && <Notice error message={f.problem(wanted)} />}
      <View className="flex-row gap-2">
        <TodayLeaf onPress={show} />
        <Stepper
          className="flex-1"
          value={f.date(date)}
          detail={`${f.weekdayShort(number)}, ${f.ad(number)}`}
          previous={step(t.previousDay, addDays(number, -1))}
          next={step(t.nextDay, addDays(number, 1))}
          choose={{ label: choose.day, onPress: () => setPicking(true) }}
        />
      </View>
      <FiveElements day={day} />
      <Section title={t.timeline}>
        <Timeline day={day} />
      </Section>
      <SunCard day={day} abhijit />
      <MoonAndSeason day={day} />
      <FullPatro day={day} />
      <SourceBadge year={date.year} />
      <DateSheet visible={picking} mode="day" value={date} onDone={show} onClose={() => setPicking(false)} />
    </Screen>
  );
}
