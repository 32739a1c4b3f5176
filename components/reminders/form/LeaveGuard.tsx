import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/ui/Sheet';
import { useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';

/** Asks before a screen with unsaved changes is left, or its page is closed. */
export function LeaveGuard({ unsaved, onDiscard }: { unsaved: boolean; onDiscard(): void }) {
  const t = useStrings(formStrings);
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  function discard() {
    setHeld(undefined);
    onDiscard();
    if (held) navigation.dispatch(held);
  }

  return (
    <ConfirmSheet
      visible={held !== undefined}
      title={t.discardTitle}
      message={t.notSavedYet}
      confirmLabel={t.discard}
      cancelLabel={t.keepEditing}
      onConfirm={discard}
      onClose={() => setHeld(undefined)}
    />
  );
}
