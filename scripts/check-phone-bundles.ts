import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildBundle, bundleFile, compile, ownSources } from '@/test/phone/bundles';
import { plantFaults } from '@/test/phone/planted-faults';
import { tour } from '@/test/phone/tour';

const chosen = process.argv[2];

for (const platform of ['android', 'ios'] as const) {
  if (chosen && chosen !== platform) continue;
  buildBundle(platform);
  const file = bundleFile(platform);

  describe(`The ${platform} bundle`, () => {
    it('holds the real services, and nothing that must not ship', () => {
      const sources = ownSources(file);
      assert(sources.includes('/device/services.ts'));
      const isStray = (source: string) =>
        /^\/(dev|test|bench|scripts|server|almanac)\/|\.test\./.test(source);
      assert.deepEqual(sources.filter(isStray), []);
    });
    tour(platform, compile(file));
  });
  if (platform === 'android') describe('The tour', () => plantFaults(file));
}
