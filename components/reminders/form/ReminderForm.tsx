import { useEffect, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { goBack, Screen } from '@/components/shell/Screen';
import { openTab } from '@/components/shell/TabBar';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { SwitchRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { DAY_MINUTES } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import { FESTIVAL_SERIES } from '@/core/almanac/festivals/types';
import { settled, type Draft } from '@/core/reminders/draft';
import {
  MAX_TITLE_LENGTH,
  reminderSchema,
  titleSchema,
  type Reminder,
  type Repeat,
} from '@/core/reminders/reminder';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { schedulerOf } from '@/lib/reminders/scheduler';
import { remindersOf } from '@/lib/reminders/store';
import { reminderStrings } from '@/lib/reminders/strings';
import { deleteWithUndo, explainUnsaved, usePresent } from '@/lib/reminders/use-reminders';
import { leadLabel } from '@/lib/reminders/wording';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import type { SaveOutcome } from '@/lib/storage/collection';

import { DraftDateField, type DraftProps } from './DraftDateField';

import { LeaveGuard } from './LeaveGuard';
import { NextDates } from './NextDates';
import { TimeField } from '@/components/ui/time-sheet/TimeSheet';
import { TithiChoices } from './TithiChoices';
import { useDraft } from './use-draft';

const LEADS = [0, 15, 60, DAY_MINUTES, 3 * DAY_MINUTES, 7 * DAY_MINUTES];

function RepeatChoices({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const { every, series } = useStrings(reminderStrings);
  const f = useFormat();
  const festival = useAlmanac().festivals.byId(draft.festivalId ?? '');
  const options: { value: Repeat; label: string }[] = [
    ...(festival ? [{ value: 'festival' as const, label: every(f.name(festival.name)) }] : []),
    ...(['none', 'yearlyBs', 'yearlyTithi'] as const).map((value) => ({ value, label: t.repeats[value] })),
    ...FESTIVAL_SERIES.map((value) => ({ value, label: series[value] })),
  ];
  return (
    <Labelled label={t.repeat}>
      <ChoiceChips
        label={t.repeat}
        options={options}
        value={draft.repeat}
        onChange={(repeat) => onChange({ repeat })}
      />
    </Labelled>
  );
}

function TimingFields({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const [leads] = useState(() => [...new Set([...LEADS, draft.leadMinutes])].sort((a, b) => a - b));
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {(draft.repeat === 'none' || draft.repeat === 'yearlyBs') && (
          <DraftDateField draft={draft} onChange={onChange} className="max-w-full grow-[3]" />
        )}
        <TimeField
          label={t.time}
          value={draft.time}
          className="grow"
          onChange={(time) => onChange({ time })}
        />
      </View>
      {!isNepalZone(f.zone) && (
        <RowsCard>
          <SwitchRow
            title={t.nepalTime}
            detail={t.ownTime(f.zoneLabel)}
            value={!!draft.nepalTime}
            onChange={(nepalTime) => onChange({ nepalTime })}
          />
        </RowsCard>
      )}
      <Labelled label={t.lead}>
        <ChoiceChips
          label={t.lead}
          options={leads.map((value) => ({ value, label: leadLabel(value, f) }))}
          value={draft.leadMinutes}
          onChange={(leadMinutes) => onChange({ leadMinutes })}
        />
      </Labelled>
    </>
  );
}

export function ReminderForm({
  heading,
  initial,
  saved,
}: {
  heading: string;
  initial: Draft;
  saved?: Reminder;
}) {
  const t = useStrings(formStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const present = usePresent();
  const runtime = useRuntime();
  const toast = useToast();
  const titleInput = useRef<TextInput>(null);
  // One id for the life of the form, so that a double tap on Save cannot make two reminders.
  const [id] = useState(() => saved?.id ?? runtime.services.system.newId());
  const [attempt, setAttempt] = useState<SaveOutcome | 'incomplete' | 'saving'>();
  const [exit, setExit] = useState<'back' | 'list'>();
  const { draft, unsaved, resumed, onChange, discard } = useDraft(initial, exit !== undefined);

  // Leaving waits for a render, in which the guard stands down.
  useEffect(() => {
    if (exit === 'back') goBack('/reminders');
    if (exit === 'list') openTab('/reminders');
  }, [exit]);

  const fields = settled(draft, present);
  const titled = titleSchema.safeParse(draft.title).success;
  const titleProblem = draft.title.trim() === '' ? t.noTitle : t.longTitle(f.number(MAX_TITLE_LENGTH));

  async function save() {
    if (!titled) titleInput.current?.focus();
    if (!titled || !fields) return setAttempt('incomplete');
    setAttempt('saving');
    const reminders = remindersOf(runtime);
    const updatedAt = new Date(runtime.services.clock.now()).toISOString();
    const createdAt = saved?.createdAt ?? updatedAt;
    const outcome = await reminders.save([reminderSchema.parse({ ...fields, id, createdAt, updatedAt })]);
    setAttempt(outcome);
    if (outcome !== 'saved') return;
    toast({ message: reminderStrings[f.language].saved });
    if (reminders.store.getState().permission === 'granted') return setExit('back');
    // The list is where the user learns that it will not ring.
    setExit('list');
    void schedulerOf(runtime).askPermission();
  }

  async function remove(reminder: Reminder) {
    if (await deleteWithUndo(runtime, reminder)) setExit('back');
  }

  return (
    <Screen title={heading} onBack={() => goBack('/reminders')}>
      {resumed && <Notice message={t.notSavedYet} />}
      <Field
        ref={titleInput}
        label={t.title}
        hint={t.titleExample}
        enterKeyHint="done"
        value={draft.title}
        error={attempt && !titled ? titleProblem : undefined}
        onChangeText={(title) => onChange({ title })}
      />
      {draft.repeat !== 'majorFestivals' && <RepeatChoices draft={draft} onChange={onChange} />}
      {draft.repeat === 'yearlyTithi' && <TithiChoices draft={draft} onChange={onChange} />}
      <TimingFields draft={draft} onChange={onChange} />
      {fields ? (
        <NextDates draft={fields} onChange={onChange} />
      ) : (
        <Notice error={!!attempt} message={t.chooseTithi} />
      )}
      {(attempt === 'failed' || attempt === 'too-many') && (
        <Notice error message={explainUnsaved(attempt, f)} />
      )}
      <Button variant="primary" label={common.save} busy={attempt === 'saving'} onPress={save} />
      {saved && (
        <Button
          variant="quiet-danger"
          icon="trash-outline"
          label={t.deleteReminder}
          onPress={() => remove(saved)}
        />
      )}
      <LeaveGuard unsaved={unsaved} onDiscard={discard} />
    </Screen>
  );
}
