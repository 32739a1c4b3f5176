import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Runs one of the project's commands, such as "almanac/cli.ts", as its npm script does. */
export function runCommand(script: string, args: string[], env: Record<string, string> = {}) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const options = { cwd: ROOT, env: { ...process.env, ...env } };
    execFile(process.execPath, ['--import', 'tsx', script, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });
}

/** `npm run server` on a free port. Unless `env` names a DATA_DIR, it gets an empty, temporary one. */
export async function startRealServer(env: Record<string, string> = {}) {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'ghadipala-data-'));
  const settings = { HOST: '127.0.0.1', PORT: '0', FOREX_FEED_URL: '', LOG_LEVEL: 'info', PALM_WORKERS: '1' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: ROOT,
    env: { ...process.env, ...settings, ...env, DATA_DIR: dataDir },
  });
  const closed = once(child, 'close');

  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        log += chunk;
        const address = /listening at (http:[^"]+)"/.exec(log)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(log)));
  });

  return {
    url,
    dataDir,
    pid: child.pid!,
    log: () => log,
    /** Only with METRICS_PORT. */
    metricsUrl: () => /"url":"([^"]+)","msg":"Serving metrics"/.exec(log)?.[1],
    importRates: (...args: string[]) => runCommand('server/forex/import.ts', args, { DATA_DIR: dataDir }),
    /** Resolves to the exit code. Calling it again does no harm. */
    async close(): Promise<number | null> {
      child.kill('SIGTERM');
      const [code] = await closed;
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
      return code;
    },
  };
}
