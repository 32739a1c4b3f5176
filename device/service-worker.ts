import { Platform } from 'react-native';

/** Lets the first screen draw before the rest of the app is downloaded. */
const REGISTER_AFTER_MS = 1000;

/**
 * In a browser, keeps the whole app for use with no network. A new version downloads in the background
 * and runs from the next opening; an open page is never reloaded.
 */
export function keepForOffline() {
  if (Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker
      .register('/service-worker.js')
      .then((registration) => registration.update())
      // Offline, or in a private window, the app runs as it is.
      .catch(() => undefined);
  }, REGISTER_AFTER_MS);
}
