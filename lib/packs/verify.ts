import { ed25519 } from '@noble/curves/ed25519.js';
import { asciiToBytes, hexToBytes } from '@noble/curves/utils.js';
import { isPublicKey, keyIdOf, manifestText } from '@/core/api/pack-manifest';
import type { SignedPack } from '@/core/api/packs';
import { PackError, type PackProblem } from '@/core/almanac/pack/format';
import { validatePack } from '@/core/almanac/pack/schema';
import type { Almanac } from '@/core/almanac/pack/types';
import type { PackTrust } from '../services/pack-trust';

export type PackRefusal = PackProblem | 'unknown-key' | 'bad-signature' | 'not-newer' | 'lost-years';

/** The opened pack if it may replace `current`, or why not. Nothing in it is read until its signature holds. */
export async function verifyPack(
  signed: SignedPack,
  current: Almanac,
  trust: PackTrust,
): Promise<Almanac | PackRefusal> {
  const key = trust.keys.find((trusted) => isPublicKey(trusted) && keyIdOf(trusted) === signed.keyId);
  if (!key) return 'unknown-key';
  const manifest = asciiToBytes(manifestText(signed));
  if (!ed25519.verify(hexToBytes(signed.signature), manifest, hexToBytes(key), { zip215: false })) {
    return 'bad-signature';
  }
  if ((await trust.digest(signed.pack)) !== signed.digest) return 'bad-signature';
  if (signed.version <= current.version) return 'not-newer';

  let almanac: Almanac;
  try {
    almanac = validatePack(JSON.parse(signed.pack));
  } catch (error) {
    return error instanceof PackError ? error.problem : 'bad-schema';
  }
  if (almanac.version !== signed.version) return 'bad-schema';
  const { firstYear, lastYear } = current.calendar;
  return almanac.calendar.hasYear(firstYear) && almanac.calendar.hasYear(lastYear) ? almanac : 'lost-years';
}
