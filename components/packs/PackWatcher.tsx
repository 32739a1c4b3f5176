import { useEffect } from 'react';
import { MINUTE_MS } from '@/core/dates/types';
import { tryForWholePack } from '@/lib/packs/bundled';
import { packUpdatesOf } from '@/lib/packs/updates';
import { onChanceToConnect } from '@/lib/query/connection';
import { useRuntime } from '@/lib/runtime/runtime';

/** Whoever has just opened the app gets it to themselves first. */
const PAUSE_MS = 5000;

/** For the office computer that never closes the page. */
const WHILE_OPEN_MS = 60 * MINUTE_MS;

/** Whenever the app opens or reconnects, loads the rest of its own pack, and looks for a new one if that is due. */
export function PackWatcher() {
  const runtime = useRuntime();
  useEffect(() => {
    void tryForWholePack();
    return onChanceToConnect(runtime.services, tryForWholePack);
  }, [runtime]);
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
