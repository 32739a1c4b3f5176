import type { ReactNode } from 'react';

import { goBack, Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';

import { LeaveGuard } from './LeaveGuard';
import type { ReminderFormState } from './use-reminder-form';

/** The frame of a reminder's form. Save stays in view, with whatever holds it back. */
export function FormScreen({
  title,
  form,
  children,
}: {
  title: string;
  form: ReminderFormState;
  children: ReactNode;
}) {
  const t = useStrings(formStrings);
  const { save } = useStrings(commonStrings);
  return (
    <Screen
      title={title}
      onBack={() => goBack('/reminders')}
      footer={
        <>
          {form.error && <Notice error message={form.error} />}
          <Button variant="primary" label={save} busy={form.saving} onPress={form.save} />
        </>
      }
    >
      {form.resumed && <Notice message={t.notSavedYet} />}
      {children}
      {form.remove && (
        <Button variant="quiet-danger" icon="trash-outline" label={t.deleteReminder} onPress={form.remove} />
      )}
      <LeaveGuard unsaved={form.unsaved} onDiscard={form.discard} />
    </Screen>
  );
}
