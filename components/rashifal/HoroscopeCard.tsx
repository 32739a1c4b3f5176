import { router } from 'expo-router';
import { useState } from 'react';
import { Card, RowsCard } from '@/components/ui/Card';
import { LeadingBox } from '@/components/ui/LeadingBox';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Rows';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { rashiName } from '@/core/almanac/panchanga/names';
import { TOP_RATING } from '@/core/api/rashifal-period';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { downloadStrings } from '@/lib/query/strings';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { useReading } from '@/lib/rashifal/use-reading';
import { useSetting } from '@/lib/runtime/use-settings';
import { useLayout } from '@/lib/theme/use-theme';
import { HomeSignSheet } from './HomeSignSheet';
import { Rashi } from './Rashi';

/** The day's first lines, or why there are none. */
function Gist({ reading, download: { busy, problem = 'offline' } }: ReturnType<typeof useReading>) {
  const t = useStrings(rashifalStrings);
  const causes = useStrings(downloadStrings);
  const f = useFormat();
  if (!reading && busy) return <Skeleton blocks={['h-4', 'h-4 w-2/3']} />;
  if (!reading) return <Text tone="soft">{problem === 'offline' ? t.connectOnce : causes[problem]}</Text>;
  const lines = reading.outline?.lines;
  return (
    <>
      {!reading.current && (
        <Text variant="caption" tone="saffron">
          {t.earlier(reading.date)}
        </Text>
      )}
      {lines ? (
        <Text>{`${f.name(lines.work)} ${f.name(lines.family)}`}</Text>
      ) : (
        <Text numberOfLines={3}>{reading.text.replace(/\s+/g, ' ')}</Text>
      )}
    </>
  );
}

function DailyCard({ sign }: { sign: number }) {
  const t = useStrings(rashifalStrings);
  const name = useFormat().name(rashiName(sign));
  // Beside the month, Home's column has less height to spare.
  const { isWide } = useLayout();
  const daily = useReading('daily', sign);
  const { verdict, current } = daily.reading ?? {};
  const title = current ? t.todayFor(name) : t.titleFor(name);
  const headline = verdict && (isWide ? `${name}: ${verdict.words.toLowerCase()}` : verdict.words);
  return (
    <Card className="gap-1.5 px-3 py-3" onPress={() => router.navigate('/rashifal')}>
      <View className="flex-row items-center gap-3">
        <LeadingBox round ground="brand" size={44}>
          <Rashi sign={sign} size={32} />
        </LeadingBox>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="max-w-full grow basis-[8rem]">
              {verdict && !isWide && (
                <Text variant="caption" tone="soft">
                  {title}
                </Text>
              )}
              <Text variant="heading" tone="brand">
                {headline ?? title}
              </Text>
            </View>
            {verdict && (
              <View className="items-end gap-1">
                <Meter value={verdict.rating} max={TOP_RATING} label={isWide ? verdict.score : undefined} />
                {!isWide && (
                  <Text variant="small" tone="soft">
                    {verdict.score}
                  </Text>
                )}
              </View>
            )}
          </View>
          {isWide && <Gist {...daily} />}
        </View>
      </View>
      {!isWide && <Gist {...daily} />}
    </Card>
  );
}

/** Home's horoscope. Until a rashi is chosen it asks for one. */
export function HoroscopeCard() {
  const t = useStrings(rashifalStrings);
  const sign = useSetting('homeSign');
  // Undefined until the first tap, which keeps the sheet's code out of start-up.
  const [choosing, setChoosing] = useState<boolean>();
  return (
    <>
      {sign ? (
        <DailyCard sign={sign} />
      ) : (
        <RowsCard>
          <Row
            icon="planet-outline"
            title={t.chooseSign}
            detail={t.chooseForHome}
            onPress={() => setChoosing(true)}
          />
        </RowsCard>
      )}
      {choosing !== undefined && <HomeSignSheet visible={choosing} onClose={() => setChoosing(false)} />}
    </>
  );
}
