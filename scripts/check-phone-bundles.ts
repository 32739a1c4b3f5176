import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { exportForPhones } from './expo';

const output = exportForPhones('--platform', 'android', '--platform', 'ios', '--source-maps');

for (const platform of ['android', 'ios']) {
  const folder = path.join(output, '_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) => (JSON.parse(readFileSync(path.join(folder, file), 'utf8')) as { sources: string[] }).sources,
    )
    .filter((source) => !source.includes('node_modules'));

  assert(sources.includes('/device/services.ts'), `The ${platform} bundle lacks the real services.`);
  const strays = sources.filter((source) =>
    /^\/(dev|test|bench|scripts|server|almanac)\/|\.test\./.test(source),
  );
  assert.deepEqual(strays, [], `The ${platform} bundle holds files that must not ship: ${strays.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} of our files, and none from dev/ or test/.`);
}
