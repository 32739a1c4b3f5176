import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { signedPackSchema } from '@/core/api/packs';
import { verifyPack } from '@/lib/packs/verify';
import { createPackTrustStandIn } from '../stand-ins/pack-trust';
import { nextPack, TEST_KEY_FILE } from '../stand-ins/packs';
import { runCommand } from './real-server';

test('a pack with any one character changed is refused', async () => {
  const [signed, current, trust] = [nextPack(), openPackFile(), createPackTrustStandIn()];
  expect(await verifyPack(signed, current, trust)).toHaveProperty('version', signed.version);

  const fields = fc.constantFrom('keyId', 'digest', 'signature', 'pack');
  await fc.assert(
    fc.asyncProperty(
      fields,
      fc.nat(),
      fc.constantFrom(...'0123456789abcdef'),
      async (field, place, character) => {
        const text = signed[field];
        const at = place % text.length;
        fc.pre(text[at] !== character);
        const changed = signedPackSchema.parse({
          ...signed,
          [field]: text.slice(0, at) + character + text.slice(at + 1),
        });
        expect(await verifyPack(changed, current, trust)).toBe(
          field === 'keyId' ? 'unknown-key' : 'bad-signature',
        );
      },
    ),
    { seed: 2083, numRuns: 100 },
  );
});

test.each([
  [['keygen'], 'Say where the private key goes'],
  [['keygen', '--out', TEST_KEY_FILE], 'A key is never overwritten'],
  [['sign', '--key', 'LICENSE'], 'is not an Ed25519 private key'],
  [['sign', '--key', TEST_KEY_FILE, '--pack', 'package.json'], 'This is not an almanac pack'],
])('almanac refuses case %#, naming the cause', async (args, cause) => {
  expect(await runCommand('almanac/cli.ts', args)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});
