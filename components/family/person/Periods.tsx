import { useState } from 'react';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import type { BirthChart } from '@/core/family/chart';
import { DASHA_SYSTEMS } from '@/core/family/dashas';
import type { Profile } from '@/core/family/profile';
import { GRAHA_NAMES } from '@/core/sky/graha-names';
import { birthStrings } from '@/lib/family/strings/birth';
import { periodStrings } from '@/lib/family/strings/periods';
import {
  dashaList,
  mangalikList,
  saturnList,
  type PeriodWords,
  type runningDasha,
} from '@/lib/family/words/periods';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useNow } from '@/lib/time/use-time';

const SPREAD = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function RunningDasha(dasha: NonNullable<ReturnType<typeof runningDasha>>) {
  const t = useStrings(periodStrings);
  return (
    <Card className="gap-1.5 py-2.5" testID="running-dasha">
      <View className={SPREAD}>
        <View className="max-w-full">
          <Text variant="caption" tone="soft">
            {t.running}
          </Text>
          <Text variant="heading" tone="saffron">
            {dasha.name}
          </Text>
        </View>
        <View className="max-w-full items-end">
          <Text variant="caption" tone="soft">
            {dasha.part}
          </Text>
          <Text variant="link">{dasha.partEnd}</Text>
        </View>
      </View>
      <Meter shape="bar" value={dasha.share} max={1} />
      <View className={SPREAD}>
        <Text variant="caption" tone="soft">
          {dasha.start}
        </Text>
        <Text variant="caption" tone="soft">
          {dasha.next}
        </Text>
      </View>
    </Card>
  );
}

function NameAndDates({ name, from, to, running, parts }: PeriodWords) {
  const t = useStrings(periodStrings);
  return (
    <View className={classes('flex-1 pt-0.5', !parts && SPREAD)}>
      <Text variant={parts ? 'label' : 'link'} tone={running ? 'saffron' : 'ink'}>
        {running ? `${name} · ${t.now}` : name}
      </Text>
      <Text variant={parts ? 'caption' : 'small'} tone="soft">{`${from} – ${to}`}</Text>
    </View>
  );
}

/** Opens to its parts. The running one starts open. */
function Period(period: PeriodWords) {
  const [open, setOpen] = useState(period.running);
  return (
    <View className={classes('rounded-lg', period.running ? 'bg-saffron-wash' : 'bg-well')}>
      <Touch
        aria-expanded={open}
        className="min-h-11 flex-row items-center gap-2 rounded-lg px-3 py-1"
        onPress={() => setOpen(!open)}
      >
        <NameAndDates {...period} />
        <Icon name={open ? 'chevron-up-outline' : 'chevron-down-outline'} tone="soft" size={14} />
      </Touch>
      {open &&
        period.parts?.().map((part, index) => (
          <View key={index} className="mx-3 flex-row border-t border-hairline py-1">
            <NameAndDates {...part} />
          </View>
        ))}
    </View>
  );
}

/** The three dashas, Sade Sati and Mangalik, as far as the birth allows, each folded away. */
export function Periods({ profile, chart }: { profile: Profile; chart?: BirthChart }) {
  const t = useStrings(periodStrings);
  const { chinaNear } = useStrings(birthStrings);
  const f = useFormat();
  const now = useNow();
  const folds = [
    ...DASHA_SYSTEMS.map((name) => ({
      name,
      icon: 'hourglass-outline' as const,
      list: dashaList(profile, name, now, f),
    })),
    { name: 'saturn', icon: 'planet-outline' as const, list: saturnList(profile, now, f) },
    { name: 'mangalik', icon: 'flame-outline' as const, list: chart && mangalikList(chart, f) },
  ].flatMap(({ list, ...fold }) => (list ? { ...fold, ...list } : []));
  if (folds.length === 0) return null;
  return (
    <Section title={profile.moon ? t.title : f.name(GRAHA_NAMES.saturn)}>
      <RowsCard inset="icon">
        {folds.map(({ about, periods, name, icon, title, summary }) => (
          <Fold key={name} {...{ name, icon, title, summary }}>
            <View className="gap-1">
              <View className="px-2.5 pb-1">
                {summary && <Text variant="label">{summary}</Text>}
                <Text variant="caption" tone="soft">
                  {about}
                </Text>
              </View>
              {periods.map((period) => (
                <Period key={period.to} {...period} />
              ))}
            </View>
          </Fold>
        ))}
      </RowsCard>
      {profile.moon?.china === 'near' && (
        <Text variant="caption" tone="soft">
          {chinaNear}
        </Text>
      )}
    </Section>
  );
}
