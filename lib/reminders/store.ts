import { createStore } from 'zustand';

import type { Instant } from '@/core/dates/types';
import type { Reminder } from '@/core/reminders/reminder';
import type { ExpectedDates } from '@/core/reminders/shifts';
import { isPackWhole, packRest, tryForWholePack } from '@/lib/packs/bundled';
import { perRuntime } from '@/lib/runtime/runtime';
import type { NotificationPermission } from '@/lib/services/notifications';
import type { CollectionState } from '@/lib/storage/collection';

import { expectedDatesOf, storedRemindersOf } from './records';

export interface RemindersState extends Omit<CollectionState<Reminder>, 'items'> {
  reminders: readonly Reminder[];
  expected?: ExpectedDates;
  permission?: NotificationPermission;
  /** The system refused to set or cancel a notification. */
  unscheduled?: boolean;
  /** The last notification, when the system's limit cuts the coming year short. */
  setUntil?: Instant;
  noRoomForMornings?: boolean;
}

const stateOf = perRuntime(() =>
  createStore<RemindersState>(() => ({ status: 'loading', reminders: [], unreadableIds: [] })),
);

/**
 * Storage is opened by the first load or save, so that Home is drawn before any reminder is read. A reminder
 * may need any year, so none shows until the pack is whole.
 */
const followedCollectionOf = perRuntime((runtime) => {
  const { setState } = stateOf(runtime);
  const collection = storedRemindersOf(runtime);
  function show() {
    const { items, ...state } = collection.store.getState();
    if (isPackWhole()) setState({ ...state, reminders: items });
  }
  collection.store.subscribe(show);
  if (!isPackWhole()) packRest.subscribe(show);
  const { store: dates } = expectedDatesOf(runtime);
  setState({ expected: dates.getState() });
  dates.subscribe((expected) => setState({ expected }));
  return collection;
});

/** The user's reminders and how their notifications stand. */
export const remindersOf = perRuntime((runtime) => ({
  store: stateOf(runtime),
  async load() {
    const [wasRead] = await Promise.all([followedCollectionOf(runtime).load(), tryForWholePack()]);
    return wasRead;
  },
  save: (changed: readonly Reminder[]) => followedCollectionOf(runtime).save(changed),
  remove: (id: string) => followedCollectionOf(runtime).remove(id),
}));
