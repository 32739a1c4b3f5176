import { createPool, QUEUE_PER_WORKER } from './pool';

let pool;
const start = (options = {}) => {
  pool = createPool({
    workers: 1,
    onError() {},
    filename: require.resolve('@/test/palm/frail-worker.js'),
    ...options,
  });
};
const run = (fate) => pool.run({ photo: new Uint8Array(1), fate });
afterEach(() => pool.close());

test('a worker that dies fails its own photo, and a new one reads those that were waiting', async () => {
  start();
  const first = await run('live');
  const [died, waited] = await Promise.allSettled([run('die'), run('live')]);
  expect(died.status).toBe('rejected');
  expect(waited.value).toBeGreaterThan(first);
});

test('a worker that hangs is replaced', async () => {
  start({ deadlineMs: 5000 });
  const first = await run('live');
  await expect(run('hang')).rejects.toThrow('aborted');
  expect(await run('live')).toBeGreaterThan(first);
});

test('the queue is bounded, and takes photos again once it clears', async () => {
  start();
  const outcomes = await Promise.allSettled(Array.from({ length: 30 }, () => run('live')));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1 + QUEUE_PER_WORKER);
  expect(outcomes.at(-1).reason).toMatchObject({ statusCode: 503, code: 'busy' });
  expect(await run('live')).toBe(outcomes[0].value);
});
