import { createPrivateKey, generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_PACK_BYTES } from '@/core/api/packs';
import { validatePack } from '@/core/almanac/pack/schema';
import { BUNDLED_PACK } from '../bundled';
import { InputError } from '../errors';
import { publicKeyOf, signPack } from '../signing/sign';
import { recordVersion, refuseUsedVersion } from '../signing/versions';

/** Writes a draft and moves it into place, so that a full disk or a crash never leaves half a file. */
function writeWhole(file: string, content: string | Buffer, mode?: number): void {
  const draft = `${file}.${randomUUID()}.tmp`;
  mkdirSync(dirname(file), { recursive: true });
  try {
    writeFileSync(draft, content, { mode, flush: true });
    renameSync(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}

/** `almanac keygen --out FILE` */
export function keygen(args: string[]): void {
  const { out } = parseArgs({ args, options: { out: { type: 'string' } } }).values;
  if (!out) throw new InputError('Say where the private key goes, outside the project: keygen --out FILE');
  if (existsSync(out))
    throw new InputError(`${out} exists. A key is never overwritten; choose another name.`);

  const { privateKey } = generateKeyPairSync('ed25519');
  writeWhole(out, privateKey.export({ type: 'pkcs8', format: 'pem' }), 0o600);
  console.log(`Wrote the private key to ${out}. Keep it secret, and off the server.`);
  console.log(`Build the app with its public key:\nEXPO_PUBLIC_PACK_KEYS=${publicKeyOf(privateKey)}`);
}

function readKey(file: string): KeyObject {
  const pem = readFileSync(file);
  const refusal = new InputError(`${file} is not an Ed25519 private key. Make one with keygen.`);
  try {
    const key = createPrivateKey(pem);
    if (key.asymmetricKeyType === 'ed25519') return key;
  } catch (cause) {
    refusal.cause = cause;
  }
  throw refusal;
}

function readPack(file: string) {
  const text = readFileSync(file, 'utf8');
  try {
    return { text, version: validatePack(JSON.parse(text)).version };
  } catch (error) {
    throw error instanceof SyntaxError ? new InputError(`${file} is not JSON. ${error.message}`) : error;
  }
}

/** `almanac sign --key FILE [--pack FILE] [--out FILE]` */
export function sign(args: string[]): void {
  const { key, pack, out } = parseArgs({
    args,
    options: {
      key: { type: 'string' },
      pack: { type: 'string', default: BUNDLED_PACK },
      out: { type: 'string', default: 'build/signed-pack.json' },
    },
  }).values;
  if (!key) throw new InputError('Name the private key: sign --key FILE');

  const { text, version } = readPack(pack);
  const signed = signPack(text, version, readKey(key));
  const json = JSON.stringify(signed);
  if (Buffer.byteLength(json) > MAX_PACK_BYTES) {
    throw new InputError(`The signed pack is over ${MAX_PACK_BYTES / 2 ** 20} MB, which the app refuses.`);
  }
  refuseUsedVersion(signed, key, out);
  writeWhole(out, json);
  recordVersion(signed, key);
  console.log(`Wrote ${out}: version ${version}, signed with key ${signed.keyId}.`);
}
