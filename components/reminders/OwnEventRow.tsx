import { router } from 'expo-router';

import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { OwnEvent } from '@/core/reminders/own-events';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';
import { headline, timeOnDay, yearsLabel } from '@/lib/reminders/wording';

/** A reminder or note on its own day's page. */
export function OwnEventRow({ event }: { event: OwnEvent }) {
  const f = useFormat();
  const { id, note } = event.reminder;
  return (
    <Row
      icon="bookmark"
      title={headline(event, f)}
      detail={yearsLabel(event, useAlmanac(), f)}
      aside={timeOnDay(event, f)}
      onPress={() => router.navigate(`/reminder/${id}`)}
    >
      {!!note && <Text variant="caption">{note}</Text>}
    </Row>
  );
}
