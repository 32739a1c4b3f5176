import { createHash } from 'node:crypto';
import type { PackTrust } from '@/lib/services/pack-trust';
import { TEST_PACK_KEY } from '@/dev/test-pack-key';

export function createPackTrustStandIn(keys = [TEST_PACK_KEY]): PackTrust {
  return { keys, digest: async (text) => createHash('sha256').update(text).digest('hex') };
}
