import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { startRealServer } from '../node/real-server';
import { drawHand } from '../palm/drawn-hand';
import { TEST_NOW } from '../support/now';
import { startNginx } from './nginx';

const RATE_LIMIT = 3;
let backend, site;

test.beforeAll(async () => {
  backend = await startRealServer({ METRICS_PORT: '0', RATE_LIMIT: `${RATE_LIMIT}` });
  await backend.importRates('dev/sample-rates.csv');
  site = await startNginx(backend.url);
});
test.afterAll(() => Promise.all([site?.close(), backend?.close()]));

test('a link opens the app, which reads its horoscopes and rates from the same address', async ({ page }) => {
  await page.clock.install({ time: new Date(TEST_NOW) });
  await page.goto(`${site.url}/rashifal?sign=7`);
  await expect(page.getByText(/^[1-5] of 5$/)).toBeVisible();
  await page.goto(`${site.url}/forex`);
  await expect(page.getByRole('img', { name: /^From 151.44 to 148.67/ })).toBeVisible();
});

test('scripts are compressed and kept, the page and its worker are not, and a missing script is a 404', async ({
  request,
}) => {
  const headers = async (path) => (await request.get(site.url + path)).headers();
  const [script] = /\/_expo\/static\/[^"]+\.js/.exec(await (await request.get(site.url)).text());
  expect(await headers(script)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'max-age=31536000',
  });
  expect((await headers('/calendar'))['cache-control']).toBe('no-cache');
  expect(await headers('/service-worker.js')).toMatchObject({
    'cache-control': 'no-cache',
    'content-type': expect.stringContaining('javascript'),
  });
  expect((await headers('/manifest.webmanifest'))['content-type']).toBe('application/manifest+json');
  expect((await request.get(`${site.url}/_expo/static/js/web/gone.js`)).status()).toBe(404);
});

test('plain HTTP is sent to HTTPS', async ({ request }) => {
  const response = await request.get(`${site.plainUrl}/calendar?month=2083-09`, { maxRedirects: 0 });
  expect(response.headers().location).toBe('https://127.0.0.1/calendar?month=2083-09');
});

test('a large palm photo is read without being written to disk', async ({ request }) => {
  // With its folder gone, an upload that nginx tried to store would fail.
  rmSync(join(site.folder, 'client_body'), { recursive: true });
  const buffer = Buffer.concat([await drawHand(), Buffer.alloc(3_000_000)]);
  const multipart = { hand: 'left', photo: { name: 'hand.jpg', mimeType: 'image/jpeg', buffer } };
  expect(await (await request.post(`${site.url}/api/palm`, { multipart })).json()).toMatchObject({
    handFound: true,
  });
});

test('health is public and metrics are not', async ({ request }) => {
  expect((await (await request.get(`${site.url}/api/health`)).json()).rates.publishedOn).toBe('2026-04-05');
  expect(await (await request.get(`${backend.metricsUrl()}/metrics`)).text()).toContain('route="/health"');
  for (const path of ['/metrics', '/api/metrics']) {
    expect(await (await request.get(site.url + path)).text()).not.toContain('ghadipala_');
  }
});

test('callers behind a CDN are limited one by one, and no log names them', async ({ request }) => {
  const from = async (caller) =>
    (await request.get(`${site.url}/api/forex`, { headers: { 'x-forwarded-for': caller } })).status();
  for (let count = 0; count < RATE_LIMIT; count++) await from('203.0.113.7');
  expect([await from('203.0.113.7'), await from('203.0.113.8')]).toEqual([429, 200]);
  expect(backend.log()).not.toContain('203.0.113');
  for (const log of ['access.log', 'ghadipala.log'])
    expect(readFileSync(join(site.folder, log), 'utf8')).toBe('');
});
