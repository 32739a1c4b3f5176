import { router } from 'expo-router';
import { useMemo } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { ECLIPSED_BODIES, type EclipsedBody } from '@/core/sky/eclipse-types';
import { useDayContext } from '@/lib/day/use-day';
import { useStrings } from '@/lib/i18n/use-i18n';
import { patroStrings } from '@/lib/patro/strings';
import type { Patro } from '@/lib/patro/use-patro';
import { useStartDay } from '@/lib/time/use-time';
import { EclipseRow } from './EclipseCard';
import { WithPatro } from './WithPatro';

interface ResultsProps {
  /** What `eclipsesAskedFor` gave. */
  bodies: readonly EclipsedBody[];
  className?: string;
}

function Results({ patro, bodies, className }: ResultsProps & { patro: Patro }) {
  const t = useStrings(patroStrings);
  const context = useDayContext();
  const firstDay = useStartDay();
  const next = useMemo(() => {
    const days = { firstDay, lastDay: context.almanac.calendar.lastDay };
    return ECLIPSED_BODIES.flatMap((body) => patro.nextSeenEclipse(context, days, body) ?? []).sort(
      (a, b) => a.day - b.day,
    );
  }, [patro, context, firstDay]);
  return (
    <RowsCard className={className}>
      {next
        .filter(({ world }) => bodies.includes(world.body))
        .map((eclipse) => (
          <EclipseRow key={eclipse.day} patro={patro} eclipse={eclipse} />
        ))}
      <Row title={t.allEclipses} tone="brand" onPress={() => router.navigate('/eclipses')} />
    </RowsCard>
  );
}

/** A search's answer: the next eclipses that the city sees, and the way to all. */
export function EclipseResults(props: ResultsProps) {
  if (props.bodies.length === 0) return null;
  return <WithPatro>{(patro) => <Results patro={patro} {...props} />}</WithPatro>;
}
