import { createStore } from 'zustand';

import type { Instant } from '@/core/dates/types';
import { MAX_REMINDERS, timeSchema, type Reminder } from '@/core/reminders/reminder';
import type { ExpectedDates } from '@/core/reminders/shifts';
import { definePreferences, perRuntime } from '@/lib/runtime/runtime';
import { isBoolean } from '@/lib/runtime/stored-record';
import type { NotificationPermission } from '@/lib/services/notifications';

import {
  readExpectedDates,
  readReminders,
  removeReminder,
  writeExpectedDates,
  writeReminders,
} from './records';

export interface RemindersState {
  status: 'loading' | 'ready' | 'failed';
  reminders: readonly Reminder[];
  unreadableIds: readonly string[];
  expected?: ExpectedDates;
  permission?: NotificationPermission;
  /** The system refused to set or cancel a notification. */
  unscheduled?: boolean;
  /** The last notification, when the system's limit cuts the coming year short. */
  setUntil?: Instant;
  noRoomForMornings?: boolean;
}

export type SaveOutcome = 'saved' | 'too-many' | 'failed';

export const morningOf = definePreferences({
  key: 'reminders.morning',
  version: 1,
  defaults: { enabled: false, time: '06:00' },
  accepts: { enabled: isBoolean, time: (value) => timeSchema.safeParse(value).success },
});

/** The user's reminders. A change shows only once it is stored; notifications follow from what shows. */
export const remindersOf = perRuntime(({ services: { storage, clock } }) => {
  const store = createStore<RemindersState>(() => ({ status: 'loading', reminders: [], unreadableIds: [] }));
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(work: () => Promise<T>, onFailure: () => T): Promise<T> {
    const outcome = queue.then(work).catch(onFailure);
    queue = outcome;
    return outcome;
  }

  return {
    store,

    load: () =>
      inTurn(
        async () => {
          const [records, expected] = await Promise.all([readReminders(storage), readExpectedDates(storage)]);
          store.setState({ status: 'ready', ...records, expected });
        },
        () => store.setState(({ status }) => ({ status: status === 'ready' ? status : 'failed' })),
      ),

    save: (changed: readonly Reminder[]) =>
      inTurn<SaveOutcome>(
        async () => {
          const state = store.getState();
          const ids = new Set(changed.map(({ id }) => id));
          const reminders = [...state.reminders.filter(({ id }) => !ids.has(id)), ...changed];
          if (reminders.length > MAX_REMINDERS) return 'too-many';
          await writeReminders(storage, changed, clock.now());
          store.setState({ reminders, unreadableIds: state.unreadableIds.filter((id) => !ids.has(id)) });
          return 'saved';
        },
        () => 'failed',
      ),

    /** Resolves to whether it was deleted. */
    remove: (id: string) =>
      inTurn(
        async () => {
          await removeReminder(storage, id);
          store.setState(({ reminders }) => ({ reminders: reminders.filter((other) => other.id !== id) }));
          return true;
        },
        () => false,
      ),

    /** A failed write needs no message: the next start works the same dates out again. */
    expect: (update: (state: RemindersState) => ExpectedDates | undefined) =>
      inTurn(
        async () => {
          const expected = update(store.getState());
          if (!expected || expected === store.getState().expected) return;
          store.setState({ expected });
          await writeExpectedDates(storage, expected);
        },
        () => undefined,
      ),
  };
});
