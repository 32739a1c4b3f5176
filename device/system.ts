import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { AppState, Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { asInstant, MINUTE_MS } from '@/core/dates/types';
import { NEPAL_ZONE } from '@/core/dates/zone';
import type { Clock, LocatedZone, System } from '@/lib/services/system';

const LOCATION_TIMEOUT_MS = 20_000;
const RECENT_FIX_MS = 15 * MINUTE_MS;

export const clock: Clock = {
  now: () => asInstant(Date.now()),
  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};

async function locateZone(): Promise<LocatedZone> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { kind: 'refused' };
    // A fresh coarse fix comes from the network and may be slow, and a recent one lies in the same zone.
    const position =
      (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await Promise.race([
        getCurrentPositionAsync({ accuracy: Accuracy.Low }),
        new Promise<undefined>((resolve) => setTimeout(resolve, LOCATION_TIMEOUT_MS)),
      ]));
    if (!position) return { kind: 'unavailable' };
    const { default: zoneAt } = await import('@photostructure/tz-lookup');
    return { kind: 'found', zone: zoneAt(position.coords.latitude, position.coords.longitude) };
  } catch {
    return { kind: 'unavailable' };
  }
}

/** Browsers withhold `randomUUID` from a page on plain http, as on an office network. */
const newId = () => uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] });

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
  newId,
  keepAwake,
};
