import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import fastify from 'fastify';
import { postPalm } from '@/test/palm/post-palm';
import { MAX_HELD_BYTES } from './intake';
import { palmRoutes } from './routes';

const PHOTO_PART = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const NEVER = 600_000;

let app;
afterEach(() => app.close());

async function serve(patience) {
  app = fastify({ forceCloseConnections: true });
  await app.register(palmRoutes, { patience });
  return app.listen({ host: '127.0.0.1', port: 0 });
}

/** Sends the start of a form, and then nothing more. */
async function stall(url, start) {
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };
  const upload = request(`${url}/palm`, { method: 'POST', headers });
  const dropped = new Promise((resolve) => upload.on('error', ({ code }) => resolve(code)));
  await new Promise((sent) => upload.write(start, sent));
  return { dropped };
}

test('an upload is dropped when the app would have given up, wherever it stalled', async () => {
  const url = await serve({ wholeMs: 200, silentMs: NEVER });
  for (const start of ['--b', PHOTO_PART, `${PHOTO_PART}abc`]) {
    expect(await (await stall(url, start)).dropped).toBe('ECONNRESET');
  }
});

test('a hundred stalled uploads that fill the memory give way to one that is moving', async () => {
  const url = await serve({ wholeMs: NEVER, silentMs: 50 });
  const start = PHOTO_PART + 'x'.repeat(MAX_HELD_BYTES / 100);
  const stalled = [];
  while (stalled.length < 100) stalled.push((await stall(url, start)).dropped);
  await sleep(100);

  // A wrong hand is noticed only once the whole photo is in memory, and needs no worker.
  const response = await postPalm(url, Buffer.alloc(1_000_000), 'both');
  expect(await response.json()).toMatchObject({ code: 'bad-hand' });
  expect(await stalled[0]).toBe('ECONNRESET');
});
