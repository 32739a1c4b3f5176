import { createHash, createPublicKey, sign, type KeyObject } from 'node:crypto';
import { keyIdOf, manifestText } from '@/core/api/pack-manifest';
import type { SignedPack } from '@/core/api/packs';

/** The form in which EXPO_PUBLIC_PACK_KEYS lists a key. */
export function publicKeyOf(privateKey: KeyObject): string {
  const { x = '' } = createPublicKey(privateKey).export({ format: 'jwk' });
  return Buffer.from(x, 'base64url').toString('hex');
}

export const digestOf = (pack: string) => createHash('sha256').update(pack).digest('hex');

export function signPack(pack: string, version: number, privateKey: KeyObject): SignedPack {
  const manifest = {
    version,
    keyId: keyIdOf(publicKeyOf(privateKey)),
    digest: digestOf(pack),
  };
  const signature = sign(null, Buffer.from(manifestText(manifest)), privateKey).toString('hex');
  return { ...manifest, signature, pack };
}
