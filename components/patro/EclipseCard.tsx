import { useOpenDay } from '@/components/day/use-open-day';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { DAY_MS, type Instant } from '@/core/dates/types';
import type { LocalEclipse } from '@/core/day/eclipse';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { patroStrings } from '@/lib/patro/strings';
import type { Patro } from '@/lib/patro/use-patro';
import { useLinkedReminder } from '@/lib/reminders/linked';
import { useNow, useToday } from '@/lib/time/use-time';
import { EclipseDrawing } from './EclipseDrawing';
import { TermTiles } from './Term';

interface EclipseProps {
  patro: Patro;
  eclipse: LocalEclipse;
}

/** A row of a RowsCard. It opens the eclipse's day, unless it is `plain`. */
export function EclipseRow({ patro, eclipse, plain }: EclipseProps & { plain?: boolean }) {
  const f = useFormat();
  const today = useToday();
  const openDay = useOpenDay();
  const { title, date, sight, hours } = patro.eclipseWords(eclipse, useDayContext(), f);
  return (
    <Row
      title={title}
      detail={plain ? sight : `${date}\n${sight}`}
      leading={<EclipseDrawing eclipse={eclipse} size={44} />}
      onPress={plain ? undefined : () => openDay(eclipse.day)}
    >
      {hours && (
        <Text variant="caption" tone="saffron" className="font-semibold">
          {`${f.daysAway(eclipse.day - today)} · ${hours}`}
        </Text>
      )}
    </Row>
  );
}

function RemindButton({ title, at, greatest }: { title: string; at: Instant; greatest: Instant }) {
  const t = useStrings(patroStrings);
  const source = `eclipse:${Math.floor(greatest / DAY_MS)}`;
  const { reminder, open } = useLinkedReminder({ title, at: String(at), source });
  if (useNow() >= at) return null;
  return (
    <Button
      icon={reminder ? 'notifications' : 'notifications-outline'}
      label={reminder ? t.reminded : t.remind}
      onPress={open}
    />
  );
}

/** All that a household needs of an eclipse. One that the city does not see takes a single row. */
export function EclipseCard({ patro, eclipse }: EclipseProps) {
  const words = patro.eclipseWords(eclipse, useDayContext(), useFormat());
  if (!eclipse.seen)
    return (
      <RowsCard testID="eclipse">
        <EclipseRow plain patro={patro} eclipse={eclipse} />
      </RowsCard>
    );
  return (
    <Card testID="eclipse" className="gap-1.5 p-1.5">
      <View className="flex-row flex-wrap items-center gap-3 p-1.5">
        <EclipseDrawing eclipse={eclipse} size={76} />
        <View className="min-w-[8rem] flex-1">
          <Text variant="heading" level={2}>
            {words.title}
          </Text>
          <Text variant="caption" tone="soft">
            {words.date}
          </Text>
          <Text variant="caption" tone="saffron" className="font-semibold">
            {words.sight}
          </Text>
        </View>
      </View>
      <TermTiles width="thirds" facts={words.contacts} />
      {words.sutak && <TermTiles width="thirds" facts={[words.sutak]} />}
      {words.notes.length > 0 && (
        <Text variant="caption" tone="soft" className="px-2.5 py-1">
          {words.notes.join(' ')}
        </Text>
      )}
      {words.warning && <Notice icon="eye-off-outline" message={words.warning} />}
      <RemindButton title={words.title} at={eclipse.seen.inSight.start} greatest={eclipse.world.greatest} />
    </Card>
  );
}
