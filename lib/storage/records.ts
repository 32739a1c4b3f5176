import type { Services } from '@/lib/services/services';
import { itemKey } from './collection-text';
import type { StorageContext } from './context';
import { createQueue, writeAll, type Write } from './writes';

/** A restore or an erase in another tab changes thousands of keys, which are then read once. */
const GATHER_MS = 100;

interface Loadable {
  load(): Promise<boolean>;
}

export type Records = ReturnType<typeof openRecords>;

/** The stored records and collections of one runtime. Each is opened when it is first used. */
export function openRecords(services: Services, onUnsaved: () => void) {
  const { storage } = services;
  const opened = new Map<string, Loadable>();
  let askedToPersist = false;
  const context: StorageContext = {
    services,
    inTurn: createQueue(),
    onUnsaved,
    onUserData() {
      if (!askedToPersist) storage.askToPersist?.();
      askedToPersist = true;
    },
  };

  return {
    /** For `defineRecord` and `defineCollection`. */
    open<T extends Loadable>(key: string, create: (context: StorageContext) => T): T {
      if (!opened.has(key)) opened.set(key, create(context));
      return opened.get(key) as T;
    },

    /** Changes many records at once, or none of them. No save comes between `prepare` and its writes. */
    async writeTogether(prepare: () => Promise<Write[]>): Promise<void> {
      await context.inTurn(async () => writeAll(storage, await prepare()));
      await Promise.all([...opened.values()].map(({ load }) => load()));
    },

    /** Shows what other browser tabs change. Returns the way to stop. */
    followOtherTabs(): () => void {
      const stale = new Set<Loadable>();
      let timer: ReturnType<typeof setTimeout> | undefined;
      function loadStale() {
        stale.forEach(({ load }) => void load());
        stale.clear();
      }
      const stop = storage.onChangeElsewhere?.((changed) => {
        for (const [key, each] of opened)
          if (changed === null || changed === key || changed.startsWith(itemKey({ key }, '')))
            stale.add(each);
        clearTimeout(timer);
        timer = setTimeout(loadStale, GATHER_MS);
      });
      return () => {
        stop?.();
        clearTimeout(timer);
      };
    },
  };
}
