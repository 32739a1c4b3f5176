import { keyIdOf } from '@/core/api/pack-manifest';
import { openPack } from '@/core/almanac/pack/open';
import type { Almanac } from '@/core/almanac/pack/types';
import type { Services } from '@/lib/services/services';
import { bundledPack } from './bundled';
import { fromStoredPack, STORED_PACK } from './stored-pack';

/** Its signature and schema were checked when it came. The digest shows that it is still the same bytes. */
async function loadDownloaded({ files, packTrust }: Services): Promise<Almanac | undefined> {
  const text = await files.readText(STORED_PACK);
  if (text === null) return undefined;
  const { version, keyId, digest, pack } = fromStoredPack(text);
  // A release that drops a leaked key thereby drops whatever was signed with it.
  if (version <= bundledPack.version || !packTrust.keys.map(keyIdOf).includes(keyId)) {
    await files.remove(STORED_PACK);
    return undefined;
  }
  return (await packTrust.digest(pack)) === digest ? openPack(JSON.parse(pack), bundledPack) : undefined;
}

/** The pack that came with the app, under the downloaded one if that is whole, trusted and newer. */
export async function loadAlmanac(services: Services): Promise<Almanac> {
  return (await loadDownloaded(services).catch(() => undefined)) ?? openPack(bundledPack);
}
