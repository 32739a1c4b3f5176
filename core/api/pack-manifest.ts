import type { SignedPack } from './packs';

export type PackManifest = Pick<SignedPack, 'version' | 'keyId' | 'digest'>;

/**
 * The text that is signed. Ed25519 hashes its whole message in JavaScript, which for a pack would
 * freeze a phone for a second; signing the digest lets the phone hash the pack natively.
 */
export function manifestText({ version, keyId, digest }: PackManifest): string {
  return `ghadipala-pack/1\nversion ${version}\nkey ${keyId}\nsha256 ${digest}\n`;
}

/** A public key is 32 bytes in hex; its id is the first 8 of them. */
export const keyIdOf = (publicKey: string) => publicKey.slice(0, 16);

export const isPublicKey = (text: string) => /^[0-9a-f]{64}$/.test(text);

/** The entries of EXPO_PUBLIC_PACK_KEYS, which commas or spaces separate. */
export const splitKeys = (list = '') => list.toLowerCase().match(/[^\s,]+/g) ?? [];
