import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { errorSchema } from '@/core/api/error';
import { rashifalSchema } from '@/core/api/rashifal';
import { createApiClient } from '@/device/api-client';
import { saveRates } from '@/server/forex/store';
import { nextPack } from '../stand-ins/packs';
import { startBackendStandIn } from '../stand-ins/backend';
import { RATES } from '../stand-ins/replies';
import { startRealServer } from './real-server';

const PACK = nextPack();

async function realServer() {
  const server = await startRealServer();
  await saveRates(server.dataDir, RATES);
  writeFileSync(join(server.dataDir, 'signed-pack.json'), JSON.stringify(PACK));
  return server;
}

const standIn = async () => Object.assign(await startBackendStandIn(), { pack: PACK, handFound: false });

describe.each([
  ['the real server', realServer],
  ['the stand-in', standIn],
])('%s', (_name, start) => {
  let backend;
  let api;

  beforeAll(async () => {
    backend = await start();
    api = createApiClient(backend.url);
  });
  afterAll(() => backend.close());

  async function get(path: string) {
    const response = await fetch(backend.url + path);
    return { status: response.status, body: await response.json() };
  }

  test('is healthy', async () => {
    expect(await get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  test.each([
    ['daily', '2083-09-23'],
    ['monthly', '2083-09'],
    ['yearly', '2083'],
  ])('gives the %s rashifal of one sign, or of all twelve', async (period, key) => {
    const one = rashifalSchema.parse((await get(`/rashifal?sign=5&period=${period}&key=${key}`)).body);
    expect(one).toMatchObject({ sign: 5, period, periodKey: key });
    const all = await api.rashifal(period, key);
    expect([all.length, all[4]]).toEqual([12, one]);
  });

  test('gives the rates', async () => {
    expect(await api.forex()).toEqual(RATES);
    expect(await api.rateHistory('JPY')).toEqual({
      currency: 'JPY',
      unit: 10,
      days: [{ publishedOn: '2026-04-01', buy: 9.49, sell: 9.53 }],
    });
  });

  test('gives the pack, unless the caller has it', async () => {
    expect((await get('/packs/latest')).body).toEqual(PACK);
    expect(await api.latestPack(PACK.version - 1)).toEqual(PACK);
    expect(await api.latestPack(PACK.version)).toBeNull();
  });

  test('takes a photo, and says that it holds no hand', async () => {
    const wall = sharp({ create: { width: 768, height: 1024, channels: 3, background: 'grey' } });
    const formPart = new Blob([await wall.jpeg().toBuffer()], { type: 'image/jpeg' });
    const onProgress = jest.fn();
    const response = await api.readPalm({ photo: { formPart }, hand: 'left' }, { onProgress });
    expect(response).toEqual({ handFound: false, reason: 'no-hand' });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test.each([
    ['/rashifal', 400],
    ['/rashifal?sign=13&period=daily&key=2083-09-23', 400],
    ['/rashifal?sign=&period=daily&key=2083-09-23', 400],
    ['/rashifal?sign=1&period=weekly&key=2083-09-23', 400],
    ['/rashifal?sign=1&period=yearly&key=2083-09', 400],
    ['/rashifal?period=daily&key=2083-09-23&ahead=8', 400],
    ['/rashifal?period=yearly&key=2083&ahead=2', 400],
    ['/rashifal?sign=1&period=daily&key=2083-09-23&ahead=1', 400],
    ['/packs/latest?after=soon', 400],
    ['/nowhere', 404],
  ])('refuses %s with %i', async (path, expected) => {
    const { status, body } = await get(path);
    expect([status, errorSchema.safeParse(body).success]).toEqual([expected, true]);
  });
});
