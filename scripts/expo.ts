import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');
export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI off the internet. Headless mode also stops it downloading React Native DevTools. */
export const OFFLINE_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs an Expo command to its end in a project's folder, and returns what it printed. */
export function expoIn({ project = ROOT, env = {} }, ...args: string[]): string {
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    env: { ...OFFLINE_ENV, ...env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export const expo = (...args: string[]) => expoIn({}, ...args);

/** Exports phone bundles, which needs no native SDK, and returns their folder. */
export function exportForPhones(env: Record<string, string>, ...options: string[]): string {
  const output = path.join(ROOT, 'build/phones');
  // React Native ships no Hermes compiler for Linux on Arm.
  const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
  expoIn({ env }, 'export', '--output-dir', output, ...options, ...(lacksCompiler ? ['--no-bytecode'] : []));
  return output;
}
