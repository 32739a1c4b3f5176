import fc from 'fast-check';
import * as z from 'zod/mini';
import { collectionSection } from '@/lib/backup/collection-section';
import { recordSection } from '@/lib/backup/record-section';
import { runtimeHolding } from '@/test/support/stored-runtime';
import { defineCollection, defineRecord } from './define';
import { withListed } from './record';

/** Version 1 had a text, version 2 a list, and version 3 renamed it. */
const format = {
  version: 3,
  migrations: {
    2: ({ text, ...rest }) => ({ ...rest, names: text.split(',') }),
    3: ({ names, ...rest }) => ({ ...rest, guests: names }),
  },
  backup: { name: { en: 'Guests', ne: 'पाहुना' } },
};
const guests = z.array(z.string());
const partyOf = defineRecord({
  ...format,
  key: 'party',
  schema: z.object({ guests, seats: z.int() }),
  defaults: { guests: [], seats: 0 },
});
const tablesOf = defineCollection({
  ...format,
  key: 'table',
  schema: z.object({ id: z.string(), guests }),
  limit: 2,
});

const invite =
  (name, listed = true) =>
  (party) => ({ guests: withListed(party.guests, [name], listed) });
const table = (id) => ({ id, guests: [] });

describe('a record', () => {
  test.each([
    { version: 1, text: 'Ram,Sita' },
    { version: 2, names: ['Ram', 'Sita'] },
  ])('of version $version migrates from storage and from a backup', async (old) => {
    const runtime = runtimeHolding([['party', old]]);
    await partyOf(runtime).update(invite('Hari'));
    expect(runtime.stored('party')).toEqual({ version: 3, guests: ['Ram', 'Sita', 'Hari'], seats: 0 });

    const { writes } = await recordSection(partyOf).plan(runtimeHolding(), old);
    expect(JSON.parse(writes[0][1])).toEqual({ version: 3, guests: ['Ram', 'Sita'], seats: 0 });
  });

  test.each([
    ['whose migration fails', '{"version":1,"text":7}'],
    ['whose list a later release reshaped', '{"version":4,"guests":[{"name":"Ram"}]}'],
  ])('%s is set aside before it is replaced', async (_, text) => {
    const runtime = runtimeHolding([['party', text]]);
    await partyOf(runtime).update(invite('Hari'));
    expect([runtime.items.get('party.unreadable'), runtime.stored('party').guests]).toEqual([text, ['Hari']]);
  });

  test('keeps the changes of two tabs that never hear of each other', async () => {
    const step = fc.tuple(fc.nat(1), fc.constantFrom(...'abcde'), fc.boolean());
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 1 }), async (steps) => {
        const first = runtimeHolding();
        const tabs = [first, runtimeHolding([], first.services)].map(partyOf);
        const expected = new Set();
        for (const [tab, name, listed] of steps) {
          await tabs[tab].update(invite(name, listed));
          expected[listed ? 'add' : 'delete'](name);
        }
        expect(first.stored('party').guests.sort()).toEqual([...expected].sort());
      }),
      { seed: 14 },
    );
  });

  test('makes each change once, whether it came before the read, in a burst or while storage failed', async () => {
    const runtime = runtimeHolding([['party', { version: 3, seats: 10 }]]);
    const { update, store } = partyOf(runtime);
    const addSeat = () => update(({ seats }) => ({ seats: seats + 1 }));
    await Promise.all([addSeat(), addSeat()]);
    runtime.services.storage.failing.writes = true;
    expect([await addSeat(), store.getState().seats]).toEqual([false, 13]);
    runtime.services.storage.failing.writes = false;
    await addSeat();
    expect([runtime.stored('party').seats, store.getState().seats]).toEqual([14, 14]);
  });
});

describe('a collection', () => {
  test('migrates its items from storage and from a backup', async () => {
    const old = { id: 'a', text: 'Ram,Sita' };
    const { load, store } = tablesOf(runtimeHolding([['table.a', { version: 1, ...old }]]));
    await load();
    expect(store.getState().items).toEqual([{ id: 'a', guests: ['Ram', 'Sita'] }]);

    const { writes } = await collectionSection(tablesOf).plan(runtimeHolding(), { version: 1, items: [old] });
    expect(JSON.parse(writes[0][1])).toEqual({ version: 3, id: 'a', guests: ['Ram', 'Sita'] });
  });

  test.each([
    '{"version":3,"id":"a","gue',
    '[]',
    '{"version":3,"id":"a"}',
    '{"id":"a","guests":[]}',
    '{"version":4,"id":"a","guests":[]}',
    '{"version":3,"id":"other","guests":[]}',
    '{"version":1,"id":"a","text":7}',
  ])('does not open %s, and copies it aside before replacing it', async (text) => {
    const runtime = runtimeHolding([
      ['table.a', text],
      ['table.b', { version: 3, ...table('b') }],
    ]);
    const { load, save, store } = tablesOf(runtime);
    await load();
    expect(store.getState()).toEqual({ status: 'ready', items: [table('b')], unreadableIds: ['a'] });
    expect(await save([table('a')])).toBe('saved');
    expect([...runtime.items.values()]).toContain(text);
  });

  test('refuses an item that it could not read back, and counts another tab’s items in its limit', async () => {
    const runtime = runtimeHolding();
    const { save } = tablesOf(runtime);
    expect(await save([table('a'), { id: 'b' }])).toBe('failed');
    await tablesOf(runtimeHolding([], runtime.services)).save([table('c'), table('d')]);
    expect([await save([table('a')]), await save([table('c')])]).toEqual(['too-many', 'saved']);
    expect([...runtime.items.keys()]).toEqual(['table.c', 'table.d']);
  });
});

test.each([
  ['a record', (runtime) => partyOf(runtime).update(invite('Ram'))],
  ['a collection', (runtime) => tablesOf(runtime).save([table('a')])],
])('persistent storage is asked for once, when %s first holds something of the user’s', async (_, change) => {
  const runtime = runtimeHolding();
  const ask = (runtime.services.storage.askToPersist = jest.fn());
  const noteOf = defineRecord({ ...partyOf.format, key: 'note', backup: { leftOut: 'The app’s own.' } });
  await Promise.all([
    partyOf(runtime).loaded,
    tablesOf(runtime).load(),
    noteOf(runtime).update({ seats: 1 }),
  ]);
  expect(ask).not.toHaveBeenCalled();
  await change(runtime);
  await change(runtime);
  expect(ask).toHaveBeenCalledTimes(1);
});
