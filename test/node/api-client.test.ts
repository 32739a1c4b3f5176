import { createApiClient } from '@/device/api-client';
import { nextPack } from '../stand-ins/packs';
import { startBackendStandIn } from '../stand-ins/backend';
import { until } from './until';

const photo = { formPart: new Blob(['pixels'], { type: 'image/jpeg' }) };

let backend;
beforeAll(async () => {
  backend = Object.assign(await startBackendStandIn(), { pack: nextPack() });
});
afterAll(() => backend.close());

describe.each([
  ['rashifal', (api, options?) => api.rashifal('daily', '2083-09-23', options)],
  ['forex', (api, options?) => api.forex(options)],
  ['latestPack', (api, options?) => api.latestPack(0, options)],
  ['readPalm', (api, options?) => api.readPalm({ photo, hand: 'right' }, options)],
])('%s', (_name, call) => {
  test.each([
    [503, { problem: 'refused', status: 503, code: 'stand-in' }],
    ['garbled', { problem: 'garbled' }],
    ['portal', { problem: 'garbled' }],
    ['cut-off', { problem: 'cut-off' }],
    ['oversized', { problem: 'too-large' }],
    ['timeout', { problem: 'timeout' }],
  ])('names the fault %s', async (fault, expected) => {
    backend.fault = fault;
    const api = createApiClient(backend.url, fault === 'timeout' ? 50 : undefined);
    await expect(call(api)).rejects.toMatchObject(expected);
  });

  test('can be cancelled', async () => {
    Object.assign(backend, { fault: 'timeout', requests: [] });
    const controller = new AbortController();
    const pending = call(createApiClient(backend.url), { signal: controller.signal });
    await until(() => expect(backend.requests).not.toEqual([]));
    controller.abort();
    await expect(pending).rejects.toMatchObject({ problem: 'cancelled' });
  });

  test('finds a stopped server unreachable', async () => {
    const stopped = await startBackendStandIn();
    await stopped.close();
    await expect(call(createApiClient(stopped.url))).rejects.toMatchObject({ problem: 'unreachable' });
  });
});

test('a silent server gets no longer for a pack than for anything else', async () => {
  backend.fault = 'timeout';
  const api = createApiClient(backend.url, 50);
  const ended = [api.latestPack(0).catch(() => 'pack'), api.forex().catch(() => 'forex')];
  expect(await Promise.race(ended)).toBe('pack');
  await Promise.all(ended);
});
