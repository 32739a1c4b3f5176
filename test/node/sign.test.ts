import { spawnSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPackFile } from '@/almanac/bundled';
import firstPack from '../fixtures/stored/pack-v1.json';
import { ROOT, runCommand } from './real-server';

const BUNDLED = openPackFile().version;
const NEXT = BUNDLED + 1;

let folder: string;
const path = (name: string) => join(folder, name);
const read = (name: string) => readFileSync(path(name), 'utf8');

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'ghadipala-sign-'));
  const { privateKey } = generateKeyPairSync('ed25519');
  writeFileSync(path('key.pem'), privateKey.export({ type: 'pkcs8', format: 'pem' }));
});
afterEach(() => rmSync(folder, { recursive: true }));

function signArguments(version: number, ending = '') {
  writeFileSync(path('pack.json'), JSON.stringify({ ...firstPack, version }) + ending);
  return ['sign', '--key', path('key.pem'), '--pack', path('pack.json'), '--out', path('signed.json')];
}
const sign = (version: number, ending = '') => runCommand('almanac/cli.ts', signArguments(version, ending));
const mustRaiseTo = (version: number) => ({
  code: 1,
  stderr: expect.stringContaining(`Raise version.csv to ${version} `),
});

test('a version may be signed again, but never with other content', async () => {
  expect([await sign(NEXT), await sign(NEXT)]).toMatchObject([{ code: 0 }, { code: 0 }]);
  const signed = read('signed.json');
  expect(await sign(NEXT, '\n')).toMatchObject(mustRaiseTo(NEXT + 1));
  expect(read('signed.json')).toBe(signed);
  expect(await sign(NEXT + 1, '\n')).toMatchObject({ code: 0 });
});

test.each(['signed.json', 'key.pem.signed'])('that holds after %s is lost', async (name) => {
  await sign(NEXT);
  rmSync(path(name));
  expect(await sign(NEXT, '\n')).toMatchObject(mustRaiseTo(NEXT + 1));
});

test("other content under the bundled pack's version is refused", async () => {
  expect(await sign(BUNDLED, '\n')).toMatchObject(mustRaiseTo(NEXT));
});

test('a version below the last in the stored sample of the record is refused', async () => {
  copyFileSync(join(ROOT, 'test/fixtures/stored/signed-versions-v1.txt'), path('key.pem.signed'));
  expect(await sign(999)).toMatchObject(mustRaiseTo(1001));
});

test('a write that fails halfway leaves the earlier file whole, and the version unused', async () => {
  await sign(NEXT);
  const before = [read('signed.json'), read('key.pem.signed'), readdirSync(folder)];
  const command = [process.execPath, '--import', 'tsx', 'almanac/cli.ts', ...signArguments(NEXT + 1)];
  const smallFilesOnly = ['-c', 'ulimit -f 4; exec "$@"', 'sh', ...command];
  const { status, stderr } = spawnSync('sh', smallFilesOnly, { cwd: ROOT, encoding: 'utf8' });
  expect([status, stderr]).toEqual([1, expect.stringContaining('EFBIG')]);
  expect([read('signed.json'), read('key.pem.signed'), readdirSync(folder)]).toEqual(before);
});
