import type { Services } from '@/lib/services/services';

/**
 * Gives a runtime services whose writes can be shut off. Without it, a download or a delayed save
 * that finishes after "Delete all local data" would put data or a notification back.
 */
export function sealable(services: Services): { services: Services; seal(): Promise<unknown> } {
  let sealed = false;
  const running = new Set<Promise<void>>();
  const guard =
    <A extends unknown[]>(write: (...args: A) => Promise<void>) =>
    async (...args: A) => {
      if (sealed) return;
      const pending = write(...args);
      running.add(pending);
      await pending.finally(() => running.delete(pending));
    };

  const { storage, files, notifications, phoneCalendar } = services;
  return {
    services: {
      ...services,
      storage: {
        onChangeElsewhere: storage.onChangeElsewhere,
        askToPersist: storage.askToPersist,
        getItem: (key) => storage.getItem(key),
        getAllKeys: () => storage.getAllKeys(),
        multiGet: (keys) => storage.multiGet(keys),
        setItem: guard((key, value) => storage.setItem(key, value)),
        multiSet: guard((pairs) => storage.multiSet(pairs)),
        removeItem: guard((key) => storage.removeItem(key)),
        multiRemove: guard((keys) => storage.multiRemove(keys)),
      },
      notifications: { ...notifications, schedule: guard((notice) => notifications.schedule(notice)) },
      phoneCalendar: phoneCalendar && {
        ...phoneCalendar,
        keep: guard((events) => phoneCalendar.keep(events)),
      },
      files: {
        ...files,
        writeText: guard((name, text) => files.writeText(name, text)),
        copyIn: guard((name, uri) => files.copyIn(name, uri)),
        remove: guard((name) => files.remove(name)),
      },
    },
    seal() {
      sealed = true;
      return Promise.allSettled([...running]);
    },
  };
}
