import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { HeroCard, HeroFacts } from '@/components/art/HeroCard';
import { PrintButtons } from '@/components/print/OutputButtons';
import { goBack, Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { FurtherDown } from '@/components/ui/first-screenful';
import { Notice, Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { BirthChart } from '@/core/family/chart';
import type { Person } from '@/core/family/person';
import { profileOf, type Profile } from '@/core/family/profile';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { chinaSheet } from '@/lib/family/sheet';
import { birthStrings } from '@/lib/family/strings/birth';
import { familyStrings } from '@/lib/family/strings/family';
import { useChart } from '@/lib/family/use-chart';
import { birthLines, mainFacts } from '@/lib/family/words/birth';
import { runningDasha } from '@/lib/family/words/periods';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useLayout } from '@/lib/theme/use-theme';
import { useNow } from '@/lib/time/use-time';
import { Initial } from '../Initial';
import { WithPerson } from '../WithPerson';
import { Birthdays } from './Birthdays';
import { BirthFacts } from './BirthFacts';
import { ChartCard } from './ChartCard';
import { DeletePerson } from './DeletePerson';
import { ElderRites } from './ElderRites';
import { NewbornRites } from './NewbornRites';
import { Periods, RunningDasha } from './Periods';

/** Least heights. Above the chart lie the header and the hero. */
const LEAST = { above: 280, chart: 380, dasha: 110, section: 200 };

function Hero({ profile, chart }: { profile: Profile; chart?: BirthChart }) {
  const f = useFormat();
  const facts = mainFacts(profile, chart, f);
  const [first, second] = birthLines(profile, f);
  return (
    <HeroCard
      className="flex-row flex-wrap items-center gap-x-4 p-4"
      foot={facts.length > 0 && <HeroFacts facts={facts} />}
    >
      <Initial name={profile.person.name} size={64} />
      <View className="min-w-[9rem] flex-1">
        <Text variant="result" tone="white" level={2}>
          {profile.person.name}
        </Text>
        {first && (
          <Text variant="link" tone="white">
            {first}
          </Text>
        )}
        {second && (
          <Text variant="caption" tone="hero-soft">
            {second}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}

function PersonPage({ person }: { person: Person }) {
  const t = useStrings(birthStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const now = useNow();
  const profile = useMemo(() => profileOf(almanac, person), [almanac, person]);
  const { birth, star, moon } = profile;
  const { chart, skies, isError, retry } = useChart(profile);
  const dasha = runningDasha(profile, now, f);
  const edit = {
    label: useStrings(familyStrings).edit,
    onPress: () => router.navigate({ pathname: '/family/edit', params: { id: person.id } }),
  };
  // With no chart, the facts move up to take its place.
  const facts = star && <BirthFacts profile={profile} skies={skies} onEdit={edit.onPress} />;
  const birthdays = birth && <Birthdays person={person} birth={birth} />;
  const { isTablet } = useLayout();
  const underChart = LEAST.above + (moon ? LEAST.chart : 0) + (dasha ? LEAST.dasha : 0);
  return (
    <Screen
      width="cards"
      title={common.screens.family}
      action={<IconButton icon="create-outline" {...edit} />}
      onBack={() => goBack('/family')}
    >
      <View className="gap-3 md:flex-row md:items-start md:gap-4">
        <View className="gap-3 md:flex-1">
          <Hero profile={profile} chart={chart} />
          {birth && <NewbornRites {...profile} birth={birth} />}
          {!moon && <Notice message={birth ? t.needsTime : t.needsBirth} />}
          {moon?.china === 'far' && <Notice message={t.chinaFar} />}
          {moon && isError && (
            <Notice error message={t.notLoaded} action={{ label: common.retry, onPress: retry }} />
          )}
          {moon && !skies && !isError && <Skeleton blocks={['h-[356px]']} />}
          {skies && !chart && <Notice message={t.polar} />}
          {chart && <ChartCard chart={chart} stressed={dasha?.lord} />}
          {dasha && <RunningDasha {...dasha} />}
          <FurtherDown top={underChart}>{moon ? birthdays : facts}</FurtherDown>
        </View>
        <View className="gap-3 md:flex-1">
          <FurtherDown top={isTablet ? 0 : underChart + LEAST.section}>
            {moon ? facts : birthdays}
            <Periods profile={profile} chart={chart} />
            {birth && <ElderRites birth={birth} />}
            {birth && chart && <PrintButtons job={() => chinaSheet({ ...profile, birth }, chart, now, f)} />}
            <DeletePerson person={person} />
          </FurtherDown>
        </View>
      </View>
    </Screen>
  );
}

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithPerson id={id}>{(person) => <PersonPage person={person} />}</WithPerson>;
}
