import { router, useLocalSearchParams } from 'expo-router';
import { memo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { FamilySigns } from '@/components/family/picker/FamilySigns';
import { LastUpdated, NotDownloaded } from '@/components/query/DownloadStatus';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { CardTabs } from '@/components/ui/Choices';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { SwitchRow } from '@/components/ui/Rows';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { rashiName } from '@/core/almanac/panchanga/names';
import { nameSyllables } from '@/core/almanac/panchanga/rashi-names';
import { PERIOD_NAMES, PERIODS, type Period } from '@/core/api/rashifal-period';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { useReadingOfAll, type Reading } from '@/lib/rashifal/use-reading';
import { useShareText } from '@/lib/sharing/use-sharing';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';
import { useReducedMotion } from '@/lib/theme/use-theme';
import { ReadingCards } from './ReadingCards';
import { SignGrid } from './SignGrid';
import { VerdictHero } from './VerdictHero';

interface ChoicesProps {
  period: Period;
  sign: number;
  page: RefObject<ScrollView | null>;
}

const Choices = memo(function Choices({ period, sign, page }: ChoicesProps) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  const signsHeight = useRef(0);
  const { height } = useWindowDimensions();
  const still = useReducedMotion();

  function choose(chosen: number) {
    router.setParams({ sign: `${chosen}` });
    // With large text or on a small phone the signs fill the screen, and a tap would seem to do nothing.
    if (signsHeight.current > height / 2)
      page.current?.scrollTo({ y: signsHeight.current, animated: !still });
  }

  return (
    <>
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
    </>
  );
});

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

  function share({ date, verdict, text }: Reading) {
    const title = `${t.titleFor(f.name(rashiName(sign)))} · ${date}`;
    return shareText(`${title}${verdict ? `\n${verdict.words} (${verdict.score})` : ''}\n\n${text}`);
  }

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
      <Choices period={period} sign={sign} page={page} />
      {reading && <VerdictHero sign={sign} reading={reading} />}
      {reading && <ReadingCards reading={reading} />}
      {!reading && download.busy && <Skeleton blocks={['h-32', 'h-64']} />}
      {!reading && !download.busy && <NotDownloaded download={download} message={t.connectOnce} />}
      <View>
        <Text variant="caption" tone="soft">
          {t.syllables(f.name(nameSyllables(sign)))}
        </Text>
        <LastUpdated download={download} />
      </View>
      <RowsCard>
        <SwitchRow
          icon="home-outline"
          title={t.showOnHome}
          value={sign === homeSign}
          onChange={(shown) => void update({ homeSign: shown ? sign : null })}
        />
      </RowsCard>
      <QuietBadge label={t.basis} notes={[t.tradition]} />
    </Screen>
  );
}
