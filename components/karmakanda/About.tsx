import { router } from 'expo-router';
import { useOpenDay } from '@/components/day/use-open-day';
import { RowsCard } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { DayNumber } from '@/core/dates/types';
import { nextFestivalDays } from '@/core/karmakanda/next-dates';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { relatedTo } from '@/lib/karmakanda/catalog';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { useToday } from '@/lib/time/use-time';
import { Entries } from './Entries';
import { useReaderType, useReading } from './reading';
import { UnreviewedBadge } from './UnreviewedBadge';

function NextDates() {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const today = useToday();
  const openDay = useOpenDay();
  const { ceremony, muhurat: rite, festivals = [] } = useReading().text;
  const festivalDays = nextFestivalDays(almanac, festivals, today);
  if (!rite && festivalDays.length === 0) return null;
  const muhurat = rite && almanac.muhurats.nextPublished(rite, today);
  const inYear = muhurat ? `&year=${almanac.calendar.toBs(muhurat.day).year}` : '';
  const dated = (day: DayNumber) => `${f.bs(day)} · ${f.adShort(day)} · ${f.daysAway(day - today)}`;
  return (
    <RowsCard inset="icon">
      {rite && (
        <Row
          icon="time-outline"
          title={muhurat ? t.nextMuhurat : t.muhurats}
          detail={muhurat && dated(muhurat.day)}
          onPress={() => router.navigate(`/muhurat?ceremony=${ceremony}${inYear}`)}
        />
      )}
      {festivalDays.map(({ festival, day }) => (
        <Row
          key={festival.id}
          icon="calendar-outline"
          title={f.name(festival.name)}
          detail={dated(day)}
          onPress={() => openDay(day)}
        />
      ))}
    </RowsCard>
  );
}

/** A text's purpose and occasion, and the days on which it is next wanted. */
export function About() {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const type = useReaderType();
  const { text } = useReading();
  const { purpose, occasion } = text;
  return (
    <View className="gap-3">
      <Text style={type.prose}>{f.name(purpose)}</Text>
      <Text tone="soft" style={type.prose}>
        <Text variant="label" tone="soft" style={type.prose}>{`${t.occasion}: `}</Text>
        {f.name(occasion)}
      </Text>
      <NextDates />
      {text.id === 'after-a-death' && (
        <RowsCard>
          <Row
            leading={<IconBox icon="calendar-outline" tone="soft" />}
            title={t.firstYear}
            detail={t.firstYearDetail}
            onPress={() => router.navigate('/first-year')}
          />
        </RowsCard>
      )}
      <Entries entries={relatedTo(text)} />
      <UnreviewedBadge />
    </View>
  );
}
