import { useWindowDimensions } from 'react-native';
import { HeroCard, Horizon } from '@/components/art/HeroCard';
import { PresentMoon } from '@/components/day/DayMoon';
import { RunningTithi } from '@/components/day/RunningTithi';
import { useOpenDay } from '@/components/day/use-open-day';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useFontScale } from '@/lib/theme/text-size';
import { SunTimes, useSunProgress } from './SunTimes';
import { TodayTithi } from './TodayTithi';

/** The least window in which the longest date clears a full-sized moon. */
const ROOM_FOR_MOON = 356;

function SunOverHimal({ day }: { day: Day }) {
  return (
    <Horizon progress={useSunProgress(day)}>
      <SunTimes day={day} onHero />
    </Horizon>
  );
}

/** An ordinary day: its dates and tithi, under the true moon and over the sun's arc. */
export function SkyHero({ day }: { day: Day }) {
  const f = useFormat();
  const openDay = useOpenDay();
  const { date, number } = day;
  const nepali = f.language === 'ne';
  const roomy = useWindowDimensions().width / useFontScale() >= ROOM_FOR_MOON;
  return (
    <HeroCard testID="hero" className="min-h-[236px]" onPress={() => openDay(number)}>
      <View className="z-10 -mb-1 px-5 pt-4">
        <View className={roomy ? 'absolute right-5 top-5' : 'absolute right-4 top-3'}>
          <PresentMoon day={day} size={roomy ? 54 : 34} halo />
        </View>
        <Text variant="label" tone="gold" className="pr-14">
          {`${f.weekday(number)} · ${f.inEra(f.number(date.year), 'BS')}`}
        </Text>
        <Text
          variant={nepali ? 'date' : 'date-en'}
          tone="white"
          fit
          maxFontSizeMultiplier={1.2}
          className={nepali && roomy ? '-mb-4' : '-mb-1'}
        >
          {`${f.month('BS', date.month)} ${f.number(date.day)}`}
        </Text>
        <View className="flex-row flex-wrap items-end gap-x-3">
          <Text tone="hero-soft">{f.ad(number)}</Text>
          <TodayTithi day={day} onHero />
        </View>
        <RunningTithi day={day} tone="white" className="pt-0.5 text-right" />
      </View>
      <SunOverHimal day={day} />
    </HeroCard>
  );
}
