import { loadWholePack } from '@/lib/packs/bundled';
import { laterCode } from '@/lib/query/later-code';

/** The planets' columns are in the rest of the pack. */
export async function loadPatro() {
  const [patro] = await Promise.all([import('./patro'), loadWholePack()]);
  return { ...patro };
}

export type Patro = Awaited<ReturnType<typeof loadPatro>>;

/** Loads the ephemeris and the priest's words once they are `needed`, and keeps them. */
export const usePatro = laterCode(loadPatro);
