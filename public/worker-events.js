// Imported by the service worker that Workbox writes at build time.

/**
 * A new version drops the last one's files as it takes over, but a window that is still open may yet
 * load one of its scripts, such as a ritual text. They are kept for one more version.
 */
async function keepLastVersion() {
  await self.caches.delete('last-version');
  const kept = await self.caches.open('last-version');
  const names = await self.caches.keys();
  const current = await self.caches.open(names.find((name) => name.startsWith('workbox-precache')));
  const scripts = (await current.keys()).filter(({ url }) => url.includes('/_expo/static/'));
  await Promise.all(scripts.map(async (script) => kept.put(script, await current.match(script))));
}

self.addEventListener('install', (event) => {
  if (self.registration.active) event.waitUntil(keepLastVersion());
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data.path));
});
