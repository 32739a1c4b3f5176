import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { scripts } from '@/package.json';
import { drawHand } from '@/test/palm/drawn-hand';
import { readPalm } from '@/test/palm/post-palm';

// Installs the server alone in an empty folder, as an operator would, and uses each of its features.

/** Exactly what the container is given, so that a file left out of it fails here. */
const FILES = [
  ...readFileSync(path.join(__dirname, '../deploy/Containerfile'), 'utf8').matchAll(/^COPY (.+) \S+$/gm),
].flatMap(([, sources]) => sources!.split(' '));
const APP_ONLY = /^(@?expo|@?react|metro)/;
const RATES = 'date,currency,unit,buy,sell\n2026-04-01,USD,1,151.44,152.04\n';

const folder = mkdtempSync(path.join(tmpdir(), 'ghadipala-server-'));
const settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: 'data', FOREX_FEED_URL: '', LOG_LEVEL: 'info' };
const inFolder = { cwd: folder, env: { ...process.env, ...settings } };
const npm = (...args: string[]) => execFileSync('npm', args, { ...inFolder, encoding: 'utf8' });

/** Returns the names of the packages that were installed, without our own. */
function install(): string[] {
  for (const file of FILES) {
    cpSync(path.join(__dirname, '..', file), path.join(folder, file), {
      recursive: true,
      filter: (source) => path.basename(source) !== 'node_modules',
    });
  }
  npm('ci', '--workspace', 'server', '--omit', 'dev', '--prefer-offline');
  const installed = JSON.parse(npm('query', '*')) as { name: string; location: string }[];
  return installed.filter(({ location }) => location.includes('node_modules')).map(({ name }) => name);
}

async function addressIn(log: Readable): Promise<string> {
  for await (const line of createInterface(log)) {
    const address = /listening at (http:[^"]+)"/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('The server did not start.');
}

async function callEveryRoute(url: string): Promise<void> {
  const json = async (route: string) => (await fetch(url + route)).json();
  assert.equal((await json('/health')).rates.publishedOn, '2026-04-01');
  assert.equal((await json('/forex')).rates[0].buy, 151.44);
  assert.equal((await json('/forex/history?currency=USD')).days.length, 1);
  assert.equal((await json('/rashifal?period=yearly&key=2083')).length, 12);
  assert.equal((await json('/packs/latest')).code, 'no-pack');
  assert.equal((await readPalm(url, await drawHand())).handFound, true);
}

async function check(): Promise<void> {
  const packages = install();
  const strays = packages.filter((name) => APP_ONLY.test(name));
  assert.deepEqual(strays, [], `The server installs the app's packages: ${strays.join(', ')}`);

  writeFileSync(path.join(folder, 'rates.csv'), RATES);
  npm('run', 'forex', '--', 'rates.csv');

  // With `exec` and without npm, the signal that stops the server reaches it.
  const server = spawn('sh', ['-c', `exec ${scripts.server}`], {
    ...inFolder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    await callEveryRoute(await addressIn(server.stdout));
  } finally {
    server.kill();
    await exited;
  }
  console.log(`The server runs on ${packages.length} packages, with none of Expo or React.`);
}

void check().finally(() => rmSync(folder, { recursive: true, force: true }));
