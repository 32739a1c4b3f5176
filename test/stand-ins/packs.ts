import { readFileSync } from 'node:fs';
import { BUNDLED_PACK } from '@/almanac/bundled';
import { signPack } from '@/almanac/signing/sign';
import type { Pack } from '@/core/almanac/pack/types';
import { TEST_KEY } from './pack-trust';

export { TEST_KEY };

/** The bundled pack, one version on and changed by `edit`, signed. */
export function nextPack(edit: (pack: Pack) => unknown = () => {}, key = TEST_KEY) {
  const pack: Pack = JSON.parse(readFileSync(BUNDLED_PACK, 'utf8'));
  pack.version++;
  edit(pack);
  return signPack(JSON.stringify(pack), pack.version, key);
}
