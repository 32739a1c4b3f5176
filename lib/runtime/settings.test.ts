import fc from 'fast-check';
import { openRecords } from '@/lib/storage/records';
import { createStandIns } from '@/test/stand-ins/services';
import { createStorageStandIn } from '@/test/stand-ins/storage';
import { settingsOf } from './settings';

const { schema } = settingsOf.format;

async function open(text, storage = createStorageStandIn()) {
  storage.items.set('settings', text);
  const onUnsaved = jest.fn();
  const record = settingsOf({ records: openRecords(createStandIns({ storage }), onUnsaved) });
  await record.loaded;
  return { ...record, storage, onUnsaved, stored: () => JSON.parse(storage.items.get('settings')) };
}

test('one damaged field does not take the others with it', async () => {
  const { store } = await open('{"version":1,"language":"ne","homeSign":13}');
  expect(store.getState()).toMatchObject({ language: 'ne', homeSign: null });
});

test('unreadable settings are set aside before the first save', async () => {
  const { update, storage, stored } = await open('{"language":"n');
  await update({ theme: 'dark' });
  expect(storage.items.get('settings.unreadable')).toBe('{"language":"n');
  expect(stored().theme).toBe('dark');
});

test("a later release's fields survive a save", async () => {
  const { update, stored } = await open('{"version":2,"theme":"sepia","widget":true}');
  await update({ homeSign: 3 });
  expect(stored()).toMatchObject({ version: 2, theme: 'sepia', widget: true, homeSign: 3 });
});

test('settings that could not be read at start are not overwritten with defaults', async () => {
  const storage = createStorageStandIn();
  storage.failing.reads = true;
  const { update, stored } = await open('{"version":1,"language":"ne"}', storage);
  storage.failing.reads = false;
  await update({ theme: 'dark' });
  expect(stored()).toMatchObject({ language: 'ne', theme: 'dark' });
});

test('a failed save is reported, and goes along with the next one', async () => {
  const { update, storage, stored, onUnsaved } = await open('{"version":1}');
  storage.failing.writes = true;
  expect(await update({ homeSign: 7 })).toBe(false);
  expect(onUnsaved).toHaveBeenCalledTimes(1);
  storage.failing.writes = false;
  await update({ theme: 'light' });
  expect(stored()).toMatchObject({ homeSign: 7, theme: 'light' });
});

test('whatever is stored, every setting is valid', async () => {
  const fields = fc.dictionary(fc.constantFrom(...Object.keys(schema.shape)), fc.jsonValue());
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), fields.map(JSON.stringify)), async (text) => {
      expect(schema.safeParse((await open(text)).store.getState()).success).toBe(true);
    }),
    { seed: 2083 },
  );
});
