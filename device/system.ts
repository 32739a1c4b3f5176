import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { asInstant } from '@/core/dates/types';
import { NEPAL_ZONE } from '@/core/dates/zone';
import type { Clock, LocatedZone, System } from '@/lib/services/system';

export const clock: Clock = {
  now: () => asInstant(Date.now()),
  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};

async function locateZone(): Promise<LocatedZone> {
  try {
    return await (await import('./locate-zone')).locateZone();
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
