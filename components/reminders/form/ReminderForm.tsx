import { Field } from '@/components/ui/Field';
import { TimeField } from '@/components/ui/time-sheet/TimeSheet';
import { View } from '@/components/ui/View';
import { hasOwnDate, type Draft } from '@/core/reminders/draft';
import { TITHI_REPEATS, type Reminder } from '@/core/reminders/reminder';
import { useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';

import { DraftDateField } from './DraftDateField';
import { FormScreen } from './FormScreen';
import { NextDates } from './NextDates';
import { LeadChoices, NoteField, Switches } from './Options';
import { PlaceChoice } from './PlaceChoice';
import { RepeatChoices } from './RepeatChoices';
import { TithiChoices } from './TithiChoices';
import { useReminderForm } from './use-reminder-form';

export function ReminderForm({ initial, saved }: { initial: Draft; saved?: Reminder }) {
  const t = useStrings(formStrings);
  const [form, titleInput] = useReminderForm(initial, saved);
  const { draft, fields, onChange } = form;
  const editing = { draft, onChange };
  return (
    <FormScreen title={saved ? t.editReminder : t.newReminder} form={form}>
      <Field
        ref={titleInput}
        label={t.title}
        hint={t.titleExample}
        enterKeyHint="done"
        value={draft.title}
        error={form.titleError}
        onChangeText={(title) => onChange({ title })}
      />
      <View className="flex-row flex-wrap gap-3">
        {hasOwnDate(draft) && <DraftDateField {...editing} className="max-w-full grow-[3]" />}
        {!draft.silent && (
          <TimeField
            label={t.time}
            value={draft.time}
            className="grow"
            onChange={(time) => onChange({ time })}
          />
        )}
      </View>
      {draft.repeat !== 'majorFestivals' && <RepeatChoices {...editing} />}
      {TITHI_REPEATS.includes(draft.repeat) && <TithiChoices {...editing} />}
      <PlaceChoice form={form} />
      <LeadChoices {...editing} />
      <NoteField {...editing} />
      <Switches {...editing} />
      {fields && <NextDates rule={fields} onChange={onChange} />}
    </FormScreen>
  );
}
