import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nepalDate } from '@/server/forex/nepal-date';
import { saveRates } from '@/server/forex/store';
import { readSettings } from '@/server/settings';
import { nextPack } from '../stand-ins/packs';
import { RATES } from '../stand-ins/replies';
import { startRealServer } from './real-server';
import { until } from './until';

let server;
beforeAll(async () => (server = await startRealServer({ METRICS_PORT: '0' })));
afterAll(() => server.close());

const health = async () => (await fetch(`${server.url}/health`)).json();
const metrics = async () => (await fetch(`${server.metricsUrl()}/metrics`)).text();

test('metrics are off by default, and stay on loopback when the server is public', () => {
  const { METRICS_PORT, METRICS_HOST } = readSettings({ HOST: '0.0.0.0' });
  expect([METRICS_PORT, METRICS_HOST]).toEqual([undefined, '127.0.0.1']);
});

test("health and metrics tell the rates' age, and the pack's version and then its fault", async () => {
  expect(await metrics()).toContain('ghadipala_rates_age_days +Inf');
  const publishedOn = nepalDate(Date.now() - 3 * 86_400_000);
  const pack = nextPack();
  await saveRates(server.dataDir, { ...RATES, publishedOn });
  writeFileSync(join(server.dataDir, 'signed-pack.json'), JSON.stringify(pack));
  await until(async () =>
    expect(await health()).toEqual({
      status: 'ok',
      rates: { publishedOn, ageDays: 3 },
      pack: { version: pack.version },
    }),
  );

  writeFileSync(join(server.dataDir, 'signed-pack.json'), '{');
  await until(async () => expect(await metrics()).toContain('ghadipala_file_damaged{file="pack"} 1'));
  expect(await metrics()).toContain('ghadipala_rates_age_days 3');
  expect((await health()).pack).toEqual({ version: pack.version, fault: 'damaged' });
});

test('metrics hold nothing that a caller sent, and are not on the public port', async () => {
  const headers = { 'x-forwarded-for': '203.0.113.7', 'user-agent': 'sita-phone' };
  await fetch(`${server.url}/rashifal?period=daily&key=2083-09-23&sign=7&name=sita`, { headers });
  await fetch(`${server.url}/sita`, { headers });
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  const text = await metrics();
  expect(text).toContain('ghadipala_request_duration_seconds_count{route="/rashifal",status="200"} 1');
  expect(text).not.toMatch(/sita|203\.0\.113|2083-09|sign=/);
});
