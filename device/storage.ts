import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '@/lib/services/storage';

/** In a browser AsyncStorage is `localStorage`, which tabs share and which may be cleared to make room. */
const browserStorage = (): KeyValueStorage => ({
  ...AsyncStorage,

  onChangeElsewhere(listener) {
    const onStorage = ({ key }: StorageEvent) => listener(key);
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },

  // A page on plain http has no `navigator.storage`.
  askToPersist: () => void navigator.storage?.persist().catch(() => undefined),
});

export const createStorage = (): KeyValueStorage => (Platform.OS === 'web' ? browserStorage() : AsyncStorage);
