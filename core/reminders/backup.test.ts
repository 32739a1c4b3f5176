import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { aReminder } from '@/test/support/reminders';

import { MAX_BACKUP_BYTES, mergeById, readBackup, writeBackup } from './backup';
import { MAX_REMINDERS } from './reminder';

const sample = readFileSync('test/fixtures/stored/reminders-backup-v1.json', 'utf8');
const { reminders } = JSON.parse(sample);
const sampleWith = (fields) => JSON.stringify({ ...JSON.parse(sample), ...fields });

test('a version 1 backup opens whole, also after Notepad has saved it', () => {
  expect(readBackup(sample)).toEqual(reminders);
  expect(readBackup(`\uFEFF${sample.replace(/\n/g, '\r\n')}`)).toEqual(reminders);
});

test('the largest backup that the app writes can be restored', () => {
  const most = Array.from({ length: MAX_REMINDERS }, (_, index) =>
    aReminder({ ...reminders[0], id: `${reminders[0].id}${index}`, title: 'श'.repeat(80) }),
  );
  const text = writeBackup(most, 0);
  expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES);
  expect(readBackup(text)).toHaveLength(MAX_REMINDERS);
});

test.each([
  ['', { kind: 'not-a-backup' }],
  ['{"reminders":[]}', { kind: 'not-a-backup' }],
  [sample.slice(0, -40), { kind: 'cut-short' }],
  [sampleWith({ version: 2, reminders: undefined }), { kind: 'newer' }],
  [sample + ' '.repeat(MAX_BACKUP_BYTES), { kind: 'too-large' }],
  [sampleWith({ reminders: Array(MAX_REMINDERS + 1).fill(0) }), { kind: 'too-many' }],
  [sample.replace('09:17', '25:17'), { kind: 'bad-reminder', position: 2, field: 'time' }],
  [sample.replace('"tithiKey"', '"tithi"'), { kind: 'bad-reminder', position: 1, field: 'tithiKey' }],
  [
    sampleWith({ reminders: [reminders[0], reminders[0]] }),
    { kind: 'bad-reminder', position: 2, field: 'id' },
  ],
])('bad file %# is refused with its cause', (text, problem) => {
  expect(readBackup(text)).toEqual(problem);
});

test('any value in any field is refused, or read so that it can be written and read again', () => {
  const field = fc.constantFrom(...new Set(reminders.flatMap(Object.keys)));
  fc.assert(
    fc.property(fc.constantFrom(...reminders), field, fc.jsonValue(), (reminder, name, value) => {
      const read = readBackup(sampleWith({ reminders: [{ ...reminder, [name]: value }] }));
      if (Array.isArray(read)) expect(readBackup(writeBackup(read, 0))).toEqual(read);
      else expect(read).toEqual({ kind: 'bad-reminder', position: 1, field: name });
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a backup that is cut off anywhere is refused whole', () => {
  fc.assert(
    fc.property(fc.nat(sample.trimEnd().length - 1), (length) => {
      expect(['cut-short', 'not-a-backup']).toContain(readBackup(sample.slice(0, length)).kind);
    }),
    { seed: 4 },
  );
});

test('a merge adds what is new and keeps the later edit', () => {
  const edited = (id, year) => aReminder({ id, updatedAt: `${year}-01-01T00:00:00Z` });
  const restored = [
    edited('new', 2020),
    edited('later', 2027),
    edited('earlier', 2025),
    edited('same', 2026),
  ];
  const own = ['later', 'earlier', 'same', 'only-here'].map((id) => edited(id, 2026));
  expect(mergeById(own, restored)).toEqual({
    added: [restored[0]],
    updated: [restored[1]],
    kept: restored.slice(2),
  });
});
