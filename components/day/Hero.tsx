import { View } from 'react-native';
import { HeroCard } from '@/components/art/HeroCard';
import { Text, type Tone } from '@/components/ui/Text';
import type { Day } from '@/core/day/day';
import { dayStrings } from '@/lib/day/strings';
import { holidayLabel } from '@/lib/day/words/holidays';
import { occasionNames } from '@/lib/day/words/occasions';
import { tithiWords } from '@/lib/day/words/tithi';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useToday } from '@/lib/time/use-time';

function HeroPill({ label, tone = 'white' }: { label: string; tone?: Tone }) {
  return (
    <View className="max-w-full rounded-2xl border border-white/20 bg-black/30 px-3 py-1">
      <Text variant="caption" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}

export function Hero({ day, onPress }: { day: Day; onPress?: () => void }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const today = useToday();
  const { date, number } = day;
  const tithi = tithiWords(day, f);
  const occasions = occasionNames(day, f);
  const holiday = holidayLabel(day, f);

  return (
    <HeroCard testID="hero" onPress={onPress}>
      <View className="gap-3 p-5">
        <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-3">
          <View className="max-w-full">
            <Text variant="label" tone="hero-soft">
              {f.daysAway(number - today)}
            </Text>
            <Text variant="hero" tone="white">{`${f.month('BS', date.month)} ${f.number(date.day)}`}</Text>
            <Text tone="white">{`${f.weekday(number)}, ${f.number(date.year)} ${f.era('BS')}`}</Text>
            <Text tone="hero-soft">{f.ad(number)}</Text>
          </View>
          <View className="min-w-[7.5rem] flex-1 flex-row flex-wrap justify-end gap-2">
            <HeroPill label={t.paksha(tithi.paksha)} />
            {tithi.names.map((name) => (
              <HeroPill key={name} label={name} />
            ))}
          </View>
        </View>
        {occasions.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {occasions.map((name) => (
              <HeroPill key={name} label={name} />
            ))}
            {holiday && <HeroPill label={holiday} tone="hero-red" />}
          </View>
        )}
      </View>
    </HeroCard>
  );
}
