// Imported by the service worker that Workbox writes at build time.

const openWindows = () => self.clients.matchAll({ type: 'window', includeUncontrolled: true });

// A new version drops the old one's files, so it waits while another window may still need them.
self.addEventListener('message', (event) => {
  if (event.data !== 'take-over') return;
  event.waitUntil(openWindows().then((windows) => windows.length <= 1 && self.skipWaiting()));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data.path));
});
