import type { Notice, NotificationPermission, Notifications } from '@/lib/services/notifications';

/** Timers stand still while a computer sleeps, so a long wait is made of short ones. */
const LONGEST_WAIT_MS = 30_000;

/** Our own choice: enough for a busy year of reminders and the mornings. */
const LIMIT = 200;

function permission(): NotificationPermission {
  if (typeof Notification === 'undefined') return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Real notifications for as long as the page is open: the web has no way to schedule one. */
export function createBrowserNotifications(): Notifications {
  const waiting = new Map<string, Notice>();
  const shown = new Set<Notification>();
  const tapListeners = new Set<(path: string) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function show({ id, title, body, path, channel }: Notice) {
    // The tag makes one notification of those that several open tabs raise.
    const options = { body, tag: id, silent: channel === 'morning', data: { path } };
    try {
      const notification = new Notification(title, options);
      shown.add(notification);
      notification.onclose = () => shown.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        tapListeners.forEach((listener) => listener(path));
      };
    } catch {
      // Browsers on phones refuse the constructor, and notify only through a service worker.
      await (await navigator.serviceWorker.ready).showNotification(title, options);
    }
  }

  function showDue() {
    clearTimeout(timer);
    const now = Date.now();
    let wait = LONGEST_WAIT_MS;
    for (const notice of waiting.values()) {
      if (notice.at > now) {
        wait = Math.min(wait, notice.at - now);
      } else {
        waiting.delete(notice.id);
        void show(notice);
      }
    }
    if (waiting.size > 0) timer = setTimeout(showDue, wait);
  }

  return {
    reach: 'while-open',
    limit: LIMIT,
    nameChannels: async () => {},
    permission: async () => permission(),

    async requestPermission() {
      if (permission() === 'undetermined') await Notification.requestPermission();
      return permission();
    },

    onPermissionChange(listener) {
      const stop = new AbortController();
      void navigator.permissions?.query({ name: 'notifications' }).then(
        (status) => status.addEventListener('change', listener, { signal: stop.signal }),
        () => {}, // A browser with no notifications has no such permission to watch.
      );
      return () => stop.abort();
    },

    pending: async () => [...waiting.values()],

    async schedule(notice) {
      waiting.set(notice.id, notice);
      showDue();
    },

    async cancel(id) {
      waiting.delete(id);
    },

    async cancelAll() {
      waiting.clear();
      shown.forEach((notification) => notification.close());
    },

    onTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
