import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runtimeHolding } from '@/test/support/stored-runtime';
import { sampleText, STORED_SAMPLES } from '@/test/support/stored-samples';
import { makeBackup, restore } from './backup';
import { BACKUP_SECTIONS } from './contents';

const sources = ['app', 'components', 'lib']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .map((path) => path.replaceAll('\\', '/'))
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
  .map((path) => ({ path, text: readFileSync(path, 'utf8') }));

const declarationsIn = ({ text }) => text.match(/= define(Record|Collection)\b/g) ?? [];

const declared = sources
  .filter((source) => declarationsIn(source).length > 0)
  .flatMap(({ path }) => Object.values(jest.requireActual(resolve(path))))
  .filter((exported) => exported?.format?.schema);

const backedUp = declared.filter(({ format }) => !format.backup.leftOut);
const keysOf = (list) => list.map(({ format }) => format.key).sort();
const owns = ({ key }, stored) => stored === key || stored.startsWith(`${key}.`);

/** A record's fields or a collection's items, by the key that each is stored under. */
async function contentOf(open, runtime) {
  const { load, store, save } = open(runtime);
  await load();
  const state = store.getState();
  const { key } = open.format;
  return save ? Object.fromEntries(state.items.map((item) => [`${key}.${item.id}`, item])) : { [key]: state };
}

async function userDataOf(runtime) {
  const all = {};
  for (const open of backedUp) {
    Object.assign(all, await contentOf(open, runtime));
    const { key, backup } = open.format;
    for (const name of backup.deviceOnly ?? []) all[key] = { ...all[key], [name]: undefined };
  }
  return all;
}

test('every declaration is exported, so that these tests see it', () => {
  expect(declared).toHaveLength(sources.flatMap(declarationsIn).length);
});

test('every record is in lib/backup/contents.ts, unless it says why it is left out', () => {
  expect(BACKUP_SECTIONS.map(({ key }) => key).sort()).toEqual(keysOf(backedUp));
});

test('nothing but the download cache writes to storage without a declaration', () => {
  const writers = sources.filter(({ text }) => /\.(setItem|multiSet)\(/.test(text)).map(({ path }) => path);
  expect(writers.filter((path) => !/^lib\/(storage|query|startup)\//.test(path))).toEqual([]);
});

describe.each(declared.map((open) => [open.format.key, open]))('%s', (key, open) => {
  const { format } = open;
  const samples = STORED_SAMPLES.filter(([stored]) => owns(format, stored));

  test('has a key of its own, and a sample and a migration for each version', () => {
    const versions = Array.from({ length: format.version }, (_, index) => index + 1);
    expect(keysOf(declared).filter((other) => owns(format, other))).toEqual([key]);
    expect(new Set(samples.map(([, { version }]) => version))).toEqual(new Set(versions));
    expect(Object.keys(format.migrations ?? {}).map(Number)).toEqual(versions.slice(1));
  });

  test('opens each sample whole, and leaves it as it was stored', async () => {
    for (const [stored, sample] of samples) {
      const { version, ...fields } = sample;
      let expected = fields;
      for (let next = version + 1; next <= format.version; next++)
        expected = format.migrations[next](expected);
      const runtime = runtimeHolding([[stored, sample]]);
      expect((await contentOf(open, runtime))[stored]).toMatchObject(expected);
      expect(runtime.stored(stored)).toEqual(sample);
    }
  });
});

test('all the samples come through a backup to a new phone', async () => {
  const [old, fresh] = [runtimeHolding(STORED_SAMPLES), runtimeHolding()];
  const { text } = await makeBackup(old);
  expect(Object.keys(JSON.parse(text).records).sort()).toEqual(keysOf(backedUp));
  await restore(fresh, text);
  expect(await userDataOf(fresh)).toEqual(await userDataOf(old));
});

test('a version 2 backup restores whole', async () => {
  const text = sampleText('backup-v2');
  const asStored = Object.entries(JSON.parse(text).records).flatMap(
    ([key, { version, items, ...fields }]) =>
      items?.map((item) => [`${key}.${item.id}`, { version, ...item }]) ?? [[key, { version, ...fields }]],
  );
  const fresh = runtimeHolding();
  await restore(fresh, text);
  expect(fresh.items.size).toBe(16);
  expect(await userDataOf(fresh)).toEqual(await userDataOf(runtimeHolding(asStored)));
});
