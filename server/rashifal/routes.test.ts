import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runCommand } from '@/test/node/real-server';
import { until } from '@/test/node/until';
import { nextPack } from '@/test/stand-ins/packs';
import { buildServer } from '../app';
import { readSettings } from '../settings';
import { BUNDLED_ALMANAC } from './almanac';
import { composeRashifal } from './compose';

const SAMPLE = 'test/fixtures/stored/server-rashifal.csv';
const HEADER = 'period,date,sign,nepali,english\n';

let dataDir, app, url, log;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'rashifal-'));
  log = '';
  app = await buildServer(readSettings({ DATA_DIR: dataDir }), {
    now: () => Date.parse('2027-01-09T06:00Z'),
    logTo: { write: (line) => (log += line) },
  });
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(async () => {
  await app.close();
  rmSync(dataDir, { recursive: true });
});

const get = (query, headers = {}) => fetch(`${url}/rashifal?${query}`, { headers });
const read = async (query) => (await get(query)).json();

/** The server looks at its files at most ten times a second. */
async function put(name, text) {
  writeFileSync(join(dataDir, name), text);
  await sleep(150);
}

test('it serves the composed twelve, or one of them, and 304 to a caller that has them', async () => {
  const composed = composeRashifal(BUNDLED_ALMANAC, 'monthly', '2083-09');
  const all = await get('period=monthly&key=2083-09');
  expect(await all.json()).toEqual(composed);
  expect(await read('period=monthly&key=2083-09&sign=12')).toEqual(composed[11]);
  expect((await get('period=monthly&key=2083-09', { 'if-none-match': all.headers.get('etag') })).status).toBe(
    304,
  );
});

test('one request brings the periods ahead, across a new year and as far as the calendar goes', async () => {
  const keys = async (query) => [...new Set((await read(query)).map(({ periodKey }) => periodKey))];
  const week = await read('period=daily&key=2083-09-25&ahead=7');
  expect(week.slice(7 * 12)).toEqual(composeRashifal(BUNDLED_ALMANAC, 'daily', '2083-10-02'));
  expect(await keys('period=monthly&key=2083-12&ahead=1')).toEqual(['2083-12', '2084-01']);
  expect(await keys('period=yearly&key=2083&ahead=1')).toEqual(['2083', '2084']);
  expect(await keys('period=daily&key=2130-12-29&ahead=7')).toEqual(['2130-12-29', '2130-12-30']);
});

test("an astrologer's long texts replace a prepared week, and shorten it to what the app will take", async () => {
  const query = 'period=daily&key=2083-09-25&ahead=7';
  expect(await read(query)).toHaveLength(8 * 12);
  const rows = [25, 26].flatMap((day) =>
    Array.from({ length: 12 }, (_, index) => `daily,2083-09-${day},${index + 1},${'क'.repeat(9000)},Long`),
  );
  await put('rashifal.csv', HEADER + rows.join('\n'));
  expect((await read(query)).map(({ textEn }) => textEn)).toEqual(Array(12).fill('Long'));
});

test('a key that the calendar lacks gets 400 and the cause', async () => {
  for (const [query, cause] of [
    ['period=daily&key=2083-09-31', 'that month has 30 days'],
    ['period=monthly&key=2083-13', 'no month 13'],
    ['period=yearly&key=2131', 'covers BS 1970-01-01 to 2130-12-30'],
  ]) {
    const response = await get(query);
    expect([response.status, (await response.json()).message]).toEqual([400, expect.stringContaining(cause)]);
  }
});

test("an astrologer's texts take precedence, without a restart, and only where they are given", async () => {
  const before = await read('period=daily&key=2083-09-23');
  await put('rashifal.csv', readFileSync(SAMPLE));
  expect(await read('period=daily&key=2083-09-23')).toEqual([
    { ...before[0], textNe: 'आँटेको काम बन्नेछ।', textEn: 'What you begin, you finish.', outline: undefined },
    { ...before[1], textNe: 'बिस्तारै हिँड्नुहोला।', outline: undefined },
    ...before.slice(2),
  ]);
  expect((await read('period=monthly&key=2083-09&sign=7')).textEn).toBe(
    'Work: A busy month.\nFamily: A happy one.',
  );
  expect((await read('period=yearly&key=2083&sign=12')).textEn).toBe('A year of patience.');
});

test('a bad row is logged with its line and costs only itself; a broken file leaves the last one in use', async () => {
  await put('rashifal.csv', `${HEADER}daily,2083-09-31,1,क,A\ndaily,2083-09-23,2,ख,B\n`);
  expect((await read('period=daily&key=2083-09-23&sign=2')).textEn).toBe('B');
  expect(log).toMatch(/Line 2: .*that month has 30 days/);
  expect(await runCommand('server/rashifal/check.ts', [join(dataDir, 'rashifal.csv')])).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('2083-09-23 Vrisha'),
    stderr: expect.stringContaining('Line 2'),
  });

  await put('rashifal.csv', 'period,date\n');
  expect((await read('period=daily&key=2083-09-23&sign=2')).textEn).toBe('B');
  expect(log).toContain('The header has no column');
});

test("keys follow a published pack's month table", async () => {
  expect((await get('period=daily&key=2084-03-32')).status).toBe(400);
  const corrected = nextPack((pack) => {
    const year = pack.years.find(({ year }) => year === 2084);
    year.months = `223${year.months.slice(3)}`;
  });
  await put('signed-pack.json', JSON.stringify(corrected));
  expect((await get('period=daily&key=2084-03-32')).status).toBe(200);
});

test("a caller who asks for every year waits or is turned away, and today's readings go first", async () => {
  const statuses = [];
  const years = Array.from({ length: 60 }, async (_, index) => {
    const response = await get(`period=yearly&key=${2000 + index}&sign=1`);
    statuses.push(response.status);
    expect(await response.json()).toMatchObject(
      response.ok ? { periodKey: `${2000 + index}` } : { code: 'busy' },
    );
  });
  await until(() => expect(statuses).toContain(503));

  const current = ['daily&key=2083-09-25', 'monthly&key=2083-09', 'yearly&key=2083'];
  for (const texts of await Promise.all(current.map((query) => read(`period=${query}`)))) {
    expect(texts).toHaveLength(12);
  }
  expect(years.length - statuses.length).toBeGreaterThan(10);
  await Promise.all(years);
});
