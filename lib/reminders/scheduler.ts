import { shallow } from 'zustand/shallow';

import { dayContextOf } from '@/lib/day/context';
import { isPackWhole, packRest } from '@/lib/packs/bundled';
import { perRuntime } from '@/lib/runtime/runtime';

import { nameChannels, reconcile } from './reconcile';
import { morningOf, storedRemindersOf } from './records';
import { remindersOf } from './store';

/** Decides when the reconciler runs: one run at a time, and once more if anything changed meanwhile. */
export const schedulerOf = perRuntime((runtime) => {
  const { services, settings, present } = runtime;
  const { store, load } = remindersOf(runtime);
  const stored = storedRemindersOf(runtime).store;
  const morning = morningOf(runtime).store;
  const dayContext = dayContextOf(runtime).store;
  const reportFailure = () => store.setState({ unscheduled: true });
  let queue = Promise.resolve();
  let queued = false;

  function run(): Promise<void> {
    if (!queued) {
      queued = true;
      queue = queue.then(() => {
        queued = false;
        return reconcile(runtime).catch(reportFailure);
      });
    }
    return queue;
  }

  /** Reads storage again first, since the last read may have failed. */
  const refresh = () => load().then(run);

  const inputs = () => [
    stored.getState().items,
    isPackWhole(),
    morning.getState(),
    dayContext.getState(),
    settings.store.getState().language,
    settings.store.getState().numerals,
    present.getState().zone,
    present.getState().today,
  ];

  return {
    refresh,

    /** Shows the system's prompt, if it still will. */
    askPermission: () =>
      nameChannels(runtime)
        .then(() => services.notifications.requestPermission())
        .then(run, reportFailure),

    /** Returns the way to stop. */
    start() {
      let seen = inputs();
      function runIfChanged() {
        if (shallow(seen, inputs())) return;
        seen = inputs();
        void run();
      }
      const stops = [
        ...[stored, packRest, morning, dayContext, settings.store, present].map((source) =>
          source.subscribe(runIfChanged),
        ),
        services.clock.onResume(refresh),
        services.notifications.onPermissionChange?.(run),
      ];
      void load();
      return () => stops.forEach((stop) => stop?.());
    },
  };
});
