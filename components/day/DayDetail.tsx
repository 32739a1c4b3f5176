import { router } from 'expo-router';
import { View } from 'react-native';
import { DayFestivals } from '@/components/festivals/DayFestivals';
import { DayMuhurats } from '@/components/muhurat/DayMuhurats';
import { DayReminderButton } from '@/components/muhurat/DayReminderButton';
import { FullPatro } from '@/components/patro/FullPatro';
import { PatroCards } from '@/components/patro/PatroCards';
import { SourceBadge } from '@/components/sources/SourceBadge';
import { Button } from '@/components/ui/Button';
import { isoDate } from '@/core/dates/iso';
import type { Day } from '@/core/day/day';
import { dayStrings } from '@/lib/day/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { CityTithiNote } from './CityTithiNote';
import { FiveElements } from './Elements';
import { Hero } from './Hero';
import { MoonAndSeason } from './MoonAndSeason';
import { SunCard } from './SunCard';

/** All that is known of a day: a screen on a phone, a pane beside the grid on a wide one. */
export function DayDetail({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  return (
    <>
      <Hero day={day} />
      <PatroCards day={day} />
      <FiveElements day={day} />
      <CityTithiNote day={day} />
      <SunCard day={day} abhijit />
      <DayFestivals day={day} />
      <DayMuhurats day={day} />
      <MoonAndSeason day={day} />
      <FullPatro day={day} />
      <SourceBadge year={day.date.year} />
      <View className="flex-row flex-wrap gap-2">
        <DayReminderButton day={day} label={t.addReminder} />
        <Button
          icon="swap-horizontal-outline"
          label={t.convert}
          className="grow"
          onPress={() => router.navigate(`/converter?date=${isoDate(day.date)}`)}
        />
      </View>
    </>
  );
}
