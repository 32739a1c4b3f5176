import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/core/family/person';
import type { Reminder } from '@/core/reminders/reminder';
import { deletePerson } from '@/lib/family/save';
import { familyStrings } from '@/lib/family/strings/family';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useReminders } from '@/lib/reminders/use-reminders';
import { useRuntime } from '@/lib/runtime/runtime';

/** Asks first, and asks what is to become of the person's reminders. */
export function DeletePerson({ person }: { person: Person }) {
  const t = useStrings(familyStrings);
  const common = useStrings(commonStrings);
  const runtime = useRuntime();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const theirs = useReminders('reminders').filter(({ personId }) => personId === person.id);

  function remove(reminders: readonly Reminder[]) {
    close();
    router.dismissTo('/family');
    void deletePerson(runtime, person, reminders);
  }

  return (
    <>
      <Button
        variant="quiet-danger"
        icon="trash-outline"
        label={t.deletePerson}
        onPress={() => setAsking(true)}
      />
      <Sheet visible={asking} title={t.deleteTitle(person.name)} onClose={close}>
        <Text tone="soft">{t.deleteWarning}</Text>
        {theirs.length > 0 && <Text>{t.theirReminders(theirs.map(({ title }) => title).join('; '))}</Text>}
        <Button
          variant="danger"
          label={theirs.length > 0 ? t.withReminders : common.delete}
          onPress={() => remove(theirs)}
        />
        {theirs.length > 0 && (
          <Button variant="quiet-danger" label={t.keepReminders} onPress={() => remove([])} />
        )}
        <Button label={common.cancel} onPress={close} />
      </Sheet>
    </>
  );
}
