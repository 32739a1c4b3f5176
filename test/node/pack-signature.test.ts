import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { signPack } from '@/almanac/signing/sign';
import { signedPackSchema } from '@/core/api/packs';
import { openPack } from '@/core/almanac/pack/open';
import { verifyPack } from '@/lib/packs/verify';
import firstPack from '../fixtures/stored/pack-v1.json';
import { createPackTrustStandIn } from '../stand-ins/pack-trust';
import { nextPack, TEST_KEY } from '../stand-ins/packs';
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

test('a signed pack with any one value replaced is refused, or can be read from end to end', async () => {
  const [current, trust] = [openPack(firstPack), createPackTrustStandIn()];
  const version = current.version + 1;
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -2, max: 400 }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(), { minLength: 2, maxLength: 6 }),
      value,
      async (turns, replacement) => {
        const pack = JSON.parse(JSON.stringify({ ...firstPack, version }));
        let [holder, name] = [{ pack }, 'pack'];
        for (const turn of turns) {
          const names = typeof holder[name] === 'object' ? Object.keys(holder[name] ?? {}) : [];
          if (names.length > 0) [holder, name] = [holder[name], names[turn % names.length]];
        }
        holder[name] = replacement;

        const almanac = await verifyPack(signPack(JSON.stringify(pack), version, TEST_KEY), current, trust);
        if (typeof almanac === 'string') return;
        const { calendar, entry } = almanac;
        // The sample's two years, and a month of the bundled ones at each end where it borrows them.
        const days = Array.from({ length: 791 }, (_, n) => calendar.year(2082).firstDay - 30 + n).filter(
          (day) => calendar.hasDay(day),
        );
        expect(days.filter((day) => calendar.dayOfIso(entry(day).bsDate) !== day)).toEqual([]);
      },
    ),
    { seed: 2083, numRuns: 150 },
  );
});

test.each([
  [['keygen'], 'Say where the private key goes'],
  [['keygen', '--out', 'dev/signing-key.pem'], 'A key is never overwritten'],
  [['sign', '--key', 'LICENSE'], 'is not an Ed25519 private key'],
  [['sign', '--key', 'dev/signing-key.pem', '--pack', 'package.json'], 'This is not an almanac pack'],
])('almanac refuses case %#, naming the cause', async (args, cause) => {
  expect(await runCommand('almanac/cli.ts', args)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});
