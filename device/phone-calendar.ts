import { Platform } from 'react-native';
import type { PhoneCalendar } from '@/lib/services/phone-calendar';
import type { KeyValueStorage } from '@/lib/services/storage';

/** A browser has none. On a phone the library loads when first needed. */
export function createPhoneCalendar(storage: KeyValueStorage): PhoneCalendar | undefined {
  if (Platform.OS !== 'web') {
    const load = () => import('./own-calendar');
    return {
      requestAccess: async () => (await load()).requestAccess(),
      keep: async (events) => (await load()).keep(storage, events),
      remove: async () => (await load()).remove(storage),
    };
  }
  return undefined;
}
