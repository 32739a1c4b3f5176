import { router } from 'expo-router';
import { useOpenDay } from '@/components/day/use-open-day';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { DateBlock } from '@/components/ui/Tiles';
import { dayAt } from '@/core/day/day';
import { isDayOff } from '@/core/day/holidays';
import type { KeptFestival } from '@/core/day/kept';
import { turnsIn } from '@/core/festivals/turns';
import { useDayContext } from '@/lib/day/use-day';
import { pageStrings } from '@/lib/festival-pages/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { TurnDates } from '../TurnDates';

/** A festival's days in one year. Each opens Day Detail. The hero has given a single day's date. */
export function TurnsOfYear({ year, turns }: { year: number; turns: readonly KeptFestival[] }) {
  const t = useStrings(pageStrings);
  const f = useFormat();
  const context = useDayContext();
  const openDay = useOpenDay();
  const [first] = turns;
  if (!first) return null;
  if (turns.length === 1)
    return (
      <RowsCard>
        <Row icon="moon-outline" title={t.openDay} onPress={() => openDay(first.day)} />
      </RowsCard>
    );
  return (
    <Section title={t.daysIn(f.number(year))}>
      <RowsCard inset="box">
        {turns.map((kept) => (
          <Row
            key={kept.day}
            leading={<DateBlock day={kept.day} holiday={isDayOff(dayAt(context, kept.day))} />}
            title={f.weekday(kept.day)}
            onPress={() => openDay(kept.day)}
          >
            <TurnDates kept={kept} dates={[f.ad(kept.day)]} />
          </Row>
        ))}
      </RowsCard>
    </Section>
  );
}

const YEARS_AWAY = [-1, 1, 2, 3];

interface OtherYearsProps {
  id: string;
  year: number;
  /** What the day is called, where the page is a season's. */
  name?: string;
}

/** The festival's first day in the years around. Each turns the page to its year. */
export function OtherYears({ id, year, name }: OtherYearsProps) {
  const t = useStrings(pageStrings);
  const f = useFormat();
  const context = useDayContext();
  const others = YEARS_AWAY.flatMap((away) => {
    const [kept] = turnsIn(context, id, year + away);
    return kept ? { kept, other: year + away } : [];
  });
  if (others.length === 0) return null;
  return (
    <Section title={t.otherYears}>
      <RowsCard>
        {others.map(({ kept, other }) => (
          <Row
            key={other}
            title={name ? `${name}: ${f.bs(kept.day)}` : f.bs(kept.day)}
            onPress={() => router.setParams({ year: `${other}` })}
          >
            <TurnDates kept={kept} dates={[f.weekday(kept.day), f.ad(kept.day)]} />
          </Row>
        ))}
      </RowsCard>
    </Section>
  );
}
