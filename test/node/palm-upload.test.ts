import { mkdtempSync, readFileSync, rmSync, watch } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { MAX_BYTES } from '@/server/palm/limits';
import { drawHand } from '../palm/drawn-hand';
import { postPalm, readPalm } from '../palm/post-palm';
import { startRealServer } from './real-server';
import { until } from './until';

let server, folder, photo;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'ghadipala-palm-'));
  server = await startRealServer({
    DATA_DIR: folder,
    TMPDIR: folder,
    TSX_DISABLE_CACHE: '1',
    LOG_LEVEL: 'debug',
  });
  photo = await drawHand();
  await readPalm(server.url, photo);
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'tan' } });
const post = (body, headers = {}) =>
  fetch(`${server.url}/palm`, { method: 'POST', body, headers, duplex: 'half' });
const outcome = async (response) => [response.status, (await response.json()).code];
const MULTIPART = { 'content-type': 'multipart/form-data; boundary=b' };
const PHOTO_PART = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';

function form(...fields) {
  const body = new FormData();
  for (const [name, value] of fields)
    body.append(name, typeof value === 'string' ? value : new Blob([value]));
  return body;
}

test.each([
  ['text', () => Buffer.from('Not a photo'), 415, 'not-an-image'],
  ['half a JPEG', () => photo.subarray(0, photo.length >> 1), 415, 'not-an-image'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>'),
    415,
    'not-an-image',
  ],
  ['a GIF', () => blank(99, 99).gif().toBuffer(), 415, 'not-an-image'],
  ['an empty file', () => Buffer.alloc(0), 400, 'no-photo'],
  ['one pixel', () => blank(1, 1).png().toBuffer(), 422, 'too-few-pixels'],
  ['a small file of too many pixels', () => blank(5000, 4000).png().toBuffer(), 413, 'too-many-pixels'],
  ['one byte too many', () => Buffer.alloc(MAX_BYTES + 1), 413, 'too-many-bytes'],
  ['far too many bytes', () => Buffer.alloc(3 * MAX_BYTES), 413, 'too-many-bytes'],
])('%s is refused', async (_, make, status, code) => {
  expect(await outcome(await postPalm(server.url, await make()))).toEqual([status, code]);
});

test.each([
  ['no photo', () => post(form(['hand', 'left'])), 400, 'no-photo'],
  ['a photo under another name', () => post(form(['hand', 'left'], ['image', photo])), 400, 'no-photo'],
  ['two photos', () => post(form(['hand', 'left'], ['photo', photo], ['photo', photo])), 400, 'bad-form'],
  ['no hand', () => post(form(['photo', photo])), 400, 'bad-hand'],
  ['a third hand', () => post(form(['hand', 'both'], ['photo', photo])), 400, 'bad-hand'],
  ['a form without an end', () => post(`${PHOTO_PART}abc`, MULTIPART), 400, 'bad-form'],
  [
    'a form without a boundary',
    () => post('abc', { 'content-type': 'multipart/form-data' }),
    400,
    'bad-form',
  ],
  [
    'too many bytes of unstated length',
    () => post(new Blob([PHOTO_PART, Buffer.alloc(2 * MAX_BYTES)]).stream(), MULTIPART),
    413,
    'too-many-bytes',
  ],
  ['JSON', () => post('{}', { 'content-type': 'application/json' }), 415, 'not-multipart'],
  ['a bare JPEG', () => post(photo, { 'content-type': 'image/jpeg' }), 415, 'not-multipart'],
])('a request with %s is refused', async (_, send, status, code) => {
  expect(await outcome(await send())).toEqual([status, code]);
});

test('the fields may come in either order, and the hand in any case', async () => {
  const response = await post(form(['photo', photo], ['hand', ' Left ']));
  expect(await response.json()).toMatchObject({ handFound: true, otherHand: false });
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('uploads that are dropped halfway give their memory back', async () => {
  for (let count = 0; count < 10; count++) {
    const upload = request(`${server.url}/palm`, { method: 'POST', headers: MULTIPART }).on(
      'error',
      () => {},
    );
    upload.write(PHOTO_PART);
    await new Promise((sent) => upload.write(Buffer.alloc(MAX_BYTES - 1), sent));
    upload.destroy();
  }
  const padded = Buffer.concat([photo], MAX_BYTES);
  // The server may still be reading what was sent before each drop. Leaked memory would keep it busy for good.
  expect(await until(() => readPalm(server.url, padded))).toMatchObject({ handFound: true });
});

test('a flood gets quick 503s, and other routes answer before the queue clears', async () => {
  const order = [];
  let health;
  await Promise.all(
    Array.from({ length: 40 }, async () => {
      const { status, headers } = await postPalm(server.url, photo);
      order.push(status);
      if (status !== 503) return;
      expect(headers.get('retry-after')).toBe('2');
      health ??= fetch(`${server.url}/health`).then(() => order.push('health'));
    }),
  );
  expect(new Set(order)).toEqual(new Set([200, 503, 'health']));
  expect(order.slice(-3)).toEqual([200, 200, 200]);
});

test('the photo touches neither a disk nor the log', async () => {
  const large = await sharp(photo)
    .resize(3000)
    .withExif({ IFD0: { Artist: 'Private person' } })
    .jpeg({ quality: 100 })
    .toBuffer();
  // Linux counts every byte that a process writes, to any file, pipe or socket.
  const bytesWritten = () =>
    process.platform === 'linux'
      ? Number(/wchar: (\d+)/.exec(readFileSync(`/proc/${server.pid}/io`, 'utf8'))[1])
      : 0;
  const touched = [];
  const watcher = watch(folder, { recursive: true }, (_, name) => touched.push(name));
  const [writtenBefore, loggedBefore] = [bytesWritten(), server.log().length];

  expect((await postPalm(server.url, large)).status).toBe(200);
  expect((await postPalm(server.url, large.subarray(1))).status).toBe(415);
  const logged = () => server.log().slice(loggedBefore);
  while (!logged().includes('"status":415')) await new Promise((later) => setTimeout(later, 20));
  watcher.close();

  expect(touched).toEqual([]);
  expect(bytesWritten() - writtenBefore).toBeLessThan(large.length / 20);
  expect(logged()).not.toMatch(/private/i);
  expect(logged().length).toBeLessThan(2000);
});
