import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { openTab } from '@/components/shell/TabBar';
import { EmptyState } from '@/components/ui/States';
import { draftOf } from '@/core/reminders/draft';
import { existingFor, LINK_FIELDS, type ReminderLink } from '@/core/reminders/link';
import { useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { draftFor } from '@/lib/reminders/linked';
import { usePresent, useReminders } from '@/lib/reminders/use-reminders';
import { useRuntime } from '@/lib/runtime/runtime';

import { FaultBanners } from './Banners';
import { FirstYearForm } from './first-year/FirstYearForm';
import { ReminderForm } from './form/ReminderForm';

/** Reads the link once, so that the form outlives the saving or deleting of its reminder. */
function Opened({ heading, id, link }: { heading: string; id?: string; link: ReminderLink }) {
  const t = useStrings(formStrings);
  const runtime = useRuntime();
  const present = usePresent();
  const reminders = useReminders('reminders');
  const [saved] = useState(() =>
    id === 'new'
      ? existingFor(link, reminders, present.almanac)
      : reminders.find((reminder) => reminder.id === id),
  );
  const [draft] = useState(() => {
    if (saved) return draftOf(saved, present);
    return id === 'new' ? draftFor(runtime, link) : undefined;
  });
  const Form = saved?.repeat === 'firstYear' ? FirstYearForm : ReminderForm;
  if (draft) return <Form initial={draft} saved={saved} />;
  return (
    <Screen title={heading}>
      <EmptyState
        icon="notifications-off-outline"
        message={id === 'new' ? t.badLink : t.missing}
        action={{ label: t.toList, onPress: () => openTab('/reminders') }}
      />
    </Screen>
  );
}

export function ReminderScreen() {
  const t = useStrings(formStrings);
  const status = useReminders('status');
  const params = useLocalSearchParams();
  const param = (name: string) => [params[name]].flat()[0];
  const id = param('id');
  const link: ReminderLink = Object.fromEntries(LINK_FIELDS.map((name) => [name, param(name)]));
  const heading = id === 'new' ? t.newReminder : t.editReminder;
  // A new one waits too, since its link may already have a reminder.
  return status === 'ready' || (id === 'new' && status === 'failed') ? (
    <Opened key={JSON.stringify([id, link])} heading={heading} id={id} link={link} />
  ) : (
    <Screen title={heading}>
      <FaultBanners />
    </Screen>
  );
}
