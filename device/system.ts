import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { AppState, Platform } from 'react-native';
import { NEPAL_ZONE } from '@/core/dates/zone';
import type { Clock, LocatedZone, System } from '@/lib/services/system';

const LOCATION_TIMEOUT_MS = 20_000;

export const clock: Clock = {
  now: () => Date.now(),
  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};

async function locateZone(): Promise<LocatedZone> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { kind: 'refused' };
    const position = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Low }),
      new Promise<undefined>((resolve) => setTimeout(resolve, LOCATION_TIMEOUT_MS)),
    ]);
    if (!position) return { kind: 'unavailable' };
    const { default: zoneAt } = await import('@photostructure/tz-lookup');
    return { kind: 'found', zone: zoneAt(position.coords.latitude, position.coords.longitude) };
  } catch {
    return { kind: 'unavailable' };
  }
}

let wakeLocks = 0;

function keepAwake() {
  const tag = `reader-${wakeLocks++}`;
  // A browser may refuse the lock, and drops it whenever the page is hidden. The screen then dims as usual.
  const take = () => activateKeepAwakeAsync(tag).catch(() => undefined);
  let taken = take();
  const stop = clock.onResume(() => (taken = take()));
  return () => {
    stop();
    taken.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}

export const system: System = {
  language: () => getLocales()[0].languageCode ?? 'en',
  timeZone: () => getCalendars()[0].timeZone ?? NEPAL_ZONE,
  locateZone,
  openSettings: Platform.OS === 'web' ? undefined : () => openSettings(),
  newId: () => randomUUID(),
  keepAwake,
};
