import bundledPack from '@/assets/pack.json';
import { openPack } from '@/core/pack/open';
import type { Almanac } from '@/core/pack/types';
import type { Services } from '@/lib/services/services';

export async function loadAlmanac(_: Services): Promise<Almanac> {
  return openPack(bundledPack);
}
