import { createStore } from 'zustand/vanilla';
import { dayContextOf } from '@/lib/day/context';
import { formatterOf } from '@/lib/i18n/use-i18n';
import { remindersOf } from '@/lib/reminders/store';
import { follow } from '@/lib/runtime/follow';
import { perRuntime } from '@/lib/runtime/runtime';
import { calendarChoicesOf, wantsCalendar, type CalendarChoices } from './choices';
import { calendarEvents } from './events';

export type CalendarProblem = 'refused' | 'notUpdated' | 'notRemoved';

/** Keeps our calendar on the phone in step with the app. Nothing where there is no such calendar. */
export const calendarSyncOf = perRuntime((runtime) => {
  const { services, settings, present } = runtime;
  const { phoneCalendar } = services;
  if (!phoneCalendar) return undefined;

  const choices = calendarChoicesOf(runtime);
  const reminders = remindersOf(runtime).store;
  const context = dayContextOf(runtime);
  const status = createStore<{ problem?: CalendarProblem }>(() => ({}));
  const isWanted = () => wantsCalendar(choices.store.getState());
  let mustRemove = false;

  const sync = async () => {
    await Promise.all([choices.loaded, context.loaded]);
    try {
      if (isWanted()) {
        // Storage that cannot be read is not an empty list.
        if (reminders.getState().status !== 'ready') return;
        const now = { ...context.store.getState(), ...present.getState() };
        const own = reminders.getState().reminders;
        await phoneCalendar.keep(calendarEvents(choices.store.getState(), own, now, formatterOf(runtime)));
      } else if (mustRemove) await phoneCalendar.remove().then(() => (mustRemove = false));
      else return;
      status.setState({ problem: undefined });
    } catch (error) {
      status.setState({ problem: isWanted() ? 'notUpdated' : 'notRemoved' });
      throw error;
    }
  };

  return {
    status,
    choices: choices.store,

    /** The only place that asks for the permission. */
    async choose(choice: keyof CalendarChoices, wanted: boolean) {
      const refused = wanted && !(await phoneCalendar.requestAccess().catch(() => false));
      status.setState({ problem: refused ? 'refused' : undefined });
      if (refused) return;
      mustRemove = !wanted;
      await choices.update({ [choice]: wanted });
    },

    /** Returns the way to stop. */
    start: () =>
      follow(
        [choices.store, reminders, context.store, settings.store, present],
        () => [
          choices.store.getState(),
          reminders.getState().reminders,
          context.store.getState(),
          formatterOf(runtime),
          present.getState().today,
        ],
        sync,
      ),
  };
});
