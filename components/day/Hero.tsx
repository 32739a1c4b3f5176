import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Text, type Tone } from '@/components/ui/Text';
import type { DayNumber } from '@/core/dates/types';
import { PAKSHA_NAMES, pakshaOf, tithiName } from '@/core/almanac/panchanga/names';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { holidayLabel } from '@/lib/calendar/holiday-label';
import { glanceAt } from '@/lib/calendar/month';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import palette from '@/lib/theme/palette.json';
import { SHADOWS } from '@/lib/theme/use-theme';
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

export function Hero({ day, onPress }: { day: DayNumber; onPress?: () => void }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const today = useToday();
  const blend = useId();
  const date = almanac.calendar.toBs(day);
  const glance = glanceAt(almanac, day);
  const holiday = holidayLabel(glance, f);

  return (
    <Card testID="hero" onPress={onPress} className="bg-night p-0" style={SHADOWS.floating}>
      <View aria-hidden className="absolute inset-0 overflow-hidden rounded-[11px]">
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={blend} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={palette.monthTones[(date.month - 1) % palette.monthTones.length]} />
              <Stop offset="1" stopColor={palette.fixed.night} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${blend})`} />
        </Svg>
      </View>
      <View className="gap-3 p-5">
        <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-3">
          <View className="max-w-full">
            <Text variant="label" tone="hero-soft">
              {f.daysAway(day - today)}
            </Text>
            <Text variant="hero" tone="white">{`${f.month('BS', date.month)} ${f.number(date.day)}`}</Text>
            <Text tone="white">{`${f.weekday(day)}, ${f.number(date.year)} ${f.era('BS')}`}</Text>
            <Text tone="hero-soft">{f.ad(day)}</Text>
          </View>
          <View className="min-w-[7.5rem] flex-1 flex-row flex-wrap justify-end gap-2">
            <HeroPill label={t.paksha(f.name(PAKSHA_NAMES[pakshaOf(glance.tithi)]))} />
            <HeroPill label={f.name(tithiName(glance.tithi))} />
          </View>
        </View>
        {glance.occasions.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {glance.occasions.map((name) => (
              <HeroPill key={name.en} label={f.name(name)} />
            ))}
            {holiday && <HeroPill label={holiday} tone="hero-red" />}
          </View>
        )}
      </View>
    </Card>
  );
}
