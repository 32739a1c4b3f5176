import { createHash, generateKeyPairSync } from 'node:crypto';
import { publicKeyOf } from '@/almanac/signing/sign';
import type { PackTrust } from '@/lib/services/pack-trust';

/** Made afresh for each run, and never written down. */
export const TEST_KEY = generateKeyPairSync('ed25519').privateKey;
export const TEST_PACK_KEY = publicKeyOf(TEST_KEY);

/** Signed the packs in test/fixtures/stored/. Its private half is public, so builds refuse it. */
export const SAMPLE_PACK_KEY = '7b4922883e47d5cc618011c34d082501f9b3caa1f11d501ae2423c13aa9a34b3';

export function createPackTrustStandIn(keys = [TEST_PACK_KEY, SAMPLE_PACK_KEY]): PackTrust {
  return { keys, digest: async (text) => createHash('sha256').update(text).digest('hex') };
}
