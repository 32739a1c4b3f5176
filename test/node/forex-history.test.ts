import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rateTableSchema } from '@/core/api/forex';
import { COUNTRIES_USING, currencyIn } from '@/core/forex/country';
import { historyOf, moveSince, trendOver } from '@/core/forex/history';
import { ZONES_BY_COUNTRY } from '@/core/places/zone-name';
import { createApiClient } from '@/device/api-client';
import { rateChart } from '@/lib/forex/chart';
import { buildServer } from '@/server/app';
import { readSettings } from '@/server/settings';
import sample from '../fixtures/stored/server-forex-history-v1.json';
import { runCommand } from './real-server';

let dataDir, app, url, api;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'ghadipala-history-'));
  app = await buildServer(readSettings({ DATA_DIR: dataDir, LOG_LEVEL: 'silent' }));
  url = await app.listen({ host: '127.0.0.1', port: 0 });
  api = createApiClient(url);
});
afterEach(async () => {
  await app.close();
  rmSync(dataDir, { recursive: true });
});

function importDollars(buyByDay, ...options) {
  const rows = Object.entries(buyByDay).map(([day, buy]) => `${day},USD,1,${buy},${buy + 1}`);
  writeFileSync(join(dataDir, 'in.csv'), ['date,currency,unit,buy,sell', ...rows].join('\n'));
  return runCommand('server/forex/import.ts', [join(dataDir, 'in.csv'), ...options], { DATA_DIR: dataDir });
}
const stored = (name, as) => copyFileSync(`test/fixtures/stored/${name}.json`, join(dataDir, as));
const dollars = async () =>
  (await api.rateHistory('USD')).days.map(({ publishedOn, buy }) => `${publishedOn} ${buy}`);
const yen = (publishedOn, buy, unit = 10) => ({
  publishedOn,
  rates: [{ currency: 'JPY', unit, buy, sell: buy }],
});

test('imports fill in the past around a table from before there was a history, and invent no day', async () => {
  stored('server-forex-v1', 'forex.json');
  await importDollars({ '2026-04-03': 148.67 }, '--drop-missing');
  const { code, stderr } = await importDollars({ '2025-01-01': 130, '2026-03-29': 15, '2026-03-30': 150 });
  expect([code, stderr]).toEqual([0, expect.stringMatching(/2026-03-29: USD at 15.*--confirm/)]);

  expect(await dollars()).toEqual(['2026-03-30 150', '2026-04-01 151.44', '2026-04-03 148.67']);
  const latest = await api.forex();
  expect([latest.previous.rates.length, moveSince(latest.previous, latest.rates[0])]).toEqual([22, -2.77]);
  expect(Object.keys(rateTableSchema.parse(latest))).toEqual(['publishedOn', 'rates']);
  const yearBefore = await (await fetch(`${url}/forex/history?currency=usd&to=2025-12-31`)).json();
  expect(yearBefore.days).toEqual([{ publishedOn: '2025-01-01', buy: 130, sell: 131 }]);
});

test('the stored sample of the history opens whole, and going back forgets only the day left behind', async () => {
  stored('server-forex-history-v1', 'forex-history.json');
  await importDollars({ '2026-05-04': 149 });
  await importDollars({ '2026-04-05': 149 }, '--older');
  const { tables } = JSON.parse(readFileSync(join(dataDir, 'forex-history.json'), 'utf8'));
  expect(tables).toEqual([...sample.tables, expect.objectContaining({ publishedOn: '2026-04-05' })]);
});

test('a damaged history is set aside, and holds up no rates', async () => {
  writeFileSync(join(dataDir, 'forex-history.json'), '{"format":1,');
  await importDollars({ '2026-04-03': 148.67 });
  expect(await dollars()).toEqual(['2026-04-03 148.67']);
  const aside = readdirSync(dataDir).find((name) => name.includes('damaged'));
  expect(readFileSync(join(dataDir, aside), 'utf8')).toBe('{"format":1,');
});

test('a wrong query is refused', async () => {
  stored('server-forex-v1', 'forex.json');
  const queries = [
    '',
    'currency=dollar',
    'currency=USD&to=2026-02-30',
    'currency=XAU',
    'currency=USD&to=2020-01-01',
  ];
  const answers = await Promise.all(queries.map((query) => fetch(`${url}/forex/history?${query}`)));
  expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 404, 404]);
});

test('a change of unit is no move, and a chart breaks where no rate was published', () => {
  const tables = [
    yen('2026-03-01', 9),
    yen('2026-04-01', 94.9, 100),
    yen('2026-04-02', 9.49),
    yen('2026-04-07', 9.5),
  ];
  expect(moveSince(tables[1], tables[2].rates[0])).toBe(0);
  const history = historyOf(tables, tables[3].rates[0]);
  expect(trendOver(history, 'year')).toMatchObject({ low: 9, high: 9.5, move: 0.5 });
  const { shapes } = rateChart(trendOver(history, 'week'), 78, { line: 'teal', rule: 'grey' });
  expect(shapes.find(({ stroke }) => stroke === 'teal').d).toBe('M9 111L19 111M69 9');
});

test("a zone gives its country's currency, or else the dollar", () => {
  const zones = [
    'Australia/Perth',
    'Asia/Calcutta',
    'Europe/Lisbon',
    'Asia/Qatar',
    'America/Toronto',
    'Asia/Kathmandu',
    'Europe/Oslo',
    'UTC',
  ];
  expect(zones.map(currencyIn)).toEqual(['AUD', 'INR', 'EUR', 'QAR', 'CAD', 'USD', 'USD', 'USD']);
  expect(ZONES_BY_COUNTRY.map(({ en }) => en)).toEqual(
    expect.arrayContaining(Object.values(COUNTRIES_USING).flat()),
  );
});
