import bundledPack from '@/assets/pack.json';
import { signedPackSchema } from '@/core/api/packs';
import { openPack } from '@/core/almanac/pack/open';
import { validatePack } from '@/core/almanac/pack/schema';
import type { Almanac } from '@/core/almanac/pack/types';

export const BUNDLED_ALMANAC = openPack(bundledPack);

/** The almanac that phones have once they take this signed pack, so that a BS key means the same day to both. */
export function almanacAfter(signedPack: string): Almanac {
  const { version, pack } = signedPackSchema.parse(JSON.parse(signedPack));
  return version > BUNDLED_ALMANAC.version ? validatePack(JSON.parse(pack), bundledPack) : BUNDLED_ALMANAC;
}
