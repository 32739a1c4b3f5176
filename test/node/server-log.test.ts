import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { logOutput } from '@/server/log-output';
import { ROOT } from './real-server';
import { until } from './until';

let dataDir: string;
let child: ChildProcess;
beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'ghadipala-log-'));
});
afterEach(() => {
  child?.kill('SIGKILL');
  rmSync(dataDir, { recursive: true });
});

/** The port is chosen here, since the server has no log in which to announce it. */
async function startLoggingTo(output: number | 'pipe') {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const settings = {
    HOST: '127.0.0.1',
    PORT: port,
    DATA_DIR: dataDir,
    FOREX_FEED_URL: '',
    LOG_LEVEL: 'debug',
  };
  child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: ROOT,
    env: { ...process.env, ...settings },
    stdio: ['ignore', output, 'ignore'],
  });
  const check = async () =>
    expect(await (await fetch(`http://127.0.0.1:${port}/health`)).text()).toContain('ok');
  await until(check, 60_000);
  return check;
}

async function expectCleanStop() {
  child.kill('SIGTERM');
  await until(() => expect(child.exitCode).toBe(0));
}

test('it answers and stops when every write to the log fails', async () => {
  const readOnly = openSync(join(ROOT, 'package.json'), 'r');
  const check = await startLoggingTo(readOnly).finally(() => closeSync(readOnly));
  await check();
  await expectCleanStop();
});

test("it answers and stops when the log's reader has gone", async () => {
  const check = await startLoggingTo('pipe');
  child.stdout.destroy();
  for (let count = 0; count < 5; count++) await check();
  await expectCleanStop();
});

test("it answers and stops when the log's reader is stuck", async () => {
  const check = await startLoggingTo('pipe');
  for (let count = 0; count < 1500; count++) await check();
  await expectCleanStop();
});

test('unread lines take at most a megabyte', () => {
  const stuck = new Writable({ write() {} });
  const log = logOutput(stuck);
  for (let count = 0; count < 3000; count++) log.write('x'.repeat(1024));
  expect(stuck.writableLength).toBe(2 ** 20);
});
