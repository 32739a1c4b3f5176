import fc from 'fast-check';
import { MAX_REMINDERS } from '@/core/reminders/reminder';
import { aReminder } from '@/test/support/reminders';
import { runtimeHolding } from '@/test/support/stored-runtime';
import { sampleText } from '@/test/support/stored-samples';
import { makeBackup, planRestore, restore } from './backup';
import { MAX_BACKUP_BYTES } from './file';
import { problemOf } from './problem';

const whole = sampleText('backup-v2');
const remindersOnly = sampleText('reminders-backup-v1');
const { reminders } = JSON.parse(remindersOnly);
const fileWith = (fields) => JSON.stringify({ ...JSON.parse(remindersOnly), ...fields });
const withRecords = (records) => fileWith({ version: 2, reminders: undefined, records });
const asStored = (reminder) => [`reminder.${reminder.id}`, { version: 1, ...reminder }];
const refusal = (text, runtime = runtimeHolding()) => restore(runtime, text).catch(problemOf);

test('a backup of reminders alone restores whole, also after Notepad has saved it', async () => {
  for (const text of [remindersOnly, `\uFEFF${remindersOnly.replace(/\n/g, '\r\n')}`]) {
    const runtime = runtimeHolding();
    await restore(runtime, text);
    expect([...runtime.items.keys()].map(runtime.stored)).toMatchObject(reminders);
  }
});

test('the most reminders that the app keeps can be restored, but not beside one more', async () => {
  const most = Array.from({ length: MAX_REMINDERS }, (_, index) =>
    asStored({ ...reminders[0], id: `${reminders[0].id}${index}`, title: 'श'.repeat(80) }),
  );
  const { text } = await makeBackup(runtimeHolding(most));
  expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES / 5);
  const fresh = runtimeHolding();
  await restore(fresh, text);
  expect(fresh.items.size).toBe(MAX_REMINDERS);
  expect(await refusal(text, runtimeHolding([asStored(aReminder())]))).toMatchObject({ kind: 'too-many' });
});

test.each([
  ['', { kind: 'not-a-backup' }],
  ['{"reminders":[]}', { kind: 'not-a-backup' }],
  [fileWith({ reminders: undefined }), { kind: 'not-a-backup' }],
  [whole.slice(0, -40), { kind: 'cut-short' }],
  [fileWith({ version: 99 }), { kind: 'newer' }],
  [withRecords({ unheardOf: { version: 1 } }), { kind: 'newer' }],
  [withRecords({ forex: { version: 99 } }), { kind: 'newer' }],
  [withRecords({ forex: { version: 1, unheardOf: true } }), { kind: 'newer' }],
  [withRecords({ forex: null }), { kind: 'bad-field', field: 'version' }],
  [fileWith({ reminders: Array(MAX_REMINDERS + 1).fill(0) }), { kind: 'too-many' }],
  [fileWith({ reminders: [reminders[0], reminders[0]] }), { position: 2, field: 'id' }],
  [whole.replace('09:17', '25:17'), { section: { en: 'Reminders' }, position: 2, field: 'time' }],
  [whole.replace('"tithiKey"', '"tithi"'), { position: 1, field: 'tithiKey' }],
  [whole.replace('"dark"', '"sepia"'), { section: { en: 'Settings' }, field: 'theme' }],
  [whole.replace(/"palm-[^"]+"/, '"almanac.pack"'), { position: 1, field: 'photoUri' }],
])('bad file %# is refused with its cause, and changes nothing', async (text, problem) => {
  const runtime = runtimeHolding();
  expect(await refusal(text, runtime)).toMatchObject(problem);
  expect(runtime.items.size).toBe(0);
});

test('a file over the limit is refused unread', async () => {
  expect(await refusal(whole.padEnd(MAX_BACKUP_BYTES + 1))).toEqual({ kind: 'too-large' });
});

test('a backup that is cut off anywhere is refused whole', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(whole.trimEnd().length - 1), async (length) => {
      expect(['cut-short', 'not-a-backup']).toContain((await refusal(whole.slice(0, length))).kind);
    }),
    { seed: 4 },
  );
});

test('any value in any field is refused by name, or restored so that a second restore adds nothing', async () => {
  const places = Object.entries(JSON.parse(whole).records).flatMap(([key, { version, items, ...fields }]) =>
    (items ?? [fields]).flatMap((each) =>
      Object.keys(each).map((field) => ({
        field,
        fileHolding(value) {
          const changed = { ...each, [field]: value };
          return withRecords({ [key]: { version, ...(items ? { items: [changed] } : changed) } });
        },
      })),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...places), fc.jsonValue(), async ({ field, fileHolding }, value) => {
      const runtime = runtimeHolding();
      const problem = await refusal(fileHolding(value), runtime);
      if (problem) expect(problem).toMatchObject({ kind: 'bad-field', field });
      else expect(await planRestore(runtime, fileHolding(value))).toMatchObject([{ writes: [] }]);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a restore adds new reminders and keeps the later edit', async () => {
  const edited = (id, year) => aReminder({ id, title: id, updatedAt: `${year}-01-01T00:00:00Z` });
  const own = ['later', 'earlier', 'same', 'only-here'];
  const runtime = runtimeHolding(own.map((id) => asStored(edited(id, 2026))));
  const text = fileWith({
    reminders: [edited('new', 2020), edited('later', 2027), edited('earlier', 2025), edited('same', 2026)],
  });
  expect(await planRestore(runtime, text)).toMatchObject([
    { counts: { added: 1, updated: 1, kept: 2 }, titles: ['new', 'later'] },
  ]);
  await restore(runtime, text);
  const years = [...own, 'new'].map((id) => runtime.stored(`reminder.${id}`).updatedAt.slice(0, 4));
  expect(years).toEqual(['2027', '2026', '2026', '2026', '2020']);
});

test('a restore joins lists, fills in defaults and keeps the choices made on this phone', async () => {
  const runtime = runtimeHolding([
    ['settings', { version: 1, theme: 'light', timeZone: 'Asia/Qatar', dataPackVersion: '7' }],
    ['forex', { version: 1, pinned: ['JPY', 'AUD'] }],
    ['holiday-groups', { version: 1, scopes: ['hills', 'women'] }],
    ['karmakanda', { version: 1, name: 'राम', ticks: { mahamrityunjaya: ['धूप'], rudri: ['दूध'] } }],
  ]);
  await restore(runtime, whole);
  const { stored } = runtime;
  expect(stored('settings')).toMatchObject({ theme: 'light', language: 'ne', homeSign: 5 });
  expect(stored('settings')).toMatchObject({
    timeZone: 'Asia/Qatar',
    useLocation: false,
    dataPackVersion: '7',
  });
  expect(stored('forex')).toMatchObject({ currency: 'QAR', pinned: ['JPY', 'AUD', 'QAR'] });
  expect(stored('holiday-groups').scopes).toEqual(['hills', 'women']);
  expect(stored('karmakanda')).toMatchObject({ name: 'राम', gotra: '', speaker: 'man', size: 24 });
  expect(stored('karmakanda').ticks).toEqual({ mahamrityunjaya: ['धूप', 'रुद्राक्षको माला'], rudri: ['दूध'] });
});

test('storage that fills up at any write of a restore is left as it was', async () => {
  for (let room = 0; room < 16; room++) {
    const runtime = runtimeHolding([
      ['forex', { version: 1, pinned: ['JPY'] }],
      ['city', '{"cit'],
    ]);
    const before = new Map(runtime.items);
    jest.spyOn(runtime.services.storage, 'multiSet').mockImplementationOnce(async (writes) => {
      writes.slice(0, room).forEach((write) => runtime.items.set(...write));
      throw new Error('Storage is full.');
    });
    expect(await refusal(whole, runtime)).toEqual({ kind: 'storage' });
    expect(runtime.items).toEqual(before);
  }
});
