import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '@/server/app';
import { saveRates } from '@/server/forex/store';
import { readSettings } from '@/server/settings';
import { RATES } from '../stand-ins/replies';
import { startRealServer } from './real-server';

let dataDir, app, warnings;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'ghadipala-limits-'));
  warnings = [];
  await saveRates(dataDir, RATES);
});
afterEach(async () => {
  jest.restoreAllMocks();
  app?.server.closeAllConnections();
  await app?.close();
  app = undefined;
  rmSync(dataDir, { recursive: true });
});

/** Returns a function that asks as a proxy on this machine would, for the caller that it names. */
async function serve(env = {}) {
  const settings = readSettings({ DATA_DIR: dataDir, RATE_LIMIT: '2', LOG_LEVEL: 'warn', ...env });
  app = await buildServer(settings, { logTo: { write: (line) => warnings.push(line) } });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return (caller?: string, path = '/forex') =>
    fetch(url + path, { headers: caller ? { 'x-forwarded-for': caller } : {} });
}

async function statusesOf(from, callers) {
  const statuses = [];
  for (const caller of callers) statuses.push((await from(caller)).status);
  return statuses;
}

test('limits each address behind a proxy on its own, and never /health', async () => {
  const from = await serve();
  await Promise.all([from('203.0.113.7'), from('203.0.113.7')]);

  const refused = await from('203.0.113.7');
  expect([refused.status, (await refused.json()).code]).toEqual([429, 'rate-limited']);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(refused.headers.get('access-control-allow-origin')).toBe('*');
  expect((await from('203.0.113.8')).status).toBe(200);
  expect((await from('203.0.113.7', '/health')).status).toBe(200);
  expect(await statusesOf(from, ['2001:db8::1', '2001:db8::2', '2001:db8::3'])).toEqual([200, 200, 429]);
  expect(warnings).toEqual([]);
});

test('every route counts towards one limit, until the minute is over', async () => {
  const from = await serve();
  const ask = async (path) => (await from('203.0.113.7', path)).status;
  const rashifal = '/rashifal?period=daily&key=2083-09-23&sign=1';
  expect([await ask('/forex'), await ask(rashifal), await ask('/packs/latest')]).toEqual([200, 200, 429]);
  const aMinuteOn = Date.now() + 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(aMinuteOn);
  expect(await ask(rashifal)).toBe(200);
});

test.each([
  ['no caller', undefined],
  ['only another proxy', '10.0.0.5'],
])('users behind a proxy that names %s share no limit, and the log says so once', async (_name, caller) => {
  expect(await statusesOf(await serve(), Array(4).fill(caller))).toEqual([200, 200, 200, 200]);
  expect(warnings).toEqual([expect.stringContaining('X-Forwarded-For')]);
});

test("a CDN's users are told apart once it is listed, and until then the log asks for that", async () => {
  const callers = [1, 2, 3].map((user) => `203.0.113.${user}, 198.51.100.9`);
  expect(await statusesOf(await serve(), callers)).toEqual([200, 200, 429]);
  expect(warnings).toEqual([expect.stringContaining('add it to TRUST_PROXY')]);
  await app.close();
  const listed = await serve({ TRUST_PROXY: 'loopback, 198.51.100.0/24,2001:db8::/32' });
  expect(await statusesOf(listed, callers)).toEqual([200, 200, 200]);
});

test('a caller that is no trusted proxy is limited, whatever it forwards', async () => {
  const from = await serve({ TRUST_PROXY: '10.0.0.5' });
  expect(await statusesOf(from, [undefined, '203.0.113.1', '10.0.0.5'])).toEqual([200, 200, 429]);
});

test('a TRUST_PROXY that names no address stops the server', async () => {
  const cause = 'TRUST_PROXY must list addresses or CIDR ranges';
  await expect(startRealServer({ DATA_DIR: dataDir, TRUST_PROXY: '1' })).rejects.toThrow(cause);
  for (const TRUST_PROXY of ['2', 'true', '*', 'loopback,1', 'nginx']) {
    expect(() => readSettings({ TRUST_PROXY })).toThrow(cause);
  }
});
