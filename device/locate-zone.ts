import zoneAt from '@photostructure/tz-lookup';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { MINUTE_MS } from '@/core/dates/types';
import type { LocatedZone } from '@/lib/services/system';

const LOCATION_TIMEOUT_MS = 20_000;
const RECENT_FIX_MS = 15 * MINUTE_MS;

/** Import this with `import()`: it brings the map of the world's zones. */
export async function locateZone(): Promise<LocatedZone> {
  if (!(await requestForegroundPermissionsAsync()).granted) return { kind: 'refused' };
  // A fresh coarse fix comes from the network and may be slow, and a recent one lies in the same zone.
  const position =
    (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
    (await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Low }),
      new Promise<undefined>((resolve) => setTimeout(resolve, LOCATION_TIMEOUT_MS)),
    ]));
  if (!position) return { kind: 'unavailable' };
  return { kind: 'found', zone: zoneAt(position.coords.latitude, position.coords.longitude) };
}
