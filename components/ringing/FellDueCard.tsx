import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { wallClock } from '@/core/dates/zone';
import type { DueEvent } from '@/core/reminders/fell-due';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { headline, joined } from '@/lib/reminders/wording';
import { fellDueOf } from '@/lib/ringing/fell-due';
import { ringingStrings } from '@/lib/ringing/strings';
import { useRuntime } from '@/lib/runtime/runtime';
import { useToday } from '@/lib/time/use-time';
import { RingingRow } from './RingingRow';

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

function DueList({ due, onDismiss }: { due: readonly DueEvent[]; onDismiss(): void }) {
  const t = useStrings(ringingStrings);
  const f = useFormat();
  const today = useToday();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Section title={t.fellDue} link={{ label: t.dismiss, onPress: onDismiss }}>
      <RowsCard inset="icon">
        {due.slice(0, shown).map((event) => (
          <Row
            key={event.reminder.id}
            icon="alarm-outline"
            title={headline(event, f)}
            detail={joined(f.daysAway(wallClock(event.at, f.zone).day - today), f.time(event.at, today))}
            onPress={() => router.navigate(`/reminder/${event.reminder.id}`)}
          />
        ))}
        {due.length > shown && (
          <Row
            icon="ellipsis-horizontal"
            title={t.more(f.number(due.length - shown))}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        )}
        <RingingRow afterMiss />
      </RowsCard>
    </Section>
  );
}

/** The reminders whose time came since the app was last open. On most days it draws nothing. */
export function FellDueCard() {
  const { store, dismiss } = fellDueOf(useRuntime());
  const due = useStore(store, (state) => state.due.length > 0 && state.due);
  return due && <DueList due={due} onDismiss={dismiss} />;
}
