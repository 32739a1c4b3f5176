import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Rows';
import { TimeField } from '@/components/ui/time-sheet/TimeSheet';
import type { Draft } from '@/core/reminders/draft';
import type { Reminder } from '@/core/reminders/reminder';
import { useStrings } from '@/lib/i18n/use-i18n';
import { firstYearStrings } from '@/lib/reminders/first-year/strings';

import { FormScreen } from '../form/FormScreen';
import { LeadChoices, NoteField } from '../form/Options';
import { PlaceChoice } from '../form/PlaceChoice';
import { useReminderForm } from '../form/use-reminder-form';
import { DeathFields } from './DeathFields';
import { Rites } from './Rites';

/** All the first year's rites are one reminder, so they are saved, backed up and deleted together. */
export function FirstYearForm({
  initial,
  saved,
  children,
}: {
  initial: Draft;
  saved?: Reminder;
  children?: ReactNode;
}) {
  const t = useStrings(firstYearStrings);
  const [form, titleInput] = useReminderForm(initial, saved);
  const { draft, fields, onChange } = form;
  const editing = { draft, onChange };
  return (
    <FormScreen title={t.title} form={form}>
      {children}
      <Field
        ref={titleInput}
        label={t.name}
        enterKeyHint="done"
        value={draft.title}
        error={form.titleError && (draft.title.trim() ? form.titleError : t.noName)}
        onChangeText={(title) => onChange({ title })}
      />
      <DeathFields {...editing} />
      {fields && (
        <>
          <PlaceChoice form={form} />
          <Rites rule={fields} onChange={onChange} />
          <LeadChoices {...editing} />
          {!draft.silent && (
            <TimeField label={t.ringsAt} value={draft.time} onChange={(time) => onChange({ time })} />
          )}
          <NoteField {...editing} />
        </>
      )}
      <RowsCard>
        <Row
          icon="book-outline"
          title={t.read}
          detail={t.readHint}
          onPress={() => router.navigate('/karmakanda/after-a-death')}
        />
      </RowsCard>
    </FormScreen>
  );
}
