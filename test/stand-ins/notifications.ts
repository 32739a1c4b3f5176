import type { Notice, NotificationPermission, Notifications } from '@/lib/services/notifications';

interface Options {
  permission?: NotificationPermission;
  /** What the user says to the system's prompt. */
  answer?: 'granted' | 'denied';
  limit?: number;
}

/** A phone's notification centre, in memory. */
export function createNotificationsStandIn({
  permission = 'undetermined',
  answer = 'granted',
  limit = 64,
}: Options = {}) {
  const waiting = new Map<string, Notice>();
  const tapListeners = new Set<(path: string) => void>();
  const calls = { schedule: 0, cancel: 0, prompt: 0 };
  const scheduled = () => [...waiting.values()].sort((a, b) => a.at - b.at);

  const service: Notifications = {
    reach: 'always',
    limit,
    nameChannels: async () => {},
    permission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        calls.prompt++;
        permission = answer;
      }
      return permission;
    },
    pending: async () => scheduled(),
    async schedule(notice) {
      calls.schedule++;
      if (!waiting.has(notice.id) && waiting.size >= limit) throw new Error('Too many notifications.');
      waiting.set(notice.id, notice);
    },
    async cancel(id) {
      calls.cancel++;
      waiting.delete(id);
    },
    cancelAll: async () => waiting.clear(),
    onTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };

  return {
    ...service,
    calls,
    /** What is waiting, nearest first. */
    scheduled,
    /** The user changes the permission in the system's settings. */
    setPermission(next: NotificationPermission) {
      permission = next;
    },
    tap: (notice: Notice) => tapListeners.forEach((listener) => listener(notice.path)),
  };
}
