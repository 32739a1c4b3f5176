import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { splitKeys } from '@/core/api/pack-manifest';
import type { PackTrust } from '@/lib/services/pack-trust';

/** `keys` is the text of EXPO_PUBLIC_PACK_KEYS. Without it, no download is trusted. */
export function createPackTrust(keys: string | undefined): PackTrust {
  return {
    keys: splitKeys(keys),
    digest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
