import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadRates, saveRates } from '@/server/forex/store';
import { RATES } from '../stand-ins/replies';
import { bankDay, bankReply } from './bank-reply';
import { runCommand } from './real-server';

let dataDir: string;
beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'ghadipala-import-'));
});
afterEach(() => rmSync(dataDir, { recursive: true }));

function importText(text: string, ...options: string[]) {
  writeFileSync(join(dataDir, 'input'), text);
  return runCommand('server/forex/import.ts', [join(dataDir, 'input'), ...options], { DATA_DIR: dataDir });
}
const csv = (...rows: string[]) => ['date,currency,unit,buy,sell', ...rows].join('\n');
const refusal = (cause: string) => ({ code: 1, stderr: expect.stringContaining(cause) });
const USD = { currency: 'USD', unit: 1, buy: 151, sell: 151.6 };

test('a correction for the stored day changes its currency and keeps the others in place', async () => {
  await saveRates(dataDir, RATES);
  expect((await importText(csv('2026-04-01,USD,1,151,151.6'))).stdout).toContain('Kept the other 6');
  expect(await loadRates(dataDir)).toEqual({ ...RATES, rates: RATES.rates.with(1, USD) });
});

test('a new day that leaves currencies out needs --drop-missing', async () => {
  await saveRates(dataDir, RATES);
  const oneRow = csv('2026-04-02,USD,1,151,151.6');
  expect(await importText(oneRow, '--confirm')).toMatchObject(
    refusal('leave out INR, EUR, GBP, AUD, JPY, KWD'),
  );
  expect(await loadRates(dataDir)).toEqual(RATES);
  await importText(oneRow, '--drop-missing');
  expect(await loadRates(dataDir)).toEqual({ publishedOn: '2026-04-02', rates: [USD] });
});

test.each([
  ['with', RATES],
  ['without', undefined],
])('each wild rate is named and nothing changes, %s a stored table', async (_name, stored) => {
  if (stored) await saveRates(dataDir, stored);
  const { code, stderr } = await importText(
    csv(
      '2026-04-01,INR,1,160,160.15',
      ',USD,1,15144,15204',
      ',EUR,1,173.69,1743.8',
      ',GBP,1,20,20.08',
      ',UDS,1,151,152',
      ',JPY,100,94.9,95.3',
      ',AUD,1,108,108.4',
    ),
  );
  expect([code, stderr.match(/\b[A-Z]{3}\b/g)]).toEqual([1, ['INR', 'USD', 'EUR', 'GBP', 'UDS']]);
  expect(await loadRates(dataDir)).toEqual(stored);
});

test('the operator can confirm a real devaluation', async () => {
  await saveRates(dataDir, RATES);
  const devalued = csv('2026-04-01,USD,1,180,180.6');
  expect(await importText(devalued)).toMatchObject(refusal('add --confirm'));
  await importText(devalued, '--confirm');
  expect((await loadRates(dataDir)).rates[1].buy).toBe(180);
});

test.each([
  ['a CSV', csv('1027-01-09,USD,1,151,151.6')],
  ["the bank's JSON", bankReply([bankDay('1027-01-09')])],
])('the year 1027 is refused in %s, whatever the options', async (_name, text) => {
  expect(await importText(text, '--confirm', '--older')).toMatchObject(refusal('1027'));
  expect(await loadRates(dataDir)).toBeUndefined();
});
