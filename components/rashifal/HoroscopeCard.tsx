import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { rashiName } from '@/core/almanac/panchanga/names';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { downloadStrings } from '@/lib/query/strings';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { useReading } from '@/lib/rashifal/use-reading';
import { useSetting } from '@/lib/runtime/use-settings';
import { HomeSignSheet } from './HomeSignSheet';
import { SignGlyph } from './SignGlyph';

function DailyCard({ sign }: { sign: number }) {
  const t = useStrings(rashifalStrings);
  const causes = useStrings(downloadStrings);
  const f = useFormat();
  const { reading, download } = useReading('daily', sign);
  const { problem = 'offline' } = download;
  return (
    <Card className="gap-2" onPress={() => router.navigate('/rashifal')}>
      <View className="flex-row items-center gap-2">
        <SignGlyph sign={sign} size={20} />
        <Text variant="heading" className="flex-1">
          {t.titleFor(f.name(rashiName(sign)))}
        </Text>
        <Icon name="chevron-forward-outline" tone="soft" size={16} />
      </View>
      {reading && !reading.current && (
        <Text variant="caption" tone="saffron">
          {t.earlier(reading.date)}
        </Text>
      )}
      {reading ? (
        <Text numberOfLines={3}>{reading.text.replace(/\s+/g, ' ')}</Text>
      ) : download.busy ? (
        <Skeleton blocks={['h-4', 'h-4', 'h-4 w-2/3']} />
      ) : (
        <Text tone="soft">{problem === 'offline' ? t.connectOnce : causes[problem]}</Text>
      )}
    </Card>
  );
}

/** Home's horoscope. Until a rashi is chosen it asks for one, and asks the backend for nothing. */
export function HoroscopeCard() {
  const t = useStrings(rashifalStrings);
  const sign = useSetting('homeSign');
  const [choosing, setChoosing] = useState(false);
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
      <HomeSignSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
