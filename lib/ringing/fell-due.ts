import { AppState } from 'react-native';
import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { asInstant, MINUTE_MS } from '@/core/dates/types';
import { fellDue, type DueEvent } from '@/core/reminders/fell-due';
import { dayContextOf } from '@/lib/day/context';
import { remindersOf } from '@/lib/reminders/store';
import { perRuntime } from '@/lib/runtime/runtime';
import { defineRecord } from '@/lib/storage/define';

/** The user knows of every reminder up to this instant. */
export const seenOf = defineRecord({
  key: 'reminders.seen',
  version: 1,
  schema: z.object({ until: z.nullable(z.int()) }),
  defaults: { until: null },
  backup: { leftOut: 'It says when the app was last open on this device.' },
});

/**
 * What fell due while the app was closed. A notification proves nothing: Android deletes one whose time
 * came while the phone was off, and battery savers drop others. The list stays until it is dismissed.
 */
export const fellDueOf = perRuntime((runtime) => {
  const { present, services } = runtime;
  const store = createStore<{ due: readonly DueEvent[] }>(() => ({ due: [] }));
  const reminders = remindersOf(runtime).store;
  const markSeen = () => seenOf(runtime).update({ until: services.clock.now() });
  let isCaughtUp = false;

  function dueSince(since: number) {
    const context = dayContextOf(runtime).store.getState();
    const now = { ...context, zone: present.getState().zone, now: services.clock.now() };
    return fellDue(reminders.getState().reminders, asInstant(since), now);
  }

  async function review() {
    isCaughtUp = false;
    if (reminders.getState().reminders.length === 0) return store.setState({ due: [] });
    const seen = seenOf(runtime);
    await dayContextOf(runtime).loaded;
    if (!(await seen.load())) return;
    const { until } = seen.store.getState();
    const due = until === null ? [] : dueSince(until);
    store.setState({ due });
    isCaughtUp = due.length === 0;
    if (isCaughtUp) await markSeen();
  }

  return {
    store,

    dismiss() {
      store.setState({ due: [] });
      isCaughtUp = true;
      void markSeen();
    },

    /** Returns the way to stop. */
    start() {
      const stops = [
        reminders.subscribe((state, before) => state.reminders !== before.reminders && void review()),
        present.subscribe(({ now }, before) => {
          // A hidden browser tab keeps ticking, with no one to see it.
          if (AppState.currentState === 'background') isCaughtUp = false;
          else if (!isCaughtUp || now - before.now > 2 * MINUTE_MS) void review();
          else if (dueSince(before.now).length > 0) void markSeen();
        }),
      ];
      void review();
      return () => stops.forEach((stop) => stop());
    },
  };
});
