import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { goBack } from '@/components/shell/Screen';
import { problemOf, settled, type Draft } from '@/core/reminders/draft';
import { firstDifference } from '@/core/reminders/place';
import { MAX_TITLE_LENGTH, reminderSchema, titleSchema, type Reminder } from '@/core/reminders/reminder';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { dayChoiceOf } from '@/lib/reminders/records';
import { announceSaved, stamped } from '@/lib/reminders/save';
import { remindersOf } from '@/lib/reminders/store';
import { deleteWithUndo, explainUnsaved, usePresent } from '@/lib/reminders/use-reminders';
import { useRuntime } from '@/lib/runtime/runtime';
import type { SaveOutcome } from '@/lib/storage/collection';

import { useDraft } from './use-draft';

/** Save lies where the tab bar will be, so the form stays long enough to take a double tap's second. */
const DOUBLE_TAP_MS = 300;

export type ReminderFormState = ReturnType<typeof useReminderForm>[0];

/** A draft from its first edit to its saving or deleting, and the ref for its title's input. */
export function useReminderForm(initial: Draft, saved: Reminder | undefined) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const present = usePresent();
  const runtime = useRuntime();
  const dayChoice = dayChoiceOf(runtime);
  const remembered = useStore(dayChoice.store).follows ?? undefined;
  const titleInput = useRef<TextInput>(null);
  // One id for the life of the form, so that a double tap on Save cannot make two reminders.
  const [id] = useState(() => saved?.id ?? runtime.services.system.newId());
  const [attempt, setAttempt] = useState<SaveOutcome | 'incomplete' | 'saving'>();
  const [finished, setFinished] = useState(false);
  const editing = useDraft(initial, finished);
  const { draft } = editing;

  // Leaving waits for a render, in which the guard stands down.
  useEffect(() => {
    if (finished) goBack('/reminders');
  }, [finished]);

  const fields = settled({ ...draft, follows: draft.follows ?? (saved ? undefined : remembered) }, present);
  const difference = fields && firstDifference(fields, present);
  const mustChoose = difference && !saved && !fields.follows;
  const problem = problemOf(draft, present) ?? (mustChoose ? 'noPlace' : undefined);
  const titled = titleSchema.safeParse(draft.title).success;
  const titleProblem = draft.title.trim() === '' ? t.noTitle : t.longTitle(f.number(MAX_TITLE_LENGTH));
  const failure = attempt === 'failed' || attempt === 'too-many' ? explainUnsaved(attempt, f) : undefined;

  async function save() {
    if (!titled) titleInput.current?.focus();
    if (!titled || !fields || problem) return setAttempt('incomplete');
    setAttempt('saving');
    const reminder = reminderSchema.parse(stamped(runtime, fields, id, saved?.createdAt));
    const [outcome] = await Promise.all([
      remindersOf(runtime).save([reminder]),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]);
    setAttempt(outcome);
    if (outcome !== 'saved') return;
    if (draft.follows && !remembered) void dayChoice.update({ follows: draft.follows });
    setFinished(true);
    void announceSaved(runtime, reminder);
  }

  const form = {
    ...editing,
    fields,
    difference,
    follows: fields?.follows ?? (saved && 'nepal'),
    titleError: attempt && !titled ? titleProblem : undefined,
    error: attempt && problem ? t.problems[problem] : failure,
    saving: attempt === 'saving',
    save,
    remove: saved && (async () => setFinished(await deleteWithUndo(runtime, saved))),
  } as const;
  return [form, titleInput] as const;
}
