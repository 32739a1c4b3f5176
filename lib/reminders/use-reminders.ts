import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { DayContext } from '@/core/day/day';
import { agendaOf, stillHolds, type Agenda, type AgendaItem, type Present } from '@/core/reminders/agenda';
import { openQuestion } from '@/core/reminders/place';
import { MAX_REMINDERS, type Reminder } from '@/core/reminders/reminder';
import { useDayContext } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { formatterOf } from '@/lib/i18n/use-i18n';
import { useRuntime, type Runtime, type Toast } from '@/lib/runtime/runtime';
import type { SaveOutcome } from '@/lib/storage/collection';
import { useNow, useZone } from '@/lib/time/use-time';

import { remindersOf, type RemindersState } from './store';
import { reminderStrings } from './strings';

export function useReminders<K extends keyof RemindersState>(name: K): RemindersState[K] {
  return useStore(remindersOf(useRuntime()).store, (state) => state[name]);
}

export function usePresent(): Present {
  const context = useDayContext();
  const now = useNow();
  const zone = useZone();
  return useMemo(() => ({ ...context, now, zone }), [context, now, zone]);
}

type Agendas = WeakMap<readonly Reminder[], { agenda: Agenda; present: Present }>;

/** Home and the list share one agenda, and most minutes leave it as it was. */
const agendas = new WeakMap<DayContext, Agendas>();

function sharedAgenda(
  reminders: readonly Reminder[],
  context: DayContext,
  { now, zone }: Pick<Present, 'now' | 'zone'>,
) {
  const known: Agendas = agendas.get(context) ?? new WeakMap();
  const last = known.get(reminders);
  if (last?.present.zone === zone && stillHolds(last.agenda, last.present, now)) return last.agenda;
  const present = { ...context, now, zone };
  const agenda = agendaOf(reminders, present);
  agendas.set(context, known.set(reminders, { agenda, present }));
  return agenda;
}

export function useAgenda() {
  const reminders = useReminders('reminders');
  const context = useDayContext();
  return useStore(useRuntime().present, (clock) => sharedAgenda(reminders, context, clock));
}

export function useOpenQuestion(items: readonly AgendaItem[]) {
  const present = usePresent();
  return useMemo(() => openQuestion(items, present), [items, present]);
}

/** The dates that an update or a change of city moved, and that the user has yet to see. */
export function useShifts() {
  const reminders = useReminders('reminders');
  return (useReminders('expected')?.entries ?? []).flatMap(({ id, shift }) => {
    const reminder = shift && reminders.find((other) => other.id === id);
    return reminder ? [{ reminder, ...shift }] : [];
  });
}

export function explainUnsaved(outcome: Exclude<SaveOutcome, 'saved'>, f: Formatter): string {
  return outcome === 'too-many'
    ? reminderStrings[f.language].tooMany(f.number(MAX_REMINDERS))
    : commonStrings[f.language].notSaved;
}

/** Saves, tells the user if that failed, and resolves to whether it worked. */
export async function saveOrReport(runtime: Runtime, reminders: readonly Reminder[]): Promise<boolean> {
  const outcome = await remindersOf(runtime).save(reminders);
  if (outcome !== 'saved') {
    runtime.toasts.setState({
      toast: { message: explainUnsaved(outcome, formatterOf(runtime)), tone: 'error' },
    });
  }
  return outcome === 'saved';
}

/** The deleted reminders that a toast's button brings back. */
const undoable = new WeakMap<Toast, readonly Reminder[]>();

/**
 * Deletes at once, offers to undo it, and resolves to whether it was deleted. An offer that is still on
 * screen is taken into the new one, so that Undo brings back all of a run of deletes.
 */
export async function deleteWithUndo(runtime: Runtime, reminder: Reminder): Promise<boolean> {
  const f = formatterOf(runtime);
  const t = { ...commonStrings[f.language], ...reminderStrings[f.language] };
  const { remove, save } = remindersOf(runtime);

  const deleted = await remove(reminder.id);
  const showing = runtime.toasts.getState().toast;
  const earlier = ((showing && undoable.get(showing)) ?? []).filter(({ id }) => id !== reminder.id);
  const gone = deleted ? [...earlier, reminder] : earlier;

  function offer(label: string, message: Toast) {
    const toast = gone.length > 0 ? { ...message, action: { label, onPress: undo } } : message;
    undoable.set(toast, gone);
    runtime.toasts.setState({ toast });
  }

  async function undo() {
    const outcome = await save(gone);
    if (outcome !== 'saved') offer(t.retry, { message: explainUnsaved(outcome, f), tone: 'error' });
  }

  const done = gone.length > 1 ? t.deletedMany(f.number(gone.length)) : t.deleted(reminder.title);
  offer(t.undo, deleted ? { message: done } : { message: t.notDeleted, tone: 'error' });
  return deleted;
}
