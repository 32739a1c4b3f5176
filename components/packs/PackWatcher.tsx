import { useEffect } from 'react';
import { packUpdatesOf } from '@/lib/packs/updates';
import { onChanceToConnect } from '@/lib/query/connection';
import { useRuntime } from '@/lib/runtime/runtime';

/** Whoever has just opened the app gets it to themselves first. */
const PAUSE_MS = 5000;

/** Makes the quiet weekly check for a new pack. */
export function PackWatcher() {
  const runtime = useRuntime();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function checkSoon() {
      timer ??= setTimeout(() => {
        timer = undefined;
        void packUpdatesOf(runtime).checkIfDue();
      }, PAUSE_MS);
    }
    checkSoon();
    const stop = onChanceToConnect(runtime.services, checkSoon);
    // For the office computer that never closes the page.
    const stopDays = runtime.moment.subscribe((now, before) => now.today !== before.today && checkSoon());
    return () => {
      stop();
      stopDays();
      clearTimeout(timer);
    };
  }, [runtime]);
  return null;
}
