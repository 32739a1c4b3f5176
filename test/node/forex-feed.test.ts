import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { followFeed, waitAfter } from '@/server/forex/feed';
import { loadRates, saveRates } from '@/server/forex/store';
import { RATES as ALL_RATES } from '../stand-ins/replies';
import { bankDay, bankRate, bankReply } from './bank-reply';
import { startRealServer } from './real-server';
import { until } from './until';

/** The two currencies that `bankDay` lists. */
const RATES = { ...ALL_RATES, rates: ALL_RATES.rates.slice(0, 2) };
const withRates =
  (date, ...rates) =>
  (response) =>
    response.end(bankReply([{ date, rates }]));
const USD = bankRate('USD', '151', '151.6');

let answer: (response: ServerResponse) => void;
let asked: string[];
let warnings: string[];
let dataDir: string;
let url: string;
let stop: () => Promise<unknown>;

const bank = createServer((request, response) => {
  asked.push(request.url);
  answer(response);
});

function follow(timeoutMs = 10_000) {
  const log = { info() {}, warn: ({ cause }) => warnings.push(cause) };
  // Just after midnight in Nepal, on 2026-04-05.
  const now = () => Date.parse('2026-04-04T18:20Z');
  stop = followFeed({ url, dataDir, now, log }, { timeoutMs, intervalMs: 50, firstRetryMs: 10 });
}

const storedDay = async () => (await loadRates(dataDir))?.publishedOn;

beforeAll(async () => {
  await once(bank.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${bank.address().port}/rates`;
});
beforeEach(async () => {
  [asked, warnings] = [[], []];
  dataDir = mkdtempSync(join(tmpdir(), 'ghadipala-feed-'));
  await saveRates(dataDir, RATES);
});
afterEach(async () => {
  await stop?.();
  rmSync(dataDir, { recursive: true });
});
afterAll(() => bank.close().closeAllConnections());

test("asks for Nepal's last ten days, and takes each new day and each correction", async () => {
  answer = (response) => response.end(bankReply([bankDay('2026-04-05')]));
  follow();
  await until(async () => expect(await storedDay()).toBe('2026-04-05'));
  expect(asked[0]).toBe('/rates?from=2026-03-27&to=2026-04-05&page=1&per_page=100');

  answer = (response) => response.end(bankReply([bankDay('2026-04-05', '151.00')]));
  await until(async () => expect((await loadRates(dataDir)).rates[1].buy).toBe(151));
});

test('fills in the past year once, a page at a time, with only the days that the bank has', async () => {
  const published = ['2025-04-10', '2025-12-01', '2026-03-30', '2026-04-05'];
  answer = (response) => {
    const { from, to } = Object.fromEntries(new URL(asked.at(-1), url).searchParams);
    expect((Date.parse(to) - Date.parse(from)) / 86_400_000).toBeLessThan(100);
    response.end(bankReply(published.filter((day) => day >= from && day <= to).map((day) => bankDay(day))));
  };
  follow();
  await until(() => expect(asked.length).toBeGreaterThan(7));
  const { tables } = JSON.parse(readFileSync(join(dataDir, 'forex-history.json'), 'utf8'));
  expect(tables.map(({ publishedOn }) => publishedOn)).toEqual([...published, RATES.publishedOn].sort());
  expect(asked.filter((query) => query !== asked[0])).toHaveLength(4);
});

test('catches up from a table so old that a rate has drifted by over a tenth', async () => {
  await saveRates(dataDir, {
    publishedOn: '2025-01-01',
    rates: [{ currency: 'USD', unit: 1, buy: 130, sell: 130.6 }],
  });
  answer = withRates('2026-04-05', USD);
  follow();
  await until(async () => expect(await storedDay()).toBe('2026-04-05'));
});

test('a correction of one currency keeps the others', async () => {
  answer = withRates(RATES.publishedOn, USD);
  follow();
  await until(async () =>
    expect((await loadRates(dataDir)).rates).toMatchObject([RATES.rates[0], { buy: 151 }]),
  );
});

test('never goes back to an earlier day', async () => {
  answer = (response) => response.end(bankReply([bankDay('2026-03-31')]));
  follow();
  await until(() => expect(asked.length).toBeGreaterThan(1));
  expect(await loadRates(dataDir)).toEqual(RATES);
});

test.each([
  ['an HTML page', (response) => response.end('<html>Under maintenance</html>'), 'not JSON'],
  ['an error status', (response) => response.writeHead(502).end(bankReply([bankDay('2026-04-05')])), '502'],
  ['an error in the body', (response) => response.end(bankReply(null, 400)), 'status 400'],
  ['no days', (response) => response.end(bankReply([])), 'No day'],
  [
    'a wild rate',
    withRates('2026-04-05', bankRate('INR', '160', '160.15'), USD),
    'INR at 160/160.15 for 1 is far',
  ],
  ['a day with a currency missing', withRates('2026-04-05', USD), 'leave out INR'],
  ['silence', () => {}, 'No whole answer'],
  ['a body that never ends', (response) => response.write('{"status":'), 'No whole answer'],
  ['a huge body', (response) => response.end(' '.repeat(2 ** 21)), 'maxContentLength'],
])('keeps the last good table after %s, and recovers', async (_name, failure, cause) => {
  answer = failure;
  follow(400);
  await until(() => expect(warnings).toContainEqual(expect.stringContaining(cause)));
  expect(await loadRates(dataDir)).toEqual(RATES);

  answer = (response) => response.end(bankReply([bankDay('2026-04-05')]));
  await until(async () => expect(await storedDay()).toBe('2026-04-05'));
});

test('backs off from half a minute to the usual half hour', () => {
  const minutes = [0, 1, 2, 3, 6, 7, 5000].map((failures) => waitAfter(failures) / 60_000);
  expect(minutes).toEqual([30, 0.5, 1, 2, 16, 30, 30]);
});

test('the server follows FOREX_FEED_URL, and stops cleanly', async () => {
  answer = (response) => response.end(bankReply([bankDay('2026-04-03')]));
  const server = await startRealServer({ FOREX_FEED_URL: url });
  stop = server.close;
  await until(async () => {
    expect(await (await fetch(`${server.url}/forex`)).json()).toMatchObject({ publishedOn: '2026-04-03' });
  });
  expect(await server.close()).toBe(0);
});
