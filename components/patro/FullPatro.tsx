import { router } from 'expo-router';
import { RowsCard, Section } from '@/components/ui/Card';
import { FurtherDown, HEADING_HEIGHT } from '@/components/ui/first-screenful';
import { Fold } from '@/components/ui/Fold';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { isoMonth } from '@/core/dates/iso';
import type { Day } from '@/core/day/day';
import type { Formatter } from '@/lib/i18n/formatter';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { patroStrings } from '@/lib/patro/strings';
import type { Patro } from '@/lib/patro/use-patro';
import { useNow } from '@/lib/time/use-time';
import { GrahaRows, StartsTable, TimeRows } from './Tables';
import { TermTiles } from './Term';
import { WithPatro } from './WithPatro';

interface PartProps {
  patro: Patro;
  day: Day;
  f: Formatter;
}

// Each fold's inside is a component, so that it is worked out only while the fold is open.

const SunAndMoon = ({ patro, day, f }: PartProps) => <TermTiles facts={patro.sunAndMoonFacts(day, f)} />;

const Times = ({ patro, day, f }: PartProps) => (
  <>
    <View className="pb-1.5">
      <TimeRows facts={patro.goodAndBadTimes(day, f)} />
    </View>
    <TermTiles facts={patro.vasaFacts(day, f)} />
  </>
);

function Starts({ day, f, tables, ifEmpty }: PartProps & { tables: Patro['lagnaTable'][]; ifEmpty: string }) {
  const filled = tables.map((tableOf) => tableOf(day, f)).filter(({ columns }) => columns.length > 0);
  if (filled.length > 0) return filled.map((table) => <StartsTable key={table.label} table={table} />);
  return (
    <Text tone="soft" className="px-3 pb-2">
      {ifEmpty}
    </Text>
  );
}

const Grahas = ({ patro, day, f }: PartProps) => (
  <>
    <View className="pb-1.5">
      <GrahaRows table={patro.grahaTable(day, f)} />
      <GrahaRows wideValues table={patro.ingressTable(day, f)} />
    </View>
    <TermTiles width="as-needed" facts={patro.astaFacts(day, f)} />
  </>
);

function Folds(part: PartProps) {
  const { patro, day, f } = part;
  const t = useStrings(patroStrings);
  const now = useNow();
  const choghadiya = patro.tableSummary(patro.choghadiyaTable, day, now, f);
  const lagna = patro.tableSummary(patro.lagnaTable, day, now, f);
  return (
    <>
      <RowsCard inset="icon" testID="full-patro">
        <Fold
          name="sun-and-moon"
          icon="sunny-outline"
          title={t.sunAndMoon}
          summary={patro.sunAndMoonSummary(day, f)}
        >
          <SunAndMoon {...part} />
        </Fold>
        <Fold name="times" icon="time-outline" title={t.times} summary={patro.timesSummary(day, f)}>
          <Times {...part} />
        </Fold>
        <Fold name="periods" icon="hourglass-outline" title={t.periods} summary={choghadiya}>
          <Starts {...part} tables={[patro.choghadiyaTable, patro.horaTable]} ifEmpty={choghadiya} />
        </Fold>
        <Fold name="lagna" icon="compass-outline" title={t.lagna} summary={lagna}>
          <Starts {...part} tables={[patro.lagnaTable]} ifEmpty={lagna} />
        </Fold>
        <Fold name="grahas" icon="planet-outline" title={t.grahas} summary={patro.grahaSummary(day, f)}>
          <Grahas {...part} />
        </Fold>
      </RowsCard>
      <Text variant="caption" tone="soft" className="text-center">
        {`${patro.placeName(day, f)} · ${t.tapHint}`}
      </Text>
    </>
  );
}

interface FullPatroProps {
  day: Day;
  /** How far down the window it begins, at least. */
  top?: number;
}

/** All that a priest reads in a printed patro, for the user's city, folded away. */
export function FullPatro({ day, top = 0 }: FullPatroProps) {
  const t = useStrings(patroStrings);
  const f = useFormat();
  const print = () =>
    router.navigate(`/print?what=day&month=${isoMonth(day.date.year, day.date.month)}&day=${day.date.day}`);
  return (
    <Section title={t.title} link={{ label: t.printDay, icon: 'print-outline', onPress: print }}>
      <FurtherDown top={top + HEADING_HEIGHT}>
        <WithPatro meanwhile={<Skeleton blocks={['h-[296px]']} />}>
          {(patro) => <Folds patro={patro} day={day} f={f} />}
        </WithPatro>
      </FurtherDown>
    </Section>
  );
}
