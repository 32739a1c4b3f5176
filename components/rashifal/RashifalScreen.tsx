import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { FamilySigns } from '@/components/family/picker/FamilySigns';
import { LastUpdated, NotDownloaded } from '@/components/query/DownloadStatus';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { CardTabs } from '@/components/ui/Choices';
import { SwitchRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { rashiName } from '@/core/almanac/panchanga/names';
import { PERIOD_NAMES, PERIODS } from '@/core/api/rashifal-period';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { useReadingOfAll, type Reading } from '@/lib/rashifal/use-reading';
import { useShareText } from '@/lib/sharing/use-sharing';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';
import { useReducedMotion } from '@/lib/theme/use-theme';
import { ReadingCard } from './ReadingCard';
import { SignGrid } from './SignGrid';

export function RashifalScreen() {
  const common = useStrings(commonStrings);
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  const shareText = useShareText();
  const homeSign = useSetting('homeSign');
  const update = useUpdateSettings();
  const params = useLocalSearchParams();
  const period = PERIODS.find((each) => each === params.period) ?? 'daily';
  const [firstSign] = useState(homeSign ?? 1);
  const sign = /^([1-9]|1[0-2])$/.test(`${params.sign}`) ? Number(params.sign) : firstSign;
  const { reading, download } = useReadingOfAll(period, sign);

  const page = useRef<ScrollView>(null);
  const signsHeight = useRef(0);
  const { height } = useWindowDimensions();
  const still = useReducedMotion();

  function choose(chosen: number) {
    router.setParams({ sign: `${chosen}` });
    // With large text or on a small phone the signs fill the screen, and a tap would seem to do nothing.
    if (signsHeight.current > height / 2)
      page.current?.scrollTo({ y: signsHeight.current, animated: !still });
  }

  const share = ({ date, text }: Reading) =>
    shareText(`${t.titleFor(f.name(rashiName(sign)))} · ${date}\n\n${text}`);

  return (
    <Screen
      kind="tool"
      scrollRef={page}
      title={common.screens.rashifal}
      action={
        reading && (
          <IconButton label={common.share} icon="share-social-outline" onPress={() => void share(reading)} />
        )
      }
    >
      <FamilySigns value={sign} onChange={choose} />
      <View onLayout={({ nativeEvent }) => (signsHeight.current = nativeEvent.layout.height)}>
        <Card className="overflow-hidden p-0">
          <CardTabs
            label={t.period}
            options={PERIODS.map((value) => ({ value, label: f.name(PERIOD_NAMES[value]) }))}
            value={period}
            onChange={(chosen) => router.setParams({ period: chosen })}
          />
          <SignGrid value={sign} onChange={choose} />
        </Card>
      </View>
      {reading || download.busy ? (
        <ReadingCard sign={sign} reading={reading} />
      ) : (
        <NotDownloaded download={download} message={t.connectOnce} />
      )}
      <LastUpdated download={download} />
      <RowsCard>
        <SwitchRow
          icon="home-outline"
          title={t.showOnHome}
          value={sign === homeSign}
          onChange={(shown) => void update({ homeSign: shown ? sign : null })}
        />
      </RowsCard>
      <Text variant="caption" tone="soft">
        {t.tradition}
      </Text>
    </Screen>
  );
}
