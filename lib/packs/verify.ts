import { ed25519 } from '@noble/curves/ed25519.js';
import { asciiToBytes, hexToBytes } from '@noble/curves/utils.js';
import { isPublicKey, keyIdOf, manifestText } from '@/core/api/pack-manifest';
import type { SignedPack } from '@/core/api/packs';
import { FIRST_RELEASE, PackError, type PackProblem } from '@/core/almanac/pack/format';
import { openPack } from '@/core/almanac/pack/open';
import { checkPack } from '@/core/almanac/pack/schema';
import type { Almanac } from '@/core/almanac/pack/types';
import { letScreenDraw, runInSlices } from '../runtime/run-in-slices';
import type { PackTrust } from '../services/pack-trust';
import { bundledPack } from './bundled';

export type PackRefusal = PackProblem | 'unknown-key' | 'bad-signature' | 'not-newer' | 'lost-years';

// The library's default table pays off over many signatures. For our one, it costs more than the check.
ed25519.Point.BASE.precompute(1);

function* readContent(signed: SignedPack, current: Almanac): Generator<void, Almanac | PackRefusal> {
  try {
    const pack = yield* checkPack(JSON.parse(signed.pack));
    if (pack.version !== signed.version) return 'bad-schema';
    yield;
    const almanac = openPack(pack, bundledPack);
    const { firstYear, lastYear } = current.calendar;
    const holds = (wanted: number) => pack.years.some(({ year }) => year === wanted);
    // It may borrow only the later years, which an older builder did not know.
    const isWhole = holds(firstYear) && holds(Math.min(lastYear, FIRST_RELEASE.lastYear));
    return isWhole && almanac.calendar.hasYear(lastYear) ? almanac : 'lost-years';
  } catch (error) {
    return error instanceof PackError ? error.problem : 'bad-schema';
  }
}

/** The opened pack if it may replace `current`, or why not. Nothing in it is read until its signature holds. */
export async function verifyPack(
  signed: SignedPack,
  current: Almanac,
  trust: PackTrust,
): Promise<Almanac | PackRefusal> {
  const key = trust.keys.find((trusted) => isPublicKey(trusted) && keyIdOf(trusted) === signed.keyId);
  if (!key) return 'unknown-key';
  // Reading the download was one long step, and the signature is another.
  await letScreenDraw();
  const manifest = asciiToBytes(manifestText(signed));
  if (!ed25519.verify(hexToBytes(signed.signature), manifest, hexToBytes(key), { zip215: false })) {
    return 'bad-signature';
  }
  if ((await trust.digest(signed.pack)) !== signed.digest) return 'bad-signature';
  if (signed.version <= current.version) return 'not-newer';
  return new Promise((resolve) =>
    runInSlices(readContent(signed, current), (step) => step.done && resolve(step.value)),
  );
}
