import { Platform } from 'react-native';

/** Lets the first screen draw before the rest of the app is downloaded. */
const REGISTER_AFTER_MS = 1500;

/**
 * In a browser, keeps the whole app for use with no network. A new version downloads in the background
 * and takes over as the app next opens, never in the middle of someone's work.
 */
export function keepForOffline() {
  if (Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;

  async function start() {
    const waiting = (await workers.getRegistration())?.waiting;
    if (waiting) {
      workers.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage('take-over');
    }
    await new Promise((resolve) => setTimeout(resolve, REGISTER_AFTER_MS));
    await (await workers.register('/service-worker.js')).update();
  }
  // Offline, or in a private window, the app simply runs as it is.
  start().catch(() => undefined);
}
