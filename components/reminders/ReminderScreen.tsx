import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { openTab } from '@/components/shell/TabBar';
import { EmptyState } from '@/components/ui/States';
import { draftOf, newDraft, type DraftLink } from '@/core/reminders/draft';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { usePresent, useReminders } from '@/lib/reminders/use-reminders';

import { FaultBanners } from './Banners';
import { ReminderForm } from './form/ReminderForm';

/** Reads the link once, so that the form outlives the saving or deleting of its reminder. */
function Opened({ heading, id, link }: { heading: string; id?: string; link: DraftLink }) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const present = usePresent();
  const reminders = useReminders('reminders');
  const [saved] = useState(() =>
    id === 'new' ? undefined : reminders.find((reminder) => reminder.id === id),
  );
  const [draft] = useState(() => {
    if (id !== 'new') return saved && draftOf(saved, present);
    const festival = present.almanac.festivals.byId(link.festival ?? '');
    return newDraft({ ...link, title: link.title ?? (festival && f.name(festival.name)) }, present);
  });
  if (draft) return <ReminderForm heading={heading} initial={draft} saved={saved} />;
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
  const [id, date, title, festival, at] = ['id', 'date', 'title', 'festival', 'at'].map(
    (name) => [params[name]].flat()[0],
  );
  const link = { date, title, festival, at };
  const heading = id === 'new' ? t.newReminder : t.editReminder;
  return id === 'new' || status === 'ready' ? (
    <Opened key={JSON.stringify([id, link])} heading={heading} id={id} link={link} />
  ) : (
    <Screen title={heading}>
      <FaultBanners />
    </Screen>
  );
}
