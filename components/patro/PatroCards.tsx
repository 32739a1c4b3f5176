import { useMemo } from 'react';
import { Card, RowsCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { View } from '@/components/ui/View';
import { addDays } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { eclipsesNear } from '@/core/day/eclipses-near';
import { mayHaveMoonFast } from '@/core/day/moon-fast';
import { paranasOf } from '@/core/day/parana';
import { sankrantiOf } from '@/core/day/sankranti';
import { useFormat } from '@/lib/i18n/use-i18n';
import type { TimeCardWords } from '@/lib/patro/words/types';
import type { Patro } from '@/lib/patro/use-patro';
import { EclipseCard, EclipseRow } from './EclipseCard';
import { TermTiles } from './Term';
import { WithPatro } from './WithPatro';

const ICONS: Record<TimeCardWords['kind'], IconName> = {
  parana: 'restaurant-outline',
  sankranti: 'sunny-outline',
  moonFast: 'moon-outline',
};

/** How long beforehand Home tells of an eclipse. */
const NOTICE_DAYS = 7;

interface CardsProps {
  day: Day;
  /** For Home: tells of a coming eclipse too, and says nothing of one that the city will not see. */
  ahead?: boolean;
}

const daysOf = ({ day, ahead }: CardsProps) => ({
  firstDay: day.number,
  lastDay: addDays(day.number, ahead ? NOTICE_DAYS : 0),
});

function Eclipse({ patro, day, ahead }: CardsProps & { patro: Patro }) {
  const own = patro.eclipseOf(day);
  const coming = useMemo(
    () => ahead && patro.nextSeenEclipse(day, daysOf({ day, ahead })),
    [patro, day, ahead],
  );
  if (own && (own.seen || !ahead)) return <EclipseCard patro={patro} eclipse={own} />;
  if (!coming) return null;
  return (
    <RowsCard testID="eclipse">
      <EclipseRow patro={patro} eclipse={coming} />
    </RowsCard>
  );
}

function TimeCards({ patro, day }: { patro: Patro; day: Day }) {
  const f = useFormat();
  const cards = useMemo(() => patro.timeCards(day, f), [patro, day, f]);
  return cards.map(({ kind, title, detail, facts }) => (
    <Card key={`${title} ${detail}`} testID={kind} className="p-0">
      <Row icon={ICONS[kind]} title={title} detail={detail} />
      <View className="px-1.5 pb-1.5">
        <TermTiles width="as-needed" facts={facts} />
      </View>
    </Card>
  ));
}

/** A day's eclipse, parana, sankranti and fast's moonrise. On most days it draws and loads nothing. */
export function PatroCards(props: CardsProps) {
  const { day } = props;
  const mayHaveAny =
    eclipsesNear(day, daysOf(props)).length > 0 ||
    paranasOf(day).length > 0 ||
    sankrantiOf(day) ||
    mayHaveMoonFast(day);
  if (!mayHaveAny) return null;
  return (
    <WithPatro>
      {(patro) => (
        <>
          <Eclipse patro={patro} {...props} />
          <TimeCards patro={patro} day={day} />
        </>
      )}
    </WithPatro>
  );
}
