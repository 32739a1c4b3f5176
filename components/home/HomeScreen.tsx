import { router } from 'expo-router';
import { View } from 'react-native';
import { SunCard } from '@/components/day/SunCard';
import { Hero } from '@/components/day/Hero';
import { useOpenDay } from '@/components/day/use-open-day';
import { NextFestivalCard } from '@/components/festivals/NextFestivalCard';
import { PlaceButton } from '@/components/places/PlaceButton';
import { PatroCards } from '@/components/patro/PatroCards';
import { SwasthaniCard } from '@/components/karmakanda/swasthani/SwasthaniCard';
import { HoroscopeCard } from '@/components/rashifal/HoroscopeCard';
import { NextRemindersCard } from '@/components/reminders/NextRemindersCard';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { DayNumber } from '@/core/dates/types';
import { NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { yearStatusOf } from '@/core/day/year';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useDay } from '@/lib/day/use-day';
import { runningTithiWords } from '@/lib/day/words/running-tithi';
import { homeStrings } from '@/lib/home/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { cautionOf } from '@/lib/sources/status-text';
import { useNow, useToday } from '@/lib/time/use-time';
import { Wordmark } from './Wordmark';

/** Shown only while Nepal is on another date. */
function NepalDate({ today }: { today: DayNumber }) {
  const t = useStrings(homeStrings);
  const f = useFormat();
  const { day, minute } = wallClock(useNow(), NEPAL_ZONE);
  if (day === today) return null;
  return (
    <Text tone="soft" className="text-center">
      {t.inNepal(`${f.weekday(day)}, ${f.bsShort(day)}`, f.clock(minute))}
    </Text>
  );
}

function RunningTithi({ day }: { day: Day }) {
  const running = runningTithiWords(day, useNow(), useFormat());
  return running ? <Text className="text-center">{running.line}</Text> : null;
}

function TodayCards({ today }: { today: DayNumber }) {
  const day = useDay(today);
  const openDay = useOpenDay();
  const caution = cautionOf(yearStatusOf(day), useFormat());
  return (
    <>
      <Hero day={day} onPress={() => openDay(today)} />
      <RunningTithi day={day} />
      <NepalDate today={today} />
      {caution && (
        <Text variant="caption" tone="soft" className="text-center">
          {caution}
        </Text>
      )}
      <PatroCards day={day} ahead />
      <SunCard day={day} ownOnly onPress={() => router.navigate('/panchanga')} />
      <SwasthaniCard />
      <NextFestivalCard />
    </>
  );
}

function Today() {
  const t = useStrings(homeStrings);
  const { yearUnavailable } = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const today = useToday();
  if (calendar.hasDay(today)) return <TodayCards today={today} />;
  return <EmptyState icon="time-outline" message={`${yearUnavailable} ${t.wrongClock(f.ad(today))}`} />;
}

export function HomeScreen() {
  return (
    <Screen kind="tab" width="cards" title={<Wordmark />} action={<PlaceButton />}>
      <View className="gap-3 md:flex-row md:items-start md:gap-4">
        <View className="gap-3 md:flex-1">
          <Today />
        </View>
        <View className="gap-3 md:flex-1">
          <HoroscopeCard />
          <NextRemindersCard />
        </View>
      </View>
    </Screen>
  );
}
