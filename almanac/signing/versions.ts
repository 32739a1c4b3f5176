import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { signedPackSchema, type SignedPack } from '@/core/api/packs';
import { BUNDLED_PACK, openPackFile } from '../bundled';
import { InputError } from '../errors';
import { digestOf } from './sign';

/** A pack that phones may already hold, and the file that says so. */
interface KnownPack extends Pick<SignedPack, 'version' | 'digest'> {
  file: string;
}

/** It lies beside the key, because that outlasts any build folder or checkout. */
const recordOf = (keyFile: string) => `${keyFile}.signed`;

function readRecord(file: string): KnownPack[] {
  if (!existsSync(file)) return [];
  const lines = readFileSync(file, 'utf8').matchAll(/version (\d+) sha256 ([0-9a-f]{64})/g);
  return [...lines].map(([, version, digest]) => ({ file, version: Number(version), digest: digest! }));
}

function readEarlierOutput(file: string): KnownPack[] {
  try {
    const { version, digest } = signedPackSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
    return [{ file, version, digest }];
  } catch {
    // Signing again is how a missing or damaged file is mended.
    return [];
  }
}

/** A phone ignores a version that it has, so new content under an old number would never reach it. */
export function refuseUsedVersion({ version, digest }: SignedPack, keyFile: string, out: string): void {
  const signed = [...readRecord(recordOf(keyFile)), ...readEarlierOutput(out)];
  const bundled = {
    file: BUNDLED_PACK,
    version: openPackFile().version,
    digest: digestOf(readFileSync(BUNDLED_PACK, 'utf8')),
  };
  const known = [...signed, bundled];
  const next = Math.max(...known.map((pack) => pack.version)) + 1;
  const advice = `Phones that have it would ignore this pack. Raise version.csv to ${next} and build again.`;

  const twin = known.find((pack) => pack.version === version && pack.digest !== digest);
  if (twin) throw new InputError(`Version ${version} has other content in ${twin.file}. ${advice}`);
  const later = signed.find((pack) => pack.version > version);
  if (later)
    throw new InputError(`Version ${later.version} is already signed, says ${later.file}. ${advice}`);
}

export function recordVersion({ version, digest }: SignedPack, keyFile: string): void {
  const file = recordOf(keyFile);
  if (readRecord(file).some((pack) => pack.version === version)) return;
  try {
    appendFileSync(file, `version ${version} sha256 ${digest}\n`);
  } catch (error) {
    // A key may be kept on a read-only drive.
    console.warn(`This version could not be recorded beside the key. ${(error as Error).message}`);
  }
}
