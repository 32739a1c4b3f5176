import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_PACK } from '@/almanac/bundled';
import { signPack } from '@/almanac/signing/sign';
import type { Pack } from '@/core/pack/schema';

export const TEST_KEY_FILE = join(__dirname, '../../dev/test-signing-key.pem');
export const TEST_KEY = createPrivateKey(readFileSync(TEST_KEY_FILE));

/** The bundled pack, one version on and changed by `edit`, signed. */
export function nextPack(edit: (pack: Pack) => unknown = () => {}, key = TEST_KEY) {
  const pack: Pack = JSON.parse(readFileSync(BUNDLED_PACK, 'utf8'));
  pack.version++;
  edit(pack);
  return signPack(JSON.stringify(pack), pack.version, key);
}
