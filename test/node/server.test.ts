import { once } from 'node:events';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { request } from 'node:http';
import fc from 'fast-check';
import { openPack } from '@/core/almanac/pack/open';
import { CURRENCY_NAMES, RUPEE } from '@/core/forex/currencies';
import { verifyPack } from '@/lib/packs/verify';
import { buildServer } from '@/server/app';
import { saveRates } from '@/server/forex/store';
import { readSettings } from '@/server/settings';
import firstPack from '../fixtures/stored/pack-v1.json';
import { createPackTrustStandIn } from '../stand-ins/pack-trust';
import { nextPack } from '../stand-ins/packs';
import { RATES } from '../stand-ins/replies';
import { TEST_NOW } from '../support/now';
import { bankDay, bankReply } from './bank-reply';
import { ROOT, startRealServer } from './real-server';
import { until } from './until';

let dataDir: string;
let running: { close(): Promise<unknown> }[];

beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'ghadipala-server-'));
  running = [];
});
afterEach(async () => {
  await Promise.all(running.map((server) => server.close()));
  rmSync(dataDir, { recursive: true });
});

async function serve(env = {}) {
  const log: string[] = [];
  const app = await buildServer(readSettings({ DATA_DIR: dataDir, ...env }), {
    now: () => Date.parse(TEST_NOW),
    logTo: { write: (line) => log.push(line) },
  });
  running.push({ close: () => (app.server.closeAllConnections(), app.close()) });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  log.length = 0;
  const get = (path: string, headers = {}) => fetch(url + path, { headers });
  return { url, log, get, json: async (path: string) => (await get(path)).json() };
}

async function spawnServer() {
  const server = await startRealServer({ DATA_DIR: dataDir });
  running.push(server);
  return server;
}

function put(name: string, text: string): string {
  writeFileSync(join(dataDir, name), text);
  return join(dataDir, name);
}

describe('settings', () => {
  test('have defaults, for which an empty variable also asks', () => {
    expect(readSettings({ PORT: ' ', FOREX_FEED_URL: '' })).toEqual(readSettings({}));
    expect(readSettings({})).toMatchObject({ HOST: '127.0.0.1', PORT: 8787, DATA_DIR: 'data' });
  });

  test('stop the server, naming each wrong one', async () => {
    await expect(
      startRealServer({ DATA_DIR: dataDir, PORT: 'http', FOREX_FEED_URL: 'rates' }),
    ).rejects.toThrow(
      'PORT must be a whole number from 0 to 65535. FOREX_FEED_URL must be an http or https address.',
    );
  });
});

test('on an empty folder it is healthy, and invents neither rates nor a pack', async () => {
  const { get, json } = await serve();
  expect(await json('/health')).toEqual({
    status: 'ok',
    rates: { fault: 'missing' },
    pack: { fault: 'missing' },
  });
  const forex = await get('/forex');
  expect([forex.status, forex.headers.get('cache-control')]).toEqual([503, 'no-store']);
  expect((await get('/packs/latest')).status).toBe(404);
  expect((await get('/packs/latest?after=1')).status).toBe(204);
  expect(readdirSync(dataDir)).toEqual([]);
});

test('imported rates reach every replica, outlast bad imports and survive a restart', async () => {
  const first = await spawnServer();
  const replica = await serve();
  const served = async ({ url }) => (await (await fetch(`${url}/forex`)).json()).publishedOn;

  const csv = put('old.csv', 'Currency;Unit;Buy;Sell\r\nUSD;1;150,10;150,70\r\n');
  expect(await first.importRates(csv, '--date', '2026-03-31')).toMatchObject({ code: 0 });
  expect(await served(first)).toBe('2026-03-31');
  const json = put('bank.json', `\ufeff${bankReply([bankDay('2026-04-01')])}`);
  expect((await first.importRates(json)).stdout).toMatch(/USD +1 +151.44 +152.04\n.*2026-04-01/);

  const outcomes = await Promise.all([
    first.importRates(csv, '--date', '2026-03-31'),
    first.importRates(put('bad.csv', 'date,currency,unit,buy,sell\n2026-04-02,USD,1,0,152')),
  ]);
  expect(outcomes).toMatchObject([
    { code: 0, stdout: expect.stringContaining('--older') },
    { code: 1, stderr: 'Nothing was imported. Line 2: buy "0" is not a number above zero.\n' },
  ]);
  expect([await served(first), await served(replica)]).toEqual(['2026-04-01', '2026-04-01']);

  expect(await first.close()).toBe(0);
  expect(await served(await spawnServer())).toBe('2026-04-01');
});

test('serves the stored sample of forex.json whole', async () => {
  const sample = join(ROOT, 'test/fixtures/stored/server-forex-v1.json');
  copyFileSync(sample, join(dataDir, 'forex.json'));
  expect(await (await serve()).json('/forex')).toEqual(JSON.parse(readFileSync(sample, 'utf8')).table);
});

test('serves the stored sample of signed-pack.json whole, and the app accepts it', async () => {
  const sample = readFileSync(join(ROOT, 'test/fixtures/stored/server-signed-pack-v1.json'), 'utf8');
  put('signed-pack.json', sample);
  const served = await (await serve()).json('/packs/latest');
  expect(served).toEqual(JSON.parse(sample));
  const opened = await verifyPack(served, openPack(firstPack), createPackTrustStandIn());
  expect(opened).toHaveProperty('version', served.version);
});

test('any query gets the answer that it asked for, or 400 and the field at fault', async () => {
  const { get } = await serve();
  const or = (...usual) => fc.oneof({ arbitrary: fc.constantFrom(...usual), weight: 5 }, fc.string());
  const query = fc.record(
    {
      sign: or('1', '12', '7', '0', '13', '1.5'),
      period: or('daily', 'monthly', 'yearly', 'constructor'),
      key: or('2083-09-23', '2083-09-31', '1970-01-01', '2083-13', '2130-12', '1969', '1970', '2130', '2131'),
      after: or('0', '1', '-1', '9'.repeat(400)),
    },
    { requiredKeys: ['period', 'key'] },
  );
  await fc.assert(
    fc.asyncProperty(query, async (params) => {
      const rashifal = await get(`/rashifal?${new URLSearchParams(params)}`);
      const [body] = [await rashifal.json()].flat();
      expect([rashifal.status, body]).toMatchObject(
        rashifal.ok
          ? [200, { sign: Number(params.sign ?? 1), period: params.period, periodKey: params.key }]
          : [400, { message: expect.stringMatching(/^(sign|period|key) /) }],
      );
      expect([204, 400, 404]).toContain((await get(`/packs/latest?${new URLSearchParams(params)}`)).status);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('a half-copied or altered pack is logged, and the last good one stays', async () => {
  const good = nextPack();
  const { get, json, log } = await serve();
  put('signed-pack.json', JSON.stringify(good));
  expect(await json('/packs/latest')).toEqual(good);

  const altered = JSON.stringify({ ...good, pack: `${good.pack} ` });
  for (const [text, cause] of [
    [altered.slice(0, 5000), 'JSON'],
    [altered, 'changed after it was signed'],
    [good.pack, 'not a signed pack'],
  ]) {
    put('signed-pack.json', text);
    await until(async () => {
      await json('/packs/latest');
      expect(log.at(-1)).toContain(cause);
    });
    expect(await json('/packs/latest')).toEqual(good);
    expect((await get(`/packs/latest?after=${good.version}`)).status).toBe(503);
  }
});

test.each([
  ['cut short', (good) => JSON.stringify(good).slice(0, 5000)],
  ['empty', () => ''],
  ['given a lower version', (good) => JSON.stringify({ ...good, version: 1 })],
])('started on a pack that is %s, it tells no phone that it is up to date', async (_name, damage) => {
  const good = nextPack();
  put('signed-pack.json', damage(good));
  const { get, json } = await serve();
  const answer = await get('/packs/latest?after=1');
  expect([answer.status, answer.headers.get('cache-control')]).toEqual([503, 'no-store']);
  expect(await json('/packs/latest')).toMatchObject({ code: 'damaged-pack' });

  put('signed-pack.json', JSON.stringify(good));
  await until(async () => expect((await get(`/packs/latest?after=${good.version}`)).status).toBe(204));
  expect(await json('/packs/latest?after=1')).toEqual(good);
});

test('started on damaged rates, it says so', async () => {
  put('forex.json', '{"format":1,');
  expect((await (await serve()).json('/forex')).message).toContain('damaged');
});

const CACHED_ROUTES = ['/forex', '/packs/latest', '/rashifal?period=monthly&key=2083-09&sign=5'];

test.each(CACHED_ROUTES)('%s is fit for a CDN and for any site', async (path) => {
  // A whole day's table, since an answer under 1 KB is not worth compressing.
  const currencies = Object.keys(CURRENCY_NAMES).filter((currency) => currency !== RUPEE);
  await saveRates(dataDir, {
    ...RATES,
    rates: currencies.map((currency) => ({ ...RATES.rates[0], currency })),
  });
  put('signed-pack.json', JSON.stringify(nextPack()));
  const { get } = await serve();

  const plain = await get(path, { 'accept-encoding': 'identity', origin: 'https://patro.example' });
  const headers = Object.fromEntries(plain.headers);
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'cache-control': expect.stringMatching(/^public, .*s-maxage=\d+/),
    vary: 'accept-encoding',
  });
  expect(Object.keys(headers).join()).not.toMatch(/content-encoding|ratelimit|cookie/);

  const text = await plain.text();
  for (const [accepted, sent] of [
    ['gzip, deflate, br', 'br'],
    ['br;q=0, gzip', 'gzip'],
  ]) {
    const packed = await get(path, { 'accept-encoding': accepted });
    expect(packed.headers.get('content-encoding')).toBe(sent);
    expect(Number(packed.headers.get('content-length'))).toBeLessThan(Buffer.byteLength(text) * 0.7);
    expect(await packed.text()).toBe(text);
  }

  const replica = await serve();
  expect((await replica.get(path, { 'if-none-match': headers.etag })).status).toBe(304);
  expect(await (await get(path, { 'if-none-match': '"other"' })).text()).toBe(text);
});

test("answers a browser's preflight for a photo", async () => {
  const headers = { origin: 'https://patro.example', 'access-control-request-method': 'POST' };
  const response = await fetch(`${(await serve()).url}/palm`, { method: 'OPTIONS', headers });
  expect([response.status, Object.fromEntries(response.headers)]).toMatchObject([
    204,
    { 'access-control-allow-origin': '*', 'access-control-allow-methods': 'GET,HEAD,POST' },
  ]);
});

test('rates that are asked for without a pause still change', async () => {
  await saveRates(dataDir, RATES);
  const { json } = await serve();
  expect([await json('/forex'), await json('/forex')]).toEqual([RATES, RATES]);
  await saveRates(dataDir, { ...RATES, publishedOn: '2026-04-02' });
  await until(async () => expect((await json('/forex')).publishedOn).toBe('2026-04-02'));
});

test('refuses a large body', async () => {
  const { url } = await serve();
  const body = JSON.stringify({ photo: 'x'.repeat(5000) });
  const response = await fetch(`${url}/forex`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(response.status).toBe(413);
});

test('logs the route and status, and nothing about the caller', async () => {
  const { get, log } = await serve({ LOG_LEVEL: 'debug' });
  const headers = { 'x-forwarded-for': '203.0.113.7', 'user-agent': 'sita-phone' };
  await get('/health?name=sita', headers);
  await get('/sita', headers);
  await until(() => expect(log).toHaveLength(2));
  expect(log.map((line) => JSON.parse(line))).toMatchObject([
    { route: '/health', status: 200 },
    { status: 404 },
  ]);
  expect(log.join()).not.toMatch(/sita|203\.0\.113|127\.0\.0/);
});

test('on SIGTERM it finishes the request in flight, then exits', async () => {
  const server = await spawnServer();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.url}/nowhere`, { method: 'POST', headers });
  await once(slow, 'continue');

  const exit = server.close();
  await until(() => expect(server.log()).toContain('Shutting down'));
  const [response] = await once(slow.end('{}'), 'response');
  expect(response.resume().statusCode).toBe(404);
  expect(await exit).toBe(0);
});
