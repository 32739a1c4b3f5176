import { useEffect } from 'react';
import { MINUTE_MS } from '@/core/dates/types';
import { packUpdatesOf } from '@/lib/packs/updates';
import { onChanceToConnect } from '@/lib/query/connection';
import { useRuntime } from '@/lib/runtime/runtime';

/** Whoever has just opened the app gets it to themselves first. */
const PAUSE_MS = 5000;

/** For the office computer that never closes the page. */
const WHILE_OPEN_MS = 60 * MINUTE_MS;

/** Quietly looks for a new pack, if one is due, whenever the app opens or reconnects. */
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
    const hourly = setInterval(checkSoon, WHILE_OPEN_MS);
    return () => {
      stop();
      clearInterval(hourly);
      clearTimeout(timer);
    };
  }, [runtime]);
  return null;
}
